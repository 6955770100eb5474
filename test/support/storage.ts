import type { DayLog, MedalAward, Session, Settings, Trial } from '@/domain/records';

import { createStorageDump, type DumpContents } from '../../dev/storageDump';
import { FakeStorage } from '../fakes/storage';

/** Returns the storage of an app that has finished first launch. */
export function createSeededStorage(contents: DumpContents = {}): FakeStorage {
  return new FakeStorage(createStorageDump(contents));
}

/** Reads the current generation from the raw values, independently of the app's data layer. */
export function readStoredTables({ values }: Pick<FakeStorage, 'values'>) {
  const { generation } = JSON.parse(values.get('clearmere:manifest') ?? '{}');
  const readDocuments = (name: string) =>
    [...values]
      .filter(([key]) => key.startsWith(`clearmere:${generation}:${name}`))
      .flatMap(([, value]) => JSON.parse(value));
  return {
    settings: readDocuments('settings')[0] as Settings | undefined,
    sessions: readDocuments('sessions:') as Session[],
    trials: readDocuments('trials:') as Trial[],
    dayLogs: readDocuments('dayLogs') as DayLog[],
    medalAwards: readDocuments('medalAwards') as MedalAward[],
  };
}
