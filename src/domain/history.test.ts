import { buildGoalSession, buildSession, buildTestHistory } from '@test/support/records';
import * as fc from 'fast-check';

import {
  abandonIfUnfinished,
  applyGoal,
  getCurrentLevel,
  listSessionsSince,
  recordSession,
} from './history';
import { formatTimestamp } from './timestamp';

test('buildHistory orders sessions by instant, not by string', () => {
  const later = buildSession({ startedAt: '2027-01-10T01:00:00.000-08:00' });
  const earlier = buildSession({ startedAt: '2027-01-10T09:00:00.000+08:00' });
  expect(buildTestHistory([later, earlier]).sessions).toEqual([earlier, later]);
});

test('getCurrentLevel returns 1 for a drill never played', () => {
  expect(getCurrentLevel(buildTestHistory([buildSession({ level: 5 })]), 'stroop')).toBe(1);
});

test('getCurrentLevel ignores a later abandoned session', () => {
  const history = buildTestHistory([
    buildGoalSession('2027-01-09', { level: 3, accuracy: 0.9 }),
    buildGoalSession('2027-01-10', { level: 4, accuracy: 0.1, status: 'abandoned' }),
  ]);
  expect(getCurrentLevel(history, 'flanker')).toBe(4);
});

test('abandonIfUnfinished ends a paused session at its last checkpoint', () => {
  expect(
    abandonIfUnfinished(buildSession({ status: 'paused', activeSec: 70, endedAt: null })),
  ).toMatchObject({
    status: 'abandoned',
    activeSec: 70,
    endedAt: '2027-01-10T08:01:10.000+08:00',
  });
});

test('listSessionsSince selects by local date across UTC offsets', () => {
  const included = buildSession({ startedAt: '2027-01-10T00:30:00.000+14:00' });
  const excluded = buildSession({ startedAt: '2027-01-09T23:30:00.000-12:00' });
  expect(listSessionsSince(buildTestHistory([included, excluded]).sessions, '2027-01-10')).toEqual([
    included,
  ]);
});

test('recordSession replaces an earlier checkpoint of the session', () => {
  const checkpoint = buildSession({ status: 'running' });
  const completed = { ...checkpoint, status: 'completed' } as const;
  expect(recordSession(buildTestHistory([checkpoint]), completed, 10).sessions).toEqual([
    completed,
  ]);
});

test('recordSession keeps the goal with which the day started', () => {
  const history = recordSession(buildTestHistory([buildSession()]), buildSession(), 30);
  expect(history.dayLogs).toEqual([
    { date: '2027-01-10', minutes: 6, goalMin: 10, goalMet: false },
  ]);
});

test('recordSession in any order gives the sessions and day logs of a full rebuild', () => {
  const sessionArbitrary = fc
    .record({
      startMin: fc.nat(6000),
      timeZone: fc.constantFrom('Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago'),
      activeSec: fc.integer({ min: 1, max: 600 }),
      status: fc.constantFrom('completed' as const, 'abandoned' as const),
    })
    .map(({ startMin, timeZone, ...fields }) =>
      buildSession({ ...fields, startedAt: formatTimestamp(1.8e12 + startMin * 60_000, timeZone) }),
    );
  fc.assert(
    fc.property(fc.array(sessionArbitrary, { maxLength: 20 }), (sessions) => {
      const recorded = sessions.reduce(
        (history, session) => recordSession(history, session, 10),
        buildTestHistory([]),
      );
      const { latestByDrill: _, ...expectedHistory } = buildTestHistory(sessions);
      expect(recorded).toMatchObject(expectedHistory);
    }),
    { seed: 1 },
  );
});

test('applyGoal changes the goal of an unmet today', () => {
  const history = applyGoal(buildTestHistory([buildSession({ activeSec: 360 })]), '2027-01-10', 5);
  expect(history.dayLogs).toEqual([{ date: '2027-01-10', minutes: 6, goalMin: 5, goalMet: true }]);
});

test('applyGoal leaves a met today unchanged', () => {
  const history = buildTestHistory([buildGoalSession('2027-01-10')]);
  expect(applyGoal(history, '2027-01-10', 30).dayLogs[0]).toMatchObject({
    goalMin: 10,
    goalMet: true,
  });
});

test('applyGoal leaves a past day unchanged', () => {
  const history = buildTestHistory([buildGoalSession('2027-01-09', { activeSec: 360 })]);
  expect(applyGoal(history, '2027-01-10', 5).dayLogs).toEqual([
    { date: '2027-01-09', minutes: 6, goalMin: 10, goalMet: false },
  ]);
});
