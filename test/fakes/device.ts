import { randomUUID } from 'node:crypto';

import type { Language } from '@/domain/records';
import type { DeviceService } from '@/services/device';

export class FakeDevice implements DeviceService {
  preferredLanguage: Language = 'en';
  wakeLockCount = 0;
  private seed = 0;

  createUuid = (): string => randomUUID();
  createRandomSeed = () => ++this.seed;
  getPreferredLanguage = () => this.preferredLanguage;
  getAppVersion = () => '1.0.0';

  acquireWakeLock = () => {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  };
}
