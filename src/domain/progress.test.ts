import { buildGoalSession, buildSession, buildTestHistory } from '@test/support/records';

import type { History } from './history';
import { listPlayedDrillIds, summarizeProgress, type ProgressQuery } from './progress';

function summarizeWeek(history: History, overrides: Partial<ProgressQuery> = {}) {
  const query = { today: '2027-01-10', dayCount: 7, drillId: undefined, currentGoalMin: 10 };
  return summarizeProgress(history, { ...query, ...overrides });
}

function buildLog(date: string, goalMin: number) {
  return { date, goalMin, minutes: 0, goalMet: false };
}

test('summarizeProgress includes the first date of the range and no date outside it', () => {
  const dates = ['2027-01-03', '2027-01-04', '2027-01-11'];
  const { days } = summarizeWeek(buildTestHistory(dates.map((date) => buildGoalSession(date))));
  expect(days.map((day) => day.minutes)).toEqual([10, 0, 0, 0, 0, 0, 0]);
});

test('summarizeProgress lists neither a running nor a paused session', () => {
  const statuses = ['completed', 'running', 'paused', 'abandoned'] as const;
  const history = buildTestHistory(statuses.map((status) => buildSession({ status })));
  const { endedSessions } = summarizeWeek(history);
  expect(endedSessions.map((session) => session.status)).toEqual(['completed', 'abandoned']);
});

test('summarizeProgress counts the minutes of an abandoned session from 60 s', () => {
  const sessions = [59, 60].map((activeSec) => buildSession({ status: 'abandoned', activeSec }));
  expect(summarizeWeek(buildTestHistory(sessions)).totalMinutes).toBe(1);
});

test('summarizeProgress totals 180, 305 and 115 s as exactly 10 minutes', () => {
  const sessions = [180, 305, 115].map((activeSec) => buildSession({ activeSec }));
  expect(summarizeWeek(buildTestHistory(sessions)).totalMinutes).toBe(10);
});

test('summarizeProgress counts only the selected drill', () => {
  const history = buildTestHistory([
    buildSession(),
    buildSession({ drillId: 'stroop', activeSec: 240 }),
  ]);
  expect(summarizeWeek(history, { drillId: 'stroop' }).totalMinutes).toBe(4);
});

test('summarizeProgress judges each day by its own goal', () => {
  const history = buildTestHistory(
    [buildGoalSession('2027-01-08'), buildGoalSession('2027-01-09')],
    [buildLog('2027-01-08', 10), buildLog('2027-01-09', 20)],
  );
  expect(summarizeWeek(history)).toMatchObject({ goalDayCount: 1, activeDayCount: 2 });
});

test('summarizeProgress carries a goal over days without a log, and gives today the current goal', () => {
  const history = buildTestHistory([], [buildLog('2026-12-01', 5), buildLog('2027-01-07', 20)]);
  const { days } = summarizeWeek(history, { currentGoalMin: 30 });
  expect(days.map((day) => day.goalMin)).toEqual([5, 5, 5, 20, 20, 20, 30]);
});

test('summarizeProgress keeps the stored goal of today over a newer setting', () => {
  const history = buildTestHistory([buildGoalSession('2027-01-10')]);
  const { days } = summarizeWeek(history, { currentGoalMin: 30 });
  expect(days.map((day) => day.goalMin)).toEqual([10, 10, 10, 10, 10, 10, 10]);
});

test('summarizeProgress reads no session before the last one that precedes the range', () => {
  const dates = ['2022-01-01', '2026-12-01', '2027-01-10'];
  const history = buildTestHistory(dates.map((date) => buildGoalSession(date)));
  const readOldest = jest.fn();
  Object.defineProperty(history.sessions, 0, { get: readOldest });
  summarizeWeek(history);
  expect(readOldest).not.toHaveBeenCalled();
});

test('listPlayedDrillIds orders by latest completion and omits a drill only abandoned', () => {
  const history = buildTestHistory([
    buildGoalSession('2027-01-07', { drillId: 'stroop' }),
    buildGoalSession('2027-01-08', { drillId: 'flanker' }),
    buildGoalSession('2027-01-09', { drillId: 'rhythm', status: 'abandoned' }),
  ]);
  expect(listPlayedDrillIds(history)).toEqual(['flanker', 'stroop']);
});
