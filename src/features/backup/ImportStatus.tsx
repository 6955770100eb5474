import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SPACING } from '@/components/theme';
import { formatCount } from '@/i18n/format';

import { useImport } from './backupHooks';
import { TransferProgress } from './TransferProgress';

/** The progress of reading or committing a file, with Cancel. */
export function ImportProgress() {
  const { t } = useTranslation();
  const phase = useImport((state) => state.phase);
  const resetImport = useImport((state) => state.resetImport);
  if (phase.name !== 'reading' && phase.name !== 'committing') return null;
  return (
    <View style={styles.progress}>
      <TransferProgress label={t(`backup.import.${phase.name}`)} fraction={phase.fraction} />
      <Button
        testID="cancel-import-button"
        emphasis="plain"
        label={t('common.cancel')}
        onPress={resetImport}
        style={styles.cancelButton}
      />
    </View>
  );
}

export function ImportOutcome() {
  const { t } = useTranslation();
  const phase = useImport((state) => state.phase);

  if (phase.name === 'failed') {
    const { code, path = '', value = '' } = phase.problem;
    return (
      <Notice
        testID="import-error"
        role="alert"
        tone="destructive"
        icon="alert-circle-outline"
        title={t('backup.import.failedTitle')}
        body={t(`backup.problems.${code}`, { path, value })}
      >
        <AppText variant="bodyStrong">{t('backup.import.unchanged')}</AppText>
      </Notice>
    );
  }
  if (phase.name !== 'succeeded') return null;
  const { mode, sessionCount: count } = phase;
  return (
    <Notice
      testID="import-success"
      role="status"
      tone="positive"
      icon="checkmark-circle-outline"
      title={t(`backup.import.${mode}Title`)}
      body={
        mode === 'merge' && count === 0
          ? t('backup.import.nothingAdded')
          : t(`backup.import.${mode}Body`, { count, formattedCount: formatCount(count) })
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cancelButton: { paddingHorizontal: SPACING.sm },
});
