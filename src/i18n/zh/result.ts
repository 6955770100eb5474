import type { result as source } from '../en/result';
import type { Translation } from '../translation';

export const result: Translation<typeof source> = {
  levelUp: '升至 {{level}} 级',
  levelSame: '保持 {{level}} 级',
  levelDown: '下次从 {{level}} 级开始',
  unscored: '好好歇了一会儿',
  noTrials: '没有完整的一轮，所以这次没有分数。',
  minutesUnit: '分钟',
  points_other: '{{count}} 个百分点',
  faster: '快了 {{amount}}',
  slower: '慢了 {{amount}}',
  higher: '上升 {{amount}}',
  lower: '下降 {{amount}}',
  noChange: '持平',
  firstSession: '这是第一次，下次就能和它比较了。',
  compared_other: '与最近 {{count}} 次相比',
  comparedAcrossLevels_other: '与最近 {{count}} 次相比（含其他等级）',
  costs: {
    interference: '干扰代价：{{value}} 毫秒。这个数字每天起伏很大。',
    switch: '切换代价：{{value}} 毫秒。这个数字每天起伏很大。',
  },
  slowDown: '失分大多是答得太急，而不是超时。试着稍微放慢一点。',
  goalProgress: '已练 {{minutes}} / {{goalMin}} 分钟',
};
