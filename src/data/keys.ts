import * as z from 'zod/mini';

import type { Session } from '@/domain/records';

export const FORMAT_VERSION = 1;

const KEY_PREFIX = 'clearmere:';
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

/** The manifest names the generation that holds the current data. */
export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  generation: z.int().check(z.gte(1)),
});

export const SESSIONS_PREFIX = 'sessions:';
export const TRIALS_PREFIX = 'trials:';

/** A storage key without its generation prefix. */
export type DocumentName =
  | 'settings'
  | 'dayLogs'
  | 'medalAwards'
  | `${typeof SESSIONS_PREFIX}${string}`
  | `${typeof TRIALS_PREFIX}${string}`;

export function isAppKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

export function getGenerationPrefix(generation: number): string {
  return `${KEY_PREFIX}${generation}:`;
}

/** Returns 0, which no generation has, for the manifest and for a key of another library. */
export function getKeyGeneration(key: string): number {
  return isAppKey(key) ? parseInt(key.slice(KEY_PREFIX.length), 10) || 0 : 0;
}

export function getDocumentKey(generation: number, name: DocumentName): string {
  return getGenerationPrefix(generation) + name;
}

/** Sessions are partitioned by the `YYYY-MM` of their local start date. */
export function getSessionsDocumentName(session: Session): DocumentName {
  return `${SESSIONS_PREFIX}${session.startedAt.slice(0, 7)}`;
}

export function getTrialsDocumentName(sessionId: string): DocumentName {
  return `${TRIALS_PREFIX}${sessionId}`;
}
