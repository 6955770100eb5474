import type { home as source } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  greetings: { morning: '早上好', midday: '午安', dusk: '傍晚好', night: '夜深了' },
  slots: { morning: '早晨', midday: '午间', dusk: '傍晚', night: '夜间' },
  minutesToGo_other: '还差 {{count}} 分钟',
  goalMet: '今日已达标',
  hints: {
    start: '随时都可以开始',
    underway: '已经有了好的开始',
    almost: '再练一次就够了',
    met: '多练的都是额外收获',
    metAtNight: '放慢呼吸，准备休息',
  },
  ofGoal: '/ {{goalMin}} 分钟',
  ringLabel: '今天已练 {{minutes}} 分钟，目标 {{goalMin}} 分钟',
  weekLabel_other: '本周有 {{count}} 天达成目标',
  empty: '还没有训练记录，开始你的第一个练习吧',
  emptyAction: '浏览全部练习',
  suggested: '现在适合',
};
