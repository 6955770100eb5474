import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DrillTile } from '@/components/artwork/DrillTile';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/components/theme';
import { getDrill } from '@/content/drills';
import type { LocalDate } from '@/domain/calendar';
import { isScoredDrill, type DrillId } from '@/domain/drill';
import { getCompletedSessions, getCurrentLevel, type History } from '@/domain/history';
import { listPlayedDrillIds } from '@/domain/progress';
import { computeTrend, countMissingSessions, type Trend } from '@/domain/trend';

import { TREND_STYLES } from './trendStyles';

interface DrillTrendsProps {
  history: History;
  today: LocalDate;
  onSelect: (drillId: DrillId) => void;
}

function TrendLabel({ trend }: { trend: Trend }) {
  const { t } = useTranslation();
  const { status } = trend;
  const isImproving = status === 'improving';
  const tone = isImproving ? 'positive' : 'neutral';
  return (
    <View style={styles.trend}>
      <Icon name={TREND_STYLES[status].icon} size={14} tone={tone} />
      <AppText variant={isImproving ? 'captionStrong' : 'caption'} tone={tone} style={styles.text}>
        {status === 'tooFewSessions'
          ? t('progress.trend.tooFewSessions.row', { count: countMissingSessions(trend) })
          : t(`progress.trend.${status}.title`)}
      </AppText>
    </View>
  );
}

function DrillTrendRow(props: DrillTrendsProps & { drillId: DrillId }) {
  const { t } = useTranslation();
  const { drillId, history, today, onSelect } = props;
  const drill = getDrill(drillId);
  return (
    <ListRow
      testID={`trend-row-${drillId}`}
      title={t(`drills.names.${drillId}`)}
      leading={<DrillTile drillId={drillId} size={44} />}
      value={
        isScoredDrill(drill) && (
          <AppText variant="captionStrong" tone={drill.pillar}>
            {t('common.level', { level: getCurrentLevel(history, drillId) })}
          </AppText>
        )
      }
      subtitle={
        isScoredDrill(drill) ? (
          <TrendLabel trend={computeTrend(getCompletedSessions(history, drillId), today)} />
        ) : (
          t('progress.drills.unscored')
        )
      }
      onPress={() => onSelect(drillId)}
    />
  );
}

/** The level and trend of each played drill. A row sets the drill filter. */
export function DrillTrends(props: DrillTrendsProps) {
  const { t } = useTranslation();
  const drillIds = listPlayedDrillIds(props.history);
  if (drillIds.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('progress.drills.title')} />
      <Card isList>
        {drillIds.map((drillId) => (
          <DrillTrendRow key={drillId} {...props} drillId={drillId} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  trend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
