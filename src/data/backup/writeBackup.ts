import * as z from 'zod/mini';

import type { Settings } from '@/domain/records';
import type { Timestamp } from '@/domain/timestamp';
import type { ExportFile } from '@/services/files';

import { trialSchema } from '../schemas';
import { KEYED_TABLES, SCHEMA_VERSION, type KeyedTable } from './format';
import type { ProgressReporter } from './progress';
import { assertUniqueIds } from './trialBuffer';

/** The records are `unknown` because launch checks only their structure. */
export interface ExportSource {
  settings: Settings;
  sessions: readonly unknown[];
  dayLogs: readonly unknown[];
  medalAwards: readonly unknown[];
  readTrialsText(sessionId: string): Promise<string | null>;
}

/** The number of characters per native write. */
const BUFFER_LENGTH = 512 * 1024;
/** The share of the progress that the sessions take; the trials take the rest. */
const SESSIONS_SHARE = 0.05;

const trialsSchema = z.array(trialSchema);

/** Returns the session's trials as JSON array elements. Rejects if an import would refuse them. */
async function readTrialElements(source: ExportSource, sessionId: string): Promise<string> {
  const trials = trialsSchema.parse(JSON.parse((await source.readTrialsText(sessionId)) ?? '[]'));
  if (trials.some((trial) => trial.sessionId !== sessionId)) {
    throw new TypeError(`trials document of ${sessionId} holds a trial of another session`);
  }
  assertUniqueIds(trials);
  return JSON.stringify(trials).slice(1, -1);
}

/**
 * Streams `source` to `file`. It omits each record or trials document that is unreadable or that
 * an import would refuse, and returns their number.
 */
export async function writeBackup(
  source: ExportSource,
  file: ExportFile,
  exportedAt: Timestamp,
  reportProgress: ProgressReporter,
): Promise<number> {
  let buffer = '';
  let separator = '';
  let omittedCount = 0;

  function beginTable(name: string): void {
    buffer += `,\n"${name}":[`;
    separator = '\n';
  }

  function appendElements(text: string): void {
    buffer += separator + text;
    separator = ',\n';
    if (buffer.length < BUFFER_LENGTH) return;
    file.appendText(buffer);
    buffer = '';
  }

  /** Returns the keys of the records written. */
  async function writeTable<Row>(
    { name, schema, keyField }: KeyedTable<Row>,
    getFraction: (rowCount: number) => number,
  ) {
    const keys = new Set<Row[typeof keyField]>();
    beginTable(name);
    for (const record of source[name]) {
      const { data: row } = schema.safeParse(record);
      if (row && !keys.has(row[keyField])) {
        keys.add(row[keyField]);
        appendElements(JSON.stringify(row));
      } else {
        omittedCount += 1;
      }
      await reportProgress(getFraction(keys.size));
    }
    buffer += ']';
    return keys;
  }

  async function writeTrials(sessionIds: ReadonlySet<string>): Promise<void> {
    let sessionCount = 0;
    beginTable('trials');
    for (const sessionId of sessionIds) {
      const elements = await readTrialElements(source, sessionId).catch(() => null);
      if (elements === null) omittedCount += 1;
      else if (elements !== '') appendElements(elements);
      sessionCount += 1;
      await reportProgress(
        SESSIONS_SHARE + ((1 - SESSIONS_SHARE) * sessionCount) / sessionIds.size,
      );
    }
    buffer += ']';
  }

  const header = { schemaVersion: SCHEMA_VERSION, exportedAt, settings: source.settings };
  buffer = JSON.stringify(header).slice(0, -1);
  const sessionIds = await writeTable(
    KEYED_TABLES.sessions,
    (rowCount) => (SESSIONS_SHARE * rowCount) / source.sessions.length,
  );
  await writeTrials(sessionIds as Set<string>);
  await writeTable(KEYED_TABLES.dayLogs, () => 1);
  await writeTable(KEYED_TABLES.medalAwards, () => 1);
  file.appendText(`${buffer}}\n`);
  return omittedCount;
}
