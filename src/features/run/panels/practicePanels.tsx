import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RipplePicture } from '@/components/artwork/RipplePicture';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { navigateBack } from '@/components/navigation';
import { RUN_COLORS, SPACING } from '@/components/theme';
import type { DrillId } from '@/domain/drill';
import { useServices } from '@/state/AppProvider';

import { Panel } from './Panel';

/** The button appears over the response buttons, where the next tap may already be under way. */
const DISMISS_DELAY_MS = 700;

interface ExplanationCardProps {
  drillId: DrillId;
  errorKind: string;
  onDismiss: () => void;
}

export function ExplanationCard({ drillId, errorKind, onDismiss }: ExplanationCardProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [canDismiss, setCanDismiss] = useState(false);
  useEffect(() => clock.startTimer(() => setCanDismiss(true), DISMISS_DELAY_MS), [clock]);

  const explanations: Record<string, string> = t(`tasks.${drillId}.errors`, {
    returnObjects: true,
  });
  return (
    <Card testID="explanation-card" role="alert" style={styles.card}>
      <AppText variant="label" tone="caution" maxFontSizeMultiplier={1.5}>
        {t('run.practice.explanationTitle')}
      </AppText>
      <AppText maxFontSizeMultiplier={1.5}>{explanations[errorKind]}</AppText>
      <Button
        testID="dismiss-explanation-button"
        label={t('run.practice.gotIt')}
        disabled={!canDismiss}
        onPress={onDismiss}
      />
    </Card>
  );
}

export function PracticeFinishedPanel({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();
  return (
    <Panel
      testID="practice-finished-panel"
      picture={<RipplePicture icon="checkmark" tone="positive" />}
      title={t('run.practice.finishedTitle')}
      body={t('run.practice.finishedBody')}
    >
      <Button
        testID="start-after-practice-button"
        label={t('run.practice.start')}
        onPress={onStart}
      />
      <Button emphasis="plain" label={t('common.back')} onPress={navigateBack} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, borderWidth: 1, borderColor: RUN_COLORS.border },
});
