import { StyleSheet, View } from 'react-native';

import { createRange } from '@/domain/arrays';

import { RADIUS, SPACING, usePalette, type ToneName } from './theme';

interface SegmentBarProps {
  filledCount: number;
  segmentCount: number;
  tone?: ToneName;
}

/** A decorative row of segments, for a level or a step. */
export function SegmentBar({ filledCount, segmentCount, tone = 'brand' }: SegmentBarProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.row}>
      {createRange(segmentCount).map((index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? palette.tones[tone].color : palette.inset },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full },
});
