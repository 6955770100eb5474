import { computeSum, groupItems } from './arrays';
import { addDays, listDates, type LocalDate } from './calendar';
import { computeDayLog, getCountedSec, getSessionDate } from './dayLog';
import type { DrillId } from './drill';
import { listSessionsSince, type History } from './history';
import type { DayLog, Session } from './records';

export const RANGE_DAY_COUNTS = [7, 30, 90] as const;
export type RangeDayCount = (typeof RANGE_DAY_COUNTS)[number];

export interface ProgressQuery {
  /** The last date of the range. */
  today: LocalDate;
  dayCount: number;
  /** Undefined selects all drills. */
  drillId: DrillId | undefined;
  currentGoalMin: number;
}

export interface ProgressSummary {
  /** The completed and abandoned sessions, in start order. */
  endedSessions: Session[];
  completedSessions: Session[];
  /** One log for each date of the range, computed from the selected sessions only. */
  days: DayLog[];
  totalMinutes: number;
  activeDayCount: number;
  goalDayCount: number;
}

export function hasEnded({ status }: Session): boolean {
  return status === 'completed' || status === 'abandoned';
}

export function getFirstDate(today: LocalDate, dayCount: number): LocalDate {
  return addDays(today, 1 - dayCount);
}

/**
 * Only a day with a session stores its goal. Another past day takes the goal of the log before it,
 * or of the first log; today takes `currentGoalMin`.
 */
function listDays(
  dayLogs: readonly DayLog[],
  sessions: readonly Session[],
  { today, dayCount, currentGoalMin }: ProgressQuery,
): DayLog[] {
  const firstDate = getFirstDate(today, dayCount);
  const earlierIndex = dayLogs.findLastIndex((log) => log.date < firstDate);
  const nearbyLogs = dayLogs.slice(Math.max(0, earlierIndex));
  const goalsByDate = new Map(nearbyLogs.map((log) => [log.date, log.goalMin]));
  const sessionsByDate = groupItems(sessions, getSessionDate);
  let goalMin = nearbyLogs[0]?.goalMin ?? currentGoalMin;
  return listDates(firstDate, dayCount).map((date) => {
    goalMin = goalsByDate.get(date) ?? (date === today ? currentGoalMin : goalMin);
    return computeDayLog(date, sessionsByDate.get(date) ?? [], goalMin);
  });
}

/** Summarises a range without reading the sessions before it. */
export function summarizeProgress(history: History, query: ProgressQuery): ProgressSummary {
  const { today, dayCount, drillId } = query;
  // A session is dated after today when the device has since moved west of its time zone.
  const endedSessions = listSessionsSince(history.sessions, getFirstDate(today, dayCount)).filter(
    (session) =>
      hasEnded(session) &&
      getSessionDate(session) <= today &&
      (drillId === undefined || session.drillId === drillId),
  );
  const days = listDays(history.dayLogs, endedSessions, query);
  return {
    endedSessions,
    completedSessions: endedSessions.filter((session) => session.status === 'completed'),
    days,
    totalMinutes: computeSum(endedSessions.map(getCountedSec)) / 60,
    activeDayCount: days.filter((day) => day.minutes > 0).length,
    goalDayCount: days.filter((day) => day.goalMet).length,
  };
}

/** Lists the drills with a completed session, the most recently completed first. */
export function listPlayedDrillIds({ completedByDrill }: History): DrillId[] {
  return [...completedByDrill.values()]
    .flatMap((sessions) => sessions.at(-1) ?? [])
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt))
    .map((session) => session.drillId);
}
