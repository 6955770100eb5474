import { createRange } from '@/domain/arrays';

import { FakeStorage } from '../fakes/storage';
import { BACKUP_V1_TEXT } from '../fixtures';
import { createSeededStorage } from '../support/storage';
import {
  launchRuntime,
  listGenerations,
  LOCAL_CONTENTS,
  readSortedTables,
  waitUntilIdle,
  type TestRuntime,
} from './harness';

const SEEDED_STORAGE = createSeededStorage(LOCAL_CONTENTS);

const replaceData = (app: TestRuntime) => app.importFile(BACKUP_V1_TEXT, 'replace');
const mergeData = (app: TestRuntime) => app.importFile(BACKUP_V1_TEXT, 'merge');
const deleteData = (app: TestRuntime) =>
  app.dataStore
    .getState()
    .deleteAllData()
    .catch(() => undefined);

/** Runs `operation` as far as the injected fault allows, then relaunches and lets the cleanup run. */
async function runAndRelaunch(
  initialStorage: FakeStorage,
  operation: (app: TestRuntime) => Promise<unknown>,
  injectFault: (storage: FakeStorage) => void = () => undefined,
) {
  const app = await launchRuntime({ storage: initialStorage.clone() });
  injectFault(app.storage);
  void operation(app);
  await waitUntilIdle();
  const { storage, clock, dataStore } = await launchRuntime({ storage: app.storage.clone() });
  clock.advance(3000);
  await waitUntilIdle();
  return {
    writeCount: app.storage.writeCount,
    outcome: {
      status: dataStore.getState().status,
      tables: readSortedTables(storage),
      generationCount: listGenerations(storage).length,
    },
  };
}

describe.each(['failAtWrite', 'stopAtWrite'] as const)('with %s at each write', (faultName) => {
  test.each([
    ['Replace', SEEDED_STORAGE, replaceData, 8],
    ['Merge', SEEDED_STORAGE, mergeData, 9],
    ['Delete all', SEEDED_STORAGE, deleteData, 1],
    ['a restore on a fresh install', new FakeStorage(), replaceData, 9],
  ])(
    '%s leaves the old data up to its manifest write, then the new',
    async (_name, storage, operation, commitWriteNumber) => {
      const oldRun = await runAndRelaunch(storage, async () => undefined);
      const newRun = await runAndRelaunch(storage, operation);
      expect(newRun.outcome.tables).not.toEqual(oldRun.outcome.tables);
      for (const writeNumber of createRange(newRun.writeCount + 1).map((index) => index + 1)) {
        const { outcome } = await runAndRelaunch(storage, operation, (faulty) =>
          faulty[faultName](writeNumber),
        );
        const expectedRun = writeNumber <= commitWriteNumber ? oldRun : newRun;
        expect({ writeNumber, ...outcome }).toEqual({ writeNumber, ...expectedRun.outcome });
      }
    },
  );
});

test('a manifest write that takes effect but reports a failure keeps the new generation', async () => {
  const { outcome } = await runAndRelaunch(SEEDED_STORAGE, replaceData, (storage) => {
    const setValue = storage.setValue.bind(storage);
    storage.setValue = async (key, value) => {
      await setValue(key, value);
      if (key === 'clearmere:manifest') throw new Error('injected failure after the write');
    };
  });
  expect(outcome.tables.sessions).toHaveLength(3);
});

test('a document that reads back differently is not committed', async () => {
  const { outcome } = await runAndRelaunch(SEEDED_STORAGE, replaceData, (storage) => {
    const setValue = storage.setValue.bind(storage);
    storage.setValue = (key, value) => setValue(key, key.endsWith('dayLogs') ? '' : value);
  });
  expect(outcome.tables.sessions.map((session) => session.id)).toEqual(['local']);
});
