import { screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../fakes';
import { FakeClock } from '../fakes/clock';
import {
  advanceClock,
  emitLifecycleEvent,
  launchApp,
  launchSeededApp,
  moveSlider,
  pressControl,
  relaunchApp,
} from '../support/app';
import { buildSession } from '../support/records';
import { playRun, startRun } from '../support/run';
import { readStoredTables } from '../support/storage';

async function finishFirstLaunch() {
  await pressControl('agree-button');
  while (screen.queryByTestId('continue-button')) await pressControl('continue-button');
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 1: a fresh install shows the disclaimer, then an empty Home', async () => {
  await launchApp(createFakeServices());
  expect(screen.getByText(/does not diagnose or treat/)).toBeOnTheScreen();

  await finishFirstLaunch();

  expect(screen.getByTestId('goal-ring')).toHaveAccessibleName('0 of 10 minutes today');
  expect(screen.getByTestId('streak-count')).toHaveTextContent('0-day streak');
  expect(screen.getByText('No training yet, start your first drill')).toBeOnTheScreen();
});

test('acceptance check 2: ten minutes of Stroop fill the ring, start a streak and earn a medal', async () => {
  const services = await launchApp(createFakeServices());
  await finishFirstLaunch();
  await pressControl('tab-drills');
  await pressControl('drill-row-stroop');
  await moveSlider('duration-slider', 10);
  await startRun(services);
  await playRun(services, 'stroop', { rtMs: 1800 });
  expect(screen.getByText('First step')).toBeOnTheScreen();

  await pressControl('done-button');

  expect(screen.getByTestId('goal-ring')).toHaveAccessibilityValue({ now: 100 });
  expect(screen.getByTestId('streak-count')).toHaveTextContent('1-day streak');
  expect(readStoredTables(services.storage).medalAwards).toMatchObject([{ medalId: 'sessions-1' }]);
});

test('acceptance check 3: 90% at Go/No-Go level 3 makes the next intro show level 4', async () => {
  const services = await launchSeededApp('/drill/go-no-go', {
    sessions: [buildSession({ drillId: 'go-no-go', level: 3 })],
  });
  expect(screen.getByTestId('intro-level')).toHaveTextContent('Level 3');
  await startRun(services);
  // Two misses in each 15 go trials are two errors in each block of 20.
  await playRun(services, 'go-no-go', {
    selectResponse: (response, index) => ([7, 14].includes(index % 15) ? null : response),
  });
  expect(screen.getByTestId('result-accuracy')).toHaveTextContent('90%');

  await relaunchApp(services, '/drill/go-no-go');

  expect(screen.getByTestId('intro-level')).toHaveTextContent('Level 4');
});

test('acceptance check 4: 30 s in the background leave the drill paused and are not active time', async () => {
  const services = await launchSeededApp('/drill/flanker');
  await startRun(services);
  await advanceClock(services, 12_000);

  await emitLifecycleEvent(services, 'interruption');
  await advanceClock(services, 30_000);
  await emitLifecycleEvent(services, 'foreground');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByTestId('run-clock')).toHaveTextContent('2:48');
  expect(readStoredTables(services.storage).sessions).toMatchObject([
    { status: 'paused', activeSec: 12 },
  ]);
});

test('acceptance check 7: denied notifications revert the reminders toggle and show the hint', async () => {
  const services = await launchSeededApp('/settings');
  services.reminders.permission = 'denied';

  await pressControl('reminders-switch');

  expect(screen.getByTestId('reminders-switch')).not.toBeChecked();
  expect(screen.getByText('Allow notifications in system settings')).toBeOnTheScreen();
});

test('acceptance check 11: at 22:00 Home shows night coaching with breathing first', async () => {
  await launchSeededApp('/', {}, { clock: new FakeClock('2027-01-10T22:00:00+08:00') });

  expect(within(screen.getByTestId('coaching-card')).getByText('Night')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^suggestion-row-/)[0]).toHaveProp(
    'testID',
    'suggestion-row-breathing',
  );
});

test('acceptance check 12: without a network a completed drill is saved', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('network is unavailable'));
  const services = await launchSeededApp('/drill/dual-n-back');

  await startRun(services);
  await playRun(services, 'dual-n-back');

  const { sessions, trials } = readStoredTables(services.storage);
  expect(sessions).toMatchObject([
    { status: 'completed', activeSec: 300, plannedSec: 300, accuracy: 1 },
  ]);
  expect(trials).toHaveLength(48);
  expect(fetchSpy).not.toHaveBeenCalled();
});
