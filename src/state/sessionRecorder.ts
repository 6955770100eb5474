import type { Session, Trial } from '@/domain/records';
import type { RunProgress } from '@/domain/run/drillRun';
import type { DrillTask, ScoredRound } from '@/domain/run/task';
import { computeAccuracy, computeMeanRtMs } from '@/domain/scoring';
import type { Timestamp } from '@/domain/timestamp';
import type { Services } from '@/services';

import { getCurrentTimestamp } from './currentTime';
import type { DataState } from './dataStore';

export type SessionPlan = Pick<Session, 'drillId' | 'plannedSec' | 'level' | 'sound'>;

/** Returns the checkpoint handler of one run, which turns its progress into stored records. */
export function createSessionRecorder(
  { clock, device }: Pick<Services, 'clock' | 'device'>,
  saveSession: DataState['saveSession'],
  task: DrillTask<unknown>,
  plan: SessionPlan,
): (progress: RunProgress) => void {
  const sessionId = device.createUuid();
  // A round keeps its trial ids from one checkpoint to the next.
  const trialsByRound = new Map<ScoredRound, Trial[]>();
  let startedAt: Timestamp | undefined;

  function listTrials(rounds: readonly ScoredRound[]): Trial[] {
    const trials: Trial[] = [];
    for (const round of rounds) {
      const roundTrials =
        trialsByRound.get(round) ??
        round.map((trial, offset) => ({
          id: device.createUuid(),
          sessionId,
          index: trials.length + offset,
          ...trial,
        }));
      trialsByRound.set(round, roundTrials);
      trials.push(...roundTrials);
    }
    return trials;
  }

  return function recordProgress({ status, activeMs, variant, rounds }) {
    startedAt ??= getCurrentTimestamp(clock);
    const hasEnded = status === 'completed' || status === 'abandoned';
    const trials = listTrials(rounds);
    saveSession(
      {
        id: sessionId,
        ...plan,
        ...(variant && { variant }),
        startedAt,
        endedAt: hasEnded ? getCurrentTimestamp(clock) : null,
        activeSec: Math.floor(activeMs / 1000),
        status,
        accuracy: computeAccuracy(trials),
        meanRtMs: computeMeanRtMs(trials),
        metricValue: task.computeMetric(rounds, { level: plan.level, activeMs }),
      },
      trials,
    );
  };
}
