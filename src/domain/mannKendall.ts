import { computeSum, groupItems } from './arrays';

export interface MannKendall {
  /** The number of rising pairs minus the number of falling pairs. */
  s: number;
  /** The variance of `s` when the order is random, corrected for ties. */
  variance: number;
}

function computeVarianceTerm(valueCount: number): number {
  return (valueCount ** 2 - valueCount) * (2 * valueCount + 5);
}

/** `values` is in time order. */
export function computeMannKendall(values: readonly number[]): MannKendall {
  let s = 0;
  values.forEach((value, index) => {
    for (const laterValue of values.slice(index + 1)) s += Math.sign(laterValue - value);
  });
  const tieGroups = [...groupItems(values, (value) => value).values()];
  const tieTerm = computeSum(tieGroups.map((group) => computeVarianceTerm(group.length)));
  return { s, variance: (computeVarianceTerm(values.length) - tieTerm) / 18 };
}

/** Sums S and its variance over `groups`, and returns z with a continuity correction. */
export function computeStratifiedZ(groups: readonly (readonly number[])[]): number {
  const statistics = groups.map(computeMannKendall);
  const s = computeSum(statistics.map((statistic) => statistic.s));
  const variance = computeSum(statistics.map((statistic) => statistic.variance));
  return s === 0 ? 0 : (s - Math.sign(s)) / Math.sqrt(variance);
}
