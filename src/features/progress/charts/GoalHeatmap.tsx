import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';

import { FONT_FAMILIES, TYPOGRAPHY, useLanguage, usePalette } from '@/components/theme';
import { createRange, getItem } from '@/domain/arrays';
import type { LocalDate } from '@/domain/calendar';
import type { ProgressSummary } from '@/domain/progress';
import type { DayLog } from '@/domain/records';
import { formatDate } from '@/i18n/format';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { createHeatmapLayout, WEEKDAY_COUNT, type HeatmapLayout } from './heatmapLayout';
import { Legend, PARTIAL_OPACITY } from './Legend';
import { useChartWidth } from './useChartWidth';

const DAY_STATES = ['met', 'partial', 'none'] as const;
const LABELED_WEEK_INDEXES = [0, 5, 10];
const WEEK_LABEL_WIDTH = 64;

function getDayState({ goalMet, minutes }: DayLog): (typeof DAY_STATES)[number] {
  if (goalMet) return 'met';
  return minutes > 0 ? 'partial' : 'none';
}

function HeatmapLabels({ layout, dates }: { layout: HeatmapLayout; dates: readonly LocalDate[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const initials = t('common.weekdayInitials', { returnObjects: true });
  const { isTransposed, left, cellWidth, cellHeight, firstWeekdayIndex, cells } = layout;
  const headerY = AXIS_LABEL_HEIGHT / 2;
  const labeledIndexes = (isTransposed ? LABELED_WEEK_INDEXES : []).map((weekIndex) =>
    cells.findIndex((cell) => cell.weekIndex === weekIndex),
  );
  return (
    <>
      {createRange(WEEKDAY_COUNT).map((index) => (
        <AxisLabel
          key={index}
          text={getItem(initials, (firstWeekdayIndex + index) % WEEKDAY_COUNT)}
          left={isTransposed ? 0 : index * cellWidth}
          centerY={isTransposed ? AXIS_LABEL_HEIGHT + (index + 0.5) * cellHeight : headerY}
          width={isTransposed ? left : cellWidth}
          textAlign={isTransposed ? 'left' : 'center'}
        />
      ))}
      {labeledIndexes.map((index) => (
        <AxisLabel
          key={getItem(dates, index)}
          text={formatDate(getItem(dates, index), language, 'short')}
          left={getItem(cells, index).x}
          centerY={headerY}
          width={WEEK_LABEL_WIDTH}
          textAlign="left"
        />
      ))}
    </>
  );
}

/** The calendar of the range, with today outlined, and its legend. */
export function GoalHeatmap({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const width = useChartWidth();
  const { days, goalDayCount, activeDayCount } = summary;
  const dates = days.map((day) => day.date);
  const layout = createHeatmapLayout(dates, width);
  const { isTransposed, cellWidth, cellHeight } = layout;
  const inset = isTransposed ? 1.5 : 2.5;
  const { color } = palette.tones.positive;
  const stateStyles = {
    met: { color, opacity: 1, textColor: palette.inverseText },
    partial: { color, opacity: PARTIAL_OPACITY, textColor: palette.text },
    none: { color: palette.inset, opacity: 1, textColor: palette.secondaryText },
  };
  const label = t('progress.goals.calendarSummary', {
    firstDate: formatDate(getItem(dates, 0), language, 'short'),
    lastDate: formatDate(getItem(dates, dates.length - 1), language, 'short'),
    metCount: goalDayCount,
    partialCount: activeDayCount - goalDayCount,
    noneCount: days.length - activeDayCount,
  });

  return (
    <>
      <View testID="goal-heatmap" accessible role="img" aria-label={label} style={styles.heatmap}>
        <Svg width={width} height={layout.height}>
          {days.map((day, index) => {
            const { x, y } = getItem(layout.cells, index);
            const state = getDayState(day);
            return (
              <Fragment key={day.date}>
                <Rect
                  testID={`heatmap-${state}`}
                  x={x + inset}
                  y={y + inset}
                  width={cellWidth - 2 * inset}
                  height={cellHeight - 2 * inset}
                  rx={cellHeight / 4}
                  fill={stateStyles[state].color}
                  fillOpacity={stateStyles[state].opacity}
                  stroke={index === days.length - 1 ? palette.text : undefined}
                  strokeWidth={inset}
                />
                {!isTransposed && (
                  <Text
                    x={x + cellWidth / 2}
                    y={y + cellHeight / 2 + 4.5}
                    textAnchor="middle"
                    fontFamily={FONT_FAMILIES[700]}
                    fontSize={TYPOGRAPHY.en.captionStrong.fontSize}
                    fill={stateStyles[state].textColor}
                  >
                    {String(Number(day.date.slice(-2)))}
                  </Text>
                )}
              </Fragment>
            );
          })}
        </Svg>
        <HeatmapLabels layout={layout} dates={dates} />
      </View>
      <Legend
        entries={DAY_STATES.map((state) => ({
          ...stateStyles[state],
          label: t(`progress.goals.states.${state}`),
          mark: 'square',
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heatmap: { paddingTop: AXIS_LABEL_HEIGHT },
});
