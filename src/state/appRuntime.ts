import { Database } from '@/data/database';
import { createI18n } from '@/i18n';
import type { Services } from '@/services';

import { createDataStore } from './dataStore';
import { createExportStore } from './exportStore';
import { createImportStore } from './importStore';
import { startLaunchCleanup } from './launchCleanup';
import { startReminderSync } from './reminderSync';
import { createTimeStore } from './timeStore';

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Creates the stores of one app instance from the injected services. */
export function createAppRuntime(services: Services) {
  const database = new Database(services.storage);
  const dataStore = createDataStore(services, database);
  const exportStore = createExportStore(services, database, dataStore);
  const importStore = createImportStore(services, database, dataStore);
  const timeStore = createTimeStore(services);
  const i18n = createI18n(dataStore.getState().settings.language);

  /** Loads the data and starts the background work. Returns a function that stops that work. */
  function startRuntime(): () => void {
    const stopFunctions = [
      timeStore.getState().startRefresh(),
      startReminderSync(services, dataStore, i18n),
      startLaunchCleanup(services, database),
      dataStore.subscribe(({ settings }) => {
        if (settings.language !== i18n.language) void i18n.changeLanguage(settings.language);
      }),
      services.lifecycle.addListener('foreground', () => {
        const { hasSaveFailed, flushChanges } = dataStore.getState();
        if (hasSaveFailed) void flushChanges();
      }),
    ];
    void dataStore.getState().loadData();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { services, dataStore, exportStore, importStore, timeStore, i18n, startRuntime };
}
