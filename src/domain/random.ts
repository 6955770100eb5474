import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

import { getItem } from './arrays';

export type { RandomGenerator };

const FLOAT_STEP_COUNT = 2 ** 30;

export function createRandomGenerator(seed: number): RandomGenerator {
  const generator = xoroshiro128plus(seed);
  // The first outputs of consecutive seeds are correlated until the state is mixed.
  generator.unsafeJump?.();
  return generator;
}

/** Draws an integer from `min` to `max`, both included. */
export function drawInteger(generator: RandomGenerator, min: number, max: number): number {
  return unsafeUniformIntDistribution(min, max, generator);
}

/** Draws a number from `min` (included) to `max` (excluded). */
export function drawFloat(generator: RandomGenerator, min: number, max: number): number {
  return min + ((max - min) * drawInteger(generator, 0, FLOAT_STEP_COUNT - 1)) / FLOAT_STEP_COUNT;
}

export function drawItem<Item>(generator: RandomGenerator, items: readonly Item[]): Item {
  return getItem(items, drawInteger(generator, 0, items.length - 1));
}

/** Returns a uniformly shuffled copy of `items`. */
export function shuffleItems<Item>(generator: RandomGenerator, items: readonly Item[]): Item[] {
  const shuffled: Item[] = [];
  items.forEach((item, index) => shuffled.splice(drawInteger(generator, 0, index), 0, item));
  return shuffled;
}

/** Shuffles by rejection sampling. `isValid` must accept a large share of the permutations. */
export function shuffleUntil<Item>(
  generator: RandomGenerator,
  items: readonly Item[],
  isValid: (shuffled: readonly Item[]) => boolean,
): Item[] {
  let shuffled = shuffleItems(generator, items);
  while (!isValid(shuffled)) shuffled = shuffleItems(generator, items);
  return shuffled;
}
