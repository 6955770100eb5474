import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Session } from '@/domain/records';

import type { FakeServices } from '../fakes';
import { advanceClock, flushUpdates, launchSeededApp, pressControl } from '../support/app';
import { buildGoalSession, buildSession } from '../support/records';
import { advanceUntil, startRun } from '../support/run';

const INITIAL_WINDOW = Dimensions.get('window');
const SHEET_ANIMATION_MS = 1000;

async function openSheet(medalId: string, sessions: Session[] = []) {
  await launchSeededApp('/medals', { sessions });
  await pressControl(`medal-${medalId}`);
}

/** Runs the drill of the open Intro without a response, until Result opens. */
async function finishRun(services: FakeServices) {
  await startRun(services);
  act(() => services.clock.advance(179_000));
  advanceUntil(services, () => screen.queryByTestId('result-screen') !== null);
  await flushUpdates();
}

function countSuccessHaptics({ haptics }: FakeServices): number {
  return haptics.playedPatterns.filter((pattern) => pattern === 'success').length;
}

describe('Medals tab', () => {
  test('shows 30 locked medals on a fresh install', async () => {
    await launchSeededApp('/medals');
    expect(screen.getByText('0 of 30 earned')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/\. Locked\. /)).toHaveLength(30);
  });

  test.each(['en', 'zh'] as const)('has 30 distinct names in %s', async (language) => {
    await launchSeededApp('/medals', { settings: { language } });
    const names = screen
      .getAllByTestId(/^medal-/)
      .map((tile) => tile.props.accessibilityLabel.split(/[.。]/)[0]);
    expect(new Set(names).size).toBe(30);
  });

  test.each(['en', 'zh'] as const)('resolves every key and placeholder in %s', async (language) => {
    await launchSeededApp('/medals', { settings: { language } });
    expect(screen.queryAllByLabelText(/medals\.|\{\{/)).toEqual([]);
    expect(screen.getByTestId('medals-screen')).not.toHaveTextContent(/medals\.|\{\{/);
  });

  test('shows the condition of a locked medal', async () => {
    await launchSeededApp('/medals');
    expect(screen.getByTestId('medal-streak-14')).toHaveTextContent(/A fortnight14-day streak$/);
  });

  test('shows the local date of an earned medal', async () => {
    const sessions = [buildSession({ startedAt: '2027-01-06T00:30:00.000+08:00' })];
    await launchSeededApp('/medals', { sessions });
    expect(screen.getByTestId('medal-sessions-1')).toHaveTextContent(/First stepJan 6, 2027$/);
    expect(screen.getByText('1 of 30 earned')).toBeOnTheScreen();
  });

  test('stays unchanged while unfocused, and updates on focus', async () => {
    const services = await launchSeededApp('/medals');
    await pressControl('tab-drills');
    await pressControl('drill-row-breathing');
    await finishRun(services);
    expect(screen.getByText('0 of 30 earned', { includeHiddenElements: true })).toBeOnTheScreen();
    await pressControl('done-button');
    await pressControl('tab-medals');
    expect(screen.getByText('1 of 30 earned')).toBeOnTheScreen();
  });
});

describe('medal grid', () => {
  afterEach(() => act(() => Dimensions.set({ window: INITIAL_WINDOW })));

  test.each([
    { width: 390, fontScale: 1, columnCount: 3 },
    { width: 320, fontScale: 1, columnCount: 2 },
    { width: 390, fontScale: 1.3, columnCount: 2 },
    { width: 390, fontScale: 2, columnCount: 1 },
  ])(
    'has $columnCount columns at width $width and fontScale $fontScale',
    async ({ width, fontScale, columnCount }) => {
      Dimensions.set({ window: { ...INITIAL_WINDOW, width, fontScale } });
      await launchSeededApp('/medals');
      const firstRow = screen.getAllByTestId('grid-row')[0]!;
      expect(within(firstRow).getAllByTestId(/^medal-/)).toHaveLength(columnCount);
    },
  );
});

describe('medal sheet', () => {
  test('states the threshold and the accuracy of a drill medal', async () => {
    await openSheet('number-grid');
    expect(screen.getByTestId('sheet-condition')).toHaveTextContent(
      'Finish Number grid with 1.1 s or less per number and at least 85% accuracy',
    );
  });

  test.each([
    ['streak-7', 'Your longest streak: 2 of 7 days'],
    ['sessions-10', '2 of 10 finished'],
    ['minutes-1000', '20 of 1,000 minutes'],
    ['pillars-1', '0 of 1 in the skill you have practised least'],
    ['breathing', '0 of 10 finished'],
    ['sessions-1', 'Earned on Jan 8, 2027'],
  ])('states the progress of %s', async (medalId, expectedText) => {
    await openSheet(medalId, [
      buildGoalSession('2027-01-08'),
      buildGoalSession('2027-01-09', { activeSec: 650 }),
    ]);
    expect(within(screen.getByTestId('sheet-status')).getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [0.84, 60, 'No finished session with 85% accuracy yet.'],
    [0.85, 41, 'Your best so far is 41. The medal needs 55.'],
    [0.85, 54.7, 'Your best so far only just misses 55.'],
  ])(
    'states the progress at accuracy %d and metric %d',
    async (accuracy, metricValue, expected) => {
      await openSheet('flanker', [buildSession({ accuracy, metricValue })]);
      expect(screen.getByTestId('sheet-status')).toHaveTextContent(expected);
    },
  );

  test('opens the drill of a drill medal, and closes', async () => {
    await openSheet('stroop');
    await pressControl('open-drill-button');
    await flushUpdates(SHEET_ANIMATION_MS);
    expect(screen).toHavePathname('/drill/stroop');
    expect(screen.queryByTestId('sheet-condition', { includeHiddenElements: true })).toBeNull();
  });
});

describe('Result', () => {
  test('shows the medal that the session earned', async () => {
    await finishRun(await launchSeededApp('/drill/breathing'));
    expect(screen.getByTestId('new-medal-sessions-1')).toHaveTextContent(
      /New medalFirst stepFinished your first drill$/,
    );
  });

  test('plays a second haptic when the medal appears', async () => {
    const services = await launchSeededApp('/drill/breathing');
    await finishRun(services);
    await advanceClock(services, 699);
    expect(countSuccessHaptics(services)).toBe(1);
    await advanceClock(services, 1);
    expect(countSuccessHaptics(services)).toBe(2);
  });

  test('shows every medal of a session that earned several', async () => {
    const sessions = [
      buildGoalSession('2027-01-01', { drillId: 'flanker', activeSec: 1160 }),
      buildGoalSession('2027-01-03', { drillId: 'vigilance', activeSec: 1160 }),
      buildGoalSession('2027-01-05', { drillId: 'rhythm', activeSec: 1160 }),
    ];
    await finishRun(await launchSeededApp('/drill/breathing', { sessions }));
    expect(screen.getAllByTestId(/^new-medal-/).map((card) => card.props.testID)).toEqual([
      'new-medal-minutes-60',
      'new-medal-pillars-1',
    ]);
  });

  test('repeats neither the medal nor its haptic after the next session', async () => {
    const services = await launchSeededApp('/drill/breathing', { sessions: [buildSession()] });
    await finishRun(services);
    await advanceClock(services, 5000);
    expect(screen.queryByText('New medal')).toBeNull();
    expect(countSuccessHaptics(services)).toBe(1);
  });

  test('plays no haptic when haptics are off', async () => {
    const services = await launchSeededApp('/drill/breathing', { settings: { hapticsOn: false } });
    await finishRun(services);
    await advanceClock(services, 5000);
    expect(screen.getByText('New medal')).toBeOnTheScreen();
    expect(services.haptics.playedPatterns).toEqual([]);
  });
});
