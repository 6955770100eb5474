import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Returns a uniform value in [min, max). */
  getUniform(min: number, max: number): number;
  /** Returns a value in [min, max) whose logarithm is uniform. */
  getLogUniform(min: number, max: number): number;
  /** Returns an integer in [min, max]. */
  getInteger(min: number, max: number): number;
  /** Returns a standard normal value. */
  getGaussian(): number;
  getItem<Item>(items: readonly Item[]): Item;
}

const UNIT_STEP_COUNT = 2 ** 30;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs of xoroshiro128+ correlate with a small seed; a jump discards them.
  generator.unsafeJump?.();
  const getInteger = (min: number, max: number) =>
    unsafeUniformIntDistribution(min, max, generator);
  const getUniform = (min: number, max: number) =>
    min + ((max - min) * getInteger(0, UNIT_STEP_COUNT - 1)) / UNIT_STEP_COUNT;
  return {
    getInteger,
    getUniform,
    getLogUniform: (min, max) => min * (max / min) ** getUniform(0, 1),
    // Box–Muller transform.
    getGaussian: () =>
      Math.sqrt(-2 * Math.log(1 - getUniform(0, 1))) * Math.cos(getUniform(0, 2 * Math.PI)),
    getItem: (items) => items[getInteger(0, items.length - 1)]!,
  };
}
