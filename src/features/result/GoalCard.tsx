import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { usePalette } from '@/components/theme';
import { useDailyProgress } from '@/features/home/useDailyProgress';
import { useTime } from '@/state/AppProvider';

export function GoalCard() {
  const { t } = useTranslation();
  const { minutes, goalMin, goalMet, remainingMin, fraction, streak } = useDailyProgress(
    useTime((state) => state.today),
  );
  const tone = goalMet ? 'positive' : 'brand';
  const { color, tint } = usePalette().tones[tone];
  const progressText = t('result.goalProgress', { minutes, goalMin });
  return (
    <Card testID="goal-card" style={styles.card}>
      <Ring
        label={progressText}
        fraction={fraction}
        size={46}
        strokeWidth={6}
        color={color}
        trackColor={tint}
      >
        <Icon name={goalMet ? 'checkmark' : 'flag'} size={goalMet ? 20 : 15} tone={tone} />
      </Ring>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong">
          {goalMet ? t('home.goalMet') : t('home.minutesToGo', { count: remainingMin })}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {streak > 0 ? `${progressText} · ${t('common.streak', { count: streak })}` : progressText}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
