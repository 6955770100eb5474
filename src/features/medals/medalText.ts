import type { TFunction } from 'i18next';

import { getDrill } from '@/content/drills';
import type { CatalogMedal } from '@/content/medals';
import { LEVEL_UP_ACCURACY } from '@/domain/level';
import { formatAccuracy, formatCount, formatMetric, roundMetric } from '@/i18n/format';

type MetricMedal = Extract<CatalogMedal, { ruleType: 'metric' }>;
type CountMedal = Exclude<CatalogMedal, MetricMedal>;

/** `short` fits a tile, `full` states the whole rule, and `met` is `full` in the past tense. */
type ConditionForm = 'short' | 'full' | 'met';

export const QUALIFYING_ACCURACY_TEXT = formatAccuracy(LEVEL_UP_ACCURACY);

function getRuleKey(medal: CountMedal) {
  return medal.drillId === null ? medal.ruleType : 'drillSessions';
}

function getCountOptions(t: TFunction, { threshold, drillId }: CountMedal) {
  return {
    count: threshold,
    threshold: formatCount(threshold),
    drill: drillId && t(`drills.names.${drillId}`),
  };
}

export function describeCondition(t: TFunction, medal: CatalogMedal, form: ConditionForm): string {
  if (medal.ruleType !== 'metric') {
    return t(`medals.rules.${getRuleKey(medal)}.${form}`, getCountOptions(t, medal));
  }
  const { drillId } = medal;
  const threshold = formatMetric(t, medal.threshold, getDrill(drillId).metricUnit);
  return t(`medals.rules.metric.${form}`, {
    drill: t(`drills.names.${drillId}`),
    target: t(`medals.targets.${drillId}.${form === 'short' ? 'short' : 'full'}`, { threshold }),
    accuracy: QUALIFYING_ACCURACY_TEXT,
  });
}

function describeMetricProgress(t: TFunction, medal: MetricMedal, value: number | null): string {
  if (value === null) {
    return t('medals.rules.metric.noProgress', { accuracy: QUALIFYING_ACCURACY_TEXT });
  }
  const { metricUnit } = getDrill(medal.drillId);
  // A value that misses the threshold but rounds to it would read as a met condition.
  const key = roundMetric(value, metricUnit) === medal.threshold ? 'nearlyMet' : 'progress';
  return t(`medals.rules.metric.${key}`, {
    value: formatMetric(t, value, metricUnit),
    threshold: formatMetric(t, medal.threshold, metricUnit),
  });
}

/** Describes the `MedalProgress.value` of a locked medal. */
export function describeProgress(t: TFunction, medal: CatalogMedal, value: number | null): string {
  if (medal.ruleType === 'metric') return describeMetricProgress(t, medal, value);
  return t(`medals.rules.${getRuleKey(medal)}.progress`, {
    ...getCountOptions(t, medal),
    value: formatCount(Math.floor(value ?? 0)),
  });
}
