import { buildGoalSession, buildSession, buildTestHistory } from '@test/support/records';

import { compareSession, isLimitedByErrors } from './comparison';
import type { Session } from './records';

function compareLastSession(overridesList: Partial<Session>[]) {
  const sessions = overridesList.map((overrides, index) =>
    buildGoalSession(`2027-01-0${index + 1}`, overrides),
  );
  return compareSession(buildTestHistory(sessions), sessions.at(-1)!);
}

test('compareSession has no baseline for a first session', () => {
  expect(compareLastSession([{}])).toMatchObject({ baselineCount: 0, accuracyChange: null });
});

test('compareSession uses only the 5 latest earlier sessions', () => {
  const comparison = compareLastSession(
    [900, 500, 510, 520, 530, 540, 500].map((meanRtMs) => ({ meanRtMs })),
  );
  expect(comparison).toMatchObject({ baselineCount: 5, meanRtChangeMs: -20 });
});

test('compareSession excludes abandoned sessions and other drills', () => {
  expect(
    compareLastSession([{}, { status: 'abandoned' }, { drillId: 'stroop' }, {}]).baselineCount,
  ).toBe(1);
});

test('compareSession skips a null figure in the baseline', () => {
  expect(
    compareLastSession([{ meanRtMs: null }, { meanRtMs: 600 }, { meanRtMs: 500 }]).meanRtChangeMs,
  ).toBe(-100);
});

test('compareSession reports a baseline at another level', () => {
  expect(compareLastSession([{ level: 1 }, { level: 2 }]).hasOtherLevels).toBe(true);
});

const ERROR = {
  stimulus: 'x',
  correctResponse: 'left',
  response: 'right',
  correct: false,
  rtMs: 300,
};
const TIMEOUT = { ...ERROR, response: null, rtMs: null };
const LATE_RESPONSE = { ...ERROR, response: 'left', rtMs: 900 };
const UNTIMED_ERROR = { ...ERROR, rtMs: null };

test.each([
  [true, 'mostly errors', 0.7, [ERROR, ERROR, TIMEOUT]],
  [false, 'mostly timeouts', 0.7, [ERROR, TIMEOUT, TIMEOUT]],
  [false, 'mostly late responses', 0.7, [ERROR, LATE_RESPONSE, LATE_RESPONSE]],
  [false, 'a drill without reaction times', 0.7, [UNTIMED_ERROR]],
  [false, 'an accuracy of 85%', 0.85, [ERROR]],
])('isLimitedByErrors returns %p for %s', (isExpected, _name, accuracy, trials) => {
  expect(isLimitedByErrors(buildSession({ accuracy }), trials)).toBe(isExpected);
});
