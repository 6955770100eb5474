import { screen } from '@testing-library/react-native';

import { readSortedTables } from '../backup/harness';
import { chooseFile, deleteAllData, waitForSheet } from '../backup/screenSteps';
import { editBackup } from '../fixtures';
import { launchSeededApp, pressControl } from '../support/app';
import { buildGoalSession, buildTrials } from '../support/records';

const CONTENTS = {
  sessions: ['2027-01-08', '2027-01-09', '2027-01-10'].map((date) => buildGoalSession(date)),
  createTrials: (session: Parameters<typeof buildTrials>[0]) => buildTrials(session, 5),
};

test('acceptance check 8: Export, Delete all and Replace restore the sessions, streak and medals', async () => {
  const services = await launchSeededApp('/settings', CONTENTS);
  const tablesBefore = readSortedTables(services.storage);
  await pressControl('export-button');

  await deleteAllData();
  await pressControl('agree-button');
  while (screen.queryByTestId('continue-button')) await pressControl('continue-button');
  expect(screen.getByTestId('streak-count')).toHaveTextContent('0-day streak');

  await pressControl('settings-button');
  await chooseFile(services, services.files.sharedFiles[0]!.text);
  await pressControl('replace-button');
  await waitForSheet();
  expect(screen.getByTestId('import-success')).toHaveTextContent(/the 3 sessions in the file/);

  await pressControl('back-button');
  expect(screen.getByTestId('streak-count')).toHaveTextContent('3-day streak');
  const tables = readSortedTables(services.storage);
  expect(tables.medalAwards.map((award) => award.medalId)).toEqual(['sessions-1', 'streak-3']);
  expect(tables).toEqual(tablesBefore);
});

test('acceptance check 9: a file with schemaVersion 2 shows an error and changes no data', async () => {
  const services = await launchSeededApp('/settings', CONTENTS);
  const valuesBefore = new Map(services.storage.values);
  await chooseFile(
    services,
    editBackup((backup) => (backup.schemaVersion = 2)),
  );
  expect(screen.getByTestId('import-error')).toHaveTextContent(
    /newer Clearmere \(schemaVersion 2\)/,
  );
  expect(screen.queryByTestId('replace-button')).toBeNull();
  expect(services.storage.values).toEqual(valuesBefore);
});
