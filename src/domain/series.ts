import { computeSum } from './arrays';
import type { Session } from './records';

export const MIN_SERIES_POINT_COUNT = 2;

const FIGURES = ['level', 'accuracy', 'meanRtMs', 'metricValue'] as const;
export type Figure = (typeof FIGURES)[number];

export interface SeriesPoint {
  /** The index of the point's session, which is equal in all series of those sessions. */
  index: number;
  value: number;
}

/** Returns one point for each session that has `figure`. */
export function listSeriesPoints(sessions: readonly Session[], figure: Figure): SeriesPoint[] {
  return sessions.flatMap((session, index) => {
    const value = session[figure];
    return value === null ? [] : { index, value };
  });
}

/** Lists the figures that enough of `sessions` have to draw a line. */
export function listChartedFigures(sessions: readonly Session[]): Figure[] {
  return FIGURES.filter(
    (figure) => listSeriesPoints(sessions, figure).length >= MIN_SERIES_POINT_COUNT,
  );
}

/** Replaces each value with the mean of itself and up to `radius` points on either side. */
export function computeMovingAverage(
  points: readonly SeriesPoint[],
  radius: number,
): SeriesPoint[] {
  const values = points.map((point) => point.value);
  return points.map(({ index }, pointIndex) => {
    const windowValues = values.slice(Math.max(0, pointIndex - radius), pointIndex + radius + 1);
    return { index, value: computeSum(windowValues) / windowValues.length };
  });
}
