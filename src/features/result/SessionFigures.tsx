import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { StatTile, StatTileRow } from '@/components/StatTile';
import type { Comparison } from '@/domain/comparison';
import { isScoredDrill, type Drill } from '@/domain/drill';
import type { Session } from '@/domain/records';
import { formatMetric, roundMetric } from '@/i18n/format';

import { Change } from './Change';

interface SessionFiguresProps {
  drill: Drill;
  session: Session;
  comparison: Comparison;
}

/** The reaction time and the drill's metric, each left out where the session has none. */
export function SessionFigures({ drill, session, comparison }: SessionFiguresProps) {
  const { t } = useTranslation();
  const { meanRtMs, metricValue } = session;
  const { meanRtChangeMs, metricChange, baselineCount, hasOtherLevels } = comparison;
  const formatRt = (value: number) => t('common.milliseconds', { value });
  const formatValue = (value: number) => formatMetric(t, value, drill.metricUnit);

  function describeBaseline(): string {
    if (session.accuracy === null) return t('result.noTrials');
    if (baselineCount === 0) return t('result.firstSession');
    return t(hasOtherLevels ? 'result.comparedAcrossLevels' : 'result.compared', {
      count: baselineCount,
    });
  }

  return (
    <>
      <StatTileRow>
        {meanRtMs !== null && (
          <StatTile
            label={t('common.reactionTime')}
            value={formatRt(meanRtMs)}
            valueTestID="result-mean-rt"
          >
            {meanRtChangeMs !== null && (
              <Change
                change={Math.round(meanRtChangeMs)}
                formatAmount={formatRt}
                isLowerBetter
                isSpeed
              />
            )}
          </StatTile>
        )}
        {metricValue !== null && (
          <StatTile
            label={t(`drills.metrics.${drill.id}`)}
            value={formatValue(metricValue)}
            valueTestID="result-metric"
          >
            {metricChange !== null && isScoredDrill(drill) && (
              <Change
                change={roundMetric(metricChange, drill.metricUnit)}
                formatAmount={formatValue}
                isLowerBetter={drill.isLowerMetricBetter}
              />
            )}
          </StatTile>
        )}
      </StatTileRow>
      {isScoredDrill(drill) && (
        <AppText variant="caption" tone="neutral" isCentered>
          {describeBaseline()}
        </AppText>
      )}
    </>
  );
}
