import type { i18n as I18n } from 'i18next';

import { findDayLog } from '@/domain/dayLog';
import { listReminderEpochsMs } from '@/domain/reminders';
import { getLocalDate } from '@/domain/timestamp';
import type { Services } from '@/services';

import { getCurrentTimestamp } from './currentTime';
import type { DataStore } from './dataStore';

/**
 * Keeps the system's pending reminders equal to what the settings and today's goal call for.
 * Returns a function that stops it.
 */
export function startReminderSync(
  { clock, lifecycle, reminders }: Services,
  dataStore: DataStore,
  i18n: I18n,
): () => void {
  let queueTail = Promise.resolve();
  let syncedInputs: string | null = null;

  function readInputs() {
    const { settings, history } = dataStore.getState();
    const today = getLocalDate(getCurrentTimestamp(clock));
    return {
      today,
      isTodayMet: findDayLog(history.dayLogs, today)?.goalMet ?? false,
      times: settings.remindersOn ? settings.reminderTimes : [],
      goalMin: settings.dailyGoalMin,
      language: settings.language,
      timeZone: clock.getTimeZone(),
    };
  }

  async function rebuildSchedule() {
    const isRevoked =
      dataStore.getState().settings.remindersOn && !(await reminders.hasPermission());
    if (isRevoked) return dataStore.getState().updateSettings({ remindersOn: false });
    const { goalMin, language, ...inputs } = readInputs();
    const t = i18n.getFixedT(language);
    const schedule = {
      epochsMs: listReminderEpochsMs({ ...inputs, nowMs: clock.getEpochMs() }),
      title: t('settings.reminders.notificationTitle'),
      body: t('settings.reminders.notificationBody', { goalMin }),
    };
    await reminders.replaceSchedule(schedule, t('settings.reminders.title'));
  }

  /** A rebuild makes 60 native calls, so a checkpoint that changes no input does not start one. */
  function syncSchedule() {
    if (dataStore.getState().status !== 'ready') return;
    const inputs = JSON.stringify(readInputs());
    if (inputs === syncedInputs) return;
    syncedInputs = inputs;
    queueTail = queueTail
      .then(() => (inputs === syncedInputs ? rebuildSchedule() : undefined))
      // The next change or foreground retries a failed rebuild.
      .catch(() => void (syncedInputs = null));
  }

  const stopFunctions = [
    dataStore.subscribe(syncSchedule),
    lifecycle.addListener('foreground', () => {
      syncedInputs = null;
      syncSchedule();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
