import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/components/theme';
import type { MedalId } from '@/content/medals';
import { createRange } from '@/domain/arrays';

import type { MedalStatus } from './medalStatus';
import { MedalTile } from './MedalTile';

const MIN_TILE_WIDTH = 108;
const MAX_COLUMN_COUNT = 3;
const GAP = SPACING.sm;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const fittingCount = Math.floor((gridWidth + GAP) / (MIN_TILE_WIDTH * fontScale + GAP));
  return Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));
}

interface MedalGridProps {
  statuses: readonly MedalStatus[];
  onSelect: (medalId: MedalId) => void;
}

/** The tiles of an incomplete last row widen to fill it. */
export function MedalGrid({ statuses, onSelect }: MedalGridProps) {
  const columnCount = useColumnCount();
  const rows = createRange(Math.ceil(statuses.length / columnCount)).map((rowIndex) =>
    statuses.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} testID="grid-row" style={styles.row}>
          {row.map((status) => (
            <MedalTile
              key={status.medal.id}
              status={status}
              isWide={row.length === 1}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
});
