import { groupItems } from './arrays';
import { addDays, type LocalDate } from './calendar';
import { listSessionsSince } from './history';
import { computeNextLevel } from './level';
import { computeStratifiedZ } from './mannKendall';
import type { Session } from './records';

export const TREND_DAY_COUNT = 90;
export const MIN_TREND_SESSION_COUNT = 8;

/** The one-sided 5% critical value of the standard normal distribution. */
const CRITICAL_Z = 1.645;

export interface Trend {
  status: 'findingLevel' | 'tooFewSessions' | 'improving' | 'lower' | 'noChange';
  /** The number of sessions that entered the test. */
  sessionCount: number;
}

/** True for a scored session that did not raise the level. */
function isCalibrated({ level, accuracy }: Session): boolean {
  return accuracy !== null && computeNextLevel(level, accuracy) <= level;
}

/**
 * Tests whether accuracy rose among sessions of equal level and variant. `completedSessions` holds
 * all completed sessions of one drill, in start order. docs/progress.md gives the reasons.
 */
export function computeTrend(completedSessions: readonly Session[], today: LocalDate): Trend {
  const calibratedSession = completedSessions.find(isCalibrated);
  if (!calibratedSession) return { status: 'findingLevel', sessionCount: 0 };

  const calibratedMs = Date.parse(calibratedSession.startedAt);
  const sessions = listSessionsSince(completedSessions, addDays(today, 1 - TREND_DAY_COUNT)).filter(
    (session) => session.accuracy !== null && Date.parse(session.startedAt) >= calibratedMs,
  );
  const sessionCount = sessions.length;
  if (sessionCount < MIN_TREND_SESSION_COUNT) return { status: 'tooFewSessions', sessionCount };

  const groups = groupItems(sessions, ({ level, variant }) => `${level}:${variant}`);
  const z = computeStratifiedZ(
    [...groups.values()].map((group) => group.flatMap((session) => session.accuracy ?? [])),
  );
  if (Math.abs(z) <= CRITICAL_Z) return { status: 'noChange', sessionCount };
  return { status: z > 0 ? 'improving' : 'lower', sessionCount };
}

export function countMissingSessions({ sessionCount }: Trend): number {
  return Math.max(0, MIN_TREND_SESSION_COUNT - sessionCount);
}
