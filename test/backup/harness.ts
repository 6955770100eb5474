import { createAppRuntime } from '@/state/appRuntime';
import type { ImportMode } from '@/state/importStore';

import type { DumpContents } from '../../dev/storageDump';
import { createFakeServices, type FakeServices } from '../fakes';
import type { FakeStorage } from '../fakes/storage';
import { buildGoalSession, buildTrials } from '../support/records';
import { createSeededStorage, readStoredTables } from '../support/storage';

export const LOCAL_SESSION = buildGoalSession('2027-01-09', { id: 'local' });

export const LOCAL_CONTENTS: DumpContents = {
  sessions: [LOCAL_SESSION],
  createTrials: (session) => buildTrials(session, 2),
};

/** Resolves once the promise chains on the fakes have run as far as they can. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Launches the app's stores without screens. */
export async function launchRuntime(overrides: Partial<FakeServices> = {}) {
  const services = createFakeServices(overrides);
  const { dataStore, exportStore, importStore, startRuntime } = createAppRuntime(services);
  startRuntime();
  await waitUntilIdle();

  async function readFile(contents: string | Uint8Array, sizeBytes?: number) {
    services.files.selectFile(contents, sizeBytes);
    await importStore.getState().startImport();
    return importStore.getState().phase;
  }

  async function importFile(contents: string | Uint8Array, mode: ImportMode = 'replace') {
    await readFile(contents);
    await importStore.getState().commitImport(mode);
    await waitUntilIdle();
    return importStore.getState().phase;
  }

  async function exportText(): Promise<string> {
    await exportStore.getState().startExport('Backup');
    return services.files.sharedFiles.pop()!.text;
  }

  return { ...services, dataStore, exportStore, importStore, readFile, importFile, exportText };
}

export type TestRuntime = Awaited<ReturnType<typeof launchRuntime>>;

export function launchSeededRuntime(
  contents = LOCAL_CONTENTS,
  overrides: Partial<FakeServices> = {},
) {
  return launchRuntime({ storage: createSeededStorage(contents), ...overrides });
}

/** Reads the stored tables in an order that does not depend on the order of the writes. */
export function readSortedTables(storage: FakeStorage) {
  const tables = readStoredTables(storage);
  const sortRows = <Row>(rows: Row[], field: keyof Row) =>
    rows.sort((first, second) => String(first[field]).localeCompare(String(second[field])));
  sortRows(tables.sessions, 'id');
  sortRows(tables.trials, 'sessionId');
  sortRows(tables.medalAwards, 'medalId');
  return tables;
}

/** Returns the generation numbers that have at least one key. */
export function listGenerations({ values }: FakeStorage): string[] {
  const names = [...values.keys()].map((key) => key.split(':')[1]!);
  return [...new Set(names)].filter((name) => name !== 'manifest').sort();
}
