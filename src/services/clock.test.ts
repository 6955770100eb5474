import { getCalendars } from 'expo-localization';

import { createClockAdapter } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers();

test('getTimeZone reads the zone again on each call', () => {
  const clock = createClockAdapter();
  const timeZones = ['Asia/Shanghai', 'Europe/London'].map((timeZone) => {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as any);
    return clock.getTimeZone();
  });
  expect(timeZones).toEqual(['Asia/Shanghai', 'Europe/London']);
});

test('getMonotonicMs ignores a change of the wall clock', () => {
  const clock = createClockAdapter();
  const startMs = clock.getMonotonicMs();
  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(250);
  expect(clock.getMonotonicMs() - startMs).toBe(250);
});

test('a cancelled timer or frame request does not run', () => {
  const clock = createClockAdapter();
  const callback = jest.fn();
  clock.startTimer(callback, 100)();
  clock.requestFrame(callback)();
  jest.advanceTimersByTime(1000);
  expect(callback).not.toHaveBeenCalled();
});
