import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof source> = {
  step: '第 {{step}} 步，共 {{stepCount}} 步',
  welcome: {
    title: '欢迎来到澄心',
    body: '每天安静十分钟，练习注意力与记忆，如实看看分数的变化。',
    privacy: '无需账号，所有数据只保存在这部手机上。',
    agree: '同意',
  },
  language: { title: '选择语言', body: '以后可以在设置中更改。' },
  goal: {
    title: '设定每日目标',
    body: '每达成一天，连续天数就加一。从十分钟开始就很好。',
  },
  reminders: { title: '需要提醒吗？', body: '在你选的时间轻轻提醒一下，由这部手机自己安排。' },
};
