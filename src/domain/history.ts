import { groupItems } from './arrays';
import type { LocalDate } from './calendar';
import { computeDayLog, findDayLog, getSessionDate, recomputeDayLogs } from './dayLog';
import type { DrillId } from './drill';
import { computeNextLevel, MIN_LEVEL } from './level';
import type { DayLog, MedalAward, Session } from './records';
import { addSeconds } from './timestamp';

export interface HistoryTables {
  sessions: readonly Session[];
  dayLogs: readonly DayLog[];
  medalAwards: readonly MedalAward[];
}

/** The tables with sessions in order of start instant and day logs in date order. */
export interface History extends HistoryTables {
  completedByDrill: ReadonlyMap<DrillId, readonly Session[]>;
  /** The most recently started session of each drill, whatever its status. */
  latestByDrill: ReadonlyMap<DrillId, Session>;
}

// UTC offsets span 26 hours, so no session starts this long before its date's UTC midnight.
const MAX_OFFSET_MS = 26 * 3_600_000;

/** Sorts and indexes `tables`, and recomputes the day logs from the sessions. */
export function buildHistory(tables: HistoryTables, defaultGoalMin: number): History {
  const sessions = tables.sessions
    .map((session) => ({ session, startMs: Date.parse(session.startedAt) }))
    .sort((first, second) => first.startMs - second.startMs)
    .map(({ session }) => session);
  const completed = sessions.filter((session) => session.status === 'completed');
  const latestByDrill = new Map<DrillId, Session>();
  for (const session of sessions) latestByDrill.set(session.drillId, session);
  return {
    sessions,
    latestByDrill,
    completedByDrill: groupItems(completed, (session) => session.drillId),
    dayLogs: recomputeDayLogs(sessions, tables.dayLogs, defaultGoalMin),
    medalAwards: tables.medalAwards,
  };
}

/** Marks a `running` or `paused` session as abandoned at its last checkpoint. */
export function abandonIfUnfinished(session: Session): Session {
  if (session.status !== 'running' && session.status !== 'paused') return session;
  const endedAt = session.endedAt ?? addSeconds(session.startedAt, session.activeSec);
  return { ...session, status: 'abandoned', endedAt };
}

/** Returns the sessions dated `firstDate` or later, without reading the older ones. */
export function listSessionsSince(sessions: readonly Session[], firstDate: LocalDate): Session[] {
  const cutoffMs = Date.parse(firstDate) - MAX_OFFSET_MS;
  const cutoffIndex = sessions.findLastIndex((session) => Date.parse(session.startedAt) < cutoffMs);
  return sessions.slice(cutoffIndex + 1).filter((session) => getSessionDate(session) >= firstDate);
}

/** Inserts `session` in start order, or replaces its earlier checkpoint. */
function upsertSession(sessions: readonly Session[], session: Session): Session[] {
  const startMs = Date.parse(session.startedAt);
  const index = sessions.findLastIndex((other) => Date.parse(other.startedAt) <= startMs);
  const keptCount = sessions[index]?.id === session.id ? index : index + 1;
  return sessions.slice(0, keptCount).concat(session, sessions.slice(index + 1));
}

function updateDayLog(history: History, date: LocalDate, goalMin: number): History {
  const daySessions = listSessionsSince(history.sessions, date).filter(
    (session) => getSessionDate(session) === date,
  );
  const log = computeDayLog(date, daySessions, goalMin);
  const earlierCount = history.dayLogs.findLastIndex((other) => other.date < date) + 1;
  const laterLogs = history.dayLogs.slice(earlierCount).filter((other) => other.date !== date);
  return { ...history, dayLogs: history.dayLogs.slice(0, earlierCount).concat(log, laterLogs) };
}

/** Adds or updates `session`. `goalMin` applies only if it is the first session of its day. */
export function recordSession(history: History, session: Session, goalMin: number): History {
  const completedByDrill = new Map(history.completedByDrill);
  if (session.status === 'completed') {
    const completed = getCompletedSessions(history, session.drillId);
    completedByDrill.set(session.drillId, upsertSession(completed, session));
  }
  const latestByDrill = new Map(history.latestByDrill).set(session.drillId, session);
  const sessions = upsertSession(history.sessions, session);
  const date = getSessionDate(session);
  return updateDayLog(
    { ...history, sessions, completedByDrill, latestByDrill },
    date,
    findDayLog(history.dayLogs, date)?.goalMin ?? goalMin,
  );
}

/** Applies a new goal to `today`, unless today is already met. */
export function applyGoal(history: History, today: LocalDate, goalMin: number): History {
  const log = findDayLog(history.dayLogs, today);
  return log && !log.goalMet ? updateDayLog(history, today, goalMin) : history;
}

export function getCompletedSessions(history: History, drillId: DrillId): readonly Session[] {
  return history.completedByDrill.get(drillId) ?? [];
}

export function findLatestCompleted(history: History, drillId: DrillId): Session | undefined {
  return getCompletedSessions(history, drillId).at(-1);
}

/** Returns the level at which the drill's next session runs. */
export function getCurrentLevel(history: History, drillId: DrillId): number {
  const latest = findLatestCompleted(history, drillId);
  return latest ? computeNextLevel(latest.level, latest.accuracy) : MIN_LEVEL;
}
