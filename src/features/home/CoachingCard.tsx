import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { getDayNumber } from '@/domain/calendar';
import { selectCoachingTopic } from '@/domain/suggestions';
import type { TimeSlot } from '@/domain/timeSlot';
import { useData, useTime } from '@/state/AppProvider';

const SLOT_ICONS: Record<TimeSlot, IconName> = {
  morning: 'partly-sunny',
  midday: 'sunny',
  dusk: 'cloudy-night',
  night: 'moon',
};

export function CoachingCard() {
  const { t } = useTranslation();
  const today = useTime((state) => state.today);
  const slot = useTime((state) => state.slot);
  const topic = useData((state) => selectCoachingTopic(state.history, today, slot));
  // A slot has several texts, of which the date selects one.
  const texts = [t(`coaching.${topic}`, { returnObjects: true })].flat();

  return (
    <Card testID="coaching-card" accessible style={styles.card}>
      <IconBadge name={SLOT_ICONS[slot]} />
      <View style={styles.text}>
        <AppText variant="label" tone="brand">
          {t(`home.slots.${slot}`)}
        </AppText>
        <AppText testID="coaching-text">{texts[getDayNumber(today) % texts.length]}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, gap: 2 },
});
