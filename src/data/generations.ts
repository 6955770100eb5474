import type { StorageService } from '@/services/storage';

import { FORMAT_VERSION, getKeyGeneration, MANIFEST_KEY, manifestSchema } from './keys';

/** Keeps each native call short, so that a session save is not queued behind a long removal. */
const REMOVAL_BATCH_SIZE = 200;

/** Rejects if the manifest is missing or unreadable. */
export async function readManifestGeneration(storage: StorageService): Promise<number> {
  const [text] = await storage.getValues([MANIFEST_KEY]);
  return manifestSchema.parse(JSON.parse(text ?? 'null')).generation;
}

export function findManifestGeneration(storage: StorageService): Promise<number | null> {
  return readManifestGeneration(storage).catch(() => null);
}

export function writeManifest(storage: StorageService, generation: number): Promise<void> {
  const manifest = { formatVersion: FORMAT_VERSION, generation };
  return storage.setValue(MANIFEST_KEY, JSON.stringify(manifest));
}

/** Returns the highest generation that a key or the manifest names, or 0. */
export async function findHighestGeneration(storage: StorageService): Promise<number> {
  const manifestGeneration = (await findManifestGeneration(storage)) ?? 0;
  const keys = await storage.listKeys();
  return keys.reduce(
    (highest, key) => Math.max(highest, getKeyGeneration(key)),
    manifestGeneration,
  );
}

/** Never rejects: nothing reads the keys that a failure leaves, and a later launch retries. */
export async function removeGenerations(
  storage: StorageService,
  shouldRemove: (generation: number) => boolean,
): Promise<void> {
  try {
    const keys = (await storage.listKeys()).filter((key) => {
      const generation = getKeyGeneration(key);
      return generation > 0 && shouldRemove(generation);
    });
    for (let index = 0; index < keys.length; index += REMOVAL_BATCH_SIZE) {
      await storage.removeValues(keys.slice(index, index + REMOVAL_BATCH_SIZE));
    }
  } catch {
    return;
  }
}
