import { interpolateByLevel } from '../../level';
import { shuffleUntil } from '../../random';
import { computeNetCorrectRate, createChoiceTask, type ChoiceStimulus } from './choiceTask';

export const STROOP_COLORS = ['red', 'blue', 'yellow', 'white'] as const;
export type StroopColor = (typeof STROOP_COLORS)[number];

export interface StroopStimulus extends ChoiceStimulus {
  word: StroopColor;
  ink: StroopColor;
}

/** Every word in every ink once, which makes 4 of the 16 congruent. */
const BLOCK: StroopStimulus[] = STROOP_COLORS.flatMap((word) =>
  STROOP_COLORS.map((ink) => ({
    word,
    ink,
    description: `${word === ink ? 'congruent' : 'incongruent'}:${word}-in-${ink}`,
    correctResponse: ink,
  })),
);

export const stroopTask = createChoiceTask<StroopStimulus>({
  createBlock: (generator, previous) =>
    shuffleUntil(generator, BLOCK, (block) => block[0] !== previous),
  getTimeoutMs: (level) => interpolateByLevel(level, 2000, 700),
  drawItiMs: () => 500,
  computeMetric: computeNetCorrectRate,
  costKind: 'interference',
});
