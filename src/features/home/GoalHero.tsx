import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Lake } from '@/components/artwork/Lake';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { LAKE_OVERLAY_COLORS, SPACING } from '@/components/theme';
import type { TimeSlot } from '@/domain/timeSlot';
import { useTime } from '@/state/AppProvider';

import { useDailyProgress } from './useDailyProgress';
import { WeekDots } from './WeekDots';

const ONE_DRILL_MIN = 5;
const { text: TEXT_COLOR } = LAKE_OVERLAY_COLORS;

function selectHint(progress: ReturnType<typeof useDailyProgress>, slot: TimeSlot) {
  if (progress.goalMet) return slot === 'night' ? 'metAtNight' : 'met';
  if (progress.fraction === 0) return 'start';
  return progress.remainingMin <= ONE_DRILL_MIN ? 'almost' : 'underway';
}

export function GoalHero() {
  const { t } = useTranslation();
  const slot = useTime((state) => state.slot);
  const progress = useDailyProgress(useTime((state) => state.today));
  const { minutes, goalMin } = progress;

  return (
    <Lake
      slot={slot}
      skyContent={
        <View style={styles.sky}>
          <View style={styles.message}>
            <AppText variant="heading" color={TEXT_COLOR} maxFontSizeMultiplier={1.3}>
              {progress.goalMet
                ? t('home.goalMet')
                : t('home.minutesToGo', { count: progress.remainingMin })}
            </AppText>
            <AppText variant="captionStrong" color={TEXT_COLOR} maxFontSizeMultiplier={1.5}>
              {t(`home.hints.${selectHint(progress, slot)}`)}
            </AppText>
          </View>
          <Ring
            testID="goal-ring"
            label={t('home.ringLabel', { minutes, goalMin })}
            fraction={progress.fraction}
            size={100}
            strokeWidth={9}
            color={TEXT_COLOR}
            trackColor={LAKE_OVERLAY_COLORS.track}
          >
            <AppText variant="title" color={TEXT_COLOR} isNumeric allowFontScaling={false}>
              {minutes}
            </AppText>
            <AppText
              variant="micro"
              color={TEXT_COLOR}
              allowFontScaling={false}
              style={styles.ringCaption}
            >
              {t('home.ofGoal', { goalMin })}
            </AppText>
          </Ring>
        </View>
      }
      waterContent={
        <View style={styles.water}>
          <View style={styles.streak}>
            <Icon
              name={progress.streak > 0 ? 'flame' : 'flame-outline'}
              size={17}
              color={LAKE_OVERLAY_COLORS.streak}
            />
            <AppText
              testID="streak-count"
              variant="captionStrong"
              color={TEXT_COLOR}
              maxFontSizeMultiplier={1.5}
              style={styles.streakText}
            >
              {t('common.streak', { count: progress.streak })}
            </AppText>
          </View>
          <WeekDots />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  sky: { flexDirection: 'row', gap: SPACING.sm },
  // The padding keeps wrapped text off the pale horizon.
  message: { flex: 1, gap: SPACING.xs, paddingBottom: SPACING.xxl + SPACING.lg },
  ringCaption: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
  water: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  streak: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '44%' },
  streakText: { flexShrink: 1 },
});
