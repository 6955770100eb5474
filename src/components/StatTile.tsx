import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { SPACING } from './theme';

const MIN_TILE_WIDTH = 130;

interface StatTileProps {
  label: string;
  value: string;
  valueTestID?: string;
  /** A line below the value. */
  children?: ReactNode;
}

export function StatTile({ label, value, valueTestID, children }: StatTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
      <View>
        <AppText testID={valueTestID} variant="heading">
          {value}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

/** Lays tiles out side by side, or stacked when the text is large. */
export function StatTileRow({ children }: { children: ReactNode }) {
  return Children.toArray(children).length > 0 && <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingVertical: SPACING.md,
    justifyContent: 'space-between',
  },
});
