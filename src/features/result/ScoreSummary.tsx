import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Entrance } from '@/components/Entrance';
import { Ring } from '@/components/Ring';
import { SPACING, usePalette } from '@/components/theme';
import { isScoredDrill, type Drill } from '@/domain/drill';
import { computeNextLevel } from '@/domain/level';
import type { Session } from '@/domain/records';
import { formatAccuracy } from '@/i18n/format';

import { Change } from './Change';

const RING_PROPS = { size: 176, strokeWidth: 14 };

function RingFigure({
  value,
  caption,
  testID,
}: {
  value: string;
  caption: string;
  testID?: string;
}) {
  return (
    <>
      <AppText testID={testID} variant="display" isNumeric allowFontScaling={false}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        tone="neutral"
        maxFontSizeMultiplier={1.2}
        style={styles.ringCaption}
      >
        {caption}
      </AppText>
    </>
  );
}

function AccuracyRing({ accuracy, change }: { accuracy: number; change: number | null }) {
  const { t } = useTranslation();
  const { color, tint } = usePalette().tones.brand;
  const changePoints = change === null ? null : Math.round(change * 100);
  const formatPoints = (count: number) => t('result.points', { count });
  const changeLabel = changePoints
    ? t(changePoints > 0 ? 'result.higher' : 'result.lower', {
        amount: formatPoints(Math.abs(changePoints)),
      })
    : '';
  return (
    <Ring
      {...RING_PROPS}
      label={`${t('common.accuracy')} ${formatAccuracy(accuracy)} ${changeLabel}`.trim()}
      fraction={accuracy}
      color={color}
      trackColor={tint}
    >
      <RingFigure
        testID="result-accuracy"
        value={formatAccuracy(accuracy)}
        caption={t('common.accuracy')}
      />
      {changePoints !== null && (
        <Change change={changePoints} formatAmount={formatPoints} maxFontSizeMultiplier={1.1} />
      )}
    </Ring>
  );
}

function MinutesRing({ drill, minutes }: { drill: Drill; minutes: number }) {
  const { t } = useTranslation();
  const { color, tint } = usePalette().tones[drill.pillar];
  return (
    <Ring
      {...RING_PROPS}
      label={t('common.minutes', { value: minutes })}
      fraction={1}
      color={color}
      trackColor={tint}
    >
      <RingFigure value={String(minutes)} caption={t('result.minutesUnit')} />
    </Ring>
  );
}

interface ScoreSummaryProps {
  drill: Drill;
  session: Session;
  accuracyChange: number | null;
}

/** The ring with the accuracy, or the minutes of an unscored session, and the next level. */
export function ScoreSummary({ drill, session, accuracyChange }: ScoreSummaryProps) {
  const { t } = useTranslation();
  const minutes = Math.floor(session.activeSec / 60);
  const level = computeNextLevel(session.level, session.accuracy);
  const levelKey =
    level > session.level ? 'levelUp' : level < session.level ? 'levelDown' : 'levelSame';
  return (
    <View style={styles.summary}>
      <AppText variant="caption" tone="neutral" isCentered>
        {t(`drills.names.${drill.id}`)} · {t('common.minutes', { value: minutes })}
      </AppText>
      {session.accuracy === null ? (
        <MinutesRing drill={drill} minutes={minutes} />
      ) : (
        <AccuracyRing accuracy={session.accuracy} change={accuracyChange} />
      )}
      <Entrance delayMs={250}>
        <AppText role="heading" variant="title" isCentered>
          {isScoredDrill(drill) ? t(`result.${levelKey}`, { level }) : t('result.unscored')}
        </AppText>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  ringCaption: { marginTop: -SPACING.xs },
});
