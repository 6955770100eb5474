import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { listGenerations, LOCAL_CONTENTS, readSortedTables } from '../backup/harness';
import { chooseFile, deleteAllData, waitForSheet } from '../backup/screenSteps';
import { createFakeServices } from '../fakes';
import { FakeStorage } from '../fakes/storage';
import { BACKUP_V1_TEXT, editBackup, readStorageV1 } from '../fixtures';
import { advanceClock, launchApp, launchSeededApp, pressControl } from '../support/app';

const launchSettings = () => launchSeededApp('/settings', LOCAL_CONTENTS);
const countSessions = (storage: FakeStorage) => readSortedTables(storage).sessions.length;

describe('Export', () => {
  test('the row opens the share sheet at once', async () => {
    const { files } = await launchSettings();
    await pressControl('export-button');
    expect(JSON.parse(files.sharedFiles[0]!.text).sessions).toMatchObject([{ id: 'local' }]);
  });

  test('a failed file write is shown', async () => {
    const { files } = await launchSettings();
    files.isFailingWrites = true;
    await pressControl('export-button');
    expect(screen.getByText('Could not export')).toBeOnTheScreen();
  });

  test('an unreadable trials document is reported', async () => {
    const { storage } = await launchSettings();
    storage.values.set('clearmere:1:trials:local', '[{');
    await pressControl('export-button');
    expect(screen.getByText(/^1 part of your data could not be read/)).toBeOnTheScreen();
  });
});

describe('Import', () => {
  test('the preview shows the date range and the counts', async () => {
    await chooseFile(await launchSettings(), BACKUP_V1_TEXT);
    expect(screen.getByTestId('backup-summary')).toHaveTextContent(
      /^Dec 31, 2026 – Jan 2, 2027.*3Sessions4Trials3Days1Medal$/,
    );
  });

  test('Merge closes the sheet and says how many sessions it added', async () => {
    await chooseFile(await launchSettings(), BACKUP_V1_TEXT);
    await pressControl('merge-button');
    await waitForSheet();
    expect(screen.getByTestId('import-success')).toHaveTextContent(/3 sessions were added/);
    expect(screen.queryByTestId('backup-summary')).toBeNull();
  });

  test("Replace applies the file's language at once", async () => {
    await chooseFile(
      await launchSettings(),
      editBackup(({ settings }) => (settings.language = 'zh')),
    );
    await pressControl('replace-button');
    expect(screen.getByTestId('import-success')).toHaveTextContent(/备份已恢复/);
  });

  test('"Export first" shares the current data and keeps the preview open', async () => {
    const services = await launchSettings();
    await chooseFile(services, BACKUP_V1_TEXT);
    await pressControl('export-first-button');
    expect(JSON.parse(services.files.sharedFiles[0]!.text).sessions).toMatchObject([
      { id: 'local' },
    ]);
    expect(screen.getByTestId('replace-button')).toBeEnabled();
  });

  test('Replace and Merge are disabled while "Export first" runs', async () => {
    const services = await launchSettings();
    await chooseFile(services, BACKUP_V1_TEXT);
    services.storage.latencyMs = 1000;
    await pressControl('export-first-button');
    expect(screen.getByTestId('replace-button')).toBeDisabled();
    expect(screen.getByTestId('merge-button')).toBeDisabled();
  });

  test('closing the preview discards the file', async () => {
    const services = await launchSettings();
    await chooseFile(services, BACKUP_V1_TEXT);
    await pressControl('sheet-close-button');
    expect(listGenerations(services.storage)).toEqual(['1']);
  });

  test('a refusal names the field and the value in Chinese', async () => {
    const services = await launchSeededApp('/settings', { settings: { language: 'zh' } });
    await chooseFile(
      services,
      editBackup(({ sessions }) => (sessions[0].level = 11)),
    );
    expect(screen.getByText('文件中 sessions[0].level 超出范围或格式不对：11。')).toBeOnTheScreen();
  });

  async function startSlowImport() {
    const services = await launchSettings();
    services.files.onRead = () => services.clock.block(40);
    await chooseFile(services, BACKUP_V1_TEXT.padEnd(130_000));
    return services;
  }

  test('a long read shows its progress', async () => {
    await startSlowImport();
    expect(
      screen.getByRole('progressbar', { name: 'Checking the file…' }),
    ).toHaveAccessibilityValue({ now: 25 });
  });

  test.each(['cancel-import-button', 'back-button'])('%s stops a long read', async (testID) => {
    const services = await startSlowImport();
    await pressControl(testID);
    await advanceClock(services, 0);
    expect(services.files.pickerCopyCount).toBe(0);
    expect(screen.queryByTestId('replace-button')).toBeNull();
  });
});

describe('Delete all', () => {
  test.each(['', 'delete', 'DELET'])('the button stays disabled for "%s"', async (text) => {
    await launchSettings();
    await pressControl('delete-all-button');
    fireEvent.changeText(screen.getByTestId('delete-input'), text);
    expect(screen.getByTestId('confirm-delete-button')).toBeDisabled();
  });

  test('closing the sheet after typing DELETE deletes nothing', async () => {
    const { storage } = await launchSettings();
    await pressControl('delete-all-button');
    fireEvent.changeText(screen.getByTestId('delete-input'), 'DELETE');
    await pressControl('sheet-close-button');
    await waitForSheet();
    expect(countSessions(storage)).toBe(1);
  });

  test('with the keyboard open, the sheet shrinks to the field and the button', async () => {
    await launchSettings();
    await pressControl('delete-all-button');
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));
    expect(screen.queryByTestId('export-first-button')).toBeNull();
    expect(screen.getByLabelText('Type DELETE to confirm')).toBeOnTheScreen();
  });

  test('the sheet offers an export first', async () => {
    const { files } = await launchSettings();
    await pressControl('delete-all-button');
    await pressControl('export-first-button');
    expect(files.sharedFiles).toHaveLength(1);
  });

  test('it returns to first launch with storage empty', async () => {
    const { storage } = await launchSettings();
    await deleteAllData();
    expect(screen.getByTestId('agree-button')).toBeOnTheScreen();
    expect([...storage.values.keys()]).toEqual(['clearmere:manifest']);
  });

  test('it cancels the reminders', async () => {
    const { reminders } = createFakeServices();
    reminders.permission = 'granted';
    await launchSeededApp('/settings', { settings: { remindersOn: true } }, { reminders });
    expect(reminders.schedule.epochsMs).toHaveLength(60);
    await deleteAllData();
    expect(reminders.schedule.epochsMs).toEqual([]);
  });

  test('a failure is shown and keeps the data', async () => {
    const { storage } = await launchSettings();
    storage.isFailingWrites = true;
    await deleteAllData();
    expect(screen.getByText('Could not delete')).toBeOnTheScreen();
    expect(countSessions(storage)).toBe(1);
  });
});

describe('first launch', () => {
  async function launchAndAgree() {
    const services = await launchApp(createFakeServices());
    await pressControl('agree-button');
    return services;
  }

  test('a restore after Agree opens Home with the data', async () => {
    const services = await launchAndAgree();
    await chooseFile(services, BACKUP_V1_TEXT);
    await pressControl('replace-button');
    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
    expect(countSessions(services.storage)).toBe(3);
  });

  test('a file without an accepted disclaimer still finishes first launch', async () => {
    const services = await launchAndAgree();
    await chooseFile(
      services,
      editBackup(({ settings }) => (settings.disclaimerAcceptedAt = null)),
    );
    await pressControl('replace-button');
    expect(readSortedTables(services.storage).settings!.disclaimerAcceptedAt).toBe(
      '2027-01-10T09:00:00.000+08:00',
    );
  });

  test('Cancel after a refused file returns to the setup step', async () => {
    await chooseFile(await launchAndAgree(), 'hello');
    expect(screen.getByTestId('import-error')).toHaveTextContent(/not valid JSON/);
    await pressControl('cancel-import-button');
    expect(screen.getByTestId('language-step')).toBeOnTheScreen();
  });
});

describe('the recovery screen', () => {
  function launchRecovery() {
    const values = readStorageV1().set('clearmere:3:sessions:2026-12', '[{"id"');
    return launchApp(createFakeServices({ storage: new FakeStorage(values) }));
  }

  test('Export shares what is readable and writes nothing', async () => {
    const { files, storage } = await launchRecovery();
    await pressControl('export-button');
    expect(JSON.parse(files.sharedFiles[0]!.text).sessions).toHaveLength(2);
    expect(screen.getByText('Partial export')).toBeOnTheScreen();
    expect(storage.writeCount).toBe(0);
  });

  test("the preview of a file does not show an earlier export's warning", async () => {
    const services = await launchRecovery();
    await pressControl('export-button');
    await chooseFile(services, BACKUP_V1_TEXT);
    expect(screen.queryByText('Partial export')).toBeNull();
  });

  test('a restore opens Home with the data', async () => {
    const services = await launchRecovery();
    await chooseFile(services, BACKUP_V1_TEXT);
    await pressControl('replace-button');
    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
    expect(countSessions(services.storage)).toBe(3);
  });

  test('a cancelled restore leaves the unreadable data as it was', async () => {
    const services = await launchRecovery();
    const valuesBefore = new Map(services.storage.values);
    await chooseFile(services, BACKUP_V1_TEXT);
    await pressControl('cancel-import-button');
    expect(screen.getByTestId('recovery-screen')).toBeOnTheScreen();
    expect(services.storage.values).toEqual(valuesBefore);
  });

  test('Delete all opens first launch', async () => {
    await launchRecovery();
    await deleteAllData();
    expect(screen.getByTestId('agree-button')).toBeOnTheScreen();
  });
});
