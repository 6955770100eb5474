import type { inhibitionTasks as source } from '../../en/tasks/inhibition';
import type { Translation } from '../../translation';

const anticipation = '点得太早了，来不及是真正的反应。看清之后再点。';

export const inhibitionTasks: Translation<typeof source> = {
  'go-no-go': {
    rule: '看到圆形就点，看到方形别动。',
    steps: ['圆形一出现就点按。', '出现方形时，什么都不要做。'],
    example: '圆形很常见，小心突然出现的方形',
    errors: {
      incorrect: '刚才是方形。不用理它，它会自己消失。',
      timeout: '刚才是圆形。要在它消失前点按。',
      anticipation,
    },
    hint: '只在出现圆形时点按',
    tap: '点按',
    wait: '别动',
    circle: '圆形',
    square: '方形',
  },
  stroop: {
    rule: '选出字的颜色，别管字的意思。',
    steps: ['屏幕上会出现一个带颜色的字。', '别管它写的是什么，选出它的颜色。'],
    example: '写的是“红”，颜色是蓝色：选“蓝”',
    errors: {
      incorrect: '不管写的是什么字，只选它显示出来的颜色。',
      timeout: '时间到了。要在字消失前选出它的颜色。',
      anticipation,
    },
    hint: '选出字的颜色',
    stimulusLabel: '{{ink}}色的“{{word}}”字',
    colors: { red: '红', blue: '蓝', yellow: '黄', white: '白' },
  },
  flanker: {
    rule: '中间的箭头指向哪边，就点哪边。',
    steps: ['只看正中间的箭头。', '在时间用完前，点它所指的方向。'],
    example: '中间的箭头朝右：点“右”',
    errors: {
      incorrect: '只有中间的箭头算数，两旁的箭头常常指向相反的方向。',
      timeout: '时间到了。要在箭头消失前作答。',
      anticipation,
    },
    hint: '跟着中间的箭头',
    stimulusLabel: '两旁的箭头朝{{flankers}}，中间的箭头朝{{target}}',
    directions: { left: '左', right: '右' },
  },
  'dimensional-shifting': {
    rule: '根据提示，按颜色或形状给卡片配对。',
    steps: ['先看提示：颜色或形状。', '按这条规则，点下方与它相同的卡片。', '提示随时可能改变。'],
    example: '提示是“颜色”：点蓝色的卡片',
    errors: {
      incorrect: '留意卡片上方的提示，它告诉你这次看颜色还是看形状。',
      timeout: '时间到了。提前看好提示，卡片一出现就能作答。',
      anticipation,
    },
    hint: '点按相配的卡片',
    cues: { color: '颜色', shape: '形状' },
    cardLabel: '{{color}}{{shape}}',
    colors: { blue: '蓝色', yellow: '黄色' },
    shapes: { circle: '圆形', triangle: '三角形' },
  },
};
