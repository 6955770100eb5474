import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, RUN_COLORS, SPACING } from '@/components/theme';

import { useActiveTime } from '../../parts/useActiveTime';

export const TIME_BAR_HEIGHT = SPACING.xs;

interface TimeBarProps {
  startMs: number;
  endMs: number;
  getActiveMs: () => number;
}

/** A bar that shrinks on the UI thread from full at `startMs` to empty at `endMs`. */
export function TimeBar({ startMs, endMs, getActiveMs }: TimeBarProps) {
  const activeMs = useActiveTime(getActiveMs, endMs);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: (endMs - activeMs.get()) / (endMs - startMs) }],
  }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: TIME_BAR_HEIGHT,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    backgroundColor: RUN_COLORS.surface,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: RUN_COLORS.secondaryText },
});
