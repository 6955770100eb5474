import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes';
import {
  advanceClock,
  emitLifecycleEvent,
  flushUpdates,
  launchSeededApp,
  pressControl,
  relaunchApp,
} from '../support/app';
import { buildGoalSession } from '../support/records';
import { playRun, startRun } from '../support/run';

async function completeFlanker(services: FakeServices): Promise<void> {
  await pressControl('tab-drills');
  await startRun(services, 'drill-play-flanker');
  await playRun(services, 'flanker');
  await pressControl('done-button');
}

async function openFlankerWeek(): Promise<void> {
  await pressControl('tab-progress');
  await pressControl('drill-filter');
  await pressControl('filter-flanker');
  await flushUpdates(1000);
  await pressControl('range-7');
}

test.each([
  ['while running', false],
  ['from the background', true],
])(
  'acceptance check 5: a session force-quit %s shows as abandoned, and the trend ignores it',
  async (_, isBackgrounded) => {
    const sessions = [buildGoalSession('2027-01-08'), buildGoalSession('2027-01-09')];
    const services = await launchSeededApp('/drills', { sessions });
    await startRun(services, 'drill-play-flanker');
    await advanceClock(services, 75_000);
    if (isBackgrounded) await emitLifecycleEvent(services, 'interruption');

    await relaunchApp(services);
    await openFlankerWeek();

    expect(screen.getAllByTestId('session-row')).toHaveLength(3);
    expect(screen.getAllByTestId('session-row')[0]).toHaveTextContent(
      'FlankerAbandoned09:00 · 1 min · Level 1',
    );
    expect(screen.getAllByTestId('accuracy-point')).toHaveLength(2);
    expect(screen.getByText('6 more sessions')).toBeOnTheScreen();
  },
);

test('acceptance check 6: one Flanker session shows Play more, and two show 2 points', async () => {
  const services = await launchSeededApp();
  await completeFlanker(services);
  await openFlankerWeek();
  expect(screen.getByText('Play more to see a trend')).toBeOnTheScreen();
  expect(screen.queryByTestId('accuracy-chart')).toBeNull();

  await completeFlanker(services);
  await openFlankerWeek();
  expect(screen.getAllByTestId('accuracy-point')).toHaveLength(2);
  expect(screen.getAllByTestId('meanRtMs-point')).toHaveLength(2);
  expect(screen.queryByText('Play more to see a trend')).toBeNull();
});
