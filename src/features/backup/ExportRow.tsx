import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SPACING } from '@/components/theme';

import { useExport } from './backupHooks';
import { TransferProgress } from './TransferProgress';

interface ExportRowProps {
  testID: string;
  title: string;
  subtitle: string;
  disabled?: boolean;
}

/**
 * Starts an export and shows its progress and outcome in place. It opens and closes no Modal,
 * because iOS cannot present the share sheet while one is dismissing.
 */
export function ExportRow(rowProps: ExportRowProps) {
  const { t } = useTranslation();
  const phase = useExport((state) => state.phase);
  const startExport = useExport((state) => state.startExport);
  const badge = <IconBadge name="share-outline" size={40} />;

  if (phase.name === 'running') {
    return (
      <View style={styles.progressRow}>
        {badge}
        <TransferProgress label={t('backup.export.progress')} fraction={phase.fraction} />
      </View>
    );
  }
  return (
    <View style={phase.name !== 'idle' && styles.rowWithNotice}>
      <ListRow
        {...rowProps}
        leading={badge}
        onPress={() => startExport(t('backup.export.shareTitle'))}
      />
      {phase.name === 'failed' && (
        <Notice
          role="alert"
          tone="destructive"
          icon="alert-circle-outline"
          title={t('backup.export.failedTitle')}
          body={t('backup.export.failedBody')}
        />
      )}
      {phase.name === 'incomplete' && (
        <Notice
          role="alert"
          tone="caution"
          icon="warning-outline"
          title={t('backup.export.incompleteTitle')}
          body={t('backup.export.incompleteBody', { count: phase.omittedCount })}
        />
      )}
    </View>
  );
}

/** The offer to export before data is erased. */
export function ExportFirstRow() {
  const { t } = useTranslation();
  return (
    <ExportRow
      testID="export-first-button"
      title={t('backup.export.firstTitle')}
      subtitle={t('backup.export.firstSubtitle')}
    />
  );
}

const styles = StyleSheet.create({
  rowWithNotice: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  progressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
