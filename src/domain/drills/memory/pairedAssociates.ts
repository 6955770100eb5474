import { createRange, getItem } from '../../arrays';
import { interpolateByLevel } from '../../level';
import { shuffleItems } from '../../random';
import type { ScoredTrial } from '../../records';
import { computeRtMs, type DrillTask, type Step, type StepContext } from '../../run/task';
import { countCorrect } from '../../scoring';

/** Stored as the trial's `stimulus`, so an id never changes. */
export const PATTERN_IDS = [
  'arches',
  'bowls',
  'bowtie',
  'brackets',
  'burst',
  'checker',
  'chevrons',
  'columns',
  'comb',
  'eclipse',
  'fan',
  'halves',
  'lens',
  'links',
  'meander',
  'molecule',
  'orbit',
  'pinwheel',
  'prism',
  'sprig',
  'steps',
  'triskelion',
  'waves',
  'zigzag',
] as const;
export type PatternId = (typeof PATTERN_IDS)[number];

const PATTERN_COUNTS_BY_LEVEL = [3, 3, 4, 4, 5, 6, 7, 8, 9, 10];
const BOX_COUNTS_BY_LEVEL = [6, 6, 6, 6, 9, 9, 9, 12, 12, 12];

const LEAD_IN_MS = 1000;
const RESPONSE_TIMEOUT_MS = 8000;
/** The reveal takes no response, so the second tap of a double tap cannot answer the next probe. */
const CORRECT_REVEAL_MS = 700;
const ERROR_REVEAL_MS = 1600;
const FEEDBACK_MS = 2000;

export interface Pair {
  patternId: PatternId;
  /** The box's response value. */
  box: string;
}

export interface PairedAssociatesState {
  phase: 'leadIn' | 'study' | 'probe' | 'reveal' | 'feedback';
  /** Every box, in the order of opening. */
  studyOrder: readonly string[];
  /** The number of boxes opened so far, the open one included. */
  openedCount: number;
  /** In the order of probing; `trials[index]` is the answer to `pairs[index]`. */
  pairs: readonly Pair[];
  trials: readonly ScoredTrial[];
}

type PairedAssociatesStep = Step<PairedAssociatesState>;

/** Returns the pair of the current probe or reveal phase. */
export function getProbedPair({ phase, pairs, trials }: PairedAssociatesState): Pair {
  return getItem(pairs, phase === 'probe' ? trials.length : trials.length - 1);
}

function scoreProbe(
  state: PairedAssociatesState,
  response: string | null,
  context: StepContext,
): PairedAssociatesStep {
  const { patternId, box } = getProbedPair(state);
  const correct = response === box;
  const rtMs = response === null ? null : computeRtMs(context);
  const trial = { stimulus: patternId, correctResponse: box, response, correct, rtMs };
  const errorKind = response === null ? 'timeout' : 'incorrect';
  return {
    state: { ...state, phase: 'reveal', trials: [...state.trials, trial] },
    timeoutAtMs: context.activeMs + (correct ? CORRECT_REVEAL_MS : ERROR_REVEAL_MS),
    cues: [{ hapticPattern: correct ? 'tick' : 'error' }],
    errorKind: correct ? undefined : errorKind,
  };
}

export const pairedAssociatesTask: DrillTask<PairedAssociatesState> = {
  practiceRoundCount: 2,

  startRound(previousState, { level, activeMs, randomGenerator }) {
    const boxes = createRange(getItem(BOX_COUNTS_BY_LEVEL, level - 1)).map(String);
    const filledBoxes = shuffleItems(randomGenerator, boxes);
    const unusedIds = PATTERN_IDS.filter(
      (patternId) => !previousState?.pairs.some((pair) => pair.patternId === patternId),
    );
    const pairs = shuffleItems(randomGenerator, unusedIds)
      .slice(0, getItem(PATTERN_COUNTS_BY_LEVEL, level - 1))
      .map((patternId, index) => ({ patternId, box: getItem(filledBoxes, index) }));
    const studyOrder = shuffleItems(randomGenerator, boxes);
    return {
      state: { phase: 'leadIn', studyOrder, openedCount: 0, pairs, trials: [] },
      timeoutAtMs: activeMs + LEAD_IN_MS,
    };
  },

  handleResponse(state, response, context) {
    const isAccepted = state.phase === 'probe' && state.studyOrder.includes(response);
    return isAccepted ? scoreProbe(state, response, context) : null;
  },

  handleTimeout(state, context) {
    const { activeMs, level } = context;
    if (state.phase === 'probe') return scoreProbe(state, null, context);
    if (state.openedCount < state.studyOrder.length) {
      return {
        state: { ...state, phase: 'study', openedCount: state.openedCount + 1 },
        timeoutAtMs: activeMs + Math.round(interpolateByLevel(level, 2000, 1200)),
      };
    }
    if (state.trials.length < state.pairs.length) {
      return {
        state: { ...state, phase: 'probe' },
        isStimulusOnset: true,
        timeoutAtMs: activeMs + RESPONSE_TIMEOUT_MS,
      };
    }
    return {
      state: { ...state, phase: 'feedback' },
      timeoutAtMs: activeMs + FEEDBACK_MS,
      trials: state.trials,
    };
  },

  computeMetric(rounds) {
    if (rounds.length === 0) return null;
    return Math.max(...rounds.map(countCorrect));
  },
};
