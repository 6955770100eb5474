import type { recoveryTasks as source } from '../../en/tasks/recovery';
import type { Translation } from '../../translation';

export const recoveryTasks: Translation<typeof source> = {
  breathing: {
    rule: '圆变大时吸气，变小时呼气。',
    steps: [
      '跟着圆的节奏，每分钟呼吸五次半。',
      '开启振动后，每次转换都有提示，可以闭上眼睛。',
      '轻轻呼吸；如果感到头晕，请立即停止。',
    ],
    example: '变大时吸气，变小时呼气',
    errors: {},
    phases: { inhale: '吸气', exhale: '呼气', rest: '自然呼吸' },
    hints: { inhale: '用鼻子，轻轻地', exhale: '慢慢来，不要用力', rest: '就要结束了' },
  },
};
