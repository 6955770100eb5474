import * as fc from 'fast-check';

import { computeAccuracy, computeMeanRtMs, computeNetRate, convertToPercent } from './scoring';

const createTrial = (rtMs: number | null, correct = true) => ({ correct, rtMs });

test('computeAccuracy returns 0.75 for 3 correct trials of 4', () => {
  expect(computeAccuracy([true, true, false, true].map((correct) => ({ correct })))).toBe(0.75);
});

test('computeAccuracy returns null without trials', () => {
  expect(computeAccuracy([])).toBeNull();
});

test.each([
  [149, 500],
  [150, 325],
  [3000, 1750],
  [3001, 500],
])('computeMeanRtMs of %i and 500 ms returns %i', (rtMs, expectedMs) => {
  expect(computeMeanRtMs([createTrial(rtMs), createTrial(500)])).toBe(expectedMs);
});

test('computeMeanRtMs excludes incorrect trials', () => {
  expect(computeMeanRtMs([createTrial(400), createTrial(900, false)])).toBe(400);
});

test('computeMeanRtMs excludes a correctly withheld response', () => {
  expect(computeMeanRtMs([createTrial(400), createTrial(null)])).toBe(400);
});

test('computeMeanRtMs rounds 400.5 to 401', () => {
  expect(computeMeanRtMs([createTrial(400), createTrial(401)])).toBe(401);
});

test('computeMeanRtMs returns null without an eligible trial', () => {
  expect(computeMeanRtMs([createTrial(100), createTrial(500, false)])).toBeNull();
});

test('computeNetRate returns 30 for a net count of 90 in 3 minutes', () => {
  expect(computeNetRate(90, 180_000)).toBe(30);
});

test('computeNetRate floors a negative count at 0', () => {
  expect(computeNetRate(-5, 180_000)).toBe(0);
});

test.each([
  [0.29, 29],
  [0.8499, 84],
  [0.85, 85],
  [0.999, 99],
  [1, 100],
])('convertToPercent of %d returns %i', (accuracy, expectedPercent) => {
  expect(convertToPercent(accuracy)).toBe(expectedPercent);
});

test('convertToPercent equals integer division for any count of correct trials', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.integer({ min: 1, max: 2000 }), (correctCount, errorCount) => {
      const trialCount = correctCount + errorCount;
      const expectedPercent = Number((BigInt(correctCount) * 100n) / BigInt(trialCount));
      expect(convertToPercent(correctCount / trialCount)).toBe(expectedPercent);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
