import { FakeClock } from '../fakes/clock';
import { BACKUP_V1_TEXT, editBackup } from '../fixtures';
import { buildSession, buildTrials } from '../support/records';
import { launchRuntime, launchSeededRuntime, readSortedTables } from './harness';

const BACKUP = JSON.parse(BACKUP_V1_TEXT);

async function importTables(text: string, clock = new FakeClock()) {
  const app = await launchSeededRuntime(undefined, { clock });
  expect(await app.importFile(text)).toMatchObject({ name: 'succeeded' });
  return readSortedTables(app.storage);
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte-order mark', `\uFEFF${BACKUP_V1_TEXT}`],
  ['CRLF line endings', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
  ['indentation', JSON.stringify(BACKUP, null, '\t')],
  ['surrounding blank lines', `\n\n${BACKUP_V1_TEXT}\n \n`],
  ['keys in reverse order, so trials before sessions', JSON.stringify(BACKUP, reverseKeys)],
  [
    'records in reverse order',
    editBackup(({ sessions, trials, dayLogs }) =>
      [sessions, trials, dayLogs].map((rows) => rows.reverse()),
    ),
  ],
  [
    'trials interleaved across sessions',
    editBackup(({ trials }) =>
      trials.sort((first: any, second: any) => first.index - second.index),
    ),
  ],
  [
    'an unknown top-level field',
    editBackup((backup) => (backup.notes = [{ sessions: [1] }, '备注'])),
  ],
  [
    'unknown fields in records',
    editBackup(({ settings, sessions, trials }) =>
      [settings, ...sessions, ...trials].forEach((row) => (row.extra = { tags: [1, 2] })),
    ),
  ],
  ['escaped characters', BACKUP_V1_TEXT.replaceAll('flanker', '\\u0066lanker')],
  ['integers written as decimals', BACKUP_V1_TEXT.replaceAll(':300,', ':3.0e2,')],
  ['timestamps without milliseconds', BACKUP_V1_TEXT.replaceAll('.000+', '+')],
  ['timestamps with microseconds', BACKUP_V1_TEXT.replaceAll('.000+', '.000000+')],
  [
    'day logs that contradict the sessions',
    editBackup(({ dayLogs }) => Object.assign(dayLogs[1], { minutes: 99, goalMet: true })),
  ],
])('a backup with %s imports like the clean file', async (_form, text) => {
  expect(await importTables(text)).toEqual(await importTables(BACKUP_V1_TEXT));
});

test('a session without a variant imports', async () => {
  const { sessions } = await importTables(
    editBackup((backup) => delete backup.sessions[1].variant),
  );
  expect(sessions.map((session) => session.variant)).toEqual([undefined, undefined, undefined]);
});

test('a Z timestamp is converted to the offset of the device', async () => {
  const text = editBackup(({ sessions, settings, medalAwards }) => {
    sessions[0].startedAt = '2026-12-31T02:30:00Z';
    sessions[0].endedAt = medalAwards[0].earnedAt = '2026-12-31T02:35:00Z';
    settings.disclaimerAcceptedAt = '2026-07-01T12:00:00.5Z';
  });
  const tables = await importTables(text, new FakeClock(undefined, 'America/New_York'));
  expect([
    tables.sessions[0]!.startedAt,
    tables.sessions[0]!.endedAt,
    tables.medalAwards[0]!.earnedAt,
    tables.settings!.disclaimerAcceptedAt,
  ]).toEqual([
    '2026-12-30T21:30:00.000-05:00',
    '2026-12-30T21:35:00.000-05:00',
    '2026-12-30T21:35:00.000-05:00',
    '2026-07-01T08:00:00.500-04:00',
  ]);
});

test.each(['running', 'paused'])('a %s session becomes abandoned', async (status) => {
  const text = editBackup(({ sessions }) => Object.assign(sessions[2], { status, endedAt: null }));
  expect((await importTables(text)).sessions[2]).toMatchObject({
    status: 'abandoned',
    endedAt: '2027-01-02T09:01:30.000-05:00',
  });
});

test('reminders that are on without a time are stored as off, with the default time', async () => {
  const text = editBackup(({ settings }) =>
    Object.assign(settings, { remindersOn: true, reminderTimes: [] }),
  );
  const app = await launchSeededRuntime();
  app.reminders.permission = 'granted';
  await app.importFile(text);
  expect(readSortedTables(app.storage).settings).toMatchObject({
    remindersOn: false,
    reminderTimes: ['20:00'],
  });
});

test('a repeated reminder time is stored once', async () => {
  const text = editBackup(({ settings }) => (settings.reminderTimes = ['08:00', '08:00']));
  expect((await importTables(text)).settings!.reminderTimes).toEqual(['08:00']);
});

test.each(['settings', '../manifest', 'clearmere:manifest', 'sessions:2026-12', '__proto__'])(
  'the session id %s overwrites no other document',
  async (id) => {
    const text = BACKUP_V1_TEXT.replaceAll(BACKUP.sessions[0].id, id);
    const app = await launchSeededRuntime();
    await app.importFile(text);
    const relaunched = await launchRuntime({ storage: app.storage.clone() });
    expect(JSON.parse(await relaunched.exportText())).toEqual(JSON.parse(text));
  },
);

test('trials interleaved over several megabytes are regrouped in index order', async () => {
  const sessions = ['a', 'b', 'c'].map((id) => buildSession({ id }));
  const trials = sessions.flatMap((session) => buildTrials(session, 5000));
  const text = editBackup((backup) => {
    backup.sessions = sessions;
    backup.trials = [...trials].sort((first, second) => second.index - first.index);
  });
  expect((await importTables(text)).trials).toEqual(trials);
});

test('Chinese text that spans chunk boundaries imports intact', async () => {
  const stimulus = '红色'.repeat(20_000);
  const { trials } = await importTables(
    editBackup((backup) => (backup.trials[0].stimulus = stimulus)),
  );
  expect(trials[0]!.stimulus).toBe(stimulus);
});
