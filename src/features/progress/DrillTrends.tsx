import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DrillTile } from '@/components/artwork/DrillTile';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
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
    <Touchable testID={`trend-row-${drillId}`} onPress={() => onSelect(drillId)} style={styles.row}>
      <DrillTile drillId={drillId} size={44} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.name}>
            {t(`drills.names.${drillId}`)}
          </AppText>
          {isScoredDrill(drill) && (
            <AppText variant="captionStrong" tone={drill.pillar}>
              {t('common.level', { level: getCurrentLevel(history, drillId) })}
            </AppText>
          )}
        </View>
        {isScoredDrill(drill) ? (
          <TrendLabel trend={computeTrend(getCompletedSessions(history, drillId), today)} />
        ) : (
          <AppText variant="caption" tone="neutral">
            {t('progress.drills.unscored')}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="neutral" />
    </Touchable>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  trend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
