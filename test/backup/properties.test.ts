import * as fc from 'fast-check';

import { DRILL_IDS } from '@/domain/drill';
import { LANGUAGES, SOUNDS } from '@/domain/records';
import { formatTimestamp } from '@/domain/timestamp';

import type { DumpContents } from '../../dev/storageDump';
import { FakeClock } from '../fakes/clock';
import { BACKUP_V1_TEXT, editBackup } from '../fixtures';
import { buildSession, buildTrials } from '../support/records';
import { launchRuntime, launchSeededRuntime, readSortedTables } from './harness';

const PARAMETERS = { seed: 20270110, numRuns: 100 };

const timeZoneArbitrary = fc.constantFrom(
  'Asia/Shanghai',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'UTC',
);

// Few ids and days, so that two phones often share both.
const sessionArbitrary = fc
  .record({
    id: fc.integer({ min: 1, max: 20 }).map(String),
    drillId: fc.constantFrom(...DRILL_IDS),
    startedAt: fc
      .tuple(
        fc.integer({ min: Date.UTC(2026, 11, 29), max: Date.UTC(2027, 0, 3) }),
        timeZoneArbitrary,
      )
      .map(([epochMs, timeZone]) => formatTimestamp(epochMs, timeZone)),
    activeSec: fc.integer({ min: 0, max: 900 }),
    status: fc.constantFrom('completed' as const, 'abandoned' as const),
    level: fc.integer({ min: 1, max: 10 }),
    accuracy: fc.option(fc.double({ min: 0, max: 1, noNaN: true })),
    metricValue: fc.option(fc.double({ min: 0, max: 500, noNaN: true })),
  })
  .map(buildSession);

const phoneArbitrary = fc
  .record({
    settings: fc.record({
      language: fc.constantFrom(...LANGUAGES),
      dailyGoalMin: fc.integer({ min: 5, max: 20 }),
      defaultSound: fc.constantFrom(...SOUNDS),
    }),
    sessions: fc.uniqueArray(sessionArbitrary, { selector: (row) => row.id, maxLength: 12 }),
    stimulus: fc.string({ unit: fc.constantFrom('a', '"', '\\', '\n', ']', '红', 'é', '🙂') }),
  })
  .map(({ settings, sessions, stimulus }): DumpContents => ({
    settings,
    sessions,
    createTrials: (session) =>
      buildTrials(session, session.level % 4).map((trial) => ({ ...trial, stimulus })),
  }));

const byteDamageArbitrary = fc
  .tuple(
    fc.nat(BACKUP_V1_TEXT.length),
    fc.nat(3),
    fc.oneof(
      fc.uint8Array({ maxLength: 2 }),
      fc.nat(99).map((digits) => Buffer.from(String(digits))),
    ),
  )
  .map(([index, removedCount, inserted]) => {
    const bytes = Buffer.from(BACKUP_V1_TEXT);
    return Buffer.concat([
      bytes.subarray(0, index),
      inserted,
      bytes.subarray(index + removedCount),
    ]);
  });

function listFields(parent: any): [parent: any, key: string][] {
  if (parent === null || typeof parent !== 'object') return [];
  return Object.keys(parent).flatMap((key) => [
    [parent, key] as [any, string],
    ...listFields(parent[key]),
  ]);
}

const valueDamageArbitrary = fc
  .tuple(
    fc.nat(),
    fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.nat(12),
      fc.constant(undefined),
      fc.date({ noInvalidDate: true }),
    ),
  )
  .map(([index, value]) =>
    editBackup((backup) => {
      const fields = listFields(backup);
      const [parent, key] = fields[index % fields.length]!;
      parent[key] = value;
    }),
  );

test('export then Replace is the identity, in any time zone and over any data', async () => {
  await fc.assert(
    fc.asyncProperty(
      phoneArbitrary,
      phoneArbitrary,
      timeZoneArbitrary,
      async (first, second, timeZone) => {
        const source = await launchSeededRuntime(first);
        const target = await launchSeededRuntime(second, {
          clock: new FakeClock(undefined, timeZone),
        });
        await target.importFile(await source.exportText());
        expect(readSortedTables(target.storage)).toEqual(readSortedTables(source.storage));
      },
    ),
    PARAMETERS,
  );
});

test('Merge twice equals Merge once', async () => {
  await fc.assert(
    fc.asyncProperty(phoneArbitrary, phoneArbitrary, async (first, second) => {
      const text = await (await launchSeededRuntime(first)).exportText();
      const target = await launchSeededRuntime(second);
      await target.importFile(text, 'merge');
      const tablesAfterOne = readSortedTables(target.storage);
      expect(await target.importFile(text, 'merge')).toMatchObject({ sessionCount: 0 });
      expect(readSortedTables(target.storage)).toEqual(tablesAfterOne);
    }),
    PARAMETERS,
  );
});

test('the minutes of two phones on one day add up, whatever their goals', async () => {
  const dayArbitrary = fc.record({
    activeMin: fc.integer({ min: 3, max: 15 }),
    dailyGoalMin: fc.integer({ min: 5, max: 60 }),
  });
  await fc.assert(
    fc.asyncProperty(dayArbitrary, dayArbitrary, async (first, second) => {
      const [source, target] = await Promise.all(
        [first, second].map(({ activeMin, dailyGoalMin }) =>
          launchSeededRuntime({
            settings: { dailyGoalMin },
            sessions: [buildSession({ activeSec: activeMin * 60 })],
          }),
        ),
      );
      await target!.importFile(await source!.exportText(), 'merge');
      expect(readSortedTables(target!.storage).dayLogs).toMatchObject([
        { minutes: first.activeMin + second.activeMin },
      ]);
    }),
    PARAMETERS,
  );
});

test('a damaged backup is refused with nothing changed, or imported as valid data', async () => {
  const outcomes = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.oneof(byteDamageArbitrary, valueDamageArbitrary), async (contents) => {
      const app = await launchSeededRuntime();
      const valuesBefore = new Map(app.storage.values);
      const phase = await app.importFile(contents);
      outcomes.add(phase.name);
      if (phase.name === 'failed') {
        // An unexpected exception would be reported under this code.
        expect(phase.problem.code).not.toBe('storageFailure');
        expect(app.storage.values).toEqual(valuesBefore);
        return;
      }
      expect(() => JSON.parse(contents.toString())).not.toThrow();
      const relaunched = await launchRuntime({ storage: app.storage.clone() });
      await relaunched.exportText();
      expect(relaunched.dataStore.getState().status).toBe('ready');
      expect(relaunched.exportStore.getState().phase).toEqual({ name: 'idle' });
    }),
    { ...PARAMETERS, numRuns: 2000 },
  );
  expect([...outcomes].sort()).toEqual(['failed', 'succeeded']);
});
