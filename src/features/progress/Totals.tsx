import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { StatTile, StatTileRow } from '@/components/StatTile';
import type { ProgressSummary } from '@/domain/progress';
import { formatCount } from '@/i18n/format';

import { formatMinutes } from './labels';

export function Totals({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation();
  return (
    <StatTileRow>
      <StatTile
        label={t('progress.totals.time')}
        value={formatMinutes(t, summary.totalMinutes)}
        valueTestID="total-minutes"
      >
        <AppText variant="caption" tone="neutral">
          {t('progress.totals.activeDays', { count: summary.activeDayCount })}
        </AppText>
      </StatTile>
      <StatTile
        label={t('progress.totals.sessions')}
        value={formatCount(summary.completedSessions.length)}
        valueTestID="total-sessions"
      >
        <AppText variant="caption" tone="neutral">
          {t('progress.totals.finished')}
        </AppText>
      </StatTile>
    </StatTileRow>
  );
}
