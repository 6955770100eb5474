import { groupItems } from '@/domain/arrays';
import type { HistoryTables } from '@/domain/history';
import type { Settings } from '@/domain/records';
import type { StorageService } from '@/services/storage';

import { BackupError } from './backup/backupError';
import { getDocumentKey, getSessionsDocumentName, type DocumentName } from './keys';
import type { StoredDocuments } from './storedDocuments';

/** Android cannot read a value over 2 MiB. The margin lets a month take further sessions. */
export const MAX_DOCUMENT_BYTES = 1_900_000;

/** A generation that the manifest does not name yet, so no launch reads it. */
export class DraftGeneration {
  constructor(
    private readonly storage: StorageService,
    readonly generation: number,
  ) {}

  async readText(name: DocumentName): Promise<string | null> {
    const [text] = await this.storage.getValues([getDocumentKey(this.generation, name)]);
    return text ?? null;
  }

  async writeText(name: DocumentName, text: string): Promise<void> {
    if (new TextEncoder().encode(text).length > MAX_DOCUMENT_BYTES) {
      throw new BackupError({ code: 'documentTooLarge', path: name });
    }
    await this.storage.setValue(getDocumentKey(this.generation, name), text);
  }

  /**
   * Writes the documents that launch reads. The settings go last, so their presence marks a
   * complete generation. An empty table writes nothing, so Delete all needs no free space.
   */
  async writeTables(settings: Settings | null, tables: HistoryTables): Promise<StoredDocuments> {
    const sessionsByDocument = groupItems(tables.sessions, getSessionsDocumentName);
    const dayLogs = [...tables.dayLogs];
    const medalAwards = [...tables.medalAwards];
    for (const [name, sessions] of sessionsByDocument) await this.writeVerified(name, sessions);
    if (dayLogs.length > 0) await this.writeVerified('dayLogs', dayLogs);
    if (medalAwards.length > 0) await this.writeVerified('medalAwards', medalAwards);
    if (settings) await this.writeVerified('settings', settings);
    return { settings, dayLogs, medalAwards, sessionsByDocument };
  }

  /** Reads the document back, because the commit is followed by the removal of the old data. */
  private async writeVerified(name: DocumentName, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    await this.writeText(name, text);
    if ((await this.readText(name)) !== text) {
      throw new Error(`document ${name} differs from the value written`);
    }
  }
}
