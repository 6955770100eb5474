import type * as z from 'zod/mini';

import type { HistoryTables } from '@/domain/history';
import type { Session, Settings, Trial } from '@/domain/records';
import type { StorageService } from '@/services/storage';

import { DraftGeneration } from './draftGeneration';
import {
  findHighestGeneration,
  findManifestGeneration,
  readManifestGeneration,
  removeGenerations,
  writeManifest,
} from './generations';
import {
  getDocumentKey,
  getSessionsDocumentName,
  getTrialsDocumentName,
  isAppKey,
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
  /** The generation of the newest draft. A number is never reused while the app runs. */
  private draftGeneration = 0;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: StorageService) {}

  /** Reads everything but the trials. Rejects if any of it is unreadable. */
  load(): Promise<StoredData> {
    return this.enqueue(async () => {
      this.generation = null;
      const keys = await this.storage.listKeys();
      this.hasManifest = keys.some(isAppKey);
      if (!this.hasManifest) return this.adoptGeneration(FIRST_GENERATION, createEmptyDocuments());
      const generation = await readManifestGeneration(this.storage);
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

  /** Returns the JSON of a session's trials, staged or stored; null if it has none. */
  async readTrialsText(sessionId: string): Promise<string | null> {
    const name = getTrialsDocumentName(sessionId);
    const staged = this.staged.get(name);
    if (staged) return JSON.stringify(staged.records);
    if (this.generation === null) throw new Error(`cannot read ${name} before load() succeeds`);
    const [text] = await this.storage.getValues([getDocumentKey(this.generation, name)]);
    return text ?? null;
  }

  /** Opens an empty generation, also after a failed `load`. Only the newest draft may be used. */
  createDraft(): Promise<DraftGeneration> {
    return this.enqueue(async () => {
      await this.ensureManifest();
      const highestGeneration = await findHighestGeneration(this.storage);
      this.draftGeneration = Math.max(highestGeneration, this.draftGeneration) + 1;
      return new DraftGeneration(this.storage, this.draftGeneration);
    });
  }

  /**
   * Writes `data` to `draft` and switches the manifest to it, which drops the staged changes. A
   * failure, a kill or an abort before the switch leaves the current generation as it was.
   */
  commitDraft(draft: DraftGeneration, data: StoredData, signal?: AbortSignal): Promise<StoredData> {
    return this.enqueue(async () => {
      const documents = await draft.writeTables(data.settings, data);
      if (signal?.aborted) throw new Error(`commit of generation ${draft.generation} was aborted`);
      await writeManifest(this.storage, draft.generation);
      this.hasManifest = true;
      return this.adoptGeneration(draft.generation, documents);
    });
  }

  /** Frees the space of an uncommitted draft. What a failure leaves is removed at a later launch. */
  async discardDraft(draft: DraftGeneration): Promise<void> {
    // A manifest write can report a failure and still have taken effect.
    if ((await findManifestGeneration(this.storage)) === draft.generation) return;
    await removeGenerations(this.storage, (generation) => generation === draft.generation);
  }

  /** Removes superseded data and the drafts of earlier launches, unless `load` has failed. */
  removeOtherGenerations(): Promise<void> {
    return removeGenerations(
      this.storage,
      (generation) =>
        this.generation !== null &&
        generation !== this.generation &&
        generation !== this.draftGeneration,
    );
  }

  /** A fresh install writes its manifest first: data keys without one count as unreadable. */
  private async ensureManifest(): Promise<void> {
    if (this.hasManifest || this.generation === null) return;
    await writeManifest(this.storage, this.generation);
    this.hasManifest = true;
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

    await this.ensureManifest();
    const value = name === 'settings' ? records[0] : records;
    await this.storage.setValue(getDocumentKey(generation, name), JSON.stringify(value));
    this.written.set(name, records);
  }
}
