import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createStylesHook, RADIUS, SPACING, useLanguage } from '@/components/theme';
import type { LocalDate } from '@/domain/calendar';
import { formatCount, formatDate } from '@/i18n/format';

import { useImport } from './backupHooks';

const COUNT_NAMES = ['sessionCount', 'trialCount', 'dayCount', 'medalCount'] as const;

/** The date range and the counts of the file that is about to be imported. */
export function BackupSummaryPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const summary = useImport((state) => state.summary);
  if (!summary) return null;

  const formatFullDate = (date: LocalDate) => formatDate(date, language, 'full');
  function formatDateRange(firstDate: LocalDate, lastDate: LocalDate): string {
    if (firstDate === lastDate) return formatFullDate(firstDate);
    return t('backup.preview.dateRange', {
      firstDate: formatFullDate(firstDate),
      lastDate: formatFullDate(lastDate),
    });
  }

  const { dateRange } = summary;
  return (
    <View testID="backup-summary" style={styles.panel}>
      <View accessible>
        <AppText variant="bodyStrong">
          {dateRange
            ? formatDateRange(dateRange.firstDate, dateRange.lastDate)
            : t('backup.preview.noSessions')}
        </AppText>
        <AppText variant="caption" tone="brand">
          {t('backup.preview.exportDate', { date: formatFullDate(summary.exportDate) })}
        </AppText>
      </View>
      <View style={styles.counts}>
        {COUNT_NAMES.map((name) => (
          <View key={name} accessible>
            <AppText variant="subheading" isNumeric>
              {formatCount(summary[name])}
            </AppText>
            <AppText variant="caption" tone="brand">
              {t(`backup.preview.counts.${name}`, { count: summary[name] })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    backgroundColor: palette.tones.brand.tint,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
}));
