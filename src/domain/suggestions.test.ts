import { buildGoalSession, buildTestHistory } from '@test/support/records';

import { DRILLS } from '@/content/drills';

import type { DrillId } from './drill';
import { selectCoachingTopic, suggestDrills } from './suggestions';
import type { TimeSlot } from './timeSlot';

function suggestAfter(playedDrillIds: DrillId[], slot: TimeSlot) {
  const sessions = playedDrillIds.map((drillId, index) =>
    buildGoalSession(`2027-01-0${index + 1}`, { drillId }),
  );
  return suggestDrills(DRILLS, buildTestHistory(sessions), slot).map((drill) => drill.id);
}

test('suggestDrills orders the slot by least recently played', () => {
  const playedDrillIds: DrillId[] = [
    'flanker',
    'vigilance',
    'focus-lock',
    'number-grid',
    'go-no-go',
    'dual-n-back',
  ];
  expect(suggestAfter(playedDrillIds, 'morning')).toEqual(['spatial-span', 'flanker', 'vigilance']);
});

test('suggestDrills puts breathing first at night even when it was played last', () => {
  expect(suggestAfter(['breathing'], 'night')[0]).toBe('breathing');
});

test.each([
  ['firstDay', 'morning', []],
  ['night', 'night', []],
  ['goalMet', 'morning', ['2027-01-10']],
  ['morning', 'morning', ['2027-01-07']],
  ['returnAfterGap', 'morning', ['2027-01-06']],
] as const)(
  'selectCoachingTopic returns %s in the %s slot after goal days %p',
  (expectedTopic, slot, dates) => {
    const history = buildTestHistory(dates.map((date) => buildGoalSession(date)));
    expect(selectCoachingTopic(history, '2027-01-10', slot)).toBe(expectedTopic);
  },
);
