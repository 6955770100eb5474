import { getTimeSlot } from './timeSlot';

test.each([
  ['00:00', 'night'],
  ['04:59', 'night'],
  ['05:00', 'morning'],
  ['10:59', 'morning'],
  ['11:00', 'midday'],
  ['16:59', 'midday'],
  ['17:00', 'dusk'],
  ['20:59', 'dusk'],
  ['21:00', 'night'],
  ['23:59', 'night'],
])('getTimeSlot of %s returns %s', (time, expectedSlot) => {
  expect(getTimeSlot(time)).toBe(expectedSlot);
});
