import type { memoryTasks as source } from '../../en/tasks/memory';
import type { Translation } from '../../translation';

export const memoryTasks: Translation<typeof source> = {
  'dual-n-back': {
    rule: '位置或字母与 N 步之前相同时，点对应的按钮。',
    steps: [
      '每三秒会亮起一个方块，并给出一个字母。',
      '位置与 N 步之前相同就点“位置”，字母相同就点“字母”，两者可能同时相同。',
      'N 就是你的等级：1 级时，和紧挨着的上一步比较。',
    ],
    example: '回溯 1 步：位置相同，字母不同，点“位置”',
    errors: {
      positionFalseAlarm: '上一步的方块在别处，所以位置并不相同。',
      letterFalseAlarm: '上一步是另一个字母，所以字母并不相同。',
      positionMiss: '这个方块和上一个位置相同，这时要点“位置”。',
      letterMiss: '这个字母和上一个相同，这时要点“字母”。',
      bothMiss: '位置和字母都重复了，这时两个按钮都要点。',
    },
    depth: '回溯 {{n}} 步',
    hint_other: '和 {{count}} 步之前相同吗？',
    newBlock: '新的一组',
    missed: '漏掉了',
    cellLabel: '第 {{row}} 行，第 {{column}} 列',
    channels: { position: '位置', letter: '字母' },
  },
};
