import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addDays } from '@/domain/calendar';
import type { Session } from '@/domain/records';

import { createSampleSessions } from '../../dev/sampleHistory';
import {
  advanceClock,
  flushUpdates,
  launchSeededApp,
  moveSlider,
  pressControl,
  pressText,
} from '../support/app';
import { buildGoalSession, buildSession } from '../support/records';
import { startRun } from '../support/run';

const TODAY = '2027-01-10';
const RISING = [0.61, 0.63, 0.66, 0.7, 0.72, 0.75, 0.8, 0.83];

/** Builds one 10-minute session a day, the last of them today. */
function buildDailySessions(rows: Partial<Session>[]): Session[] {
  return rows.map((row, index) => buildGoalSession(addDays(TODAY, index + 1 - rows.length), row));
}

const THREE_SESSIONS = buildDailySessions([
  { level: 2, accuracy: 0.7, meanRtMs: 560, metricValue: 31 },
  { level: 2, accuracy: 0.9, meanRtMs: 540, metricValue: 35 },
  { level: 3, accuracy: 0.859, meanRtMs: 512, metricValue: 38 },
]);

function openProgress(sessions: Session[], drillId?: string) {
  return launchSeededApp(drillId ? `/progress?drill=${drillId}` : '/progress', { sessions });
}

function expectText(testID: string, text: string | RegExp): void {
  expect(screen.getByTestId(testID)).toHaveTextContent(text);
}

function listChartIds(): string[] {
  return screen.getAllByTestId(/-chart$/).map((chart) => chart.props.testID);
}

describe('all drills', () => {
  test('an empty history shows Play more with an action that opens Drills', async () => {
    await openProgress([]);
    expectText('progress-empty', /Play more to see a trend/);
    await pressText('Choose a drill');
    expect(screen.getByTestId('drills-screen')).toBeOnTheScreen();
  });

  test('one session shows Play more', async () => {
    await openProgress([buildSession()]);
    expect(screen.getByText('Play more to see a trend')).toBeOnTheScreen();
  });

  test.each([
    [7, '70 min'],
    [30, '300 min'],
    [90, '900 min'],
  ])('the %i-day range totals %s of 100 days at 10 minutes', async (dayCount, expectedTotal) => {
    await openProgress(buildDailySessions(new Array(100).fill({})));
    await pressControl(`range-${dayCount}`);
    expectText('total-minutes', expectedTotal);
  });

  test('the best streak includes days before the range', async () => {
    await openProgress(['2026-03-01', '2026-03-02', TODAY].map((date) => buildGoalSession(date)));
    expectText('best-streak', '2 days');
  });

  test('the heatmap draws and announces met, partial and empty days', async () => {
    await openProgress(buildDailySessions([{}, { activeSec: 599 }, {}]));
    await pressControl('range-7');
    const counts = ['met', 'partial', 'none'].map(
      (state) => screen.getAllByTestId(`heatmap-${state}`).length,
    );
    expect(counts).toEqual([2, 1, 4]);
    expect(screen.getByTestId('goal-heatmap')).toHaveAccessibleName(
      'Calendar from Jan 4 to Jan 10. Days with the goal met: 2. With some training: 1. With none: 4.',
    );
  });

  test('the minutes chart shows the goal of each day after the goal changed', async () => {
    await openProgress([buildGoalSession('2027-01-09')]);
    await pressControl('settings-button');
    await moveSlider('goal-slider', 20);
    await pressControl('back-button');
    expectText('minutes-caption', 'Saturday, January 9 · Goal 10 min');
    await pressControl('minutes-later');
    expectText('minutes-caption', 'Sunday, January 10 · Goal 20 min');
  });

  test('a drill row shows the next level and the trend', async () => {
    await openProgress(THREE_SESSIONS);
    expectText('trend-row-flanker', /Flanker.*Level 4.*5 more sessions for a trend/);
  });

  test('a drill row filters to its drill', async () => {
    await openProgress(THREE_SESSIONS);
    await pressControl('trend-row-flanker');
    expect(screen.getByTestId('drill-filter')).toHaveAccessibleName('Drill: Flanker');
  });

  test('the range moves at midnight', async () => {
    const services = await openProgress(THREE_SESSIONS);
    services.clock.setWallClock('2027-01-10T23:59:30+08:00');
    await advanceClock(services, 60_000);
    expect(screen.getByText('Dec 13 – Jan 11')).toBeOnTheScreen();
  });
});

describe('filter', () => {
  test('the sheet returns from one drill to all drills', async () => {
    await openProgress(THREE_SESSIONS, 'flanker');
    await pressControl('drill-filter');
    await pressControl('filter-all');
    expect(listChartIds()).toEqual(['minutes-chart']);
  });

  test('an unknown drill parameter selects all drills', async () => {
    await openProgress(THREE_SESSIONS, 'unknown');
    expect(screen.getByTestId('drill-filter')).toHaveAccessibleName('Drill: All drills');
  });

  test('a link changes the filter of the mounted tab', async () => {
    await openProgress(THREE_SESSIONS);
    act(() => router.navigate('/progress?drill=stroop'));
    await flushUpdates();
    expect(screen.getByTestId('drill-filter')).toHaveAccessibleName('Drill: Stroop');
  });
});

describe('history', () => {
  test('it lists the newest session first, with its time, duration, level and accuracy', async () => {
    await openProgress(THREE_SESSIONS);
    expect(screen.getAllByTestId('session-row')[0]).toHaveTextContent(
      'Flanker85%08:00 · 10 min · Level 3',
    );
  });

  test('it labels an abandoned session and hides its accuracy', async () => {
    await openProgress([buildSession({ status: 'abandoned', activeSec: 42 })]);
    expectText('session-row', 'FlankerAbandoned08:00 · 42 s · Level 1');
  });

  test('it shows 10 of 13 sessions, and the rest after Show more', async () => {
    await openProgress(buildDailySessions(new Array(13).fill({})));
    expect(screen.getAllByTestId('session-row')).toHaveLength(10);
    await pressControl('show-more-button');
    expect(screen.getAllByTestId('session-row')).toHaveLength(13);
    expect(screen.queryByTestId('show-more-button')).toBeNull();
  });

  test('it says so when the range has no session', async () => {
    await openProgress([buildGoalSession('2026-03-01')]);
    expectText('session-history', 'No sessions in the last 30 days.');
  });
});

describe('one drill', () => {
  test.each([
    ['Finding your level', [0.9, 0.9]],
    ['1 more session', RISING.slice(1)],
    ['Improving', RISING],
    ['Lower lately', [...RISING].reverse()],
    ['No clear change yet', RISING.map(() => 0.7)],
  ])('the trend card says "%s"', async (expectedTitle, accuracies) => {
    await openProgress(buildDailySessions(accuracies.map((accuracy) => ({ accuracy }))), 'flanker');
    expect(within(screen.getByTestId('trend-card')).getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('the trend covers 90 days while the charts show 7', async () => {
    await openProgress(buildDailySessions(RISING.map((accuracy) => ({ accuracy }))), 'flanker');
    await pressControl('range-7');
    expectText('trend-card', /Based on 8 sessions in 90 days\./);
  });

  test('the trend card opens its method', async () => {
    await openProgress(THREE_SESSIONS, 'flanker');
    await pressControl('trend-method-button');
    expect(screen.getByText('The first climb is left out')).toBeOnTheScreen();
  });

  test('Play more opens the intro of the drill', async () => {
    await openProgress([buildSession()], 'flanker');
    await pressText('Play Flanker');
    expect(screen.getByTestId('start-button')).toBeOnTheScreen();
  });

  test.each<[string, Partial<Session>, string[]]>([
    ['flanker', {}, ['level', 'accuracy', 'meanRtMs', 'metricValue', 'minutes']],
    ['rhythm', { meanRtMs: null }, ['level', 'accuracy', 'metricValue', 'minutes']],
    ['breathing', { accuracy: null, meanRtMs: null }, ['minutes']],
  ])('%s has a chart for each of its figures', async (drillId, scores, expectedIds) => {
    const row = { drillId, ...scores } as Partial<Session>;
    await openProgress(buildDailySessions([row, row]), drillId);
    expect(listChartIds()).toEqual(expectedIds.map((id) => `${id}-chart`));
  });

  test('a chart labels its unit, values and dates', async () => {
    await openProgress(THREE_SESSIONS, 'flanker');
    expectText('meanRtMs-chart', ['ms', 500, 520, 540, 560, 'Jan 8', 'Jan 9', 'Jan 10'].join(''));
  });

  test('two sessions on one day are labelled with their times', async () => {
    const later = buildSession({ startedAt: `${TODAY}T08:30:00.000+08:00` });
    await openProgress([buildSession(), later], 'flanker');
    expectText('accuracy-chart', /Jan 10, 08:00Jan 10, 08:30$/);
  });

  test('a chart has a summary for screen readers', async () => {
    await openProgress(THREE_SESSIONS, 'flanker');
    expect(screen.getByTestId('accuracy-chart')).toHaveAccessibleName(
      'Accuracy over 3 sessions, from 70% on Jan 8 to 85% on Jan 10. Lowest 70%, highest 90%.',
    );
  });

  test('a tap shows the nearest session in every chart', async () => {
    await openProgress(THREE_SESSIONS, 'flanker');
    fireEvent(screen.getByTestId('accuracy-chart'), 'responderRelease', {
      nativeEvent: { locationX: 0 },
    });
    expectText('accuracy-caption', 'Jan 8, 08:00 · Level 2');
    expectText('level-value', '2');
    expectText('accuracy-value', '70%');
    expectText('meanRtMs-value', '560 ms');
    expectText('metricValue-value', '31');
  });

  test('the earlier button steps back one session', async () => {
    await openProgress(THREE_SESSIONS, 'flanker');
    await pressControl('accuracy-earlier');
    expectText('accuracy-value', '90%');
  });

  test('the later button is disabled at the latest session', async () => {
    await openProgress(THREE_SESSIONS, 'flanker');
    expect(screen.getByTestId('accuracy-later')).toBeDisabled();
  });

  test('a screen reader decrement steps back one session', async () => {
    await openProgress(THREE_SESSIONS, 'flanker');
    const chart = screen.getByTestId('meanRtMs-chart');
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(chart).toHaveAccessibilityValue({ text: '540 ms, Jan 9, 08:00 · Level 2' });
  });

  test('a selected session without the figure shows Not recorded', async () => {
    await openProgress(buildDailySessions([{}, {}, { meanRtMs: null }]), 'flanker');
    expectText('meanRtMs-value', 'Not recorded');
  });

  test('500 sessions are drawn as 500 dots in one path', async () => {
    const options = { lastDate: TODAY, dayCount: 25, sessionsPerDay: 20 };
    await openProgress(createSampleSessions({ ...options, drillIds: ['flanker'] }), 'flanker');
    expect(screen.getByTestId('accuracy-dots').props.d.match(/M/g)).toHaveLength(500);
  });

  test('the selected session is worded in Chinese', async () => {
    const contents = { sessions: THREE_SESSIONS, settings: { language: 'zh' as const } };
    await launchSeededApp('/progress?drill=flanker', contents);
    expect(screen.getByTestId('meanRtMs-chart')).toHaveAccessibilityValue({
      text: '512 毫秒, 1月10日 08:00 · 3 级',
    });
  });
});

test('the tab ignores a run while unfocused, and shows it on return', async () => {
  const services = await openProgress(THREE_SESSIONS);
  await pressControl('tab-drills');
  await startRun(services, 'drill-play-flanker');
  await advanceClock(services, 65_000);
  await pressControl('quit-button');
  await pressControl('confirm-quit-button');
  expect(screen.getByTestId('total-minutes', { includeHiddenElements: true })).toHaveTextContent(
    '30 min',
  );
  await pressControl('tab-progress');
  expectText('total-minutes', '31 min');
});
