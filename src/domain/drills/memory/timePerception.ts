import { computeMean, createRange, getItem } from '../../arrays';
import { interpolateByLevel } from '../../level';
import type { ScoredTrial } from '../../records';
import type { DrillTask, Step, StepContext } from '../../run/task';
import { advanceRoundQueue } from './roundQueue';

const TARGET_COUNT = 5;
const START_TIMEOUT_MS = 10_000;
/** A tap this soon after the start is the second half of a double tap. */
const DEBOUNCE_MS = 500;
const FEEDBACK_MS = 2000;

export type ProductionOutcome = 'correct' | 'early' | 'late' | 'notStarted' | 'notStopped';

export interface TimePerceptionState {
  phase: 'ready' | 'timing' | 'feedback';
  queueMs: readonly number[];
  targetMs: number;
  /** The largest correct error, as a share of the target. */
  tolerance: number;
  startedAtMs: number | null;
  /** Set in the feedback phase, unless the round timed out. */
  producedMs: number | null;
}

/** The ends are whole seconds, so that every target is a multiple of 250 ms and shown exactly. */
function listTargetsMs(level: number): number[] {
  const minMs = 1000 * Math.round(interpolateByLevel(level, 2, 3));
  const maxMs = 1000 * Math.round(interpolateByLevel(level, 6, 8));
  const spacingMs = (maxMs - minMs) / (TARGET_COUNT - 1);
  return createRange(TARGET_COUNT).map((index) => minMs + index * spacingMs);
}

/** Judges a round that has ended. */
export function judgeProduction(state: TimePerceptionState): ProductionOutcome {
  const { startedAtMs, producedMs, targetMs, tolerance } = state;
  if (producedMs === null) return startedAtMs === null ? 'notStarted' : 'notStopped';
  if (Math.abs(producedMs - targetMs) / targetMs <= tolerance) return 'correct';
  return producedMs < targetMs ? 'early' : 'late';
}

function scoreRound(
  previousState: TimePerceptionState,
  producedMs: number | null,
  { activeMs }: StepContext,
): Step<TimePerceptionState> {
  const state: TimePerceptionState = { ...previousState, phase: 'feedback', producedMs };
  const outcome = judgeProduction(state);
  const correct = outcome === 'correct';
  const trial = {
    stimulus: `target:${state.targetMs}`,
    correctResponse: String(state.targetMs),
    response: producedMs === null ? null : String(producedMs),
    correct,
    rtMs: null,
  };
  return {
    state,
    timeoutAtMs: activeMs + FEEDBACK_MS,
    cues: [{ hapticPattern: correct ? 'success' : 'error' }],
    errorKind: correct ? undefined : outcome,
    trials: [trial],
  };
}

/** A timeout counts as an error of 100%. */
function computeErrorShare({ response, correctResponse }: ScoredTrial): number {
  const targetMs = Number(correctResponse);
  return response === null ? 1 : Math.abs(Number(response) - targetMs) / targetMs;
}

export const timePerceptionTask: DrillTask<TimePerceptionState> = {
  practiceRoundCount: 3,

  startRound(previousState, { level, activeMs, randomGenerator }) {
    const queueMs = advanceRoundQueue(previousState, listTargetsMs(level), randomGenerator);
    return {
      state: {
        phase: 'ready',
        queueMs,
        targetMs: getItem(queueMs, 0),
        tolerance: interpolateByLevel(level, 0.2, 0.03),
        startedAtMs: null,
        producedMs: null,
      },
      timeoutAtMs: activeMs + START_TIMEOUT_MS,
    };
  },

  handleResponse(state, _response, context) {
    const { activeMs } = context;
    if (state.startedAtMs === null) {
      return {
        state: { ...state, phase: 'timing', startedAtMs: activeMs },
        timeoutAtMs: activeMs + 2 * state.targetMs,
        cues: [{ hapticPattern: 'tick' }],
        isCountdownHidden: true,
      };
    }
    const producedMs = Math.round(activeMs - state.startedAtMs);
    return producedMs < DEBOUNCE_MS ? null : scoreRound(state, producedMs, context);
  },

  handleTimeout: (state, context) => scoreRound(state, null, context),

  computeMetric: (rounds) => computeMean(rounds.flat().map(computeErrorShare)),
};
