import type { common as source } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof source> = {
  back: '返回',
  cancel: '取消',
  close: '关闭',
  continue: '继续',
  done: '完成',
  retry: '重试',
  settings: '设置',
  minutes: '{{value}} 分钟',
  minuteRange: '{{min}}–{{max}} 分钟',
  seconds: '{{value}} 秒',
  milliseconds: '{{value}} 毫秒',
  level: '{{level}} 级',
  streak: '连续 {{count}} 天',
  accuracy: '正确率',
  reactionTime: '反应时间',
  dailyGoal: '每日目标',
  language: '语言',
  languages: { en: 'English', zh: '简体中文' },
  weekdayInitials: ['一', '二', '三', '四', '五', '六', '日'],
  tabs: { index: '首页', drills: '训练', progress: '进展', medals: '奖章' },
  sounds: { off: '关闭', pink: '粉红噪音', white: '白噪音', rain: '雨声', cafe: '咖啡馆' },
  sound: '声音',
  soundNote: '点按即可试听。手机静音时不会播放声音。',
  saveFailure: {
    title: '无法保存',
    body: '只要不关闭应用，训练记录就不会丢失。请检查手机是否还有可用空间。',
  },
  notFound: { body: '这个链接没有对应的页面。', action: '回到首页' },
  crash: { body: '这个页面出了点问题。已保存的训练记录不受影响。' },
  disclaimer: {
    title: '这不是医疗工具',
    body: '澄心仅供练习和了解自己之用，不能诊断或治疗任何疾病，分数也不代表你的健康状况。如果你对自己的注意力、记忆力或健康有所担忧，请咨询专业人士。',
  },
};
