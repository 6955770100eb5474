import type { library as source } from '../en/library';
import type { Translation } from '../translation';

export const library: Translation<typeof source> = {
  filter: '按类别筛选',
  all: '全部',
  readingTime: '约 {{minutes}} 分钟读完',
  relatedDrills: '相关练习',
  sources: '参考文献',
};
