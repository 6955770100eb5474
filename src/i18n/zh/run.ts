import type { run as source } from '../en/run';
import type { Translation } from '../translation';

export const run: Translation<typeof source> = {
  pause: '暂停',
  quit: '退出',
  timeLeft: '剩余 {{time}}',
  timeUp: '时间到',
  ready: '准备好了',
  paused: { title: '已暂停', body: '计时已停止。继续后会从新的一轮开始。', resume: '继续' },
  quitConfirmation: {
    title: '要退出这次练习吗？',
    countedBody: '已练的时间会计入今日目标，等级保持不变。',
    uncountedBody: '不足一分钟不计入今日目标，等级保持不变。',
    keepGoing: '继续练习',
  },
  practice: {
    title: '试练',
    explanationTitle: '看看刚才这一步',
    gotIt: '明白了',
    finishedTitle: '就是这样玩的',
    finishedBody: '试练不计分，也不会保存。准备好了就正式开始吧。',
    start: '正式开始',
  },
  soundCheck: {
    title: '能听到字母吗？',
    body: '如果听不到，请关闭静音并调高音量，也可以改为显示字母。',
    replay: '播放一个字母',
    confirm: '能听到',
    decline: '改为显示字母',
    failure: '字母语音加载失败，已改为显示字母。',
  },
  outcomes: { correct: '正确', incorrect: '不对', anticipation: '太早了', timeout: '慢了一点' },
  roundScore: '答对 {{correctCount}} / {{trialCount}}',
};
