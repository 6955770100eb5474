import { BACKUP_V1_TEXT, editBackup } from '../fixtures';
import { buildSession, buildTrials } from '../support/records';
import {
  launchRuntime,
  launchSeededRuntime,
  listGenerations,
  readSortedTables,
  waitUntilIdle,
} from './harness';

const LARGE_BACKUP = editBackup(({ sessions, trials }) => {
  for (const session of sessions) trials.push(...buildTrials(session, 4000));
});

/** Starts an import whose every chunk takes 40 ms, so that it yields after each one. */
async function startSlowImport() {
  const app = await launchSeededRuntime();
  app.files.onRead = () => app.clock.block(40);
  void app.readFile(LARGE_BACKUP);
  async function runTimeSlices(sliceCount: number) {
    for (let index = 0; index < sliceCount; index += 1) {
      app.clock.advance(0);
      await waitUntilIdle();
    }
  }
  return { ...app, runTimeSlices };
}

async function launchWithUnsavedSession() {
  const app = await launchSeededRuntime();
  const session = buildSession({ id: 'unsaved' });
  app.storage.isFailingWrites = true;
  app.dataStore.getState().saveSession(session, buildTrials(session, 3));
  await waitUntilIdle();
  app.storage.isFailingWrites = false;
  return app;
}

test('a valid file is summarised before anything changes', async () => {
  const app = await launchSeededRuntime();
  const tablesBefore = readSortedTables(app.storage);
  await app.readFile(BACKUP_V1_TEXT);
  expect(app.importStore.getState().summary).toEqual({
    exportDate: '2027-01-10',
    sessionCount: 3,
    trialCount: 4,
    dayCount: 3,
    medalCount: 1,
    dateRange: { firstDate: '2026-12-31', lastDate: '2027-01-02' },
  });
  expect(readSortedTables(app.storage)).toEqual(tablesBefore);
});

test('a cancelled picker does nothing', async () => {
  const app = await launchSeededRuntime();
  await app.importStore.getState().startImport();
  expect([app.importStore.getState().phase, app.storage.writeCount]).toEqual([{ name: 'idle' }, 0]);
});

test('reading yields to the UI and reports the share of bytes read', async () => {
  const app = await startSlowImport();
  await app.runTimeSlices(2);
  expect(app.importStore.getState().phase).toEqual({
    name: 'reading',
    fraction: 65_536 / LARGE_BACKUP.length,
  });
});

test('cancelling a read removes the trials already written', async () => {
  const app = await startSlowImport();
  await app.runTimeSlices(40);
  expect(listGenerations(app.storage)).toEqual(['1', '2']);
  app.importStore.getState().resetImport();
  await app.runTimeSlices(1);
  expect(listGenerations(app.storage)).toEqual(['1']);
  expect(app.importStore.getState().phase).toEqual({ name: 'idle' });
});

test.each(['replace', 'merge'] as const)(
  'cancelling a %s in progress changes nothing',
  async (mode) => {
    const app = await launchSeededRuntime();
    const valuesBefore = new Map(app.storage.values);
    await app.readFile(BACKUP_V1_TEXT);
    void app.importStore.getState().commitImport(mode);
    app.importStore.getState().resetImport();
    await waitUntilIdle();
    expect(app.storage.values).toEqual(valuesBefore);
  },
);

test.each([
  ['valid', BACKUP_V1_TEXT],
  ['refused', '{'],
])("the picker's copy of a %s file is removed", async (_kind, text) => {
  const app = await launchSeededRuntime();
  await app.readFile(text);
  expect(app.files.pickerCopyCount).toBe(0);
});

test('Replace keeps the accepted disclaimer when the file has none', async () => {
  const app = await launchSeededRuntime();
  await app.importFile(editBackup(({ settings }) => (settings.disclaimerAcceptedAt = null)));
  expect(readSortedTables(app.storage).settings!.disclaimerAcceptedAt).toBe(
    '2022-01-01T08:00:00.000+08:00',
  );
});

test('a session saved after Replace joins the imported sessions of its month', async () => {
  const app = await launchSeededRuntime();
  await app.importFile(BACKUP_V1_TEXT);
  app.dataStore.getState().saveSession(buildSession(), []);
  await waitUntilIdle();
  expect(readSortedTables(app.storage).sessions).toHaveLength(4);
});

test('Merge stores an unsaved session with its trials', async () => {
  const app = await launchWithUnsavedSession();
  await app.importFile(BACKUP_V1_TEXT, 'merge');
  const { sessions, trials } = readSortedTables(app.storage);
  expect([sessions.length, trials.length, app.dataStore.getState().hasSaveFailed]).toEqual([
    5,
    9,
    false,
  ]);
});

test('Replace discards an unsaved session, and no retry brings it back', async () => {
  const app = await launchWithUnsavedSession();
  await app.importFile(BACKUP_V1_TEXT);
  await app.dataStore.getState().flushChanges();
  expect([...app.storage.values].join()).not.toContain('unsaved');
});

test('Delete all discards an unsaved session, and leaves only the manifest', async () => {
  const app = await launchWithUnsavedSession();
  await app.dataStore.getState().deleteAllData();
  await app.dataStore.getState().flushChanges();
  await waitUntilIdle();
  expect([...app.storage.values.keys()]).toEqual(['clearmere:manifest']);
});

test('Delete all works when storage is full', async () => {
  const app = await launchSeededRuntime();
  app.storage.capacityBytes = [...app.storage.values.values()].join('').length;
  await app.dataStore.getState().deleteAllData();
  expect(readSortedTables(app.storage).sessions).toEqual([]);
});

describe('the launch cleanup', () => {
  async function launchWithStaleKey(changes: Record<string, string> = {}) {
    const storage = (await launchSeededRuntime()).storage.clone();
    const values = { 'clearmere:7:trials:stale': '[]', ...changes };
    Object.entries(values).forEach(([key, value]) => storage.values.set(key, value));
    return launchRuntime({ storage });
  }

  test('removes another generation only after the launch has finished', async () => {
    const app = await launchWithStaleKey();
    expect(listGenerations(app.storage)).toEqual(['1', '7']);
    app.clock.advance(3000);
    await waitUntilIdle();
    expect(listGenerations(app.storage)).toEqual(['1']);
  });

  test('removes nothing after a failed load', async () => {
    const app = await launchWithStaleKey({ 'clearmere:1:dayLogs': '{' });
    app.clock.advance(3000);
    await waitUntilIdle();
    expect(listGenerations(app.storage)).toEqual(['1', '7']);
  });

  test('keeps the draft of an import in preview', async () => {
    const app = await launchWithStaleKey();
    await app.readFile(BACKUP_V1_TEXT);
    app.clock.advance(3000);
    await waitUntilIdle();
    expect(listGenerations(app.storage)).toEqual(['1', '8']);
  });

  test('removes the files that are a day old', async () => {
    const app = await launchSeededRuntime();
    app.clock.advance(3000);
    expect(app.files.cleanupCutoffsMs).toEqual([Date.parse('2027-01-09T09:00:03+08:00')]);
  });
});
