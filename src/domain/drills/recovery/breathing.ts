import type { DrillTask, Step, StepContext } from '../../run/task';

// 5.5 breaths a minute as a ratio of integers, so that ten minutes hold exactly 55 breaths.
const BREATHS_PER_PERIOD = 11;
const PERIOD_MS = 120_000;

const INHALE_SHARES = { coherent: 0.5, downshift: 0.4 };

export interface BreathingState {
  /** `rest` replaces a last breath that would not finish. */
  phase: 'inhale' | 'exhale' | 'rest';
  startMs: number;
  endMs: number;
  /** The share of the run elapsed at `startMs`; 0 in practice mode. */
  runFraction: number;
}

function countBreaths(activeMs: number): number {
  return Math.floor((activeMs * BREATHS_PER_PERIOD) / PERIOD_MS);
}

/** Rounds up, so that `countBreaths` of the result is `breathIndex`. */
function computeBreathStartMs(breathIndex: number): number {
  return Math.ceil((breathIndex * PERIOD_MS) / BREATHS_PER_PERIOD);
}

/** Derives the phase from active time alone, so that a pause does not shift the pace. */
function createStep({ activeMs, remainingMs, variant }: StepContext): Step<BreathingState> {
  const plannedMs = Math.round(activeMs + remainingMs);
  const breathIndex = countBreaths(activeMs);
  const startMs = computeBreathStartMs(breathIndex);
  const endMs = computeBreathStartMs(breathIndex + 1);
  const inhaleShare = INHALE_SHARES[variant === 'downshift' ? 'downshift' : 'coherent'];
  const turnMs = Math.round(startMs + (endMs - startMs) * inhaleShare);
  const runFraction = startMs / plannedMs;

  if (endMs > plannedMs) {
    return { state: { phase: 'rest', startMs, endMs, runFraction }, timeoutAtMs: endMs };
  }
  const cues = [{ hapticPattern: 'tick' }] as const;
  if (activeMs < turnMs) {
    const state: BreathingState = { phase: 'inhale', startMs, endMs: turnMs, runFraction };
    return { state, timeoutAtMs: turnMs, cues };
  }
  const state: BreathingState = { phase: 'exhale', startMs: turnMs, endMs, runFraction };
  return { state, timeoutAtMs: endMs, cues, trials: [] };
}

export const breathingTask: DrillTask<BreathingState> = {
  practiceRoundCount: 3,
  startRound: (_previousState, context) => createStep(context),
  handleResponse: () => null,
  handleTimeout: (_state, context) => createStep(context),
  computeMetric: (_rounds, { activeMs }) => countBreaths(activeMs),
};
