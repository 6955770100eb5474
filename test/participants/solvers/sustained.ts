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
