import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/components/theme';

export function TransferProgress({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.line}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText tone="neutral" isNumeric>
          {percent}%
        </AppText>
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
