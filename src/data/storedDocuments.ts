import * as z from 'zod/mini';

import { DRILL_IDS } from '@/domain/drill';
import type { DayLog, MedalAward, Session, Settings } from '@/domain/records';
import type { StorageService } from '@/services/storage';

import { getGenerationPrefix, SESSIONS_PREFIX, type DocumentName } from './keys';
import { medalAwardSchema, settingsSchema } from './schemas';

export interface StoredDocuments {
  settings: Settings | null;
  dayLogs: DayLog[];
  medalAwards: MedalAward[];
  sessionsByDocument: Map<DocumentName, Session[]>;
}

const KNOWN_DRILL_IDS: ReadonlySet<unknown> = new Set(DRILL_IDS);

// Every record passed its full schema when it was written. The two tables that grow with the
// history get only a structural check on read, which keeps launch time flat.
function isStoredSession(record: Partial<Session> | null): boolean {
  return (
    typeof record?.startedAt === 'string' &&
    typeof record.activeSec === 'number' &&
    KNOWN_DRILL_IDS.has(record.drillId)
  );
}

function isStoredDayLog(record: Partial<DayLog> | null): boolean {
  return typeof record?.date === 'string' && typeof record.goalMin === 'number';
}

function parseRecords<Row>(name: string, text: string, isRow: (record: Row) => boolean): Row[] {
  const records: unknown = JSON.parse(text);
  if (!Array.isArray(records) || !records.every(isRow)) {
    throw new TypeError(`document ${name} is not an array of valid records`);
  }
  return records as Row[];
}

export function createEmptyDocuments(): StoredDocuments {
  return { settings: null, dayLogs: [], medalAwards: [], sessionsByDocument: new Map() };
}

/** Parses `text` into its field of `documents`; throws if it is not a valid document `name`. */
function parseDocument(documents: StoredDocuments, name: DocumentName, text: string): void {
  if (name === 'settings') {
    documents.settings = settingsSchema.parse(JSON.parse(text));
  } else if (name === 'medalAwards') {
    documents.medalAwards = z.array(medalAwardSchema).parse(JSON.parse(text));
  } else if (name === 'dayLogs') {
    documents.dayLogs = parseRecords<DayLog>(name, text, isStoredDayLog);
  } else {
    documents.sessionsByDocument.set(name, parseRecords<Session>(name, text, isStoredSession));
  }
}

/** Lists the documents of `generation` that launch reads: all but the trials. */
export function listLaunchDocumentNames(keys: readonly string[], generation: number) {
  const prefix = getGenerationPrefix(generation);
  const sessionsPrefix = prefix + SESSIONS_PREFIX;
  const sessionsNames = keys
    .filter((key) => key.startsWith(sessionsPrefix))
    .map((key) => key.slice(prefix.length));
  const singleNames = ['settings', 'dayLogs', 'medalAwards'].filter((name) =>
    keys.includes(prefix + name),
  );
  return [...singleNames, ...sessionsNames.sort()] as DocumentName[];
}

/** Throws if any listed document fails to read or parse. */
export async function readDocuments(
  storage: StorageService,
  keys: readonly string[],
  generation: number,
): Promise<StoredDocuments> {
  const names = listLaunchDocumentNames(keys, generation);
  const prefix = getGenerationPrefix(generation);
  const texts = await storage.getValues(names.map((name) => prefix + name));
  const documents = createEmptyDocuments();
  names.forEach((name, index) => {
    const text = texts[index];
    if (typeof text !== 'string') throw new Error(`document ${name} is listed but has no value`);
    parseDocument(documents, name, text);
  });
  return documents;
}
