export const TIME_SLOTS = ['morning', 'midday', 'dusk', 'night'] as const;
export type TimeSlot = (typeof TIME_SLOTS)[number];

const SLOT_START_TIMES: Record<TimeSlot, string> = {
  morning: '05:00',
  midday: '11:00',
  dusk: '17:00',
  night: '21:00',
};

/** Returns the slot of a local time given as `HH:MM`. */
export function getTimeSlot(time: string): TimeSlot {
  return TIME_SLOTS.findLast((slot) => SLOT_START_TIMES[slot] <= time) ?? 'night';
}
