import { DRILLS } from '@/content/drills';
import { MEDALS } from '@/content/medals';
import {
  FORMAT_VERSION,
  getDocumentKey,
  getSessionsDocumentName,
  getTrialsDocumentName,
  MANIFEST_KEY,
  type DocumentName,
} from '@/data/keys';
import { groupItems } from '@/domain/arrays';
import { buildHistory } from '@/domain/history';
import { findNewMedals } from '@/domain/medals';
import {
  createDefaultSettings,
  type MedalAward,
  type Session,
  type Settings,
  type Trial,
} from '@/domain/records';

const GENERATION = 1;

export interface DumpContents {
  settings?: Partial<Settings>;
  /** In start order. */
  sessions?: readonly Session[];
  createTrials?: (session: Session) => readonly Trial[];
}

/** Dates each earned medal by the first session after which its rule was met. */
function listAwards(sessions: readonly Session[], goalMin: number): MedalAward[] {
  const findMedalsAfter = (sessionCount: number) => {
    const tables = { sessions: sessions.slice(0, sessionCount), dayLogs: [], medalAwards: [] };
    return findNewMedals(buildHistory(tables, goalMin), MEDALS, DRILLS);
  };
  return findMedalsAfter(sessions.length).map((medal) => {
    let unmetCount = 0;
    let metCount = sessions.length;
    while (metCount - unmetCount > 1) {
      const middleCount = Math.floor((unmetCount + metCount) / 2);
      if (findMedalsAfter(middleCount).includes(medal)) metCount = middleCount;
      else unmetCount = middleCount;
    }
    const session = sessions[metCount - 1] as Session;
    return {
      medalId: medal.id,
      earnedAt: session.endedAt ?? session.startedAt,
      sessionId: session.id,
    };
  });
}

/** Returns the storage contents of an app that has finished first launch and has `sessions`. */
export function createStorageDump({ sessions = [], createTrials, ...contents }: DumpContents) {
  const settings: Settings = {
    ...createDefaultSettings('en'),
    disclaimerAcceptedAt: '2022-01-01T08:00:00.000+08:00',
    ...contents.settings,
  };
  const dump = new Map([
    [MANIFEST_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, generation: GENERATION })],
  ]);
  const addDocument = (name: DocumentName, value: unknown) =>
    dump.set(getDocumentKey(GENERATION, name), JSON.stringify(value));

  const { dayLogs } = buildHistory(
    { sessions, dayLogs: [], medalAwards: [] },
    settings.dailyGoalMin,
  );
  addDocument('settings', settings);
  addDocument('dayLogs', dayLogs);
  addDocument('medalAwards', listAwards(sessions, settings.dailyGoalMin));
  groupItems(sessions, getSessionsDocumentName).forEach((rows, name) => addDocument(name, rows));
  for (const session of sessions) {
    const trials = createTrials?.(session) ?? [];
    if (trials.length > 0) addDocument(getTrialsDocumentName(session.id), trials);
  }
  return dump;
}
