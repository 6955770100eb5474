import type { ReactElement } from 'react';

import type { ArticleId } from '@/content/articles';

import { INHIBITION_MOTIFS } from './inhibition';
import { MEMORY_MOTIFS } from './memory';
import { RECOVERY_MOTIFS } from './recovery';
import { SUSTAINED_MOTIFS } from './sustained';

export { MOTIF_SIZE } from './shapes';

export const ARTICLE_MOTIFS: Record<ArticleId, ReactElement> = {
  ...SUSTAINED_MOTIFS,
  ...INHIBITION_MOTIFS,
  ...MEMORY_MOTIFS,
  ...RECOVERY_MOTIFS,
};
