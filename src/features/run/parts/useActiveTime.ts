import { createContext, use, useLayoutEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** False while a practice explanation stops the clock. */
export const ClockRunningContext = createContext(true);

/**
 * Returns the run's active time as a shared value that advances on the UI thread and stops at
 * `endMs`, so that motion derived from it needs no React render. That motion is the task itself,
 * so it ignores Reduce Motion.
 */
export function useActiveTime(getActiveMs: () => number, endMs: number): SharedValue<number> {
  const isClockRunning = use(ClockRunningContext);
  const activeMs = useSharedValue(Math.min(getActiveMs(), endMs));
  useLayoutEffect(() => {
    const startMs = Math.min(getActiveMs(), endMs);
    activeMs.set(startMs);
    if (!isClockRunning) return;
    activeMs.set(
      withTiming(endMs, {
        duration: endMs - startMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(activeMs);
  }, [activeMs, endMs, getActiveMs, isClockRunning]);
  return activeMs;
}
