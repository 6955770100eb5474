import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING, usePalette } from '@/components/theme';
import type { ProgressSummary } from '@/domain/progress';

import { GoalHeatmap } from './charts/GoalHeatmap';

export function GoalDaysCard(props: { summary: ProgressSummary; bestStreak: number }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tones.caution.tint;
  const { days, goalDayCount } = props.summary;
  return (
    <Card>
      <View style={styles.header}>
        <View accessible>
          <AppText variant="captionStrong" tone="neutral">
            {t('progress.goals.title')}
          </AppText>
          <AppText testID="goal-day-count" variant="heading">
            {t('progress.goals.count', { goalDayCount, dayCount: days.length })}
          </AppText>
        </View>
        <View accessible style={[styles.streak, { backgroundColor }]}>
          <Icon name="flame" tone="caution" />
          <View style={styles.streakText}>
            <AppText variant="micro" tone="caution">
              {t('progress.goals.bestStreak')}
            </AppText>
            <AppText testID="best-streak" variant="bodyStrong" tone="caution">
              {t('progress.days', { count: props.bestStreak })}
            </AppText>
          </View>
        </View>
      </View>
      <GoalHeatmap summary={props.summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  streak: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  streakText: { flexShrink: 1 },
});
