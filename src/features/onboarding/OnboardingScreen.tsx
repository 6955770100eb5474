import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RipplePicture } from '@/components/artwork/RipplePicture';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentBar } from '@/components/SegmentBar';
import { SPACING } from '@/components/theme';
import { useImport } from '@/features/backup/backupHooks';
import { RestoreScreen } from '@/features/backup/RestoreScreen';
import { GoalSettingCard } from '@/features/settings/GoalSettingCard';
import { LanguageCard } from '@/features/settings/LanguageCard';
import { RemindersCard } from '@/features/settings/RemindersCard';
import { useData, useServices } from '@/state/AppProvider';
import { getCurrentTimestamp } from '@/state/currentTime';

import { WelcomeStep } from './WelcomeStep';

/** In a shorter window, at normal text size, the picture would push the choice below the fold. */
const MIN_HEIGHT_FOR_PICTURE = 660;

const STEPS = [
  { name: 'language', icon: 'language-outline', Choice: LanguageCard },
  { name: 'goal', icon: 'flag-outline', Choice: GoalSettingCard },
  { name: 'reminders', icon: 'notifications-outline', Choice: RemindersCard },
] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const updateSettings = useData((state) => state.updateSettings);
  const [stepNumber, setStepNumber] = useState(0);
  const isRestoring = useImport((state) => state.phase.name !== 'idle');
  const startImport = useImport((state) => state.startImport);

  const step = STEPS[stepNumber - 1];
  if (!step) return <WelcomeStep onAgree={() => setStepNumber(1)} />;
  if (isRestoring) return <RestoreScreen />;

  // The acceptance is stored last, because storing it leaves first launch.
  function finishStep() {
    if (stepNumber < STEPS.length) setStepNumber(stepNumber + 1);
    else updateSettings({ disclaimerAcceptedAt: getCurrentTimestamp(clock) });
  }

  return (
    <Screen
      testID={`${step.name}-step`}
      header={
        <View style={styles.header}>
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => setStepNumber(stepNumber - 1)}
          />
          <View
            accessible
            aria-label={t('onboarding.step', { step: stepNumber, stepCount: STEPS.length })}
            style={styles.progress}
          >
            <SegmentBar filledCount={stepNumber} segmentCount={STEPS.length} />
          </View>
        </View>
      }
      footer={
        <>
          <Button testID="continue-button" label={t('common.continue')} onPress={finishStep} />
          {stepNumber === 1 && (
            <Button
              testID="import-button"
              emphasis="plain"
              label={t('backup.restore.title')}
              onPress={startImport}
            />
          )}
        </>
      }
    >
      <View style={styles.introduction}>
        {height / fontScale >= MIN_HEIGHT_FOR_PICTURE && <RipplePicture icon={step.icon} />}
        <AppText role="heading" variant="title" isCentered>
          {t(`onboarding.${step.name}.title`)}
        </AppText>
        <AppText tone="neutral" isCentered>
          {t(`onboarding.${step.name}.body`)}
        </AppText>
      </View>
      <step.Choice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1 },
  introduction: { gap: SPACING.md, paddingVertical: SPACING.lg },
});
