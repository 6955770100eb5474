import * as Haptics from 'expo-haptics';

import type { HapticPattern } from '@/domain/run/task';

export interface HapticsService {
  playPattern(pattern: HapticPattern): void;
}

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  error: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createHapticsAdapter(): HapticsService {
  return {
    playPattern(pattern) {
      // Haptics are optional feedback: a device without a vibrator continues without them.
      PATTERNS[pattern]().catch(() => undefined);
    },
  };
}
