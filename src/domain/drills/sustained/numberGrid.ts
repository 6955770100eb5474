import { computeMean, createRange } from '../../arrays';
import { interpolateByLevel } from '../../level';
import { shuffleItems } from '../../random';
import type { ScoredTrial } from '../../records';
import { computeRtMs, type DrillTask, type Step, type StepContext } from '../../run/task';

const CORRECTION_MS = 800;
const FEEDBACK_MS = 1500;
/** The metric is scaled to the classic 5 × 5 table, since search time grows with the cell count. */
const REFERENCE_CELL_COUNT = 25;

export interface NumberGridState {
  /** `correction` points out a missed number. It takes no response, which absorbs a double tap. */
  phase: 'search' | 'correction' | 'feedback';
  /** The cells of the square grid, row by row. */
  numbers: readonly number[];
  targetNumber: number;
  /** Null when the search started at a stimulus onset: on a new grid, or after a correction. */
  previousResponseAtMs: number | null;
  trials: readonly ScoredTrial[];
}

function getSideLength(level: number): number {
  if (level <= 3) return 4;
  return level <= 7 ? 5 : 6;
}

function getTimeoutMs(level: number): number {
  return Math.round(interpolateByLevel(level, 5000, 2000));
}

function startSearch(state: NumberGridState, context: StepContext): Step<NumberGridState> {
  return {
    state,
    isStimulusOnset: state.previousResponseAtMs === null,
    timeoutAtMs: context.activeMs + getTimeoutMs(context.level),
  };
}

/** Starts the search for the next number, or scores the round after the last one. */
function advanceTarget(state: NumberGridState, context: StepContext): Step<NumberGridState> {
  if (state.targetNumber < state.numbers.length) {
    const targetNumber = state.targetNumber + 1;
    return startSearch({ ...state, phase: 'search', targetNumber }, context);
  }
  return {
    state: { ...state, phase: 'feedback' },
    timeoutAtMs: context.activeMs + FEEDBACK_MS,
    cues: state.trials.every((trial) => trial.correct) ? [{ hapticPattern: 'success' }] : [],
    trials: state.trials,
  };
}

function scoreNumber(
  state: NumberGridState,
  response: string | null,
  context: StepContext,
): Step<NumberGridState> {
  const correctResponse = String(state.targetNumber);
  const trial = {
    stimulus: `number:${state.targetNumber}/${state.numbers.length}`,
    correctResponse,
    response,
    correct: response === correctResponse,
    rtMs: response === null ? null : computeRtMs(context, state.previousResponseAtMs),
  };
  const trials = [...state.trials, trial];
  if (trial.correct) {
    return advanceTarget({ ...state, trials, previousResponseAtMs: context.activeMs }, context);
  }
  return {
    state: { ...state, phase: 'correction', trials, previousResponseAtMs: null },
    timeoutAtMs: context.activeMs + CORRECTION_MS,
    cues: [{ hapticPattern: 'error' }],
    errorKind: response === null ? 'timeout' : 'incorrect',
  };
}

export const numberGridTask: DrillTask<NumberGridState> = {
  practiceRoundCount: 1,

  startRound(_previousState, context) {
    const orderedNumbers = createRange(getSideLength(context.level) ** 2).map((index) => index + 1);
    const numbers = shuffleItems(context.randomGenerator, orderedNumbers);
    return startSearch(
      { phase: 'search', numbers, targetNumber: 1, previousResponseAtMs: null, trials: [] },
      context,
    );
  },

  /** `response` is the number in the tapped cell. */
  handleResponse(state, response, context) {
    const isPreviousNumber = Number(response) === state.targetNumber - 1;
    if (state.phase !== 'search' || isPreviousNumber) return null;
    return scoreNumber(state, response, context);
  },

  handleTimeout: (state, context) =>
    state.phase === 'search' ? scoreNumber(state, null, context) : advanceTarget(state, context),

  computeMetric(rounds, { level }) {
    const meanMs = computeMean(rounds.flat().map((trial) => trial.rtMs ?? getTimeoutMs(level)));
    const cellCount = getSideLength(level) ** 2;
    return meanMs === null ? null : (meanMs * REFERENCE_CELL_COUNT) / cellCount / 1000;
  },
};
