import { computeMannKendall, computeStratifiedZ } from './mannKendall';

// S and the variance are derived from the tau-b and asymptotic p-value of scipy.stats.kendalltau.
test.each([
  ['no ties', [0.6, 0.7, 0.65, 0.8, 0.75], 6, 16.6667],
  ['two tie groups', [0.7, 0.7, 0.8, 0.6, 0.8, 0.8, 0.9, 0.7], 8, 58],
  ['a falling series with a tie', [0.9, 0.8, 0.8, 0.7], -5, 7.6667],
])('computeMannKendall matches the reference for %s', (_, values, s, variance) => {
  expect(computeMannKendall(values)).toEqual({ s, variance: expect.closeTo(variance, 4) });
});

test.each([[[]], [[0.7]], [[0.7, 0.7, 0.7]]])(
  'computeMannKendall returns zeros for %j',
  (values) => {
    expect(computeMannKendall(values)).toEqual({ s: 0, variance: 0 });
  },
);

test('computeStratifiedZ returns (14 − 1) / √74.667 for groups with S of 6 and 8', () => {
  const groups = [
    [0.6, 0.7, 0.65, 0.8, 0.75],
    [0.7, 0.7, 0.8, 0.6, 0.8, 0.8, 0.9, 0.7],
  ];
  expect(computeStratifiedZ(groups)).toBeCloseTo(1.5045, 4);
});

test('computeStratifiedZ corrects a negative S towards zero', () => {
  expect(computeStratifiedZ([[0.9, 0.8, 0.8, 0.7]])).toBeCloseTo(-1.4446, 4);
});

test('computeStratifiedZ returns 0 when the variance is 0', () => {
  expect(computeStratifiedZ([[0.7, 0.7], [0.8]])).toBe(0);
});
