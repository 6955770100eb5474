import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';

import type { Language } from '@/domain/records';

export interface DeviceService {
  createUuid(): string;
  createRandomSeed(): number;
  getPreferredLanguage(): Language;
  getAppVersion(): string;
  /** Keeps the screen on, and returns a function that releases it. */
  acquireWakeLock(): () => void;
}

const WAKE_LOCK_TAG = 'drill-run';

export function createDeviceAdapter(): DeviceService {
  return {
    createUuid: randomUUID,
    createRandomSeed: () => Math.floor(Math.random() * 2 ** 31),
    getPreferredLanguage: () => (getLocales()[0].languageCode === 'zh' ? 'zh' : 'en'),
    getAppVersion: () => Constants.expoConfig?.version ?? '',
    acquireWakeLock() {
      // Both calls reject on Android while the app has no activity; the run continues regardless.
      activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
      return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
    },
  };
}
