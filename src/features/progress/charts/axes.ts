import { scaleLinear } from 'd3-scale';

import { getItem } from '@/domain/arrays';
import type { LocalDate } from '@/domain/calendar';

export const PLOT_LEFT = 34;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = 130;
export const CHART_HEIGHT = 140;

const TICK_COUNT = 3;

/** A middle label nearer than this share of the width to the first label would overlap it. */
const MIN_LABEL_DISTANCE = 0.4;

export interface AxisLimits {
  /** The smallest span, so that equal values have an axis and small differences look small. */
  minSpan: number;
  min?: number;
  max?: number;
}

export interface ValueAxis {
  getY: (value: number) => number;
  ticks: number[];
}

/** Returns an axis with round ticks that covers `values` and passes a limit only if they do. */
export function createValueAxis(values: readonly number[], limits: AxisLimits): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const span = Math.max(highest - lowest, limits.minSpan);
  const min = Math.min(limits.min ?? 0, lowest);
  const max = Math.max(limits.max ?? Infinity, highest);
  const start = Math.max(min, Math.min((lowest + highest - span) / 2, max - span));
  const scale = scaleLinear([start, start + span], [PLOT_BOTTOM, PLOT_TOP]).nice(TICK_COUNT);
  const ticks = scale.ticks(TICK_COUNT).filter((tick) => tick >= min && tick <= max);
  scale.domain(scale.domain().map((bound) => Math.max(min, Math.min(bound, max))));
  return { getY: scale, ticks };
}

/** Returns the index for a third date label, unless it would repeat or overlap an outer label. */
export function findMiddleLabelIndex(dates: readonly LocalDate[]): number | undefined {
  const lastIndex = dates.length - 1;
  const index = Math.floor(lastIndex / 2);
  const date = getItem(dates, index);
  const isDistinct = date !== dates[0] && date !== dates[lastIndex];
  return isDistinct && index / lastIndex >= MIN_LABEL_DISTANCE ? index : undefined;
}
