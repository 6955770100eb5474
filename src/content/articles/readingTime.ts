import type { Language } from '@/domain/records';

import type { Article } from './article';

/** English is counted in words, and Chinese in Han characters. */
const READING_RATES: Record<Language, { unitPattern: RegExp; unitsPerMin: number }> = {
  en: { unitPattern: /\w\S*/g, unitsPerMin: 180 },
  zh: { unitPattern: /[\u4E00-\u9FFF]/g, unitsPerMin: 280 },
};

/** Returns the reading time of the body, rounded up to whole minutes. */
export function computeReadingMin({ body }: Pick<Article, 'body'>, language: Language): number {
  const { unitPattern, unitsPerMin } = READING_RATES[language];
  return Math.ceil((body[language].match(unitPattern)?.length ?? 0) / unitsPerMin);
}
