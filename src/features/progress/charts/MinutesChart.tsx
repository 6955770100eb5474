import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path, Rect } from 'react-native-svg';

import { useLanguage, usePalette } from '@/components/theme';
import { getItem } from '@/domain/arrays';
import type { ProgressSummary } from '@/domain/progress';
import { formatDate } from '@/i18n/format';

import { formatMinutes } from '../labels';
import { createValueAxis, PLOT_BOTTOM, PLOT_LEFT } from './axes';
import { ChartCard } from './ChartCard';
import { PARTIAL_OPACITY, REFERENCE_STROKE, type LegendEntry } from './Legend';
import { Cursor, Plot } from './Plot';
import { useChartWidth } from './useChartWidth';

const MIN_AXIS_MINUTES = 5;
const BAR_WIDTH_SHARE = 0.66;
const MAX_BAR_RADIUS = 6;
const MARKER_RADIUS = 2.5;

interface MinutesChartProps {
  summary: ProgressSummary;
  /** The daily goal counts all drills together, so one drill's chart has none. */
  hasGoal?: boolean;
}

export function MinutesChart({ summary, hasGoal }: MinutesChartProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const width = useChartWidth();
  const { days, totalMinutes } = summary;
  const [chosenIndex, setChosenIndex] = useState<number>();
  const latestActiveIndex = days.findLastIndex((day) => day.minutes > 0);
  const selectedIndex =
    chosenIndex ?? (latestActiveIndex < 0 ? days.length - 1 : latestActiveIndex);
  const selectedDay = getItem(days, selectedIndex);

  const { color } = palette.tones.brand;
  const goalColor = palette.tones.caution.color;
  const minutes = days.map((day) => day.minutes);
  const goalsMin = hasGoal ? days.map((day) => day.goalMin) : [];
  const axis = createValueAxis([0, ...minutes, ...goalsMin], { minSpan: MIN_AXIS_MINUTES });
  const getX = scaleLinear([-0.5, days.length - 0.5], [PLOT_LEFT, width]);
  const barWidth = (BAR_WIDTH_SHARE * (width - PLOT_LEFT)) / days.length;
  const goalPath = line()(
    goalsMin.flatMap((goalMin, index): [number, number][] => [
      [getX(index - 0.5), axis.getY(goalMin)],
      [getX(index + 0.5), axis.getY(goalMin)],
    ]),
  );

  const dateLabel = formatDate(selectedDay.date, language, 'weekday');
  const goalLabel = t('progress.minutes.goal', { goalMin: selectedDay.goalMin });
  const goalLegend: LegendEntry[] = [
    { label: t('progress.goals.states.met'), mark: 'square', color },
    { label: t('common.dailyGoal'), mark: 'dashes', color: goalColor },
  ];

  return (
    <ChartCard
      id="minutes"
      title={t('progress.minutes.title')}
      summary={t('progress.minutes.summary', {
        firstDate: formatDate(getItem(days, 0).date, language, 'short'),
        lastDate: formatDate(getItem(days, days.length - 1).date, language, 'short'),
        total: formatMinutes(t, totalMinutes),
        highest: formatMinutes(t, Math.max(...minutes)),
      })}
      selectedValue={formatMinutes(t, selectedDay.minutes)}
      selectedCaption={hasGoal ? `${dateLabel} · ${goalLabel}` : dateLabel}
      selectedIndex={selectedIndex}
      indexCount={days.length}
      getIndexAt={getX.invert}
      onSelect={setChosenIndex}
      legend={hasGoal ? goalLegend : []}
    >
      <Plot
        width={width}
        axis={axis}
        unit={t('progress.charts.units.minutes')}
        dates={days.map((day) => day.date)}
        getX={getX}
      >
        <Cursor x={getX(selectedIndex)} color={color} />
        {days.map(
          (day, index) =>
            day.minutes > 0 && (
              <Rect
                key={day.date}
                testID="minutes-bar"
                x={getX(index) - barWidth / 2}
                y={axis.getY(day.minutes)}
                width={barWidth}
                height={PLOT_BOTTOM - axis.getY(day.minutes)}
                rx={Math.min(barWidth / 2, MAX_BAR_RADIUS)}
                fill={color}
                opacity={hasGoal && !day.goalMet ? PARTIAL_OPACITY : 1}
              />
            ),
        )}
        <Circle
          cx={Math.min(getX(selectedIndex), width - MARKER_RADIUS)}
          cy={PLOT_BOTTOM + 6}
          r={MARKER_RADIUS}
          fill={color}
        />
        {goalPath && (
          <Path
            testID="goal-line"
            d={goalPath}
            fill="none"
            stroke={goalColor}
            {...REFERENCE_STROKE}
          />
        )}
      </Plot>
    </ChartCard>
  );
}
