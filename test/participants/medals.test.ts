import { DRILLS } from '@/content/drills';
import { MEDALS } from '@/content/medals';
import { Database } from '@/data/database';
import { getItem } from '@/domain/arrays';
import { listDates } from '@/domain/calendar';
import { getCurrentLevel } from '@/domain/history';
import { createDataStore } from '@/state/dataStore';
import { createSessionRecorder } from '@/state/sessionRecorder';

import { createFakeServices } from '../fakes';
import { skilledParticipant } from './participants';
import { simulateRun } from './simulation';
import { SOLVERS } from './solvers';

const DAY_COUNT = 130;
const SESSIONS_PER_DAY = 5;
const PLANNED_SEC = 300;

test('a skilled participant earns each of the 30 medals once, through the engine and the store', async () => {
  const services = createFakeServices();
  const { clock } = services;
  const store = createDataStore(services, new Database(services.storage));
  await store.getState().loadData();

  let seed = 0;
  for (const date of listDates('2027-01-10', DAY_COUNT)) {
    clock.setWallClock(`${date}T08:00:00+08:00`);
    for (let sessionIndex = 0; sessionIndex < SESSIONS_PER_DAY; sessionIndex += 1) {
      const drillId = getItem(DRILLS, seed++ % DRILLS.length).id;
      const { history, saveSession } = store.getState();
      const plan = {
        drillId,
        plannedSec: PLANNED_SEC,
        level: getCurrentLevel(history, drillId),
        sound: 'off',
      } as const;
      const onCheckpoint = createSessionRecorder(
        services,
        saveSession,
        SOLVERS[drillId].task,
        plan,
      );
      simulateRun(drillId, skilledParticipant, { ...plan, seed, clock, onCheckpoint });
    }
  }
  await store.getState().flushChanges();

  const { history, hasSaveFailed } = store.getState();
  expect(history.medalAwards.map((award) => award.medalId).sort()).toEqual(
    MEDALS.map((medal) => medal.id).sort(),
  );
  expect(hasSaveFailed).toBe(false);
});
