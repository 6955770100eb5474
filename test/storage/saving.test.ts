import { Database } from '@/data/database';
import { listDates } from '@/domain/calendar';
import { createDataStore } from '@/state/dataStore';

import { createFakeServices } from '../fakes';
import { FakeStorage } from '../fakes/storage';
import { buildGoalSession, buildSession, buildTrials } from '../support/records';
import { createSeededStorage, readStoredTables } from '../support/storage';

const waitForWrites = () => new Promise((resolve) => setImmediate(resolve));

async function openStore(storage: FakeStorage) {
  const store = createDataStore(createFakeServices({ storage }), new Database(storage));
  await store.getState().loadData();
  await waitForWrites();
  return store;
}

const EARLIER_SESSIONS = ['2026-12-31', '2027-01-08', '2027-01-09'].map((date) =>
  buildGoalSession(date),
);
const NEW_SESSION = buildGoalSession('2027-01-10');
const NEW_TRIALS = buildTrials(NEW_SESSION, 5);

test('a save writes trials, then the session, then the derived tables', async () => {
  const storage = new FakeStorage();
  (await openStore(storage)).getState().saveSession(NEW_SESSION, NEW_TRIALS);
  await waitForWrites();
  expect([...storage.values.keys()]).toEqual([
    'clearmere:manifest',
    `clearmere:1:trials:${NEW_SESSION.id}`,
    'clearmere:1:sessions:2027-01',
    'clearmere:1:dayLogs',
    'clearmere:1:medalAwards',
  ]);
});

test('launch reads no trials', async () => {
  const storage = createSeededStorage({
    sessions: EARLIER_SESSIONS,
    createTrials: (session) => buildTrials(session, 5),
  });
  await openStore(storage);
  expect(storage.readKeys.filter((key) => key.includes('trials'))).toEqual([]);
});

test('launch leaves consistent data unchanged', async () => {
  const storage = createSeededStorage({ sessions: EARLIER_SESSIONS });
  await openStore(storage);
  expect(storage.writeCount).toBe(0);
});

test.each(['running', 'paused'] as const)(
  'launch stores a %s session as abandoned',
  async (status) => {
    const storage = createSeededStorage({ sessions: [buildSession({ status, endedAt: null })] });
    await openStore(storage);
    expect(readStoredTables(storage).sessions).toMatchObject([{ status: 'abandoned' }]);
  },
);

describe.each([
  { writeNumber: 1, expectedMinutes: [10, 10, 10], expectedMedalIds: ['sessions-1'] },
  { writeNumber: 2, expectedMinutes: [10, 10, 10], expectedMedalIds: ['sessions-1'] },
  {
    writeNumber: 3,
    expectedMinutes: [10, 10, 10, 10],
    expectedMedalIds: ['sessions-1', 'streak-3'],
  },
  {
    writeNumber: 4,
    expectedMinutes: [10, 10, 10, 10],
    expectedMedalIds: ['sessions-1', 'streak-3'],
  },
])(
  'relaunch after a kill at write $writeNumber of a save',
  ({ writeNumber, expectedMinutes, expectedMedalIds }) => {
    async function relaunchAfterKill() {
      const storage = createSeededStorage({ sessions: EARLIER_SESSIONS });
      const store = await openStore(storage);
      storage.stopAtWrite(writeNumber);
      store.getState().saveSession(NEW_SESSION, NEW_TRIALS);
      await waitForWrites();
      return (await openStore(storage.clone())).getState().history;
    }

    test('keeps every earlier session', async () => {
      expect((await relaunchAfterKill()).sessions.slice(0, 3)).toEqual(EARLIER_SESSIONS);
    });

    test('has the minutes of the sessions that it holds', async () => {
      expect((await relaunchAfterKill()).dayLogs.map((log) => log.minutes)).toEqual(
        expectedMinutes,
      );
    });

    test('has the medals of the sessions that it holds', async () => {
      expect((await relaunchAfterKill()).medalAwards.map((award) => award.medalId)).toEqual(
        expectedMedalIds,
      );
    });
  },
);

test.each([1, 2, 3, 4, 5])(
  'a failure at write %i of a first save is completed by the next flush',
  async (writeNumber) => {
    const storage = new FakeStorage();
    const store = await openStore(storage);
    storage.failAtWrite(writeNumber);
    store.getState().saveSession(NEW_SESSION, NEW_TRIALS);
    await store.getState().flushChanges();
    expect(readStoredTables(storage)).toMatchObject({
      sessions: [NEW_SESSION],
      trials: NEW_TRIALS,
      dayLogs: [{ minutes: 10 }],
      medalAwards: [{ medalId: 'sessions-1' }],
    });
  },
);

test('a full disk sets hasSaveFailed and keeps the session in memory', async () => {
  const storage = createSeededStorage();
  storage.capacityBytes = 0;
  const store = await openStore(storage);
  store.getState().saveSession(NEW_SESSION, NEW_TRIALS);
  await waitForWrites();
  expect(store.getState()).toMatchObject({
    hasSaveFailed: true,
    history: { sessions: [NEW_SESSION] },
  });
});

test('slow storage ends with the newest checkpoint', async () => {
  const storage = createSeededStorage();
  const store = await openStore(storage);
  storage.latencyMs = 2;
  store
    .getState()
    .saveSession({ ...NEW_SESSION, status: 'running', endedAt: null }, NEW_TRIALS.slice(0, 2));
  await waitForWrites();
  store.getState().saveSession(NEW_SESSION, NEW_TRIALS);
  await store.getState().flushChanges();
  expect(readStoredTables(storage)).toMatchObject({ sessions: [NEW_SESSION], trials: NEW_TRIALS });
});

test('a record that fails validation is not written', async () => {
  const storage = createSeededStorage();
  (await openStore(storage)).getState().saveSession(buildSession({ accuracy: NaN }), []);
  await waitForWrites();
  expect(readStoredTables(storage).sessions).toEqual([]);
});

test('a year of daily training is written and read back within the Android limits', async () => {
  const storage = new FakeStorage();
  const store = await openStore(storage);
  for (const date of listDates('2026-01-01', 365)) {
    const session = buildGoalSession(date);
    store.getState().saveSession(session, buildTrials(session, 300));
    await store.getState().flushChanges();
  }
  await storage.getValues([...storage.values.keys()]);
  expect(store.getState().hasSaveFailed).toBe(false);
  expect((await openStore(storage.clone())).getState().history.sessions).toHaveLength(365);
});

describe.each([
  ['a truncated sessions document', 'clearmere:1:sessions:2027-01', '[{"id":'],
  ['a sessions document of the wrong shape', 'clearmere:1:sessions:2027-01', '[null]'],
  ['invalid settings', 'clearmere:1:settings', '{"language":"fr"}'],
  ['an unparsable manifest', 'clearmere:manifest', '{'],
  ['a manifest of a later format', 'clearmere:manifest', '{"formatVersion":2,"generation":1}'],
  ['a missing manifest', 'clearmere:manifest', null],
])('launch with %s', (_name, key, value) => {
  function createDamagedStorage() {
    const storage = createSeededStorage({ sessions: EARLIER_SESSIONS });
    if (value === null) storage.values.delete(key);
    else storage.values.set(key, value);
    return storage;
  }

  test('is unreadable', async () => {
    expect((await openStore(createDamagedStorage())).getState().status).toBe('unreadable');
  });

  test('overwrites nothing, even after a change', async () => {
    const storage = createDamagedStorage();
    (await openStore(storage)).getState().updateSettings({ language: 'zh' });
    await waitForWrites();
    expect(storage.writeCount).toBe(0);
  });
});
