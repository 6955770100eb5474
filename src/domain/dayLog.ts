import { computeSum, groupItems } from './arrays';
import type { LocalDate } from './calendar';
import type { DayLog, Session } from './records';
import { getLocalDate } from './timestamp';

export const MIN_COUNTED_ABANDONED_SEC = 60;

export function getSessionDate(session: Session): LocalDate {
  return getLocalDate(session.startedAt);
}

/** Returns the seconds that `session` adds to its day. */
export function getCountedSec({ status, activeSec }: Session): number {
  const isCounted =
    status === 'completed' || (status === 'abandoned' && activeSec >= MIN_COUNTED_ABANDONED_SEC);
  return isCounted ? activeSec : 0;
}

/** Compares whole seconds with the goal, because a sum of minutes can fall short by rounding. */
export function computeDayLog(
  date: LocalDate,
  daySessions: readonly Session[],
  goalMin: number,
): DayLog {
  const countedSec = computeSum(daySessions.map(getCountedSec));
  return { date, minutes: countedSec / 60, goalMin, goalMet: countedSec >= goalMin * 60 };
}

/**
 * Recomputes every day from `sessions`, in date order. A day keeps the `goalMin` of its stored log,
 * or gets `defaultGoalMin`. An unchanged log keeps its identity, so that it is not written again.
 */
export function recomputeDayLogs(
  sessions: readonly Session[],
  storedLogs: readonly DayLog[],
  defaultGoalMin: number,
): DayLog[] {
  const sessionsByDate = groupItems(sessions, getSessionDate);
  const storedLogsByDate = new Map(storedLogs.map((log) => [log.date, log]));
  const dates = [...new Set([...storedLogsByDate.keys(), ...sessionsByDate.keys()])].sort();
  return dates.map((date) => {
    const stored = storedLogsByDate.get(date);
    const goalMin = stored?.goalMin ?? defaultGoalMin;
    const log = computeDayLog(date, sessionsByDate.get(date) ?? [], goalMin);
    return stored?.minutes === log.minutes && stored.goalMet === log.goalMet ? stored : log;
  });
}

/** `dayLogs` is in date order; the search starts at the newest entry. */
export function findDayLog(dayLogs: readonly DayLog[], date: LocalDate): DayLog | undefined {
  const log = dayLogs.findLast((candidate) => candidate.date <= date);
  return log?.date === date ? log : undefined;
}

/** Returns the log of `date`, or an empty one with `goalMin` for a day without a session. */
export function getDayLog(dayLogs: readonly DayLog[], date: LocalDate, goalMin: number): DayLog {
  return findDayLog(dayLogs, date) ?? computeDayLog(date, [], goalMin);
}

export function computeTotalMinutes(dayLogs: readonly DayLog[]): number {
  return computeSum(dayLogs.map((log) => Math.round(log.minutes * 60))) / 60;
}
