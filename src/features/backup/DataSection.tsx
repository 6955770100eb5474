import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/components/theme';

import { useImport, useImportStart, useIsExporting, useTransferReset } from './backupHooks';
import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { ImportSheet } from './ImportSheet';
import { ImportOutcome, ImportProgress } from './ImportStatus';

/** Export, Import and Delete all in Settings. */
export function DataSection() {
  const { t } = useTranslation();
  const isReading = useImport((state) => state.phase.name === 'reading');
  const startImport = useImportStart();
  const isBusy = useIsExporting() || isReading;
  const resetTransfers = useTransferReset();

  // Leaving Settings aborts a transfer, so that no sheet opens over another screen.
  useFocusEffect(useCallback(() => resetTransfers, [resetTransfers]));

  // The status goes above the rows: below them it could be outside the viewport.
  return (
    <>
      {isReading && (
        <Card>
          <ImportProgress />
        </Card>
      )}
      <ImportOutcome />
      <Card isList>
        <ExportRow
          testID="export-button"
          title={t('backup.export.title')}
          subtitle={t('backup.export.subtitle')}
          disabled={isBusy}
        />
        <ListRow
          testID="import-button"
          title={t('backup.import.title')}
          subtitle={t('backup.import.subtitle')}
          leading={<IconBadge name="download-outline" size={40} />}
          disabled={isBusy}
          onPress={startImport}
        />
        <DeleteAllRow disabled={isBusy} />
        <ImportSheet />
      </Card>
      <AppText variant="caption" tone="neutral" style={styles.note}>
        {t('backup.note')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: SPACING.xs } });
