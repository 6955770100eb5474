import { interpolateByLevel } from '../../level';
import { drawInteger } from '../../random';
import type { ScoredTrial } from '../../records';
import { computeRtMs, type DrillTask, type Step, type StepContext } from '../../run/task';

export const VIGILANCE_RESPONSE = 'tap';
export const RECENT_RT_COUNT = 12;

const MIN_FOREPERIOD_MS = 1000;
/** A faster tap is a false start. */
const MIN_RT_MS = 100;
const SIGNAL_TIMEOUT_MS = 3000;
const FEEDBACK_MS = 1000;
const METRIC_PERCENTILE = 90;

export type VigilanceOutcome = 'correct' | 'slow' | 'anticipation' | 'timeout';

export interface VigilanceState {
  phase: 'foreperiod' | 'signal' | 'feedback';
  foreperiodMs: number;
  /** The slowest correct reaction time. */
  deadlineMs: number;
  /** Set in the feedback phase. */
  outcome: VigilanceOutcome | null;
  /** The latest times that count for the metric, oldest first. */
  recentRtsMs: readonly number[];
}

/** Returns the time that a trial contributes to the metric, or null for a false start. */
function getCountedRtMs({ response, rtMs }: Pick<ScoredTrial, 'response' | 'rtMs'>): number | null {
  if (response === null) return SIGNAL_TIMEOUT_MS;
  return rtMs !== null && rtMs >= MIN_RT_MS ? rtMs : null;
}

function judgeResponse(
  response: string | null,
  countedRtMs: number | null,
  deadlineMs: number,
): VigilanceOutcome {
  if (response === null) return 'timeout';
  if (countedRtMs === null) return 'anticipation';
  return countedRtMs <= deadlineMs ? 'correct' : 'slow';
}

function scoreRound(
  state: VigilanceState,
  response: string | null,
  context: StepContext,
): Step<VigilanceState> {
  const hasSignal = state.phase === 'signal';
  const rtMs = hasSignal && response !== null ? computeRtMs(context) : null;
  const countedRtMs = getCountedRtMs({ response, rtMs });
  const outcome = judgeResponse(response, countedRtMs, state.deadlineMs);
  const correct = outcome === 'correct';
  const recentRtsMs = state.recentRtsMs.concat(countedRtMs ?? []).slice(-RECENT_RT_COUNT);
  return {
    state: { ...state, phase: 'feedback', outcome, recentRtsMs },
    timeoutAtMs: context.activeMs + FEEDBACK_MS,
    cues: correct ? [] : [{ hapticPattern: 'error' }],
    errorKind: correct ? undefined : outcome,
    trials: [
      {
        stimulus: `${hasSignal ? 'signal' : 'foreperiod'}:${state.foreperiodMs}`,
        correctResponse: hasSignal ? VIGILANCE_RESPONSE : 'none',
        response,
        correct,
        rtMs,
      },
    ],
  };
}

export const vigilanceTask: DrillTask<VigilanceState> = {
  practiceRoundCount: 5,

  startRound(previousState, { level, activeMs, randomGenerator }) {
    const maxForeperiodMs = Math.round(interpolateByLevel(level, 4000, 8000));
    const foreperiodMs = drawInteger(randomGenerator, MIN_FOREPERIOD_MS, maxForeperiodMs);
    return {
      state: {
        phase: 'foreperiod',
        foreperiodMs,
        deadlineMs: Math.round(interpolateByLevel(level, 700, 320)),
        outcome: null,
        recentRtsMs: previousState?.recentRtsMs ?? [],
      },
      timeoutAtMs: activeMs + foreperiodMs,
    };
  },

  handleResponse: scoreRound,

  handleTimeout(state, context) {
    if (state.phase === 'signal') return scoreRound(state, null, context);
    return {
      state: { ...state, phase: 'signal' },
      isStimulusOnset: true,
      timeoutAtMs: context.activeMs + SIGNAL_TIMEOUT_MS,
    };
  },

  /** The nearest-rank percentile. */
  computeMetric(rounds) {
    const rtsMs = rounds.flat().flatMap((trial) => getCountedRtMs(trial) ?? []);
    rtsMs.sort((first, second) => first - second);
    return rtsMs[Math.ceil((METRIC_PERCENTILE * rtsMs.length) / 100) - 1] ?? null;
  },
};
