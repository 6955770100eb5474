import { FakeStorage } from '../fakes/storage';
import { BACKUP_V1_TEXT, readStorageV1 } from '../fixtures';
import { launchRuntime, readSortedTables } from './harness';

const { schemaVersion, exportedAt, ...tables } = JSON.parse(BACKUP_V1_TEXT);

test('the version 1 backup imports with every record', async () => {
  const app = await launchRuntime();
  await app.importFile(BACKUP_V1_TEXT);
  expect(readSortedTables(app.storage)).toEqual(tables);
});

test('the version 1 storage dump opens with its settings and history', async () => {
  const app = await launchRuntime({ storage: new FakeStorage(readStorageV1()) });
  const { settings, sessions, dayLogs, medalAwards } = tables;
  expect(app.dataStore.getState()).toMatchObject({
    status: 'ready',
    settings,
    history: { sessions, dayLogs, medalAwards },
  });
});

test('the version 1 storage dump exports as the version 1 backup', async () => {
  const app = await launchRuntime({ storage: new FakeStorage(readStorageV1()) });
  expect(JSON.parse(await app.exportText())).toEqual({ schemaVersion, exportedAt, ...tables });
});
