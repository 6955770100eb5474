import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_PALETTE, RUN_COLORS } from '@/components/theme';

import { OutcomeBadge } from '../../parts/OutcomeBadge';

const { tones, inset, card } = DARK_PALETTE;

export type TileAppearance = 'idle' | 'lit' | 'outlined' | 'empty' | 'correct' | 'incorrect';

/** The colour of a tile's content in each appearance. */
export const TILE_INKS: Record<TileAppearance, string> = {
  idle: RUN_COLORS.secondaryText,
  lit: RUN_COLORS.inverseText,
  outlined: RUN_COLORS.memory,
  empty: RUN_COLORS.secondaryText,
  correct: RUN_COLORS.correct,
  incorrect: RUN_COLORS.incorrect,
};

interface TileProps {
  size: number;
  appearance: TileAppearance;
  children?: ReactNode;
}

/** A block or a box. An outcome has a tick or a cross as well as its colour. */
export function Tile({ size, appearance, children }: TileProps) {
  const frame = { width: size, height: size, borderRadius: size * 0.24 };
  const hasOutcome = appearance === 'correct' || appearance === 'incorrect';
  return (
    <View testID={`tile-${appearance}`} style={[styles.tile, frame, styles[appearance]]}>
      {children}
      {hasOutcome && <OutcomeBadge outcome={appearance} size={22} />}
    </View>
  );
}

// The fills are opaque, so that a path drawn behind a tile does not show through it.
const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  idle: { backgroundColor: inset, borderColor: RUN_COLORS.border, borderWidth: 1 },
  lit: { backgroundColor: RUN_COLORS.memory, borderColor: RUN_COLORS.memory },
  outlined: { backgroundColor: tones.memory.tint, borderColor: RUN_COLORS.memory },
  empty: { backgroundColor: card, borderColor: RUN_COLORS.secondaryText, borderStyle: 'dashed' },
  correct: { backgroundColor: tones.positive.tint, borderColor: RUN_COLORS.correct },
  incorrect: { backgroundColor: tones.caution.tint, borderColor: RUN_COLORS.incorrect },
});
