import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SPACING } from '@/components/theme';
import { useRuntime } from '@/state/AppProvider';
import type { ImportMode, ImportState } from '@/state/importStore';

import { useImport, useIsExporting, useTransferReset } from './backupHooks';
import { BackupSummaryPanel } from './BackupSummaryPanel';
import { ExportFirstRow } from './ExportRow';
import { ImportProgress } from './ImportStatus';

function isSheetOpen({ phase }: ImportState): boolean {
  return phase.name === 'preview' || phase.name === 'committing';
}

function ModeChoice({ mode, disabled }: { mode: ImportMode; disabled: boolean }) {
  const { t } = useTranslation();
  const commitImport = useImport((state) => state.commitImport);
  const note = t(`backup.preview.${mode}Note`);
  return (
    <View style={styles.choice}>
      <Button
        testID={`${mode}-button`}
        label={t(`backup.preview.${mode}`)}
        accessibilityHint={note}
        emphasis={mode === 'merge' ? 'filled' : 'tinted'}
        tone={mode === 'merge' ? 'brand' : 'destructive'}
        disabled={disabled}
        onPress={() => commitImport(mode)}
      />
      <AppText variant="caption" tone="neutral" isCentered>
        {note}
      </AppText>
    </View>
  );
}

/** The preview of a valid file, with the Merge or Replace choice. Dismissing it cancels. */
export function ImportSheet() {
  const { t } = useTranslation();
  const { importStore } = useRuntime();
  const isOpen = useImport(isSheetOpen);
  const isCommitting = useImport((state) => state.phase.name === 'committing');
  const isBusy = useIsExporting() || isCommitting;
  const resetTransfers = useTransferReset();

  // The sheet also reports the close that follows a finished import, whose outcome must stay.
  function handleClose() {
    if (isSheetOpen(importStore.getState())) resetTransfers();
  }

  return (
    <Sheet isOpen={isOpen} title={t('backup.preview.title')} onClose={handleClose}>
      <BackupSummaryPanel />
      {isCommitting ? <ImportProgress /> : <ExportFirstRow />}
      <ModeChoice mode="merge" disabled={isBusy} />
      <ModeChoice mode="replace" disabled={isBusy} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACING.xs } });
