import { buildGoalSession, buildSession, buildTestHistory } from '@test/support/records';

import { DRILLS } from '@/content/drills';
import { MEDALS } from '@/content/medals';

import { findNewMedals } from './medals';
import type { Session } from './records';

function listNewMedalIds(sessions: Session[]): string[] {
  return findNewMedals(buildTestHistory(sessions), MEDALS, DRILLS).map((medal) => medal.id);
}

test('MEDALS has 30 distinct ids', () => {
  expect(new Set(MEDALS.map((medal) => medal.id)).size).toBe(30);
});

test('findNewMedals returns only sessions-1 after one ordinary session', () => {
  expect(listNewMedalIds([buildSession()])).toEqual(['sessions-1']);
});

test('findNewMedals returns nothing for an abandoned session', () => {
  expect(
    listNewMedalIds([buildSession({ status: 'abandoned', accuracy: 1, metricValue: 99 })]),
  ).toEqual([]);
});

test('findNewMedals omits a medal that has an award', () => {
  const medalAwards = [
    { medalId: 'sessions-1', earnedAt: '2027-01-10T08:03:00.000+08:00', sessionId: null },
  ];
  expect(
    findNewMedals({ ...buildTestHistory([buildSession()]), medalAwards }, MEDALS, DRILLS),
  ).toEqual([]);
});

test('findNewMedals counts a streak that has since ended', () => {
  const dates = ['2026-12-01', '2026-12-02', '2026-12-03', '2027-01-10'];
  expect(listNewMedalIds(dates.map((date) => buildGoalSession(date)))).toContain('streak-3');
});

test('findNewMedals reaches 60 minutes from days with fractional minutes', () => {
  const durationsSec = [305, 115, 895, 895, 895, 495];
  const sessions = durationsSec.map((activeSec, index) =>
    buildGoalSession(`2027-01-0${index + 1}`, { activeSec }),
  );
  expect(listNewMedalIds(sessions)).toContain('minutes-60');
});

test.each([
  [false, ['vigilance', 'stroop', 'rhythm']],
  [true, ['vigilance', 'stroop', 'rhythm', 'breathing']],
] as const)('pillars-1 is %p after %p', (isExpected, drillIds) => {
  expect(
    listNewMedalIds(drillIds.map((drillId) => buildSession({ drillId }))).includes('pillars-1'),
  ).toBe(isExpected);
});

test.each([
  ['flanker', true, 55, 0.85],
  ['flanker', false, 54.9, 0.85],
  ['flanker', false, 55, 0.849],
  ['vigilance', true, 370, 0.85],
  ['vigilance', false, 371, 0.85],
  ['time-perception', true, 0, 1],
] as const)(
  'the %s medal is %p for metric %d at accuracy %d',
  (drillId, isExpected, metricValue, accuracy) => {
    expect(
      listNewMedalIds([buildSession({ drillId, metricValue, accuracy })]).includes(drillId),
    ).toBe(isExpected);
  },
);
