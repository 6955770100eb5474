import { area, curveMonotoneX, curveStep, line } from 'd3-shape';
import { memo } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '@/components/theme';
import { computeMovingAverage, type SeriesPoint } from '@/domain/series';

import { PLOT_BOTTOM } from './axes';

const MAX_JOINED_POINT_COUNT = 40;

/** The moving average covers this share of the points on either side. */
const AVERAGE_RADIUS_SHARE = 0.06;

/** A line through this many points is noise, so they are drawn as dots under a moving average. */
export function isDenseSeries(points: readonly SeriesPoint[]): boolean {
  return points.length > MAX_JOINED_POINT_COUNT;
}

interface SeriesMarksProps {
  id: string;
  points: readonly SeriesPoint[];
  getX: (index: number) => number;
  getY: (value: number) => number;
  color: string;
  /** Draws steps, and never a moving average. */
  isStepped?: boolean;
}

/** Memoised, so that moving the selection does not rebuild the paths. */
export const SeriesMarks = memo(function SeriesMarks(props: SeriesMarksProps) {
  const { id, points, color, isStepped } = props;
  const palette = usePalette();
  const getX = (point: SeriesPoint) => props.getX(point.index);
  const getY = (point: SeriesPoint) => props.getY(point.value);
  const isDense = isDenseSeries(points);
  const linePoints =
    isDense && !isStepped
      ? computeMovingAverage(points, Math.ceil(points.length * AVERAGE_RADIUS_SHARE))
      : points;
  const curve = isStepped ? curveStep : curveMonotoneX;
  const formatDot = (point: SeriesPoint) =>
    `M${getX(point).toFixed(1)},${getY(point).toFixed(1)}h0.1`;

  return (
    <>
      <Defs>
        <LinearGradient id={`${id}-fill`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0.01} />
        </LinearGradient>
      </Defs>
      <Path
        d={area(getX, PLOT_BOTTOM, getY).curve(curve)(linePoints) ?? ''}
        fill={`url(#${id}-fill)`}
      />
      {isDense && (
        // One path of round-capped strokes replaces hundreds of native views.
        <Path
          testID={`${id}-dots`}
          d={points.map(formatDot).join('')}
          stroke={color}
          strokeOpacity={0.4}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      )}
      <Path
        d={line(getX, getY).curve(curve)(linePoints) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {!isDense &&
        points.map((point) => (
          <Circle
            key={point.index}
            testID={`${id}-point`}
            cx={getX(point)}
            cy={getY(point)}
            r={3}
            fill={palette.card}
            stroke={color}
            strokeWidth={1.75}
          />
        ))}
    </>
  );
});
