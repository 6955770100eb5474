import * as fc from 'fast-check';

import { createValueAxis, findMiddleLabelIndex, PLOT_BOTTOM, PLOT_TOP } from './axes';

const LEVEL_LIMITS = { minSpan: 3, min: 1, max: 10 };

test('createValueAxis centres equal values', () => {
  expect(createValueAxis([500, 500], { minSpan: 30 }).getY(500)).toBe(70);
});

test.each([
  [
    [1, 1],
    [1, 2, 3, 4],
  ],
  [
    [10, 10],
    [7, 8, 9, 10],
  ],
])('createValueAxis keeps the ticks of levels %j within 1 to 10', (values, ticks) => {
  expect(createValueAxis(values, LEVEL_LIMITS).ticks).toEqual(ticks);
});

test('createValueAxis ends at 100 for perfect accuracy', () => {
  expect(createValueAxis([100, 100], { minSpan: 20, max: 100 }).ticks.at(-1)).toBe(100);
});

test('createValueAxis passes its maximum for an error of 140%', () => {
  const { getY } = createValueAxis([20, 140], { minSpan: 6, max: 100 });
  expect(getY(140)).toBeGreaterThanOrEqual(PLOT_TOP);
});

test('createValueAxis gives any levels at least two whole ticks and a position in the plot', () => {
  const levelsArbitrary = fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 2, maxLength: 4 });
  const property = fc.property(levelsArbitrary, (levels) => {
    const { getY, ticks } = createValueAxis(levels, LEVEL_LIMITS);
    expect(ticks.length).toBeGreaterThanOrEqual(2);
    expect(ticks.filter((tick) => !Number.isInteger(tick))).toEqual([]);
    expect(levels.map(getY).filter((y) => y < PLOT_TOP || y > PLOT_BOTTOM)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  [['01', '02'], undefined],
  [['01', '02', '03'], 1],
  [['01', '01', '03'], undefined],
  [['01', '02', '03', '04'], undefined],
])('findMiddleLabelIndex for the days %j returns %s', (days, expectedIndex) => {
  expect(findMiddleLabelIndex(days.map((day) => `2027-01-${day}`))).toBe(expectedIndex);
});
