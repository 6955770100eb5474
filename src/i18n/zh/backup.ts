import type { backup as source } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof source> = {
  recovery: {
    title: '无法读取你的数据',
    body: '没有任何数据被更改或删除。这种情况往往是暂时的，请先重试。',
  },
};
