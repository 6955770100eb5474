import { repeatItem } from '../../arrays';
import { interpolateByLevel } from '../../level';
import { drawItem, shuffleItems, type RandomGenerator } from '../../random';
import { computeNetCorrectRate, createChoiceTask, type ChoiceStimulus } from './choiceTask';

export const DIRECTIONS = ['left', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface FlankerStimulus extends ChoiceStimulus {
  target: Direction;
  flankers: Direction;
  isAboveCenter: boolean;
}

const REPEATS_PER_BLOCK = 4;

const COMBINATIONS = DIRECTIONS.flatMap((target) =>
  DIRECTIONS.map((flankers) => ({
    target,
    flankers,
    description: `${target === flankers ? 'congruent' : 'incongruent'}:${target}`,
    correctResponse: target,
  })),
);

function createBlock(generator: RandomGenerator): FlankerStimulus[] {
  return shuffleItems(generator, repeatItem(COMBINATIONS, REPEATS_PER_BLOCK).flat()).map(
    (combination) => ({ ...combination, isAboveCenter: drawItem(generator, [true, false]) }),
  );
}

export const flankerTask = createChoiceTask<FlankerStimulus>({
  createBlock,
  getTimeoutMs: (level) => interpolateByLevel(level, 1100, 480),
  drawItiMs: () => 500,
  computeMetric: computeNetCorrectRate,
  costKind: 'interference',
});
