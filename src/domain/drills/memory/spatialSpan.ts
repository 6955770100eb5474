import { createRange, getItem } from '../../arrays';
import { shuffleItems } from '../../random';
import type { ScoredTrial } from '../../records';
import {
  computeRtMs,
  type DrillTask,
  type ScoredRound,
  type Step,
  type StepContext,
} from '../../run/task';

/** The response values of the nine blocks. */
export const BLOCKS = createRange(9).map(String);

/** The sequence lengths of levels 1–10. Rounds alternate where a level has two. */
const LENGTHS_BY_LEVEL = [[3, 4], [4], [4, 5], [5], [5, 6], [6], [6, 7], [7], [7, 8], [8, 9]];

const LEAD_IN_MS = 1000;
const LIT_MS = 700;
const GAP_MS = 300;
const RESPONSE_TIMEOUT_MS = 5000;
const CORRECT_FEEDBACK_MS = 1200;
const ERROR_FEEDBACK_MS = 3000;

export type SpanDirection = 'forward' | 'reverse';

export interface SpanState {
  phase: 'leadIn' | 'stimulus' | 'gap' | 'recall' | 'feedback';
  direction: SpanDirection;
  /** Counts scored rounds only, so that a pause repeats the length. */
  roundIndex: number;
  /** The blocks in the order of presentation. */
  sequence: readonly string[];
  /** The number of blocks presented so far, the lit one included. */
  shownCount: number;
  previousResponseAtMs: number | null;
  trials: readonly ScoredTrial[];
}

/** Returns the blocks in the order in which they must be tapped. */
export function getAnswerKey({ sequence, direction }: SpanState): readonly string[] {
  return direction === 'forward' ? sequence : [...sequence].reverse();
}

function createTrial(
  state: SpanState,
  index: number,
  response: string | null,
  rtMs: number | null,
): ScoredTrial {
  const correctResponse = getItem(getAnswerKey(state), index);
  return {
    stimulus: `${state.sequence.join('-')}:${index}`,
    correctResponse,
    response,
    correct: response === correctResponse,
    rtMs,
  };
}

function isRoundCorrect(trials: ScoredRound): boolean {
  return trials.every((trial) => trial.correct);
}

function findErrorKind({ sequence, direction }: SpanState, trials: ScoredRound) {
  if (isRoundCorrect(trials)) return undefined;
  if (trials.some((trial) => trial.response === null)) return 'timeout';
  const isForwardOrder = trials.every((trial, index) => trial.response === sequence[index]);
  return direction === 'reverse' && isForwardOrder ? 'notReversed' : 'incorrect';
}

/** Positions that `state.trials` lacks are scored as omissions. */
function scoreRound(state: SpanState, { activeMs }: StepContext): Step<SpanState> {
  const trials = state.sequence.map(
    (_block, index) => state.trials[index] ?? createTrial(state, index, null, null),
  );
  const errorKind = findErrorKind(state, trials);
  return {
    state: { ...state, phase: 'feedback', trials },
    timeoutAtMs: activeMs + (errorKind ? ERROR_FEEDBACK_MS : CORRECT_FEEDBACK_MS),
    cues: [{ hapticPattern: errorKind ? 'error' : 'success' }],
    errorKind,
    trials,
  };
}

function computeRoundIndex(previousState: SpanState | null): number {
  if (!previousState) return 0;
  return previousState.roundIndex + (previousState.phase === 'feedback' ? 1 : 0);
}

function createSpanTask(direction: SpanDirection): DrillTask<SpanState> {
  return {
    practiceRoundCount: 3,

    startRound(previousState, { level, activeMs, randomGenerator }) {
      const roundIndex = computeRoundIndex(previousState);
      const lengths = getItem(LENGTHS_BY_LEVEL, level - 1);
      const length = getItem(lengths, roundIndex % lengths.length);
      return {
        state: {
          phase: 'leadIn',
          direction,
          roundIndex,
          sequence: shuffleItems(randomGenerator, BLOCKS).slice(0, length),
          shownCount: 0,
          previousResponseAtMs: null,
          trials: [],
        },
        timeoutAtMs: activeMs + LEAD_IN_MS,
      };
    },

    handleResponse(state, response, context) {
      const isChosen = state.trials.some((trial) => trial.response === response);
      if (state.phase !== 'recall' || !BLOCKS.includes(response) || isChosen) return null;
      const { activeMs } = context;
      const rtMs = computeRtMs(context, state.previousResponseAtMs);
      const trials = [...state.trials, createTrial(state, state.trials.length, response, rtMs)];
      const nextState = { ...state, trials, previousResponseAtMs: activeMs };
      if (trials.length === state.sequence.length) return scoreRound(nextState, context);
      return {
        state: nextState,
        timeoutAtMs: activeMs + RESPONSE_TIMEOUT_MS,
        cues: [{ hapticPattern: 'tick' }],
      };
    },

    handleTimeout(state, context) {
      const { activeMs } = context;
      if (state.phase === 'recall') return scoreRound(state, context);
      if (state.phase !== 'stimulus') {
        return {
          state: { ...state, phase: 'stimulus', shownCount: state.shownCount + 1 },
          timeoutAtMs: activeMs + LIT_MS,
        };
      }
      if (state.shownCount < state.sequence.length) {
        return { state: { ...state, phase: 'gap' }, timeoutAtMs: activeMs + GAP_MS };
      }
      return {
        state: { ...state, phase: 'recall' },
        isStimulusOnset: true,
        timeoutAtMs: activeMs + RESPONSE_TIMEOUT_MS,
      };
    },

    computeMetric(rounds) {
      if (rounds.length === 0) return null;
      return Math.max(0, ...rounds.filter(isRoundCorrect).map((trials) => trials.length));
    },
  };
}

export const spatialSpanTask = createSpanTask('forward');
export const reverseSpatialSpanTask = createSpanTask('reverse');
