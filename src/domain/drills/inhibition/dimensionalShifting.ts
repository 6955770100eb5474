import { createRange, getItem } from '../../arrays';
import { interpolateByLevel } from '../../level';
import { drawItem, shuffleItems, shuffleUntil, type RandomGenerator } from '../../random';
import { computeNetCorrectRate, createChoiceTask, type ChoiceStimulus } from './choiceTask';

export type SortRule = 'color' | 'shape';

export interface Card {
  color: 'blue' | 'yellow';
  shape: 'circle' | 'triangle';
}

export const REFERENCE_CARDS: Record<'left' | 'right', Card> = {
  left: { color: 'blue', shape: 'circle' },
  right: { color: 'yellow', shape: 'triangle' },
};

export interface ShiftingStimulus extends ChoiceStimulus {
  rule: SortRule;
  card: Card;
}

const BLOCK_LENGTH = 20;
const SWITCH_COUNT = 8;
const CONFLICT_COUNT = 15;

function createFlags(trueCount: number): boolean[] {
  return createRange(BLOCK_LENGTH).map((index) => index < trueCount);
}

/** A conflicting card takes its irrelevant feature from the other reference card. */
function createCard(rule: SortRule, isLeft: boolean, isConflict: boolean): Card {
  const { left, right } = REFERENCE_CARDS;
  const relevantSource = isLeft ? left : right;
  const irrelevantSource = isLeft === isConflict ? right : left;
  return { ...irrelevantSource, [rule]: relevantSource[rule] };
}

function createBlock(generator: RandomGenerator, previous: ShiftingStimulus | null) {
  // The first trial of a run has no earlier rule to switch from.
  const switchFlags = shuffleUntil(
    generator,
    createFlags(SWITCH_COUNT),
    (flags) => previous !== null || !flags[0],
  );
  const conflictFlags = shuffleItems(generator, createFlags(CONFLICT_COUNT));
  const leftFlags = shuffleItems(generator, createFlags(BLOCK_LENGTH / 2));
  let rule = previous?.rule ?? drawItem<SortRule>(generator, ['color', 'shape']);

  return switchFlags.map((isSwitch, index): ShiftingStimulus => {
    if (isSwitch) rule = rule === 'color' ? 'shape' : 'color';
    const card = createCard(rule, getItem(leftFlags, index), getItem(conflictFlags, index));
    return {
      rule,
      card,
      description: `${isSwitch ? 'switch' : 'repeat'}:${rule}:${card.color}-${card.shape}`,
      correctResponse: card[rule] === REFERENCE_CARDS.left[rule] ? 'left' : 'right',
    };
  });
}

export const dimensionalShiftingTask = createChoiceTask<ShiftingStimulus>({
  createBlock,
  getCueMs: (level) => interpolateByLevel(level, 900, 100),
  getTimeoutMs: (level) => interpolateByLevel(level, 2500, 950),
  drawItiMs: () => 400,
  computeMetric: computeNetCorrectRate,
  costKind: 'switch',
});
