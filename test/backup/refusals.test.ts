import type { BackupProblem } from '@/data/backup/backupError';
import { createRange } from '@/domain/arrays';

import { BACKUP_V1_TEXT, editBackup } from '../fixtures';
import { buildSession, buildTrials } from '../support/records';
import { launchSeededRuntime } from './harness';

const SESSION_ID = '"00000000-0000-4000-8000-000000000001"';

const REFUSALS: [string, string | Uint8Array, BackupProblem][] = [
  ['no bytes', '', { code: 'emptyFile' }],
  ['only white space', ' \n', { code: 'emptyFile' }],
  ['plain text', 'date,minutes\n2027-01-10,5', { code: 'notJson' }],
  [
    'UTF-16 with a byte-order mark',
    Buffer.from(`\uFEFF${BACKUP_V1_TEXT}`, 'utf16le'),
    { code: 'notJson' },
  ],
  ['UTF-16 without a byte-order mark', Buffer.from(BACKUP_V1_TEXT, 'utf16le'), { code: 'notJson' }],
  [
    'a Latin-1 character',
    Buffer.from(BACKUP_V1_TEXT.replace('red:blue', 'rosé:blue'), 'latin1'),
    { code: 'notJson' },
  ],
  ['a trailing comma', BACKUP_V1_TEXT.replace('}]}', '},]}'), { code: 'notJson' }],
  ['a second document', BACKUP_V1_TEXT + BACKUP_V1_TEXT, { code: 'notJson' }],
  ['a cut inside a string', BACKUP_V1_TEXT.slice(0, 40), { code: 'truncated' }],
  ['no closing brace', BACKUP_V1_TEXT.trimEnd().slice(0, -1), { code: 'truncated' }],
  ['an array as its root', `[${BACKUP_V1_TEXT}]`, { code: 'missingVersion' }],
  ['a number as its root', '1', { code: 'missingVersion' }],
  [
    'no schemaVersion',
    editBackup((backup) => delete backup.schemaVersion),
    { code: 'missingVersion' },
  ],
  [
    'foreign sessions and no schemaVersion',
    '{"sessions":[{"user":1}]}',
    { code: 'missingVersion' },
  ],
  [
    'schemaVersion 2',
    editBackup((backup) => (backup.schemaVersion = 2)),
    { code: 'newerVersion', value: '2' },
  ],
  [
    'schemaVersion 2 after records of another shape',
    '{"sessions":[{"uid":1}],"schemaVersion":2}',
    { code: 'newerVersion' },
  ],
  [
    'schemaVersion 1 after an invalid record',
    '{"sessions":[7],"schemaVersion":1}',
    { code: 'wrongType', path: 'sessions[0]' },
  ],
  [
    'schemaVersion 0',
    editBackup((backup) => (backup.schemaVersion = 0)),
    { code: 'invalidValue', path: 'schemaVersion' },
  ],
  [
    'schemaVersion as a string',
    editBackup((backup) => (backup.schemaVersion = '1')),
    { code: 'wrongType', value: '"1"' },
  ],
  ['only schemaVersion', '{"schemaVersion": 1}', { code: 'missingField', path: 'sessions' }],
  [
    'no trials table',
    editBackup((backup) => delete backup.trials),
    { code: 'missingField', path: 'trials' },
  ],
  [
    'no settings',
    editBackup((backup) => delete backup.settings),
    { code: 'missingField', path: 'settings' },
  ],
  [
    'a table that is an object',
    editBackup((backup) => (backup.dayLogs = {})),
    { code: 'wrongType', path: 'dayLogs' },
  ],
  [
    'a table given twice',
    BACKUP_V1_TEXT.replace('{', '{"trials":[],'),
    { code: 'duplicateField', path: 'trials' },
  ],
  [
    'a session without a level',
    editBackup(({ sessions }) => delete sessions[1].level),
    { code: 'missingField', path: 'sessions[1].level' },
  ],
  [
    'a reaction time as a string',
    editBackup(({ trials }) => (trials[2].rtMs = '730')),
    { code: 'wrongType', path: 'trials[2].rtMs', value: '"730"' },
  ],
  [
    'level 11',
    editBackup(({ sessions }) => (sessions[0].level = 11)),
    { code: 'invalidValue', path: 'sessions[0].level', value: '11' },
  ],
  [
    'accuracy as a percentage',
    editBackup(({ sessions }) => (sessions[0].accuracy = 50)),
    { code: 'invalidValue', value: '50' },
  ],
  [
    'the reminder time 25:00',
    editBackup(({ settings }) => (settings.reminderTimes[1] = '25:00')),
    { code: 'invalidValue', path: 'settings.reminderTimes[1]' },
  ],
  [
    'the date 30 February',
    editBackup(({ dayLogs }) => (dayLogs[0].date = '2027-02-30')),
    { code: 'invalidValue', path: 'dayLogs[0].date' },
  ],
  [
    'a timestamp without an offset',
    editBackup(({ sessions }) => (sessions[0].startedAt = '2026-12-31T07:30:00')),
    { code: 'invalidValue', path: 'sessions[0].startedAt' },
  ],
  [
    'a timestamp in year 9999',
    editBackup(({ sessions }) => (sessions[0].endedAt = '9999-12-31T23:59:59Z')),
    { code: 'invalidValue', path: 'sessions[0].endedAt' },
  ],
  [
    'a NUL character in an id',
    editBackup(({ sessions }) => (sessions[1].id = 'a\0b')),
    { code: 'invalidValue', path: 'sessions[1].id' },
  ],
  [
    'a duplicate session id',
    editBackup(({ sessions }) => sessions.push(sessions[0])),
    { code: 'duplicateId', path: 'sessions', value: SESSION_ID },
  ],
  [
    'a duplicate trial id',
    editBackup(({ trials }) => trials.push(trials[0])),
    { code: 'duplicateId', path: 'trials' },
  ],
  [
    'a duplicate day',
    editBackup(({ dayLogs }) => dayLogs.push(dayLogs[0])),
    { code: 'duplicateId', value: '"2026-12-31"' },
  ],
  [
    'a duplicate medal',
    editBackup(({ medalAwards }) => medalAwards.push(medalAwards[0])),
    { code: 'duplicateId', value: '"sessions-1"' },
  ],
  [
    'an unknown drill',
    editBackup(({ sessions }) => (sessions[0].drillId = 'chess')),
    { code: 'unknownDrill', value: '"chess"' },
  ],
  [
    'an unknown medal',
    editBackup(({ medalAwards }) => (medalAwards[0].medalId = 'gold')),
    { code: 'unknownMedal', value: '"gold"' },
  ],
  [
    'a trial without its session',
    editBackup(({ sessions }) => sessions.shift()),
    { code: 'orphanTrial', value: SESSION_ID },
  ],
  [
    'a 3 MB value',
    editBackup((backup) => (backup.picture = 'A'.repeat(3_000_000))),
    { code: 'recordTooLarge' },
  ],
  [
    'over 2 MB of trials in one session',
    editBackup(({ sessions, trials }) => trials.push(...buildTrials(sessions[1], 12_000))),
    { code: 'documentTooLarge', path: 'trials:00000000-0000-4000-8000-000000000002' },
  ],
  [
    'trials that pass 2 MB in bytes but not in characters',
    editBackup(({ trials }) => (trials[0].stimulus = trials[1].stimulus = '红'.repeat(360_000))),
    { code: 'documentTooLarge' },
  ],
  [
    'over 2 MB of sessions in one month',
    editBackup(({ sessions }) => sessions.push(...createRange(8000).map(() => buildSession()))),
    { code: 'documentTooLarge', path: 'sessions:2027-01' },
  ],
];

test.each(REFUSALS)(
  'a file with %s is refused and changes nothing',
  async (_form, contents, problem) => {
    const app = await launchSeededRuntime();
    const valuesBefore = new Map(app.storage.values);
    expect(await app.importFile(contents)).toMatchObject({ name: 'failed', problem });
    expect(app.storage.values).toEqual(valuesBefore);
  },
);

test('a file over 1 GB is refused without being read', async () => {
  const app = await launchSeededRuntime();
  app.files.onRead = jest.fn();
  const phase = await app.readFile(BACKUP_V1_TEXT, 1024 ** 3 + 1);
  expect(phase).toEqual({ name: 'failed', problem: { code: 'fileTooLarge' } });
  expect(app.files.onRead).not.toHaveBeenCalled();
});

test('a file whose read fails is reported as unreadable', async () => {
  const app = await launchSeededRuntime();
  app.files.onRead = () => {
    throw new Error('input/output error');
  };
  expect(await app.readFile(BACKUP_V1_TEXT)).toMatchObject({ problem: { code: 'unreadableFile' } });
});

test('an import into full storage is refused and changes nothing', async () => {
  const app = await launchSeededRuntime();
  const valuesBefore = new Map(app.storage.values);
  app.storage.capacityBytes = [...valuesBefore.values()].join('').length + 1000;
  expect(await app.importFile(BACKUP_V1_TEXT)).toMatchObject({
    problem: { code: 'storageFailure' },
  });
  expect(app.storage.values).toEqual(valuesBefore);
});
