import { getItem } from '../../arrays';
import type { ScoredTrial } from '../../records';
import { computeRtMs, type DrillTask, type Step, type StepContext } from '../../run/task';
import {
  CHANNELS,
  createNBackSequences,
  SCORED_STEP_COUNT,
  type Channel,
  type NBackSequences,
} from './nBackSequence';

const LETTERS = ['C', 'H', 'K', 'L', 'O', 'Q', 'R', 'Y'] as const;

const LEAD_IN_MS = 1500;
const STEP_MS = 3000;
const STIMULUS_MS = 500;
const SUMMARY_MS = 2500;

type ChannelOutcome = 'hit' | 'falseAlarm';

export interface NBackState {
  /** `review` has zero duration: it scores the step's misses before the next stimulus. */
  phase: 'leadIn' | 'stimulus' | 'retention' | 'review' | 'summary';
  n: number;
  sequences: NBackSequences;
  firstStepAtMs: number;
  stepIndex: number;
  /** The outcomes of the current step. */
  outcomes: Partial<Record<Channel, ChannelOutcome>>;
  /** The channels missed in the latest reviewed step. */
  missedChannels: readonly Channel[];
  trials: readonly ScoredTrial[];
}

export function isTarget({ sequences, stepIndex, n }: NBackState, channel: Channel): boolean {
  return stepIndex >= n && sequences[channel][stepIndex] === sequences[channel][stepIndex - n];
}

export function getLetter({ sequences, stepIndex }: NBackState) {
  return getItem(LETTERS, getItem(sequences.letter, stepIndex));
}

/** `rtMs` is null for a miss. */
function createTrial(state: NBackState, channel: Channel, rtMs: number | null): ScoredTrial {
  const value = channel === 'letter' ? getLetter(state) : state.sequences.position[state.stepIndex];
  return {
    stimulus: `${channel}:${value}`,
    correctResponse: isTarget(state, channel) ? channel : 'none',
    response: rtMs === null ? null : channel,
    correct: rtMs !== null && isTarget(state, channel),
    rtMs,
  };
}

function showStep(previous: NBackState, stepIndex: number, context: StepContext): Step<NBackState> {
  const state: NBackState = { ...previous, phase: 'stimulus', stepIndex, outcomes: {} };
  return {
    state,
    isStimulusOnset: true,
    timeoutAtMs: context.activeMs + STIMULUS_MS,
    cues: context.variant === 'spoken' ? [{ clipId: getLetter(state) }] : [],
  };
}

function reviewStep(state: NBackState, context: StepContext): Step<NBackState> {
  const missedChannels = CHANNELS.filter(
    (channel) => isTarget(state, channel) && !state.outcomes[channel],
  );
  const misses = missedChannels.map((channel) => createTrial(state, channel, null));
  const missKind = missedChannels.length > 1 ? 'both' : missedChannels[0];
  return {
    state: { ...state, phase: 'review', missedChannels, trials: [...state.trials, ...misses] },
    timeoutAtMs: context.activeMs,
    errorKind: missKind && `${missKind}Miss`,
  };
}

export const dualNBackTask: DrillTask<NBackState> = {
  practiceRoundCount: 1,

  startRound(_previousState, { level, activeMs, randomGenerator }) {
    const firstStepAtMs = activeMs + LEAD_IN_MS;
    return {
      state: {
        phase: 'leadIn',
        n: level,
        sequences: createNBackSequences(randomGenerator, level),
        firstStepAtMs,
        stepIndex: 0,
        outcomes: {},
        missedChannels: [],
        trials: [],
      },
      timeoutAtMs: firstStepAtMs,
    };
  },

  handleResponse(state, response, context) {
    const channel = CHANNELS.find((candidate) => candidate === response);
    const isScoredStep = state.phase !== 'leadIn' && state.stepIndex >= state.n;
    if (!channel || !isScoredStep || state.outcomes[channel]) return null;
    if (state.phase === 'review' && state.missedChannels.includes(channel)) return null;
    const trial = createTrial(state, channel, computeRtMs(context));
    const outcomes = { ...state.outcomes, [channel]: trial.correct ? 'hit' : 'falseAlarm' };
    return {
      state: { ...state, outcomes, trials: [...state.trials, trial] },
      cues: trial.correct ? [] : [{ hapticPattern: 'error' }],
      errorKind: trial.correct ? undefined : `${channel}FalseAlarm`,
    };
  },

  handleTimeout(state, context) {
    const nextIndex = state.stepIndex + 1;
    if (state.phase === 'leadIn') return showStep(state, 0, context);
    if (state.phase === 'retention') return reviewStep(state, context);
    if (state.phase === 'stimulus') {
      return {
        state: { ...state, phase: 'retention', missedChannels: [] },
        timeoutAtMs: Math.max(context.activeMs, state.firstStepAtMs + nextIndex * STEP_MS),
      };
    }
    if (nextIndex < SCORED_STEP_COUNT + state.n) return showStep(state, nextIndex, context);
    return {
      state: { ...state, phase: 'summary', outcomes: {}, missedChannels: [] },
      timeoutAtMs: context.activeMs + SUMMARY_MS,
      trials: state.trials,
    };
  },

  computeMetric: (rounds, { level }) => (rounds.length === 0 ? null : level),

  listClipIds: (variant) => (variant === 'spoken' ? LETTERS : []),
};
