import { computeMean, createRange, getItem, groupItems } from '../../arrays';
import { interpolateByLevel } from '../../level';
import type { ScoredTrial } from '../../records';
import type { DrillTask, ScoredRound, Step } from '../../run/task';
import { advanceRoundQueue } from './roundQueue';

export const TAP_COUNT = 25;
export const COUNT_IN_BEAT_COUNT = 4;

const PERIODS_MS = [500, 600, 750];
const LEAD_IN_MS = 1200;
const FEEDBACK_MS = 3500;

export type IntervalOutcome = 'correct' | 'short' | 'long' | 'offBeat' | 'missing';

export interface JudgedInterval {
  /** Null when the closing tap is missing. */
  intervalMs: number | null;
  isPaced: boolean;
  outcome: IntervalOutcome;
}

/** Beats are numbered −3 to 0 in the count-in, and 1 to 25 after it. */
export interface RhythmState {
  /** The ball and the click have stopped in the `unpaced` phase. */
  phase: 'leadIn' | 'countIn' | 'paced' | 'unpaced' | 'feedback';
  queueMs: readonly number[];
  periodMs: number;
  /** The largest correct interval error, as a share of the period. */
  tolerance: number;
  /** The time of beat 0, from which every beat is scheduled. */
  originMs: number;
  /** The latest beat that was played; −4 in the lead-in. */
  beatNumber: number;
  lastPacedBeatNumber: number;
  tapTimesMs: readonly number[];
}

export function computeBeatAtMs({ originMs, periodMs }: RhythmState, beatNumber: number): number {
  return originMs + beatNumber * periodMs;
}

export function computeRoundEndMs(state: RhythmState): number {
  return computeBeatAtMs(state, TAP_COUNT + 1);
}

function judgeInterval(state: RhythmState, index: number): JudgedInterval {
  const { tapTimesMs, periodMs, tolerance, originMs, lastPacedBeatNumber } = state;
  const closingTapMs = tapTimesMs[index + 1];
  if (closingTapMs === undefined) {
    return { intervalMs: null, isPaced: index + 2 <= lastPacedBeatNumber, outcome: 'missing' };
  }
  const intervalMs = Math.round(closingTapMs - getItem(tapTimesMs, index));
  const nearestBeatNumber = Math.min(Math.round((closingTapMs - originMs) / periodMs), TAP_COUNT);
  const isPaced = nearestBeatNumber <= lastPacedBeatNumber;
  if (Math.abs(intervalMs - periodMs) / periodMs > tolerance) {
    return { intervalMs, isPaced, outcome: intervalMs < periodMs ? 'short' : 'long' };
  }
  const asynchronyMs = closingTapMs - computeBeatAtMs(state, nearestBeatNumber);
  const isOffBeat = isPaced && Math.abs(asynchronyMs) > periodMs / 3;
  return { intervalMs, isPaced, outcome: isOffBeat ? 'offBeat' : 'correct' };
}

/** Judges the 24 intervals of a round, in order. */
export function judgeIntervals(state: RhythmState): JudgedInterval[] {
  return createRange(TAP_COUNT - 1).map((index) => judgeInterval(state, index));
}

export function createTrials(state: RhythmState): ScoredTrial[] {
  return judgeIntervals(state).map(({ intervalMs, isPaced, outcome }) => ({
    stimulus: `${isPaced ? 'paced' : 'unpaced'}:${state.periodMs}`,
    correctResponse: String(state.periodMs),
    response: intervalMs === null ? null : String(intervalMs),
    correct: outcome === 'correct',
    rtMs: null,
  }));
}

/** Returns the mean absolute interval error without missing intervals, or null if all are. */
export function computeMeanErrorMs(trials: ScoredRound): number | null {
  return computeMean(
    trials.flatMap(({ response, correctResponse }) =>
      response === null ? [] : [Math.abs(Number(response) - Number(correctResponse))],
    ),
  );
}

function findMostFrequentError(state: RhythmState): IntervalOutcome | undefined {
  const errors = judgeIntervals(state).filter(({ outcome }) => outcome !== 'correct');
  const groups = [...groupItems(errors, ({ outcome }) => outcome).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0]?.outcome;
}

function playNextBeat(state: RhythmState): Step<RhythmState> {
  const beatNumber = state.beatNumber + 1;
  const isLastPacedBeat = beatNumber === state.lastPacedBeatNumber;
  const tappingPhase = isLastPacedBeat && beatNumber < TAP_COUNT ? 'unpaced' : 'paced';
  return {
    state: { ...state, phase: beatNumber <= 0 ? 'countIn' : tappingPhase, beatNumber },
    timeoutAtMs: isLastPacedBeat
      ? computeRoundEndMs(state)
      : computeBeatAtMs(state, beatNumber + 1),
    cues: [{ clipId: 'click' }],
  };
}

export const rhythmTask: DrillTask<RhythmState> = {
  practiceRoundCount: 2,

  startRound(previousState, { level, activeMs, randomGenerator }) {
    const queueMs = advanceRoundQueue(previousState, PERIODS_MS, randomGenerator);
    const periodMs = getItem(queueMs, 0);
    const firstBeatAtMs = activeMs + LEAD_IN_MS;
    return {
      state: {
        phase: 'leadIn',
        queueMs,
        periodMs,
        tolerance: interpolateByLevel(level, 0.15, 0.035),
        originMs: firstBeatAtMs + (COUNT_IN_BEAT_COUNT - 1) * periodMs,
        beatNumber: -COUNT_IN_BEAT_COUNT,
        lastPacedBeatNumber: TAP_COUNT - Math.round(interpolateByLevel(level, 0, 16)),
        tapTimesMs: [],
      },
      timeoutAtMs: firstBeatAtMs,
    };
  },

  handleResponse(state, _response, { activeMs }) {
    // A tap within half a period of beat 0 or earlier belongs to the count-in, and one within
    // half a period of the previous tap is a double tap.
    const previousMs = state.tapTimesMs.at(-1) ?? state.originMs;
    const isTooEarly = activeMs - previousMs < state.periodMs / 2;
    if (isTooEarly || state.tapTimesMs.length === TAP_COUNT) return null;
    return { state: { ...state, tapTimesMs: [...state.tapTimesMs, activeMs] } };
  },

  handleTimeout(state, { activeMs }) {
    if (state.beatNumber < state.lastPacedBeatNumber) return playNextBeat(state);
    return {
      state: { ...state, phase: 'feedback' },
      timeoutAtMs: activeMs + FEEDBACK_MS,
      errorKind: findMostFrequentError(state),
      trials: createTrials(state),
    };
  },

  computeMetric: (rounds) => computeMeanErrorMs(rounds.flat()),

  listClipIds: () => ['click'],
};
