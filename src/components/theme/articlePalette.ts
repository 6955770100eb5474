import type { Pillar } from '@/domain/drill';

export interface ArticleColors {
  /** Zenith and horizon. */
  sky: readonly [string, string];
  water: string;
}

/** Article pictures have the same colours in both themes. */
export const ARTICLE_COLORS: Record<Pillar, ArticleColors> = {
  sustained: { sky: ['#33569F', '#6F9BDD'], water: '#2A4785' },
  inhibition: { sky: ['#A04730', '#DE8C6C'], water: '#853A28' },
  memory: { sky: ['#5F429F', '#A283D9'], water: '#4C3585' },
  recovery: { sky: ['#1B6866', '#52ADA5'], water: '#165655' },
};

export const MOTIF_COLORS = { base: '#FFFFFF', accent: '#FFDFA3' } as const;
