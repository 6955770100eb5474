import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 380;

/** Fades and scales its children in once. Reanimated skips the animation under Reduce Motion. */
export function Entrance({ delayMs = 0, style, ...viewProps }: ViewProps & { delayMs?: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.back(1.4));
    progress.set(withDelay(delayMs, withTiming(1, { duration: DURATION_MS, easing })));
  }, [delayMs, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [{ scale: 0.88 + 0.12 * progress.get() }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
