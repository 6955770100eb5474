import { buildSession } from '@test/support/records';

import { addDays } from './calendar';
import type { Session } from './records';
import { computeTrend, countMissingSessions } from './trend';

const TODAY = '2027-01-10';
const RISING = [0.61, 0.63, 0.66, 0.7, 0.72, 0.75, 0.8, 0.83];

/** Builds one session a day, the last of them on `lastDate`. */
function buildDailySessions(rows: Partial<Session>[], lastDate = TODAY): Session[] {
  return rows.map((row, index) => {
    const date = addDays(lastDate, index + 1 - rows.length);
    return buildSession({ startedAt: `${date}T08:00:00.000+08:00`, ...row });
  });
}

function buildRows(accuracies: (number | null)[], overrides: Partial<Session> = {}) {
  return accuracies.map((accuracy) => ({ accuracy, ...overrides }));
}

function getTrend(rows: Partial<Session>[], lastDate = TODAY) {
  return computeTrend(buildDailySessions(rows, lastDate), TODAY);
}

test('computeTrend returns findingLevel while every session raised the level', () => {
  const rows = [1, 2, 3].map((level) => ({ level, accuracy: 0.85 }));
  expect(getTrend(rows).status).toBe('findingLevel');
});

test('computeTrend counts from the first session that did not raise the level', () => {
  const rows = buildRows([0.9, 0.9, 0.84, 0.9]);
  expect(getTrend(rows)).toEqual({ status: 'tooFewSessions', sessionCount: 2 });
});

test('computeTrend counts a perfect session at level 10, which cannot raise the level', () => {
  expect(getTrend([{ level: 10, accuracy: 1 }]).sessionCount).toBe(1);
});

test('computeTrend does not end the first climb at a session without accuracy', () => {
  expect(getTrend(buildRows([0.9, null, 0.9])).status).toBe('findingLevel');
});

test('computeTrend does not count a session without accuracy', () => {
  expect(getTrend(buildRows([0.7, null, 0.7])).sessionCount).toBe(2);
});

test('computeTrend returns tooFewSessions for 7 rising sessions', () => {
  expect(getTrend(buildRows(RISING.slice(1))).status).toBe('tooFewSessions');
});

test('computeTrend returns improving for 8 rising sessions', () => {
  expect(getTrend(buildRows(RISING))).toEqual({ status: 'improving', sessionCount: 8 });
});

test('computeTrend returns lower for 8 falling sessions', () => {
  expect(getTrend(buildRows([...RISING].reverse())).status).toBe('lower');
});

test('computeTrend returns noChange for 8 equal sessions', () => {
  expect(getTrend(buildRows(RISING.map(() => 0.7))).status).toBe('noChange');
});

test('computeTrend returns noChange at S = 14, where z is 1.608', () => {
  const rows = buildRows([0.68, 0.61, 0.62, 0.63, 0.64, 0.65, 0.66, 0.67]);
  expect(getTrend(rows).status).toBe('noChange');
});

test('computeTrend returns improving at S = 16, where z is 1.856', () => {
  const rows = buildRows([0.67, 0.61, 0.62, 0.63, 0.64, 0.65, 0.66, 0.68]);
  expect(getTrend(rows).status).toBe('improving');
});

test.each<[string, Partial<Session>, Partial<Session>]>([
  ['levels', { level: 4 }, { level: 3 }],
  ['variants', { variant: 'spoken' }, { variant: 'shown' }],
])('computeTrend does not compare sessions of different %s', (_, earlier, later) => {
  const rows = [
    ...buildRows([0.6, 0.6, 0.6, 0.6], earlier),
    ...buildRows([0.8, 0.8, 0.8, 0.8], later),
  ];
  expect(getTrend(rows).status).toBe('noChange');
});

test('computeTrend includes a session 89 days old and excludes one 90 days old', () => {
  expect(getTrend(buildRows([0.7, 0.7]), '2026-10-13').sessionCount).toBe(1);
});

test('computeTrend does not restart the first climb when it ended over 90 days ago', () => {
  const sessions = [
    ...buildDailySessions(buildRows([0.7]), '2026-01-01'),
    ...buildDailySessions(buildRows([0.9, 0.9])),
  ];
  expect(computeTrend(sessions, TODAY)).toEqual({ status: 'tooFewSessions', sessionCount: 2 });
});

test('countMissingSessions returns 5 after 3 counted sessions', () => {
  expect(countMissingSessions({ status: 'tooFewSessions', sessionCount: 3 })).toBe(5);
});
