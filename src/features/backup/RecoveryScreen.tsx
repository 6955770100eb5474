import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RipplePicture } from '@/components/artwork/RipplePicture';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useData } from '@/state/AppProvider';

import { useImport, useImportStart, useIsExporting, useTransferReset } from './backupHooks';
import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { RestoreScreen } from './RestoreScreen';

/** Shown instead of the app while the stored data is unreadable. */
export function RecoveryScreen() {
  const { t } = useTranslation();
  const loadData = useData((state) => state.loadData);
  const isRestoring = useImport((state) => state.phase.name !== 'idle');
  const startImport = useImportStart();
  const isExporting = useIsExporting();
  const resetTransfers = useTransferReset();

  function retryLoad() {
    resetTransfers();
    void loadData();
  }

  if (isRestoring) return <RestoreScreen />;
  return (
    <Screen
      testID="recovery-screen"
      isCentered
      footer={
        <Button
          testID="retry-load-button"
          label={t('common.retry')}
          disabled={isExporting}
          onPress={retryLoad}
        />
      }
    >
      <RipplePicture icon="file-tray-outline" tone="caution" />
      <AppText role="heading" variant="heading" isCentered>
        {t('backup.recovery.title')}
      </AppText>
      <AppText tone="neutral" isCentered>
        {t('backup.recovery.body')}
      </AppText>
      <Card isList>
        <ExportRow
          testID="export-button"
          title={t('backup.export.readableTitle')}
          subtitle={t('backup.export.readableSubtitle')}
        />
        <ListRow
          testID="import-button"
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.subtitle')}
          leading={<IconBadge name="download-outline" size={40} />}
          disabled={isExporting}
          onPress={startImport}
        />
        <DeleteAllRow disabled={isExporting} />
      </Card>
    </Screen>
  );
}
