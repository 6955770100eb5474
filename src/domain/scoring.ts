import { computeMean } from './arrays';
import type { ScoredTrial } from './records';

export const MIN_VALID_RT_MS = 150;
const MAX_VALID_RT_MS = 3000;

export function countCorrect(trials: readonly Pick<ScoredTrial, 'correct'>[]): number {
  return trials.filter((trial) => trial.correct).length;
}

/** Returns the share of correct trials, or null without trials. */
export function computeAccuracy(trials: readonly Pick<ScoredTrial, 'correct'>[]): number | null {
  if (trials.length === 0) return null;
  return countCorrect(trials) / trials.length;
}

/** Returns the rounded mean over correct trials of 150–3,000 ms, or null without such a trial. */
export function computeMeanRtMs(
  trials: readonly Pick<ScoredTrial, 'correct' | 'rtMs'>[],
): number | null {
  const eligibleRtsMs = trials.flatMap(({ correct, rtMs }) =>
    correct && rtMs !== null && rtMs >= MIN_VALID_RT_MS && rtMs <= MAX_VALID_RT_MS ? [rtMs] : [],
  );
  const meanRtMs = computeMean(eligibleRtsMs);
  return meanRtMs === null ? null : Math.round(meanRtMs);
}

/** Returns `netCount` per minute of active time, floored at 0. */
export function computeNetRate(netCount: number, activeMs: number): number | null {
  return activeMs === 0 ? null : Math.max(0, (netCount * 60_000) / activeMs);
}

/** Rounds down, so that a displayed 85 always means a level increase. */
export function convertToPercent(accuracy: number): number {
  // The epsilon cancels binary rounding: 0.29 * 100 is 28.999999999999996.
  return Math.floor(accuracy * 100 + 1e-9);
}
