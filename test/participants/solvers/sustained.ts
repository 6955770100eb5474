import * as fc from 'fast-check';

import { createRange } from '@/domain/arrays';
import { focusLockTask, type FocusLockState } from '@/domain/drills/sustained/focusLock';
import {
  isTargetIndex,
  letterCancellationTask,
  type LetterCancellationState,
} from '@/domain/drills/sustained/letterCancellation';
import { numberGridTask, type NumberGridState } from '@/domain/drills/sustained/numberGrid';
import {
  VIGILANCE_RESPONSE,
  vigilanceTask,
  type VigilanceState,
} from '@/domain/drills/sustained/vigilance';

import type { startSimulation } from '../simulation';
import type { DrillSolver } from '../solver';

const focusLockSolver: DrillSolver<FocusLockState> = {
  task: focusLockTask,
  skilledRtMs: 650,
  listResponses: ({ phase, points, selectedIndexes }) =>
    createRange(phase === 'selection' ? points.length : 0)
      .filter((index) => !selectedIndexes.includes(index))
      .map(String),
  findCorrectResponse({ phase, targetIndexes, selectedIndexes }) {
    const index = targetIndexes.find((candidate) => !selectedIndexes.includes(candidate));
    return phase === 'selection' && index !== undefined ? { response: String(index) } : null;
  },
};

const numberGridSolver: DrillSolver<NumberGridState> = {
  task: numberGridTask,
  // A 5 × 5 table in 25 s. A person is faster than this on 4 × 4 and slower on 6 × 6.
  skilledRtMs: 1000,
  listResponses: ({ numbers }) => numbers.map(String),
  findCorrectResponse: ({ phase, targetNumber }) =>
    phase === 'search' ? { response: String(targetNumber) } : null,
};

const letterCancellationSolver: DrillSolver<LetterCancellationState> = {
  task: letterCancellationTask,
  // A page has 3.5 glyphs per target, so this inspects a glyph in about 290 ms.
  skilledRtMs: 1000,
  listResponses: ({ glyphs, markedIndexes }) =>
    createRange(glyphs.length)
      .filter((index) => !markedIndexes.includes(index))
      .map(String),
  findCorrectResponse(state) {
    const index = state.glyphs.findIndex(
      (_, candidate) => isTargetIndex(state, candidate) && !state.markedIndexes.includes(candidate),
    );
    return state.phase === 'search' ? { response: String(index) } : null;
  },
};

const vigilanceSolver: DrillSolver<VigilanceState> = {
  task: vigilanceTask,
  // A simple reaction of 230 ms, plus 60 ms of display and touch latency.
  skilledRtMs: 290,
  listResponses: () => [VIGILANCE_RESPONSE],
  findCorrectResponse: ({ phase }) =>
    phase === 'signal' ? { response: VIGILANCE_RESPONSE } : null,
};

export const SUSTAINED_SOLVERS = {
  'focus-lock': focusLockSolver,
  'number-grid': numberGridSolver,
  'letter-cancellation': letterCancellationSolver,
  vigilance: vigilanceSolver,
};

/** Adds shorthands for stepping `simulation` through the phases of its drill. */
export function createPhaseDriver<State extends { phase: string }>(
  simulation: ReturnType<typeof startSimulation>,
) {
  const { run, clock } = simulation;
  const getState = (): State => simulation.getState();

  /** Advances to the frame that shows `phase`. */
  function advanceToPhase(phase: State['phase']): void {
    simulation.advanceUntil(() => getState()?.phase === phase && !run.getSnapshot().isOnsetPending);
  }

  return {
    ...simulation,
    getState,
    advanceToPhase,
    /** Touches after `delayMs`; a blocked JS thread delivers the touch `latencyMs` later. */
    submitAfter(delayMs: number, response: string | number, latencyMs = 0): void {
      clock.advance(delayMs);
      const timestampMs = clock.getMonotonicMs();
      clock.block(latencyMs);
      // Timers that came due in the meantime run before the touch handler.
      if (latencyMs > 0) clock.advance(0);
      run.submitResponse(String(response), timestampMs);
    },
    /** Returns the active time from the first frame of `phase` to its timeout. */
    measurePhaseMs(phase: State['phase']): number {
      advanceToPhase(phase);
      const startMs = run.getActiveMs();
      simulation.advanceUntil(() => getState().phase !== phase);
      return run.getActiveMs() - startMs;
    },
  };
}

/** Asserts `predicate` at each of the ten levels, for a fixed sample of seeds. */
export function assertAtEveryLevel(predicate: (options: { level: number; seed: number }) => void) {
  for (let level = 1; level <= 10; level += 1) {
    fc.assert(
      fc.property(fc.integer(), (seed) => predicate({ level, seed })),
      { seed: level, numRuns: 25 },
    );
  }
}
