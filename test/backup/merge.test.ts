import type { DumpContents } from '../../dev/storageDump';
import { BACKUP_V1_TEXT } from '../fixtures';
import { buildGoalSession, buildSession, buildTrials } from '../support/records';
import { launchSeededRuntime, LOCAL_SESSION, readSortedTables } from './harness';

async function mergePhones(local: DumpContents, other: DumpContents) {
  const text = await (await launchSeededRuntime(other)).exportText();
  const app = await launchSeededRuntime(local);
  await app.importFile(text, 'merge');
  return readSortedTables(app.storage);
}

function createDay(activeMin: number, dailyGoalMin: number): DumpContents {
  return { settings: { dailyGoalMin }, sessions: [buildSession({ activeSec: activeMin * 60 })] };
}

test('Merge keeps the local settings', async () => {
  const { settings } = await mergePhones(
    { settings: { volume: 0.2 } },
    { settings: { volume: 0.9 } },
  );
  expect(settings!.volume).toBe(0.2);
});

test('Merge keeps the local session and its trials on an equal id', async () => {
  const { sessions, trials } = await mergePhones(
    { sessions: [{ ...LOCAL_SESSION, level: 2 }], createTrials: (row) => buildTrials(row, 2) },
    { sessions: [{ ...LOCAL_SESSION, level: 7 }], createTrials: (row) => buildTrials(row, 5) },
  );
  expect([sessions.map((session) => session.level), trials.length]).toEqual([[2], 2]);
});

test('Merge keeps the local award of a medal', async () => {
  const { medalAwards } = await mergePhones(
    { sessions: [LOCAL_SESSION] },
    { sessions: [buildGoalSession('2026-05-01')] },
  );
  expect(medalAwards).toEqual([
    { medalId: 'sessions-1', earnedAt: '2027-01-09T08:10:00.000+08:00', sessionId: 'local' },
  ]);
});

test('two phones with 6 minutes each on one day merge to 12', async () => {
  const { dayLogs } = await mergePhones(createDay(6, 10), createDay(6, 10));
  expect(dayLogs).toEqual([{ date: '2027-01-10', minutes: 12, goalMin: 10, goalMet: true }]);
});

test.each([
  ['neither day was met', createDay(3, 20), createDay(3, 5), { goalMin: 20, goalMet: false }],
  ['both days were met', createDay(10, 10), createDay(5, 5), { goalMin: 10, goalMet: true }],
  ['only the local day was met', createDay(5, 5), createDay(3, 30), { goalMin: 5, goalMet: true }],
  ["only the file's day was met", createDay(3, 30), createDay(5, 5), { goalMin: 5, goalMet: true }],
  ['only the file has the day', {}, createDay(3, 30), { goalMin: 30, goalMet: false }],
])('Merge picks the goal of a day when %s', async (_condition, local, other, expectedLog) => {
  expect((await mergePhones(local, other)).dayLogs).toMatchObject([expectedLog]);
});

test('Merge awards a medal that only the union earns', async () => {
  const { medalAwards } = await mergePhones(
    { sessions: [buildGoalSession('2027-01-07'), buildGoalSession('2027-01-09')] },
    { sessions: [buildGoalSession('2027-01-08')] },
  );
  expect(medalAwards.map((award) => award.medalId)).toEqual(['sessions-1', 'streak-3']);
});

test('Merge reports the number of sessions that it added', async () => {
  const app = await launchSeededRuntime();
  expect(await app.importFile(BACKUP_V1_TEXT, 'merge')).toEqual({
    name: 'succeeded',
    mode: 'merge',
    sessionCount: 3,
  });
});

test('Merge is refused when local trials cannot be read', async () => {
  const app = await launchSeededRuntime();
  app.storage.values.set('clearmere:1:trials:local', ' '.repeat(3_000_000));
  expect(await app.importFile(BACKUP_V1_TEXT, 'merge')).toEqual({
    name: 'failed',
    problem: { code: 'unreadableLocalData' },
  });
});
