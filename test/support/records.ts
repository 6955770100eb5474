import { randomUUID } from 'node:crypto';

import { buildHistory } from '@/domain/history';
import type { DayLog, Session, Trial } from '@/domain/records';
import { addSeconds } from '@/domain/timestamp';

export function buildSession(overrides: Partial<Session> = {}): Session {
  const { startedAt = '2027-01-10T08:00:00.000+08:00', activeSec = 180 } = overrides;
  return {
    id: randomUUID(),
    drillId: 'flanker',
    startedAt,
    endedAt: addSeconds(startedAt, activeSec),
    plannedSec: Math.max(activeSec, 180),
    activeSec,
    status: 'completed',
    level: 1,
    sound: 'off',
    accuracy: 0.75,
    meanRtMs: 500,
    metricValue: 30,
    ...overrides,
  };
}

/** Builds a completed session at 08:00 on `date`, which meets the default goal. */
export function buildGoalSession(date: string, overrides: Partial<Session> = {}): Session {
  return buildSession({ startedAt: `${date}T08:00:00.000+08:00`, activeSec: 600, ...overrides });
}

export function buildTrials(session: Session, trialCount: number): Trial[] {
  return Array.from({ length: trialCount }, (_, index) => ({
    id: randomUUID(),
    sessionId: session.id,
    index,
    stimulus: 'incongruent:left',
    correctResponse: 'left',
    response: 'left',
    correct: true,
    rtMs: 500,
  }));
}

export function buildTestHistory(sessions: Session[], dayLogs: DayLog[] = []) {
  return buildHistory({ sessions, dayLogs, medalAwards: [] }, 10);
}
