import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Entrance } from '@/components/Entrance';
import { SPACING } from '@/components/theme';
import { MEDALS, type CatalogMedal } from '@/content/medals';
import { useData, useHaptics, useServices } from '@/state/AppProvider';

import { MedalArtwork } from './MedalArtwork';
import { describeCondition } from './medalText';

/** Long enough for Result's own haptic to have ended. */
const FIRST_DELAY_MS = 700;
const INTERVAL_MS = 500;
const ARTWORK_SIZE = 66;

function NewMedalCard({ medal, delayMs }: { medal: CatalogMedal; delayMs: number }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const playHaptic = useHaptics();

  useEffect(
    () => clock.startTimer(() => playHaptic('success'), delayMs),
    [clock, playHaptic, delayMs],
  );

  return (
    <Entrance delayMs={delayMs}>
      <Card testID={`new-medal-${medal.id}`} accessible style={styles.card}>
        <MedalArtwork medal={medal} isEarned size={ARTWORK_SIZE} />
        <View style={styles.text}>
          <AppText variant="label" tone="caution">
            {t('medals.newMedal')}
          </AppText>
          <AppText variant="subheading">{t(`medals.names.${medal.id}`)}</AppText>
          <AppText variant="caption" tone="neutral">
            {describeCondition(t, medal, 'met')}
          </AppText>
        </View>
      </Card>
    </Entrance>
  );
}

/** The medals that the session earned. They appear one after another, each with a haptic. */
export function NewMedals({ sessionId }: { sessionId: string }) {
  const awards = useData((state) => state.history.medalAwards);
  const medals = MEDALS.filter((medal) =>
    awards.some((award) => award.sessionId === sessionId && award.medalId === medal.id),
  );
  return medals.map((medal, index) => (
    <NewMedalCard key={medal.id} medal={medal} delayMs={FIRST_DELAY_MS + index * INTERVAL_MS} />
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
});
