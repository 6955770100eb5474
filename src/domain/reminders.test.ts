import * as fc from 'fast-check';

import { listReminderEpochsMs, type ReminderInputs } from './reminders';
import { formatMinuteOfDay, formatTimestamp } from './timestamp';

function listReminderTimes(overrides: Partial<ReminderInputs>): string[] {
  const inputs = {
    times: ['20:00'],
    today: '2027-01-10',
    isTodayMet: false,
    timeZone: 'America/New_York',
    nowMs: Date.parse('2027-01-10T09:00:00-05:00'),
    ...overrides,
  };
  return listReminderEpochsMs(inputs).map((epochMs) => formatTimestamp(epochMs, inputs.timeZone));
}

test('listReminderEpochsMs starts today while the goal is unmet', () => {
  expect(listReminderTimes({})[0]).toBe('2027-01-10T20:00:00.000-05:00');
});

test('listReminderEpochsMs skips today once the goal is met', () => {
  expect(listReminderTimes({ isTodayMet: true })[0]).toBe('2027-01-11T20:00:00.000-05:00');
});

test('listReminderEpochsMs skips a time that has passed and sorts the rest', () => {
  expect(listReminderTimes({ times: ['20:00', '08:00'] }).slice(0, 2)).toEqual([
    '2027-01-10T20:00:00.000-05:00',
    '2027-01-11T08:00:00.000-05:00',
  ]);
});

test('listReminderEpochsMs schedules a repeated time once', () => {
  expect(listReminderTimes({ times: ['20:00', '20:00'] })[1]).toBe('2027-01-11T20:00:00.000-05:00');
});

test.each([
  ['2027-03-13', ['2027-03-13T20:00:00.000-05:00', '2027-03-14T20:00:00.000-04:00']],
  ['2027-11-06', ['2027-11-06T20:00:00.000-04:00', '2027-11-07T20:00:00.000-05:00']],
])(
  'listReminderEpochsMs keeps the local time across the daylight-saving change after %s',
  (today, expectedTimes) => {
    expect(listReminderTimes({ today }).slice(0, 2)).toEqual(expectedTimes);
  },
);

test('listReminderEpochsMs returns nothing without times', () => {
  expect(listReminderTimes({ times: [] })).toEqual([]);
});

test('listReminderEpochsMs returns exactly 60 instants for any 1 to 4 times', () => {
  const timesArbitrary = fc.array(fc.nat(1439).map(formatMinuteOfDay), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(timesArbitrary, fc.boolean(), (times, isTodayMet) => {
      expect(listReminderTimes({ times, isTodayMet })).toHaveLength(60);
    }),
    { seed: 1 },
  );
});
