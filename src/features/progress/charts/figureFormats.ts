import type { TFunction } from 'i18next';

import type { ToneName } from '@/components/theme';
import type { Drill, MetricUnit } from '@/domain/drill';
import { LEVEL_UP_ACCURACY, MAX_LEVEL, MIN_LEVEL } from '@/domain/level';
import { convertToPercent } from '@/domain/scoring';
import type { Figure } from '@/domain/series';
import { formatAccuracy, formatMetric, roundMetric } from '@/i18n/format';

import type { AxisLimits } from './axes';

/** How a figure is named, drawn and written. */
export interface FigureFormat {
  title: string;
  tone: ToneName;
  unit?: string;
  limits: AxisLimits;
  formatValue: (value: number) => string;
  /** Converts a stored value to the axis's unit, at its displayed precision. */
  convertValue: (value: number) => number;
  isStepped?: boolean;
  isLowerBetter?: boolean;
  /** A dashed line at `value`, in the axis's unit. */
  reference?: { value: number; label: string };
}

function createUnitFormat(t: TFunction, metricUnit: MetricUnit) {
  const axes: Record<MetricUnit, Pick<FigureFormat, 'unit' | 'limits'>> = {
    count: { limits: { minSpan: 3 } },
    mean: { limits: { minSpan: 1 } },
    seconds: { unit: t('progress.charts.units.seconds'), limits: { minSpan: 0.3 } },
    milliseconds: { unit: t('progress.charts.units.milliseconds'), limits: { minSpan: 30 } },
    share: { unit: '%', limits: { minSpan: 6, max: 100 } },
  };
  const factor = metricUnit === 'share' ? 100 : 1;
  return {
    ...axes[metricUnit],
    formatValue: (value: number) => formatMetric(t, value, metricUnit),
    convertValue: (value: number) => roundMetric(value, metricUnit) * factor,
  };
}

export function createFigureFormat(t: TFunction, drill: Drill, figure: Figure): FigureFormat {
  switch (figure) {
    case 'level':
      return {
        title: t('progress.charts.level'),
        tone: drill.pillar,
        limits: { minSpan: 3, min: MIN_LEVEL, max: MAX_LEVEL },
        formatValue: String,
        convertValue: (level) => level,
        isStepped: true,
      };
    case 'accuracy':
      return {
        title: t('common.accuracy'),
        tone: 'brand',
        unit: '%',
        limits: { minSpan: 20, max: 100 },
        formatValue: formatAccuracy,
        convertValue: convertToPercent,
        reference: {
          value: convertToPercent(LEVEL_UP_ACCURACY),
          label: t('progress.charts.levelUp', { accuracy: formatAccuracy(LEVEL_UP_ACCURACY) }),
        },
      };
    case 'meanRtMs':
      return {
        ...createUnitFormat(t, 'milliseconds'),
        title: t('common.reactionTime'),
        tone: 'recovery',
        isLowerBetter: true,
      };
    case 'metricValue':
      return {
        ...createUnitFormat(t, drill.metricUnit),
        title: t(`drills.metrics.${drill.id}`),
        tone: 'memory',
        isLowerBetter: drill.isLowerMetricBetter,
      };
  }
}
