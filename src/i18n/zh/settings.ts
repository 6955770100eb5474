import type { settings as source } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof source> = {
  sections: { training: '训练', feedback: '声音与振动', data: '你的数据', about: '关于' },
  goalStartsTomorrow: '今天的目标已经完成，新目标从明天开始生效。',
  reminders: {
    title: '每日提醒',
    subtitle: '当天达标后不再提醒',
    time: '提醒 {{number}}',
    add: '添加时间',
    remove: '删除 {{time}} 的提醒',
    denied: '请在系统设置中允许通知',
    openSystemSettings: '打开系统设置',
    notificationTitle: '安静地练一会儿吧',
    notificationBody: '今天的 {{goalMin}} 分钟，准备好了随时开始。',
  },
  haptics: '振动',
  defaultSound: '默认声音',
  volume: '音量',
  library: '科学文库',
  librarySubtitle: '用平实的话讲研究的发现',
  version: '澄心 {{version}}',
};
