import { getItem } from '../../arrays';
import { interpolateByLevel } from '../../level';
import type { ScoredTrial } from '../../records';
import { computeRtMs, type DrillTask, type Step, type StepContext } from '../../run/task';
import { computeNetRate, countCorrect } from '../../scoring';
import {
  classifyGlyph,
  createPage,
  drawTargetGlyph,
  PAGE_TARGET_COUNT,
  type Glyph,
} from './glyphPage';

const FEEDBACK_MS = 1500;

export interface LetterCancellationState {
  phase: 'search' | 'feedback';
  target: Glyph;
  glyphs: readonly Glyph[];
  /** The scheduled start and timeout of the page, for its time bar. */
  startMs: number;
  endMs: number;
  markedIndexes: readonly number[];
  previousResponseAtMs: number | null;
  trials: readonly ScoredTrial[];
}

export function isTargetIndex({ glyphs, target }: LetterCancellationState, index: number): boolean {
  return classifyGlyph(getItem(glyphs, index), target) === 'target';
}

/** `rtMs` is null for a miss. */
function createTrial(glyph: Glyph, target: Glyph, rtMs: number | null): ScoredTrial {
  const condition = classifyGlyph(glyph, target);
  return {
    stimulus: `${condition}:${glyph.letter}${glyph.dotCount}`,
    correctResponse: condition === 'target' ? 'mark' : 'none',
    response: rtMs === null ? null : 'mark',
    correct: condition === 'target' && rtMs !== null,
    rtMs,
  };
}

function scorePage(
  state: LetterCancellationState,
  context: StepContext,
): Step<LetterCancellationState> {
  const misses = state.glyphs
    .filter((_, index) => isTargetIndex(state, index) && !state.markedIndexes.includes(index))
    .map((glyph) => createTrial(glyph, state.target, null));
  const trials = [...state.trials, ...misses];
  return {
    state: { ...state, phase: 'feedback', trials },
    timeoutAtMs: context.activeMs + FEEDBACK_MS,
    cues: [{ hapticPattern: misses.length > 0 ? 'error' : 'success' }],
    errorKind: misses.length > 0 ? 'miss' : undefined,
    trials,
  };
}

export const letterCancellationTask: DrillTask<LetterCancellationState> = {
  practiceRoundCount: 1,

  startRound(previousState, { level, activeMs, randomGenerator }) {
    const target = previousState?.target ?? drawTargetGlyph(randomGenerator);
    const endMs = activeMs + Math.round(interpolateByLevel(level, 40_000, 10_000));
    return {
      state: {
        phase: 'search',
        target,
        glyphs: createPage(randomGenerator, target),
        startMs: activeMs,
        endMs,
        markedIndexes: [],
        previousResponseAtMs: null,
        trials: [],
      },
      isStimulusOnset: true,
      timeoutAtMs: endMs,
    };
  },

  /** `response` is the index of a glyph. */
  handleResponse(previous, response, context) {
    const index = Number(response);
    if (previous.markedIndexes.includes(index)) return null;
    const glyph = getItem(previous.glyphs, index);
    const rtMs = computeRtMs(context, previous.previousResponseAtMs);
    const trial = createTrial(glyph, previous.target, rtMs);
    const state = {
      ...previous,
      markedIndexes: [...previous.markedIndexes, index],
      previousResponseAtMs: context.activeMs,
      trials: [...previous.trials, trial],
    };
    if (!trial.correct) {
      const errorKind = glyph.letter === state.target.letter ? 'wrongDots' : 'wrongLetter';
      return { state, cues: [{ hapticPattern: 'error' }], errorKind };
    }
    return countCorrect(state.trials) === PAGE_TARGET_COUNT ? scorePage(state, context) : { state };
  },

  handleTimeout: scorePage,

  computeMetric(rounds, { activeMs }) {
    const trials = rounds.flat();
    const falseAlarmCount = trials.filter((trial) => trial.correctResponse === 'none').length;
    return computeNetRate(countCorrect(trials) - falseAlarmCount, activeMs);
  },
};
