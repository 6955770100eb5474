import { StyleSheet, View } from 'react-native';

import { RADIUS, RUN_COLORS, SPACING } from '@/components/theme';
import { createRange } from '@/domain/arrays';

const DOT_SIZE = 7;

/** A decorative row that counts the items of a round. */
export function ProgressDots({ filledCount, dotCount }: { filledCount: number; dotCount: number }) {
  return (
    <View aria-hidden style={styles.row}>
      {createRange(dotCount).map((index) => (
        <View key={index} style={[styles.dot, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: RUN_COLORS.border,
  },
  filled: { backgroundColor: RUN_COLORS.memory },
});
