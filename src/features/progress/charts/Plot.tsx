import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SPACING, useLanguage, usePalette } from '@/components/theme';
import { getItem } from '@/domain/arrays';
import type { LocalDate } from '@/domain/calendar';
import { formatDate } from '@/i18n/format';

import {
  CHART_HEIGHT,
  findMiddleLabelIndex,
  PLOT_BOTTOM,
  PLOT_LEFT,
  PLOT_TOP,
  type ValueAxis,
} from './axes';
import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';

const MIDDLE_LABEL_WIDTH = 80;

/** The vertical line through the selected item. */
export function Cursor({ x, color }: { x: number; color: string }) {
  return <Line x1={x} x2={x} y1={PLOT_TOP} y2={PLOT_BOTTOM} stroke={color} opacity={0.35} />;
}

interface PlotProps {
  width: number;
  axis: ValueAxis;
  /** `%` follows each tick; another unit stands once above the axis. */
  unit?: string;
  /** The date of each index. */
  dates: readonly LocalDate[];
  /** Replaces the first and the last date label. */
  outerLabels?: readonly string[];
  getX: (index: number) => number;
  /** SVG marks. */
  children: ReactNode;
}

/** The grid lines and both labelled axes around a chart's marks. */
export function Plot({ width, axis, unit, dates, outerLabels, getX, children }: PlotProps) {
  const palette = usePalette();
  const language = useLanguage();
  const isPercent = unit === '%';
  const top = unit === undefined || isPercent ? 0 : AXIS_LABEL_HEIGHT;
  const middleIndex = findMiddleLabelIndex(dates);
  const formatDateAt = (index: number) => formatDate(getItem(dates, index), language, 'short');
  // A long tick extends into the card's padding.
  const valueBox = {
    left: -SPACING.md,
    width: PLOT_LEFT + SPACING.sm,
    textAlign: 'right',
  } as const;
  const dateBox = { centerY: top + CHART_HEIGHT + SPACING.sm, width: (width - PLOT_LEFT) / 2 };

  return (
    <View style={{ width, paddingTop: top, paddingBottom: AXIS_LABEL_HEIGHT - SPACING.xs }}>
      <Svg width={width} height={CHART_HEIGHT}>
        {axis.ticks.map((tick) => (
          <Line
            key={tick}
            x1={PLOT_LEFT}
            x2={width}
            y1={axis.getY(tick)}
            y2={axis.getY(tick)}
            stroke={palette.inset}
          />
        ))}
        {children}
      </Svg>
      {unit !== undefined && !isPercent && (
        <AxisLabel {...valueBox} text={unit} centerY={SPACING.sm} />
      )}
      {axis.ticks.map((tick) => (
        <AxisLabel
          key={tick}
          {...valueBox}
          text={isPercent ? `${tick}%` : String(tick)}
          centerY={top + axis.getY(tick)}
        />
      ))}
      <AxisLabel
        {...dateBox}
        text={outerLabels?.[0] ?? formatDateAt(0)}
        left={PLOT_LEFT}
        textAlign="left"
      />
      {middleIndex !== undefined && (
        <AxisLabel
          {...dateBox}
          text={formatDateAt(middleIndex)}
          left={getX(middleIndex) - MIDDLE_LABEL_WIDTH / 2}
          width={MIDDLE_LABEL_WIDTH}
          textAlign="center"
        />
      )}
      <AxisLabel
        {...dateBox}
        text={outerLabels?.[1] ?? formatDateAt(dates.length - 1)}
        left={width - dateBox.width}
        textAlign="right"
      />
    </View>
  );
}
