import { createStore } from 'zustand/vanilla';

import type { LocalDate } from '@/domain/calendar';
import { getTimeSlot, type TimeSlot } from '@/domain/timeSlot';
import { getLocalDate, getLocalTime } from '@/domain/timestamp';
import type { Services } from '@/services';

import { getCurrentTimestamp } from './currentTime';

const MINUTE_MS = 60_000;

export interface TimeState {
  today: LocalDate;
  slot: TimeSlot;
  /**
   * Refreshes the state at each minute boundary and on foreground, which also covers a change of
   * time zone or wall clock. Returns a function that stops it.
   */
  startRefresh(): () => void;
}

export function createTimeStore({ clock, lifecycle }: Services) {
  function readTime() {
    const timestamp = getCurrentTimestamp(clock);
    return { today: getLocalDate(timestamp), slot: getTimeSlot(getLocalTime(timestamp)) };
  }

  return createStore<TimeState>((set) => ({
    ...readTime(),
    startRefresh() {
      let cancelTimer: (() => void) | undefined;
      function refreshTime() {
        set(readTime());
        cancelTimer?.();
        cancelTimer = clock.startTimer(refreshTime, MINUTE_MS - (clock.getEpochMs() % MINUTE_MS));
      }
      refreshTime();
      const removeListener = lifecycle.addListener('foreground', refreshTime);
      return () => {
        cancelTimer?.();
        removeListener();
      };
    },
  }));
}
