import type { sustainedTasks as source } from '../../en/tasks/sustained';
import type { Translation } from '../../translation';

export const sustainedTasks: Translation<typeof source> = {
  'focus-lock': {
    rule: '盯住带光环的圆点，等它们停下后点出来。',
    steps: [
      '记住亮起光环的几个圆点。',
      '光环消失后，所有圆点开始移动，用眼睛跟住它们。',
      '圆点停下后，把它们点出来。',
    ],
    example: '记住带光环的圆点，跟住它们，再点出来',
    errors: {
      incorrect: '打叉的圆点不是目标，虚线圈出的是跟丢的。试着把视线放在几个目标的中间。',
      timeout: '时间到了。圆点停下后，刚才有几个光环就点几个，拿不准也可以猜。',
    },
    marking: '记住这 {{targetCount}} 个',
    tracking: '跟住它们',
    selection: '点出目标 · {{selectedCount}} / {{targetCount}}',
    discLabel: '圆点 {{number}}',
  },
  'number-grid': {
    rule: '从 1 开始，按顺序点数字。',
    steps: [
      '先找到 1 并点按，再找 2、3……方格上方会提示下一个数字。',
      '每个数字限时几秒，只能点一次。没点中时它会亮起来，接着找下一个就好。',
    ],
    example: '点完 1 和 2，接着找 3',
    errors: {
      incorrect: '点错数字了。正确的那格会亮一下，接着找下一个就好。',
      timeout: '这个数字超时了。它会亮一下，接着找下一个就好。',
    },
    find: '请找',
    missed: '错过了',
  },
  'letter-cancellation': {
    rule: '点出所有与上方目标相同的字母，点数也要一样。',
    steps: [
      '看清上方的目标字母，数一数它有几个点。',
      '每页有 12 个字母和点数都相同的目标，把它们全部点出来。',
      '一行一行地找。找齐或时间用完后会翻到下一页。',
    ],
    example: '目标是带两个点的 d：这里只有两个符合',
    errors: {
      wrongLetter: '这是另一个字母。留意竖线在左还是在右、朝上还是朝下。',
      wrongDots: '字母对了，但点数不对。两样都相同才算。',
      miss: '这一页的时间到了。虚线框出的是漏掉的目标。',
    },
    find: '找出所有',
    glyphLabel_other: '带 {{count}} 个点的 {{letter}}',
    progressLabel: '已找到 {{hitCount}} 个，共 {{targetCount}} 个',
  },
  vigilance: {
    rule: '等光点亮起，然后尽快点按。',
    steps: [
      '看着圆环的中心，每次等待的时间都不一样。',
      '光点一亮，立刻点按任意位置。',
      '不要猜：光点亮起之前点按会算作错误。',
    ],
    example: '暗着的时候等待，一亮就点',
    errors: {
      anticipation: '点得太早了，还算不上真正的反应。看到光点再点。',
      slow: '你看到了，只是慢了一点。把手指悬在屏幕上方会更快。',
      timeout: '光点亮过又熄灭了。它一出现就点按屏幕任意位置。',
    },
    hint: '亮起后 {{deadlineMs}} 毫秒内点按任意位置',
    wait: '等待',
    tap: '点按',
    signal: '光点亮了',
  },
};
