import { FakeStorage } from '../fakes/storage';
import { BACKUP_V1_TEXT, readStorageV1 } from '../fixtures';
import { buildSession, buildTrials } from '../support/records';
import { launchRuntime, launchSeededRuntime, waitUntilIdle } from './harness';

const TRIALS_KEY = 'clearmere:3:trials:00000000-0000-4000-8000-000000000001';
const JANUARY_KEY = 'clearmere:3:sessions:2027-01';

function launchDamagedRuntime(key: string, damageText: (text: string) => string) {
  const values = readStorageV1();
  values.set(key, damageText(values.get(key) ?? ''));
  return launchRuntime({ storage: new FakeStorage(values) });
}

function countRecords(text: string) {
  const { sessions, trials } = JSON.parse(text);
  return { sessionCount: sessions.length, trialCount: trials.length };
}

test('the export is named after its local time', async () => {
  const app = await launchSeededRuntime();
  await app.exportText();
  expect([...app.files.exportedFiles.keys()]).toEqual(['clearmere-backup-2027-01-10-090000.json']);
});

test('the export of an app without sessions imports', async () => {
  const app = await launchSeededRuntime({});
  expect(await app.importFile(await app.exportText())).toMatchObject({ name: 'succeeded' });
});

test('an export larger than the write buffer has every trial', async () => {
  const sessions = [buildSession(), buildSession(), buildSession()];
  const app = await launchSeededRuntime({
    sessions,
    createTrials: (row) => buildTrials(row, 3000),
  });
  expect(countRecords(await app.exportText())).toEqual({ sessionCount: 3, trialCount: 9000 });
});

test.each([
  ['writes fail', { isFailingWrites: true }],
  ['storage is full', { capacityBytes: 0 }],
])('Export includes the unsaved session while %s', async (_condition, fault) => {
  const app = await launchSeededRuntime();
  const session = buildSession();
  Object.assign(app.storage, fault);
  app.dataStore.getState().saveSession(session, buildTrials(session, 3));
  await waitUntilIdle();
  expect(countRecords(await app.exportText())).toEqual({ sessionCount: 2, trialCount: 5 });
});

test('Export omits a trials document that has no session', async () => {
  const orphans = JSON.stringify(buildTrials(buildSession({ id: 'orphan' }), 2));
  const app = await launchDamagedRuntime('clearmere:3:trials:orphan', () => orphans);
  expect(countRecords(await app.exportText())).toEqual({ sessionCount: 3, trialCount: 4 });
});

test.each<[string, string, (text: string) => string, number, number]>([
  ['a truncated trials document', TRIALS_KEY, (text) => text.slice(0, 50), 3, 2],
  ['a trials document over 2 MB', TRIALS_KEY, (text) => text.padEnd(3_000_000), 3, 2],
  ['a trial of the wrong type', TRIALS_KEY, (text) => text.replace('512', '"512"'), 3, 2],
  ['a duplicate trial id', TRIALS_KEY, (text) => text.replace('0012', '0011'), 3, 2],
  ['a trial of another session', TRIALS_KEY, (text) => text.replace('0001"', '0009"'), 3, 2],
  ['a session at level 0', JANUARY_KEY, (text) => text.replace('"level":2', '"level":0'), 2, 2],
  ['a truncated month', JANUARY_KEY, (text) => text.slice(0, 50), 1, 2],
  ['a month with one null record', JANUARY_KEY, (text) => text.replace('[', '[null,'), 3, 4],
  ['unparsable settings', 'clearmere:3:settings', () => '{', 3, 4],
])(
  'with %s, Export reports one omission and the rest imports',
  async (_damage, key, damageText, sessionCount, trialCount) => {
    const app = await launchDamagedRuntime(key, damageText);
    const target = await launchRuntime();
    await target.readFile(await app.exportText());
    expect(app.exportStore.getState().phase).toEqual({ name: 'incomplete', omittedCount: 1 });
    expect(target.importStore.getState().summary).toMatchObject({ sessionCount, trialCount });
  },
);

test('without a readable manifest, Export takes the complete generation over a later draft', async () => {
  const app = await launchDamagedRuntime('clearmere:manifest', () => '{');
  app.storage.values.set('clearmere:4:sessions:2027-01', '[]');
  expect(JSON.parse(await app.exportText())).toEqual(JSON.parse(BACKUP_V1_TEXT));
});

test('a failed file write is reported, and the partial file is removed unshared', async () => {
  const { files, exportStore } = await launchSeededRuntime();
  files.isFailingWrites = true;
  await exportStore.getState().startExport('Backup');
  expect(exportStore.getState().phase).toEqual({ name: 'failed' });
  expect([files.exportedFiles.size, files.sharedFiles.length]).toEqual([0, 0]);
});

test('an aborted export opens no share sheet', async () => {
  const { files, exportStore } = await launchSeededRuntime();
  void exportStore.getState().startExport('Backup');
  exportStore.getState().resetExport();
  await waitUntilIdle();
  expect([exportStore.getState().phase, files.sharedFiles]).toEqual([{ name: 'idle' }, []]);
});

test('a slow export yields to the UI with its progress', async () => {
  const { clock, exportStore } = await launchSeededRuntime();
  void exportStore.getState().startExport('Backup');
  clock.block(40);
  await waitUntilIdle();
  expect(exportStore.getState().phase).toEqual({ name: 'running', fraction: 0.05 });
});
