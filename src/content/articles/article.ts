import type { Pillar } from '@/domain/drill';

export type ArticleId =
  | 'reading-your-scores'
  | 'vigilance-decrement'
  | 'visual-search-and-tracking'
  | 'sleep-and-time-of-day'
  | 'adhd-patterns'
  | 'prefrontal-control'
  | 'response-inhibition'
  | 'interference'
  | 'task-switching'
  | 'dopamine-networks'
  | 'working-memory'
  | 'associative-memory'
  | 'timing-and-rhythm'
  | 'synaptic-plasticity'
  | 'training-transfer'
  | 'slow-breathing'
  | 'sound-and-attention'
  | 'habits-and-streaks';

export interface LocalizedText {
  en: string;
  zh: string;
}

export interface Article {
  id: ArticleId;
  pillar: Pillar;
  title: LocalizedText;
  /** One sentence, shown in the article list. */
  summary: LocalizedText;
  /**
   * Markdown limited to paragraphs, level-2 headings, bullet lists and bold text. In `zh`, keep
   * punctuation outside the `**` delimiters: CommonMark does not close a delimiter run that has
   * punctuation before it and a Han character after it.
   */
  body: LocalizedText;
  /** Plain-text citations, shared by both languages. */
  sources: readonly string[];
}
