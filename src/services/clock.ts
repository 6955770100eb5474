import { getCalendars } from 'expo-localization';

import type { MonotonicClock } from '@/domain/run/clock';

export interface ClockService extends MonotonicClock {
  /** The wall clock, which the user can change. Never use it for a duration. */
  getEpochMs(): number;
  /** The IANA zone that the device reports now. */
  getTimeZone(): string;
  /** Runs `callback` in the next frame, and returns a function that cancels the request. */
  requestFrame(callback: () => void): () => void;
}

export function createClockAdapter(): ClockService {
  return {
    getMonotonicMs: () => performance.now(),
    getEpochMs: () => Date.now(),
    getTimeZone: () =>
      getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    startTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
    requestFrame(callback) {
      const requestId = requestAnimationFrame(callback);
      return () => cancelAnimationFrame(requestId);
    },
  };
}
