import type { HapticPattern } from '@/domain/run/task';
import type { HapticsService } from '@/services/haptics';

export class FakeHaptics implements HapticsService {
  readonly playedPatterns: HapticPattern[] = [];

  playPattern(pattern: HapticPattern) {
    this.playedPatterns.push(pattern);
  }
}
