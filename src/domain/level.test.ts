import { computeNextLevel, interpolateByLevel } from './level';

test.each([
  [4, 3, 0.85],
  [4, 3, 17 / 20],
  [3, 3, 0.8499],
  [3, 3, 0.6],
  [3, 3, 12 / 20],
  [2, 3, 0.5999],
  [1, 1, 0],
  [2, 1, 1],
  [10, 10, 1],
  [9, 10, 0],
  [3, 3, null],
])('computeNextLevel returns %i for level %i at accuracy %p', (expectedLevel, level, accuracy) => {
  expect(computeNextLevel(level, accuracy)).toBe(expectedLevel);
});

test.each([
  [900, 1],
  [600, 4],
  [0, 10],
])('interpolateByLevel from 900 to 0 returns %i at level %i', (expectedValue, level) => {
  expect(interpolateByLevel(level, 900, 0)).toBeCloseTo(expectedValue);
});
