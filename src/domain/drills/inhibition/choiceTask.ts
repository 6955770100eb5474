import { getItem } from '../../arrays';
import type { RandomGenerator } from '../../random';
import type { ScoredTrial } from '../../records';
import {
  computeRtMs,
  type ConditionCost,
  type DrillTask,
  type Step,
  type StepContext,
} from '../../run/task';
import { computeMeanRtMs, computeNetRate, countCorrect, MIN_VALID_RT_MS } from '../../scoring';

/** The correct response to a stimulus that must be left to time out. */
export const NO_RESPONSE = 'none';

/** The first part of the ITI; a fixation mark fills the rest. */
const FEEDBACK_MS = 300;

export type ChoiceOutcome = 'correct' | 'incorrect' | 'anticipation' | 'timeout';

export interface ChoiceStimulus {
  /** Stored as the trial's `stimulus`, in the form `condition:details`. */
  description: string;
  correctResponse: string;
}

export interface ChoiceState<Stimulus> {
  phase: 'fixation' | 'cue' | 'stimulus' | 'feedback';
  stimulus: Stimulus;
  /** The stimuli left in the current block. */
  queue: readonly Stimulus[];
  /** Set in the feedback phase. */
  outcome: ChoiceOutcome | null;
}

interface ChoiceRules<Stimulus> extends Pick<DrillTask<unknown>, 'computeMetric'> {
  costKind?: ConditionCost['kind'];
  /** `previous` is the last stimulus of the previous block. */
  createBlock(generator: RandomGenerator, previous: Stimulus | null): Stimulus[];
  getTimeoutMs(level: number): number;
  drawItiMs(generator: RandomGenerator): number;
  /** The cue-stimulus interval of a cued drill. */
  getCueMs?(level: number): number;
}

function judgeResponse(
  correctResponse: string,
  response: string | null,
  rtMs: number | null,
): ChoiceOutcome {
  if (rtMs === null) return correctResponse === NO_RESPONSE ? 'correct' : 'timeout';
  if (rtMs < MIN_VALID_RT_MS) return 'anticipation';
  return response === correctResponse ? 'correct' : 'incorrect';
}

function scoreRound<Stimulus extends ChoiceStimulus>(
  state: ChoiceState<Stimulus>,
  response: string | null,
  context: StepContext,
): Step<ChoiceState<Stimulus>> {
  const { description, correctResponse } = state.stimulus;
  const rtMs = response === null ? null : computeRtMs(context);
  const outcome = judgeResponse(correctResponse, response, rtMs);
  const correct = outcome === 'correct';
  return {
    state: { ...state, phase: 'feedback', outcome },
    timeoutAtMs: context.activeMs + FEEDBACK_MS,
    cues: correct ? [] : [{ hapticPattern: 'error' }],
    errorKind: correct ? undefined : outcome,
    trials: [{ stimulus: description, correctResponse, response, correct, rtMs }],
  };
}

/** Builds a drill whose round is one stimulus and one speeded response. */
export function createChoiceTask<Stimulus extends ChoiceStimulus>(
  rules: ChoiceRules<Stimulus>,
): DrillTask<ChoiceState<Stimulus>> {
  return {
    practiceRoundCount: 8,
    computeMetric: rules.computeMetric,
    computeCost: (trials) => (rules.costKind ? computeCost(rules.costKind, trials) : null),

    startRound(previousState, { activeMs, randomGenerator }) {
      const queue = previousState?.queue.length
        ? previousState.queue
        : rules.createBlock(randomGenerator, previousState?.stimulus ?? null);
      const stimulus = getItem(queue, 0);
      return {
        state: { phase: 'fixation', stimulus, queue: queue.slice(1), outcome: null },
        timeoutAtMs: activeMs + rules.drawItiMs(randomGenerator) - FEEDBACK_MS,
      };
    },

    handleResponse(state, response, context) {
      return state.phase === 'stimulus' ? scoreRound(state, response, context) : null;
    },

    handleTimeout(state, context) {
      const { activeMs, level } = context;
      if (state.phase === 'stimulus') return scoreRound(state, null, context);
      if (state.phase === 'fixation' && rules.getCueMs) {
        return { state: { ...state, phase: 'cue' }, timeoutAtMs: activeMs + rules.getCueMs(level) };
      }
      return {
        state: { ...state, phase: 'stimulus' },
        isStimulusOnset: true,
        timeoutAtMs: activeMs + rules.getTimeoutMs(level),
      };
    },
  };
}

export function filterByCondition(trials: readonly ScoredTrial[], condition: string) {
  return trials.filter((trial) => trial.stimulus.startsWith(`${condition}:`));
}

/** Correct minus incorrect trials per minute. */
export const computeNetCorrectRate: DrillTask<unknown>['computeMetric'] = (rounds, context) => {
  const trials = rounds.flat();
  const correctCount = countCorrect(trials);
  return computeNetRate(correctCount - (trials.length - correctCount), context.activeMs);
};

const COST_CONDITIONS = {
  interference: { harder: 'incongruent', baseline: 'congruent' },
  switch: { harder: 'switch', baseline: 'repeat' },
};

function computeCost(kind: ConditionCost['kind'], trials: readonly ScoredTrial[]) {
  const { harder, baseline } = COST_CONDITIONS[kind];
  const harderRtMs = computeMeanRtMs(filterByCondition(trials, harder));
  const baselineRtMs = computeMeanRtMs(filterByCondition(trials, baseline));
  if (harderRtMs === null || baselineRtMs === null) return null;
  return { kind, valueMs: harderRtMs - baselineRtMs };
}
