import { dualNBackTask, isTarget, type NBackState } from '@/domain/drills/memory/dualNBack';
import { CHANNELS } from '@/domain/drills/memory/nBackSequence';
import {
  getProbedPair,
  pairedAssociatesTask,
  type PairedAssociatesState,
} from '@/domain/drills/memory/pairedAssociates';
import {
  computeBeatAtMs,
  rhythmTask,
  TAP_COUNT,
  type RhythmState,
} from '@/domain/drills/memory/rhythm';
import {
  BLOCKS,
  getAnswerKey,
  reverseSpatialSpanTask,
  spatialSpanTask,
  type SpanState,
} from '@/domain/drills/memory/spatialSpan';
import {
  timePerceptionTask,
  type TimePerceptionState,
} from '@/domain/drills/memory/timePerception';

import type { DrillSolver } from '../solver';

const dualNBackSolver: DrillSolver<NBackState> = {
  task: dualNBackTask,
  skilledRtMs: 700,
  listResponses: () => CHANNELS,
  findCorrectResponse(state) {
    if (state.phase !== 'stimulus' && state.phase !== 'retention') return null;
    const response = CHANNELS.find(
      (channel) => isTarget(state, channel) && !state.outcomes[channel],
    );
    return response ? { response } : null;
  },
};

function createSpanSolver(task: DrillSolver['task'], skilledRtMs: number): DrillSolver<SpanState> {
  return {
    task,
    skilledRtMs,
    listResponses: () => BLOCKS,
    findCorrectResponse: (state) =>
      state.phase === 'recall' ? { response: getAnswerKey(state)[state.trials.length]! } : null,
  };
}

const pairedAssociatesSolver: DrillSolver<PairedAssociatesState> = {
  task: pairedAssociatesTask,
  skilledRtMs: 1500,
  listResponses: ({ studyOrder }) => studyOrder.map((_box, index) => String(index)),
  findCorrectResponse: (state) =>
    state.phase === 'probe' ? { response: getProbedPair(state).box } : null,
};

const rhythmSolver: DrillSolver<RhythmState> = {
  task: rhythmTask,
  // Unused: every tap has an `atMs`.
  skilledRtMs: 0,
  // Independent errors of 2.5% per tap give intervals a standard deviation of 3.5% of the period.
  getSkilledTimingSdMs: ({ periodMs }) => 0.025 * periodMs,
  listResponses: () => ['tap'],
  findCorrectResponse(state) {
    const tapCount = state.tapTimesMs.length;
    if (state.phase === 'feedback' || tapCount === TAP_COUNT) return null;
    return { response: 'tap', atMs: computeBeatAtMs(state, tapCount + 1) };
  },
};

const timePerceptionSolver: DrillSolver<TimePerceptionState> = {
  task: timePerceptionTask,
  skilledRtMs: 1200,
  // The Weber fraction assumed for a practised adult who counts.
  getSkilledTimingSdMs: ({ targetMs }) => 0.05 * targetMs,
  listResponses: () => ['tap'],
  findCorrectResponse({ phase, startedAtMs, targetMs }) {
    if (phase === 'feedback') return null;
    return { response: 'tap', atMs: startedAtMs === null ? undefined : startedAtMs + targetMs };
  },
};

export const MEMORY_SOLVERS = {
  'dual-n-back': dualNBackSolver,
  'spatial-span': createSpanSolver(spatialSpanTask, 650),
  'reverse-spatial-span': createSpanSolver(reverseSpatialSpanTask, 750),
  'paired-associates': pairedAssociatesSolver,
  rhythm: rhythmSolver,
  'time-perception': timePerceptionSolver,
};
