import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Session, Settings } from '@/domain/records';

import { FakeReminders } from '../fakes/reminders';
import {
  advanceClock,
  emitLifecycleEvent,
  flushUpdates,
  launchSeededApp,
  moveSlider,
  pressControl,
  pressText,
} from '../support/app';
import { buildGoalSession, buildSession } from '../support/records';
import { skipToResult, startRun } from '../support/run';
import { readStoredTables } from '../support/storage';

function launchWithReminders(
  url: string,
  sessions: Session[] = [],
  settings: Partial<Settings> = {},
) {
  const reminders = Object.assign(new FakeReminders(), { permission: 'granted' });
  return launchSeededApp(
    url,
    { sessions, settings: { remindersOn: true, ...settings } },
    { reminders },
  );
}

function getFirstInstant({ schedule }: FakeReminders): string {
  return new Date(schedule.epochsMs[0]!).toISOString();
}

const TODAY_AT_20 = '2027-01-10T12:00:00.000Z';
const TOMORROW_AT_20 = '2027-01-11T12:00:00.000Z';

describe('daily goal', () => {
  test('a new goal applies to an unmet today', async () => {
    const { storage } = await launchSeededApp('/settings', { sessions: [buildSession()] });
    await moveSlider('goal-slider', 20);
    expect(readStoredTables(storage).dayLogs).toMatchObject([{ goalMin: 20 }]);
  });

  test('a new goal starts tomorrow when today is met, and Settings says so', async () => {
    const { storage } = await launchSeededApp('/settings', {
      sessions: [buildGoalSession('2027-01-10')],
    });
    await moveSlider('goal-slider', 20);
    expect(readStoredTables(storage).dayLogs).toMatchObject([{ goalMin: 10, goalMet: true }]);
    expect(screen.getByText(/the new goal starts tomorrow/)).toBeOnTheScreen();
  });

  test('a value that a drag passes over does not meet the goal', async () => {
    const { storage } = await launchSeededApp('/settings', {
      sessions: [buildSession({ activeSec: 360 })],
    });
    fireEvent(screen.getByTestId('goal-slider'), 'slidingStart', 10);
    fireEvent(screen.getByTestId('goal-slider'), 'valueChange', 5);
    await moveSlider('goal-slider', 15);
    expect(readStoredTables(storage).dayLogs).toMatchObject([{ goalMin: 15, goalMet: false }]);
  });

  test('a screen reader changes the goal without a drag', async () => {
    const { storage } = await launchSeededApp('/settings');
    fireEvent(screen.getByTestId('goal-slider'), 'valueChange', 15);
    await flushUpdates();
    expect(readStoredTables(storage).settings).toMatchObject({ dailyGoalMin: 15 });
  });
});

test('haptics, the default sound and the volume are stored', async () => {
  const { storage } = await launchSeededApp('/settings');
  await pressControl('haptics-switch');
  await moveSlider('volume-slider', 80);
  await pressControl('sound-row');
  await pressControl('sound-pink');
  expect(readStoredTables(storage).settings).toMatchObject({
    hapticsOn: false,
    volume: 0.8,
    defaultSound: 'pink',
  });
});

test('a volume change plays the default sound briefly', async () => {
  const services = await launchSeededApp('/settings', { settings: { defaultSound: 'rain' } });
  await moveSlider('volume-slider', 80);
  const previewedLoops = services.audio.playingLoops;
  await advanceClock(services, 1500);
  expect([previewedLoops, services.audio.playingLoops]).toEqual([
    [{ sound: 'rain', volume: 0.8 }],
    [],
  ]);
});

test('Settings shows the disclaimer and the version', async () => {
  await launchSeededApp('/settings');
  expect(screen.getByTestId('settings-screen')).toHaveTextContent(
    /does not diagnose or treat.*Clearmere 1\.0\.0/,
  );
});

describe('reminders', () => {
  test('turning them on schedules 20:00 today first', async () => {
    const { reminders } = await launchSeededApp('/settings');
    await pressControl('reminders-switch');
    expect(getFirstInstant(reminders)).toBe(TODAY_AT_20);
  });

  test('turning them off cancels the schedule', async () => {
    const { reminders } = await launchWithReminders('/settings');
    await pressControl('reminders-switch');
    expect(reminders.schedule.epochsMs).toEqual([]);
  });

  test('a picked time replaces the scheduled one', async () => {
    const { reminders, timePicker } = await launchWithReminders('/settings');
    timePicker.nextTime = '18:15';
    await pressControl('reminder-time-0');
    expect(getFirstInstant(reminders)).toBe('2027-01-10T10:15:00.000Z');
  });

  test('four times are the maximum and leave 60 pending', async () => {
    const { reminders } = await launchWithReminders('/settings');
    while (screen.queryByTestId('add-reminder-button')) await pressControl('add-reminder-button');
    expect([
      screen.getAllByTestId(/^reminder-time-/).length,
      reminders.schedule.epochsMs.length,
    ]).toEqual([4, 60]);
  });

  test('a time can be removed', async () => {
    const { storage } = await launchWithReminders('/settings', [], {
      reminderTimes: ['20:00', '08:00'],
    });
    await pressControl('remove-reminder-0');
    expect(readStoredTables(storage).settings).toMatchObject({ reminderTimes: ['08:00'] });
  });

  test('a session that meets the goal skips today', async () => {
    const services = await launchWithReminders('/run/breathing?minutes=10');
    await startRun(services, 'ready-button');
    await skipToResult(services);
    expect(getFirstInstant(services.reminders)).toBe(TOMORROW_AT_20);
  });

  test('checkpoints do not rebuild the schedule', async () => {
    const services = await launchWithReminders('/run/breathing');
    await startRun(services, 'ready-button');
    await advanceClock(services, 35_000);
    expect(services.reminders.replaceCount).toBe(1);
  });

  test('a lowered goal that today already meets skips today', async () => {
    const { reminders } = await launchWithReminders('/settings', [
      buildSession({ activeSec: 360 }),
    ]);
    await moveSlider('goal-slider', 5);
    expect(getFirstInstant(reminders)).toBe(TOMORROW_AT_20);
  });

  test('a language change rewrites the pending text', async () => {
    const { reminders } = await launchWithReminders('/settings');
    await pressControl('language-zh');
    expect(reminders.schedule.title).toBe('安静地练一会儿吧');
  });

  test('a time-zone change moves the instants to the new local time', async () => {
    const services = await launchWithReminders('/');
    services.clock.timeZone = 'Europe/London';
    await emitLifecycleEvent(services, 'foreground');
    expect(getFirstInstant(services.reminders)).toBe('2027-01-10T20:00:00.000Z');
  });

  test('a permission revoked in the system turns them off on foreground', async () => {
    const services = await launchWithReminders('/settings');
    services.reminders.permission = 'denied';
    await emitLifecycleEvent(services, 'foreground');
    expect(screen.getByTestId('reminders-switch')).not.toBeChecked();
    expect(services.reminders.schedule.epochsMs).toEqual([]);
  });

  test('a failed rebuild is retried on foreground', async () => {
    const services = await launchSeededApp('/settings');
    services.reminders.isFailing = true;
    await pressControl('reminders-switch');
    services.reminders.isFailing = false;
    await emitLifecycleEvent(services, 'foreground');
    expect(services.reminders.schedule.epochsMs).toHaveLength(60);
  });

  test('the denied hint opens the system settings, where granting completes the toggle', async () => {
    const services = await launchSeededApp('/settings');
    services.reminders.permission = 'denied';
    await pressControl('reminders-switch');
    await pressText('Open system settings');
    services.reminders.permission = 'granted';
    await emitLifecycleEvent(services, 'foreground');
    expect(services.reminders.hasOpenedSystemSettings).toBe(true);
    expect(screen.getByTestId('reminders-switch')).toBeChecked();
  });

  test('tapping one opens Home', async () => {
    const { reminders } = await launchWithReminders('/drills');
    await pressControl('settings-button');
    act(() => reminders.emitTap());
    await flushUpdates();
    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
  });

  test('tapping one on another tab opens Home', async () => {
    const { reminders } = await launchWithReminders('/drills');
    act(() => reminders.emitTap());
    await flushUpdates();
    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
  });
});
