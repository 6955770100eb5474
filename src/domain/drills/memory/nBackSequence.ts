import { createRange } from '../../arrays';
import { drawItem, shuffleItems, type RandomGenerator } from '../../random';

export const CHANNELS = ['position', 'letter'] as const;
export type Channel = (typeof CHANNELS)[number];

/** Per channel, one value in 0–7 for each step of a block. */
export type NBackSequences = Record<Channel, readonly number[]>;

export const SCORED_STEP_COUNT = 20;
const VALUES = createRange(8);
const TARGET_COUNT = 6;
const SHARED_TARGET_COUNT = 2;
const LURE_COUNT = 2;

/** Returns null when a lure's only candidates would also match at lag `n`. */
function tryCreateSequence(
  generator: RandomGenerator,
  n: number,
  targetIndexes: readonly number[],
): number[] | null {
  const indexes = createRange(SCORED_STEP_COUNT + n);
  const lureCandidates = indexes.filter((index) => index >= n && !targetIndexes.includes(index));
  const lureIndexes = n < 2 ? [] : shuffleItems(generator, lureCandidates).slice(0, LURE_COUNT);
  const sequence: number[] = [];

  for (const index of indexes) {
    const targetValue = sequence[index - n];
    const lureValues = [sequence[index - n - 1], sequence[index - n + 1]];
    const candidates = VALUES.filter((value) =>
      targetIndexes.includes(index)
        ? value === targetValue
        : value !== targetValue && lureValues.includes(value) === lureIndexes.includes(index),
    );
    if (candidates.length === 0) return null;
    sequence.push(drawItem(generator, candidates));
  }
  return sequence;
}

function createSequence(generator: RandomGenerator, n: number, targetIndexes: readonly number[]) {
  let sequence: number[] | null = null;
  while (sequence === null) sequence = tryCreateSequence(generator, n, targetIndexes);
  return sequence;
}

/** Creates a block with 6 targets per channel, 2 of them shared, and from n = 2 two lures each. */
export function createNBackSequences(generator: RandomGenerator, n: number): NBackSequences {
  const indexes = shuffleItems(generator, createRange(SCORED_STEP_COUNT)).map((index) => index + n);
  const letterOffset = TARGET_COUNT - SHARED_TARGET_COUNT;
  return {
    position: createSequence(generator, n, indexes.slice(0, TARGET_COUNT)),
    letter: createSequence(generator, n, indexes.slice(letterOffset, letterOffset + TARGET_COUNT)),
  };
}
