import type { Settings } from '@/domain/records';
import type { StorageService } from '@/services/storage';

import { findManifestGeneration } from '../generations';
import {
  getDocumentKey,
  getKeyGeneration,
  getTrialsDocumentName,
  SESSIONS_PREFIX,
  type DocumentName,
} from '../keys';
import { settingsSchema } from '../schemas';
import { listLaunchDocumentNames } from '../storedDocuments';
import type { ExportSource } from './writeBackup';

/** Without a manifest: the newest generation that was completely written, else the oldest. */
function inferGeneration(keys: readonly string[]): number {
  const generations = [...new Set(keys.map(getKeyGeneration))]
    .filter((generation) => generation > 0)
    .sort((first, second) => first - second);
  const isComplete = (generation: number) => keys.includes(getDocumentKey(generation, 'settings'));
  return generations.findLast(isComplete) ?? generations[0] ?? 0;
}

/** Reads the stored documents one by one, and counts those that it has to skip. It writes nothing. */
export async function readRecoverySource(storage: StorageService, defaultSettings: Settings) {
  const keys = await storage.listKeys();
  const generation = (await findManifestGeneration(storage)) ?? inferGeneration(keys);

  async function readText(name: DocumentName): Promise<string | null> {
    const [text] = await storage.getValues([getDocumentKey(generation, name)]);
    return text ?? null;
  }

  const source: ExportSource = {
    settings: defaultSettings,
    sessions: [],
    dayLogs: [],
    medalAwards: [],
    readTrialsText: (sessionId) => readText(getTrialsDocumentName(sessionId)),
  };

  async function addDocument(name: DocumentName): Promise<void> {
    const value: unknown = JSON.parse((await readText(name)) ?? 'null');
    if (name === 'settings') source.settings = settingsSchema.parse(value);
    else if (!Array.isArray(value)) throw new TypeError(`document ${name} is not an array`);
    else if (name.startsWith(SESSIONS_PREFIX)) source.sessions = source.sessions.concat(value);
    else if (name === 'dayLogs' || name === 'medalAwards') source[name] = value;
  }

  let skippedCount = 0;
  for (const name of listLaunchDocumentNames(keys, generation)) {
    await addDocument(name).catch(() => (skippedCount += 1));
  }
  return { source, skippedCount };
}
