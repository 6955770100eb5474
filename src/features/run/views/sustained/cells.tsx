import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RUN_COLORS } from '@/components/theme';
import { createRange } from '@/domain/arrays';

import { OutcomeBadge } from '../../parts/OutcomeBadge';

/** Returns the largest whole cell size at which `cellCount` cells and their gaps fit `length`. */
export function computeCellSize(length: number, cellCount: number, gap: number): number {
  return Math.floor((length - gap * (cellCount - 1)) / cellCount);
}

interface CellGridProps {
  columnCount: number;
  gap: number;
  /** The cells, row by row. */
  children: readonly ReactNode[];
}

export function CellGrid({ columnCount, gap, children }: CellGridProps) {
  return (
    <View style={{ gap }}>
      {createRange(children.length / columnCount).map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {children.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </View>
      ))}
    </View>
  );
}

/** The cross in the corner of a cell that was tapped in error. */
export function ErrorBadge() {
  return <OutcomeBadge outcome="incorrect" size={16} />;
}

export const cellStyles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', backgroundColor: RUN_COLORS.surface },
  pressed: { backgroundColor: RUN_COLORS.pressedSurface },
  error: { borderWidth: 2, borderColor: RUN_COLORS.incorrect },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
