import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RipplePicture } from '@/components/artwork/RipplePicture';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { useData } from '@/state/AppProvider';

import { useImport, useIsExporting, useTransferReset } from './backupHooks';
import { BackupSummaryPanel } from './BackupSummaryPanel';
import { ExportFirstRow } from './ExportRow';
import { ImportOutcome, ImportProgress } from './ImportStatus';

/**
 * Replaces first launch or the recovery screen while an import is in progress. It is not
 * a sheet, because a restore unmounts the screen that would present it.
 */
export function RestoreScreen() {
  const { t } = useTranslation();
  const isRecovery = useData((state) => state.status === 'unreadable');
  const phaseName = useImport((state) => state.phase.name);
  const startImport = useImport((state) => state.startImport);
  const commitImport = useImport((state) => state.commitImport);
  const isExporting = useIsExporting();
  const resetTransfers = useTransferReset();

  useEffect(() => resetTransfers, [resetTransfers]);

  const isPreview = phaseName === 'preview';
  const footer = (isPreview || phaseName === 'failed') && (
    <>
      {isPreview ? (
        <Button
          testID="replace-button"
          label={t('backup.restore.action')}
          disabled={isExporting}
          onPress={() => commitImport('replace')}
        />
      ) : (
        <Button
          testID="import-button"
          label={t('backup.restore.chooseAnother')}
          onPress={startImport}
        />
      )}
      <Button
        testID="cancel-import-button"
        emphasis="plain"
        label={t('common.cancel')}
        onPress={resetTransfers}
      />
    </>
  );

  return (
    <Screen testID="restore-screen" isCentered footer={footer}>
      <RipplePicture icon="download-outline" />
      <AppText role="heading" variant="heading" isCentered>
        {t('backup.restore.title')}
      </AppText>
      {isPreview && (
        <>
          <AppText tone="neutral" isCentered>
            {t(isRecovery ? 'backup.restore.recoveryNote' : 'backup.restore.note')}
          </AppText>
          <BackupSummaryPanel />
        </>
      )}
      {isPreview && isRecovery && (
        <Card isList>
          <ExportFirstRow />
        </Card>
      )}
      {(phaseName === 'reading' || phaseName === 'committing') && (
        <Card>
          <ImportProgress />
        </Card>
      )}
      <ImportOutcome />
    </Screen>
  );
}
