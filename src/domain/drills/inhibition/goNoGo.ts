import { repeatItem } from '../../arrays';
import { interpolateByLevel } from '../../level';
import { drawInteger, shuffleUntil, type RandomGenerator } from '../../random';
import { computeAccuracy } from '../../scoring';
import {
  createChoiceTask,
  filterByCondition,
  NO_RESPONSE,
  type ChoiceStimulus,
} from './choiceTask';

export interface GoNoGoStimulus extends ChoiceStimulus {
  isGo: boolean;
}

const GO: GoNoGoStimulus = { isGo: true, description: 'go:circle', correctResponse: 'go' };
const NO_GO: GoNoGoStimulus = {
  isGo: false,
  description: 'no-go:square',
  correctResponse: NO_RESPONSE,
};
const BLOCK = [...repeatItem(GO, 15), ...repeatItem(NO_GO, 5)];
const LEADING_GO_COUNT = 3;

function hasThreeNoGoInRow(stimuli: readonly GoNoGoStimulus[]): boolean {
  return stimuli.some(
    (stimulus, index) =>
      stimulus === NO_GO && stimuli[index + 1] === NO_GO && stimuli[index + 2] === NO_GO,
  );
}

function createBlock(generator: RandomGenerator, previous: GoNoGoStimulus | null) {
  // A block that follows a no-go starts with a go, so that no run of three spans two blocks.
  const leadingGoCount = previous === null ? LEADING_GO_COUNT : Number(!previous.isGo);
  return shuffleUntil(
    generator,
    BLOCK,
    (block) => !block.slice(0, leadingGoCount).includes(NO_GO) && !hasThreeNoGoInRow(block),
  );
}

export const goNoGoTask = createChoiceTask<GoNoGoStimulus>({
  createBlock,
  getTimeoutMs: (level) => interpolateByLevel(level, 800, 370),
  drawItiMs: (generator) => drawInteger(generator, 400, 700),
  computeMetric: (rounds) => computeAccuracy(filterByCondition(rounds.flat(), 'no-go')),
});
