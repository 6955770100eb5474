import { buildSession } from '@test/support/records';

import { computeDayLog, recomputeDayLogs } from './dayLog';

const DATE = '2027-01-10';

test.each([
  ['completed', 180, 3],
  ['abandoned', 59, 0],
  ['abandoned', 60, 1],
  ['running', 120, 0],
  ['paused', 120, 0],
] as const)(
  'computeDayLog counts a %s session of %i s as %i minutes',
  (status, activeSec, expectedMinutes) => {
    expect(computeDayLog(DATE, [buildSession({ status, activeSec })], 10).minutes).toBe(
      expectedMinutes,
    );
  },
);

test('computeDayLog meets 10 minutes with 180, 305 and 115 s', () => {
  const sessions = [180, 305, 115].map((activeSec) => buildSession({ activeSec }));
  expect(computeDayLog(DATE, sessions, 10)).toEqual({
    date: DATE,
    minutes: 10,
    goalMin: 10,
    goalMet: true,
  });
});

test('computeDayLog does not meet 10 minutes with 599 s', () => {
  expect(computeDayLog(DATE, [buildSession({ activeSec: 599 })], 10).goalMet).toBe(false);
});

test('recomputeDayLogs assigns a session across midnight to its start date', () => {
  const session = buildSession({ startedAt: '2027-01-10T23:58:00.000+08:00', activeSec: 600 });
  expect(recomputeDayLogs([session], [], 10)).toEqual([
    { date: DATE, minutes: 10, goalMin: 10, goalMet: true },
  ]);
});

test('recomputeDayLogs keeps the stored goal and replaces the stored minutes', () => {
  const storedLog = { date: DATE, minutes: 99, goalMin: 5, goalMet: false };
  expect(recomputeDayLogs([buildSession({ activeSec: 300 })], [storedLog], 30)).toEqual([
    { date: DATE, minutes: 5, goalMin: 5, goalMet: true },
  ]);
});
