import { computeMean, createRange, getItem, repeatItem } from '../../arrays';
import { interpolateByLevel } from '../../level';
import { shuffleItems } from '../../random';
import type { ScoredTrial } from '../../records';
import { computeRtMs, type DrillTask, type Step, type StepContext } from '../../run/task';
import { countCorrect } from '../../scoring';
import { createDiscPaths, drawStartPoints, type DiscPath, type Point } from './discMotion';

export const TRACKING_MS = 6000;
const MARKING_MS = 2000;
const SELECTION_TIMEOUT_MS = 8000;
const FEEDBACK_MS = 1800;

export interface FocusLockState {
  phase: 'marking' | 'tracking' | 'selection' | 'feedback';
  /** Where the discs rest: the start points until tracking ends, then the end points. */
  points: readonly Point[];
  /** One path per disc in the tracking phase, else empty. Times count from `trackingStartMs`. */
  paths: readonly DiscPath[];
  trackingStartMs: number;
  targetIndexes: readonly number[];
  selectedIndexes: readonly number[];
  previousResponseAtMs: number | null;
  trials: readonly ScoredTrial[];
}

function createTrial(
  state: FocusLockState,
  response: 'target' | 'distractor' | null,
  rtMs: number | null,
): ScoredTrial {
  return {
    stimulus: `targets:${state.targetIndexes.length}/${state.points.length}`,
    correctResponse: 'target',
    response,
    correct: response === 'target',
    rtMs,
  };
}

function startTracking(state: FocusLockState, context: StepContext): Step<FocusLockState> {
  const { activeMs, level, randomGenerator } = context;
  const widthsPerSec = interpolateByLevel(level, 0.15, 0.55);
  const paths = createDiscPaths(randomGenerator, state.points, widthsPerSec, TRACKING_MS);
  return {
    state: { ...state, phase: 'tracking', paths },
    timeoutAtMs: activeMs + TRACKING_MS,
  };
}

function startSelection(state: FocusLockState, context: StepContext): Step<FocusLockState> {
  const points = state.paths.map(({ xs, ys }) => ({
    x: getItem(xs, xs.length - 1),
    y: getItem(ys, ys.length - 1),
  }));
  return {
    state: { ...state, phase: 'selection', points, paths: [] },
    isStimulusOnset: true,
    timeoutAtMs: context.activeMs + SELECTION_TIMEOUT_MS,
  };
}

function scoreRound(state: FocusLockState, context: StepContext): Step<FocusLockState> {
  const omissionCount = state.targetIndexes.length - state.trials.length;
  const trials = [...state.trials, ...repeatItem(createTrial(state, null, null), omissionCount)];
  const isPerfect = trials.every((trial) => trial.correct);
  const errorKind = omissionCount > 0 ? 'timeout' : 'incorrect';
  return {
    state: { ...state, phase: 'feedback', trials },
    timeoutAtMs: context.activeMs + FEEDBACK_MS,
    cues: [{ hapticPattern: isPerfect ? 'success' : 'error' }],
    errorKind: isPerfect ? undefined : errorKind,
    trials,
  };
}

export const focusLockTask: DrillTask<FocusLockState> = {
  practiceRoundCount: 2,

  startRound(_previousState, { level, activeMs, randomGenerator }) {
    const discCount = Math.round(interpolateByLevel(level, 8, 11));
    const targetCount = Math.round(interpolateByLevel(level, 3, 5));
    return {
      state: {
        phase: 'marking',
        points: drawStartPoints(randomGenerator, discCount),
        paths: [],
        trackingStartMs: activeMs + MARKING_MS,
        targetIndexes: shuffleItems(randomGenerator, createRange(discCount)).slice(0, targetCount),
        selectedIndexes: [],
        previousResponseAtMs: null,
        trials: [],
      },
      timeoutAtMs: activeMs + MARKING_MS,
    };
  },

  /** `response` is the index of a disc. */
  handleResponse(previous, response, context) {
    const index = Number(response);
    if (previous.phase !== 'selection' || previous.selectedIndexes.includes(index)) return null;
    const trial = createTrial(
      previous,
      previous.targetIndexes.includes(index) ? 'target' : 'distractor',
      computeRtMs(context, previous.previousResponseAtMs),
    );
    const state = {
      ...previous,
      selectedIndexes: [...previous.selectedIndexes, index],
      previousResponseAtMs: context.activeMs,
      trials: [...previous.trials, trial],
    };
    const isComplete = state.trials.length === state.targetIndexes.length;
    return isComplete ? scoreRound(state, context) : { state };
  },

  handleTimeout(state, context) {
    if (state.phase === 'marking') return startTracking(state, context);
    if (state.phase === 'tracking') return startSelection(state, context);
    return scoreRound(state, context);
  },

  computeMetric: (rounds) => computeMean(rounds.map(countCorrect)),
};
