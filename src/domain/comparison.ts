import { computeMean } from './arrays';
import { getCompletedSessions, type History } from './history';
import { LEVEL_UP_ACCURACY } from './level';
import type { ScoredTrial, Session } from './records';
import { MIN_VALID_RT_MS } from './scoring';

const MAX_BASELINE_COUNT = 5;

/** A session minus the mean of its baseline; a change is null when either side lacks the figure. */
export interface Comparison {
  baselineCount: number;
  hasOtherLevels: boolean;
  accuracyChange: number | null;
  meanRtChangeMs: number | null;
  metricChange: number | null;
}

/** Compares a completed session with up to five earlier completed sessions of its drill. */
export function compareSession(history: History, session: Session): Comparison {
  const completed = getCompletedSessions(history, session.drillId);
  const index = completed.findLastIndex((other) => other.id === session.id);
  const baseline = completed.slice(Math.max(0, index - MAX_BASELINE_COUNT), Math.max(0, index));

  function computeChange(field: 'accuracy' | 'meanRtMs' | 'metricValue'): number | null {
    const value = session[field];
    const baselineMean = computeMean(baseline.flatMap((other) => other[field] ?? []));
    return value === null || baselineMean === null ? null : value - baselineMean;
  }

  return {
    baselineCount: baseline.length,
    hasOtherLevels: baseline.some((other) => other.level !== session.level),
    accuracyChange: computeChange('accuracy'),
    meanRtChangeMs: computeChange('meanRtMs'),
    metricChange: computeChange('metricValue'),
  };
}

/** True for an omission, and for the right response given after its deadline. */
function isTimeout({ response, correctResponse, rtMs }: ScoredTrial): boolean {
  return response === null || (response === correctResponse && (rtMs ?? 0) >= MIN_VALID_RT_MS);
}

/** True when errors, more than timeouts, kept the accuracy of a timed drill under 85%. */
export function isLimitedByErrors(session: Session, trials: readonly ScoredTrial[]): boolean {
  if (session.accuracy === null || session.accuracy >= LEVEL_UP_ACCURACY) return false;
  if (trials.every((trial) => trial.rtMs === null)) return false;
  const incorrectTrials = trials.filter((trial) => !trial.correct);
  return incorrectTrials.filter(isTimeout).length < incorrectTrials.length / 2;
}
