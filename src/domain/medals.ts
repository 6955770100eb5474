import { computeSum } from './arrays';
import { computeTotalMinutes } from './dayLog';
import { PILLARS, type Drill, type DrillId } from './drill';
import { getCompletedSessions, type History } from './history';
import { LEVEL_UP_ACCURACY } from './level';
import { computeLongestStreak } from './streak';

export type MedalRuleType = 'streak' | 'sessions' | 'pillarAll' | 'metric' | 'minutesTotal';

export interface Medal {
  id: string;
  ruleType: MedalRuleType;
  threshold: number;
  drillId: DrillId | null;
}

export interface MedalProgress {
  /** The count or the best qualifying metric; null when no session qualifies. */
  value: number | null;
  /** The share of the threshold reached, in 0–1. */
  fraction: number;
  isMet: boolean;
}

function countCompleted(history: History, drills: readonly Drill[]): number {
  return computeSum(drills.map((drill) => getCompletedSessions(history, drill.id).length));
}

function findBestMetric(history: History, drill: Drill): number | null {
  const selectBetter = drill.isLowerMetricBetter ? Math.min : Math.max;
  let bestValue: number | null = null;
  for (const { accuracy, metricValue } of getCompletedSessions(history, drill.id)) {
    if (accuracy === null || accuracy < LEVEL_UP_ACCURACY || metricValue === null) continue;
    bestValue = selectBetter(bestValue ?? metricValue, metricValue);
  }
  return bestValue;
}

/**
 * Returns a function that evaluates medals against `history`. The streak and the total minutes,
 * which several medals share, are computed at most once.
 */
export function createMedalEvaluator(history: History, drills: readonly Drill[]) {
  let longestStreak: number | undefined;
  let totalMinutes: number | undefined;

  function computeValue(medal: Medal, drill: Drill | undefined): number | null {
    switch (medal.ruleType) {
      case 'sessions':
        return countCompleted(history, drill ? [drill] : drills);
      case 'streak':
        return (longestStreak ??= computeLongestStreak(history.dayLogs));
      case 'minutesTotal':
        return (totalMinutes ??= computeTotalMinutes(history.dayLogs));
      case 'pillarAll': {
        const pillarDrills = PILLARS.map((pillar) => drills.filter((row) => row.pillar === pillar));
        return Math.min(...pillarDrills.map((group) => countCompleted(history, group)));
      }
      case 'metric':
        return drill ? findBestMetric(history, drill) : null;
    }
  }

  return function evaluateMedal(medal: Medal): MedalProgress {
    const drill = drills.find((candidate) => candidate.id === medal.drillId);
    const value = computeValue(medal, drill);
    if (value === null) return { value, fraction: 0, isMet: false };
    const isLowerBetter = medal.ruleType === 'metric' && drill?.isLowerMetricBetter;
    const ratio = isLowerBetter ? medal.threshold / value : value / medal.threshold;
    return { value, fraction: Math.min(ratio, 1), isMet: ratio >= 1 };
  };
}

/** Returns the medals whose rule is met and that have no award yet. */
export function findNewMedals<Row extends Medal>(
  history: History,
  medals: readonly Row[],
  drills: readonly Drill[],
): Row[] {
  const awardedIds = new Set(history.medalAwards.map((award) => award.medalId));
  const evaluateMedal = createMedalEvaluator(history, drills);
  return medals.filter((medal) => !awardedIds.has(medal.id) && evaluateMedal(medal).isMet);
}
