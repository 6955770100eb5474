import { adhdPatterns } from './adhdPatterns';
import type { Article } from './article';
import { associativeMemory } from './associativeMemory';
import { dopamineNetworks } from './dopamineNetworks';
import { habitsAndStreaks } from './habitsAndStreaks';
import { interference } from './interference';
import { prefrontalControl } from './prefrontalControl';
import { readingYourScores } from './readingYourScores';
import { responseInhibition } from './responseInhibition';
import { sleepAndTimeOfDay } from './sleepAndTimeOfDay';
import { slowBreathing } from './slowBreathing';
import { soundAndAttention } from './soundAndAttention';
import { synapticPlasticity } from './synapticPlasticity';
import { taskSwitching } from './taskSwitching';
import { timingAndRhythm } from './timingAndRhythm';
import { trainingTransfer } from './trainingTransfer';
import { vigilanceDecrement } from './vigilanceDecrement';
import { visualSearchAndTracking } from './visualSearchAndTracking';
import { workingMemory } from './workingMemory';

export type { Article, ArticleId, LocalizedText } from './article';

/** All articles in reading order, grouped by pillar. */
export const ARTICLES: readonly Article[] = [
  readingYourScores,
  vigilanceDecrement,
  visualSearchAndTracking,
  sleepAndTimeOfDay,
  adhdPatterns,
  prefrontalControl,
  responseInhibition,
  interference,
  taskSwitching,
  dopamineNetworks,
  workingMemory,
  associativeMemory,
  timingAndRhythm,
  synapticPlasticity,
  trainingTransfer,
  slowBreathing,
  soundAndAttention,
  habitsAndStreaks,
];

/** Returns the article whose `id` equals `articleId`, or `undefined` if there is none. */
export function findArticle(articleId: string): Article | undefined {
  return ARTICLES.find((article) => article.id === articleId);
}
