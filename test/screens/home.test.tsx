import { screen } from '@testing-library/react-native';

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
import { buildGoalSession, buildSession } from '../support/records';
import { skipToResult, startRun } from '../support/run';
import { createSeededStorage, readStoredTables } from '../support/storage';

describe('first launch', () => {
  test('it opens in the language of the device', async () => {
    const services = createFakeServices();
    services.device.preferredLanguage = 'zh';
    await launchApp(services);
    expect(screen.getByTestId('agree-button')).toHaveTextContent('同意');
  });

  test('the disclaimer has a language switch', async () => {
    await launchApp(createFakeServices());
    await pressControl('language-zh');
    expect(screen.getByText('这不是医疗工具')).toBeOnTheScreen();
  });

  test('a link cannot skip the disclaimer', async () => {
    await launchApp(createFakeServices(), '/drill/stroop');
    expect(screen.getByTestId('agree-button')).toBeOnTheScreen();
  });

  test('its choices are there after a relaunch', async () => {
    const services = await launchApp(createFakeServices());
    await pressControl('agree-button');
    await pressControl('continue-button');
    await moveSlider('goal-slider', 25);
    await pressControl('continue-button');
    await pressControl('reminders-switch');
    await pressControl('continue-button');
    expect(readStoredTables(services.storage).settings).toMatchObject({
      dailyGoalMin: 25,
      remindersOn: true,
      reminderTimes: ['20:00'],
    });
    await relaunchApp(services);
    expect(screen.getByText('25 minutes to go')).toBeOnTheScreen();
  });
});

test.each([
  ['04:59', 'night', 'morning'],
  ['10:59', 'morning', 'midday'],
  ['16:59', 'midday', 'dusk'],
  ['20:59', 'dusk', 'night'],
])('Home changes at the end of %s from %s to %s', async (time, slotBefore, slotAfter) => {
  const services = await launchSeededApp(
    '/',
    {},
    { clock: new FakeClock(`2027-01-10T${time}:00+08:00`) },
  );
  await advanceClock(services, 59_999);
  expect(screen.getByTestId(`lake-${slotBefore}`)).toBeOnTheScreen();
  await advanceClock(services, 1);
  expect(screen.getByTestId(`lake-${slotAfter}`)).toBeOnTheScreen();
});

test('Home rounds the minutes down', async () => {
  await launchSeededApp('/', { sessions: [buildSession({ status: 'abandoned', activeSec: 599 })] });
  expect(screen.getByTestId('goal-ring')).toHaveAccessibleName('9 of 10 minutes today');
});

test('at midnight the ring empties and the streak stays', async () => {
  const clock = new FakeClock('2027-01-10T23:59:30+08:00');
  const services = await launchSeededApp(
    '/',
    { sessions: [buildGoalSession('2027-01-10')] },
    { clock },
  );
  await advanceClock(services, 30_000);
  expect(screen.getByTestId('goal-ring')).toHaveAccessibleName('0 of 10 minutes today');
  expect(screen.getByTestId('streak-count')).toHaveTextContent('1-day streak');
});

test('a session across midnight counts for the day on which it started', async () => {
  const services = await launchSeededApp(
    '/drill/breathing',
    {},
    { clock: new FakeClock('2027-01-10T23:59:00+08:00') },
  );
  await startRun(services);
  await skipToResult(services);
  expect(readStoredTables(services.storage).dayLogs).toMatchObject([
    { date: '2027-01-10', minutes: 3 },
  ]);
});

test.each([
  [
    'spring',
    '2027-03-15T00:30:00-04:00',
    ['2027-03-13T23:30:00.000-05:00', '2027-03-14T23:30:00.000-04:00'],
  ],
  [
    'autumn',
    '2027-11-07T23:50:00-05:00',
    ['2027-11-06T00:10:00.000-04:00', '2027-11-07T23:30:00.000-05:00'],
  ],
])('the streak continues across the %s daylight-saving change', async (_name, now, startTimes) => {
  const sessions = startTimes.map((startedAt) => buildSession({ startedAt, activeSec: 600 }));
  await launchSeededApp('/', { sessions }, { clock: new FakeClock(now, 'America/New_York') });
  expect(screen.getByTestId('streak-count')).toHaveTextContent('2-day streak');
});

test('a time-zone change while the app is open moves Home to the new local date', async () => {
  const services = await launchSeededApp('/');
  services.clock.timeZone = 'America/Los_Angeles';
  await emitLifecycleEvent(services, 'foreground');
  expect(screen.getByTestId('home-screen')).toHaveTextContent(/Saturday, January 9Good evening/);
});

test('a session after a time-zone change carries the new offset', async () => {
  const services = await launchSeededApp('/drill/breathing');
  services.clock.timeZone = 'America/Los_Angeles';
  await startRun(services);
  expect(readStoredTables(services.storage).sessions).toMatchObject([
    { startedAt: '2027-01-09T17:00:03.000-08:00' },
  ]);
});

test('the coaching text is fixed for the day and changes on the next', async () => {
  const services = await launchSeededApp('/', { sessions: [buildGoalSession('2027-01-09')] });
  const coachingTexts = [];
  for (const now of ['2027-01-10T06:00', '2027-01-10T10:00', '2027-01-11T06:00']) {
    services.clock.setWallClock(`${now}:00+08:00`);
    await emitLifecycleEvent(services, 'foreground');
    coachingTexts.push(screen.getByTestId('coaching-text').props.children);
  }
  expect(coachingTexts.map((text) => text === coachingTexts[0])).toEqual([true, true, false]);
});

test('Drills shows the last score, the minutes of breathing, and a dash for an unplayed drill', async () => {
  const sessions = [
    buildSession({ accuracy: 0.849 }),
    buildSession({ drillId: 'breathing', accuracy: null, activeSec: 300 }),
  ];
  await launchSeededApp('/drills', { sessions });
  expect(screen.getByTestId('drill-row-flanker')).toHaveTextContent('Flanker3–10 min84%');
  expect(screen.getByTestId('drill-row-breathing')).toHaveTextContent('Breathing3–15 min5 min');
  expect(screen.getByTestId('drill-row-stroop')).toHaveTextContent('Stroop3–10 min—');
});

test('a failed read shows the recovery screen, whose retry opens the data', async () => {
  const storage = Object.assign(
    createSeededStorage({ sessions: [buildGoalSession('2027-01-10')] }),
    { isFailingReads: true },
  );
  await launchApp(createFakeServices({ storage }));
  storage.isFailingReads = false;
  await pressControl('retry-load-button');
  expect(screen.getByTestId('streak-count')).toHaveTextContent('1-day streak');
});

test('a render error shows the crash screen', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const { device } = await launchSeededApp('/');
  device.getAppVersion = () => {
    throw new Error('injected render failure');
  };
  await pressControl('settings-button');
  consoleSpy.mockRestore();
  expect(screen.getByTestId('crash-screen')).toHaveTextContent(/Your saved training is untouched/);
});
