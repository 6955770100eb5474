import { scaleLinear } from 'd3-scale';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line } from 'react-native-svg';

import { useLanguage, usePalette } from '@/components/theme';
import { getItem } from '@/domain/arrays';
import { getSessionDate } from '@/domain/dayLog';
import type { Drill } from '@/domain/drill';
import type { Language, Session } from '@/domain/records';
import { listSeriesPoints, type Figure } from '@/domain/series';
import { formatDate } from '@/i18n/format';

import { formatDateTime } from '../labels';
import { createValueAxis, PLOT_LEFT } from './axes';
import { ChartCard } from './ChartCard';
import { createFigureFormat } from './figureFormats';
import { REFERENCE_STROKE, type LegendEntry } from './Legend';
import { Cursor, Plot } from './Plot';
import { isDenseSeries, SeriesMarks } from './SeriesMarks';
import { useChartWidth } from './useChartWidth';

const HALO_RADIUS = 10;

interface FigureChartProps {
  drill: Drill;
  figure: Figure;
  sessions: readonly Session[];
  nextLevel: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Computes everything in a chart that does not depend on the selection. */
function createChartModel(
  { drill, figure, sessions }: Pick<FigureChartProps, 'drill' | 'figure' | 'sessions'>,
  width: number,
  t: TFunction,
  language: Language,
) {
  const format = createFigureFormat(t, drill, figure);
  const dates = sessions.map(getSessionDate);
  const storedPoints = listSeriesPoints(sessions, figure);
  const storedValues = storedPoints.map((point) => point.value);
  const first = getItem(storedPoints, 0);
  const last = getItem(storedPoints, storedPoints.length - 1);
  const points = storedPoints.map(({ index, value }) => ({
    index,
    value: format.convertValue(value),
  }));
  const axisValues = points.map((point) => point.value).concat(format.reference?.value ?? []);
  const outerSessions = [getItem(sessions, 0), getItem(sessions, sessions.length - 1)];
  return {
    format,
    dates,
    points,
    axis: createValueAxis(axisValues, format.limits),
    // Sessions are spaced evenly, so that two on one day never cover each other.
    getX: scaleLinear([0, sessions.length - 1], [PLOT_LEFT + HALO_RADIUS, width - HALO_RADIUS]),
    outerLabels:
      dates[0] === dates.at(-1)
        ? outerSessions.map((session) => formatDateTime(t, session.startedAt, language))
        : undefined,
    summary: t('progress.charts.summary', {
      title: format.title,
      count: points.length,
      first: format.formatValue(first.value),
      firstDate: formatDate(getItem(dates, first.index), language, 'short'),
      last: format.formatValue(last.value),
      lastDate: formatDate(getItem(dates, last.index), language, 'short'),
      lowest: format.formatValue(Math.min(...storedValues)),
      highest: format.formatValue(Math.max(...storedValues)),
    }),
  };
}

/** The line chart of one figure, with a point for each of `sessions` that has it. */
export function FigureChart(props: FigureChartProps) {
  const { drill, figure, sessions, selectedIndex } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const width = useChartWidth();
  const { format, dates, points, axis, getX, outerLabels, summary } = useMemo(
    () => createChartModel({ drill, figure, sessions }, width, t, language),
    [drill, figure, sessions, width, t, language],
  );
  const { reference } = format;
  const { color } = palette.tones[format.tone];
  const referenceColor = palette.tones.caution.color;

  const session = getItem(sessions, selectedIndex);
  const value = session[figure];
  const selectedX = getX(selectedIndex);
  const selectedY = value === null ? null : axis.getY(format.convertValue(value));
  const captionParts = [formatDateTime(t, session.startedAt, language)];
  const legend: LegendEntry[] = [];
  if (figure === 'level') {
    const label = t('progress.charts.nextLevel', { level: props.nextLevel });
    legend.push({ label, icon: 'flag-outline' });
  } else {
    captionParts.push(t('common.level', { level: session.level }));
  }
  if (isDenseSeries(points) && !format.isStepped) {
    legend.push({ label: t('progress.charts.average'), mark: 'line', color });
  }
  if (reference) legend.push({ label: reference.label, mark: 'dashes', color: referenceColor });
  if (format.isLowerBetter) {
    legend.push({ label: t('progress.charts.lowerIsBetter'), icon: 'arrow-down' });
  }

  return (
    <ChartCard
      id={figure}
      title={format.title}
      summary={summary}
      selectedValue={value === null ? t('progress.charts.notRecorded') : format.formatValue(value)}
      selectedCaption={captionParts.join(' · ')}
      selectedIndex={selectedIndex}
      indexCount={sessions.length}
      getIndexAt={getX.invert}
      onSelect={props.onSelect}
      legend={legend}
    >
      <Plot
        width={width}
        axis={axis}
        unit={format.unit}
        dates={dates}
        outerLabels={outerLabels}
        getX={getX}
      >
        {reference && (
          <Line
            x1={PLOT_LEFT}
            x2={width}
            y1={axis.getY(reference.value)}
            y2={axis.getY(reference.value)}
            stroke={referenceColor}
            {...REFERENCE_STROKE}
          />
        )}
        <Cursor x={selectedX} color={color} />
        <SeriesMarks
          id={figure}
          points={points}
          getX={getX}
          getY={axis.getY}
          color={color}
          isStepped={format.isStepped}
        />
        {selectedY !== null && (
          <>
            <Circle cx={selectedX} cy={selectedY} r={HALO_RADIUS} fill={color} opacity={0.2} />
            <Circle
              cx={selectedX}
              cy={selectedY}
              r={5.5}
              fill={color}
              stroke={palette.card}
              strokeWidth={2}
            />
          </>
        )}
      </Plot>
    </ChartCard>
  );
}
