import type * as z from 'zod/mini';

import type { HistoryTables } from '@/domain/history';
import type { Session, Settings, Trial } from '@/domain/records';
import type { StorageService } from '@/services/storage';

import {
  FORMAT_VERSION,
  getDocumentKey,
  getSessionsDocumentName,
  getTrialsDocumentName,
  isAppKey,
  MANIFEST_KEY,
  manifestSchema,
  SESSIONS_PREFIX,
  TRIALS_PREFIX,
  type DocumentName,
} from './keys';
import {
  dayLogSchema,
  medalAwardSchema,
  sessionSchema,
  settingsSchema,
  trialSchema,
} from './schemas';
import { createEmptyDocuments, readDocuments, type StoredDocuments } from './storedDocuments';

export interface StoredData extends HistoryTables {
  /** Null on a fresh install. */
  settings: Settings | null;
}

interface StagedDocument {
  schema: z.ZodMiniType;
  records: readonly unknown[];
}

const FIRST_GENERATION = 1;

/** Trials, then sessions, then the rest: launch can rebuild whatever a kill leaves unwritten. */
function getWriteRank(name: DocumentName): number {
  if (name.startsWith(TRIALS_PREFIX)) return 0;
  return name.startsWith(SESSIONS_PREFIX) ? 1 : 2;
}

/**
 * The tables on top of the storage service. A change is staged in memory and stays staged until
 * `flush` has written it, so a failed write loses nothing and is retried by the next flush.
 */
export class Database {
  /** Null until `load` succeeds; nothing is written before that. */
  private generation: number | null = null;
  private hasManifest = false;
  private readonly staged = new Map<DocumentName, StagedDocument>();
  /** The records that each document held when it was last read or written. */
  private readonly written = new Map<DocumentName, readonly unknown[]>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: StorageService) {}

  /** Reads everything but the trials. Rejects if any of it is unreadable. */
  load(): Promise<StoredData> {
    return this.enqueue(async () => {
      this.generation = null;
      const keys = await this.storage.listKeys();
      this.hasManifest = keys.some(isAppKey);
      if (!this.hasManifest) return this.adoptGeneration(FIRST_GENERATION, createEmptyDocuments());
      const [manifestText] = await this.storage.getValues([MANIFEST_KEY]);
      const { generation } = manifestSchema.parse(JSON.parse(manifestText ?? 'null'));
      return this.adoptGeneration(generation, await readDocuments(this.storage, keys, generation));
    });
  }

  stageSettings(settings: Settings): void {
    this.staged.set('settings', { schema: settingsSchema, records: [settings] });
  }

  /** Adds `session` to its month, or replaces the record with its id. */
  stageSession(session: Session): void {
    const name = getSessionsDocumentName(session);
    const sessions = (this.staged.get(name)?.records ?? this.written.get(name) ?? []) as Session[];
    const records = sessions.some((other) => other.id === session.id)
      ? sessions.map((other) => (other.id === session.id ? session : other))
      : [...sessions, session];
    this.staged.set(name, { schema: sessionSchema, records });
  }

  stageTrials(sessionId: string, trials: readonly Trial[]): void {
    this.staged.set(getTrialsDocumentName(sessionId), { schema: trialSchema, records: trials });
  }

  stageDerivedTables({ dayLogs, medalAwards }: HistoryTables): void {
    this.staged.set('dayLogs', { schema: dayLogSchema, records: dayLogs });
    this.staged.set('medalAwards', { schema: medalAwardSchema, records: medalAwards });
  }

  /** Writes the staged documents, and rejects at the first failure. */
  flush(): Promise<void> {
    return this.enqueue(async () => {
      const entries = [...this.staged].sort(
        ([firstName], [secondName]) => getWriteRank(firstName) - getWriteRank(secondName),
      );
      for (const [name, document] of entries) {
        await this.writeDocument(name, document);
        if (this.staged.get(name) === document) this.staged.delete(name);
      }
    });
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private adoptGeneration(generation: number, documents: StoredDocuments): StoredData {
    const { settings, dayLogs, medalAwards, sessionsByDocument } = documents;
    this.generation = generation;
    this.staged.clear();
    this.written.clear();
    this.written.set('dayLogs', dayLogs).set('medalAwards', medalAwards);
    sessionsByDocument.forEach((sessions, name) => this.written.set(name, sessions));
    return { settings, dayLogs, medalAwards, sessions: [...sessionsByDocument.values()].flat() };
  }

  /** Validates only the records that changed, and skips a document without a change. */
  private async writeDocument(name: DocumentName, { schema, records }: StagedDocument) {
    const { generation } = this;
    if (generation === null) throw new Error(`cannot write ${name} before load() has succeeded`);
    const writtenRecords = this.written.get(name) ?? [];
    const changedRecords = records.filter((record, index) => record !== writtenRecords[index]);
    if (changedRecords.length === 0 && records.length === writtenRecords.length) return;
    changedRecords.forEach((record) => schema.parse(record));

    if (!this.hasManifest) {
      const manifest = { formatVersion: FORMAT_VERSION, generation };
      await this.storage.setValue(MANIFEST_KEY, JSON.stringify(manifest));
      this.hasManifest = true;
    }
    const value = name === 'settings' ? records[0] : records;
    await this.storage.setValue(getDocumentKey(generation, name), JSON.stringify(value));
    this.written.set(name, records);
  }
}
