import { recomputeDayLogs } from '@/domain/dayLog';
import type { HistoryTables } from '@/domain/history';
import type { DayLog, Session, Settings } from '@/domain/records';
import type { Timestamp } from '@/domain/timestamp';

import type { Database, StoredData } from '../database';
import type { DraftGeneration } from '../draftGeneration';
import { getTrialsDocumentName } from '../keys';
import { BackupError } from './backupError';
import type { Backup } from './backupValidator';
import type { ProgressReporter } from './progress';

function computeBackupDayLogs({ sessions, dayLogs, settings }: Backup): DayLog[] {
  return recomputeDayLogs(sessions, dayLogs, settings.dailyGoalMin);
}

/** Returns the data after Replace. `acceptedAt` applies if the file has no accepted disclaimer. */
export function buildReplacedData(backup: Backup, acceptedAt: Timestamp): StoredData {
  const { settings, sessions, medalAwards } = backup;
  return {
    settings: { ...settings, disclaimerAcceptedAt: settings.disclaimerAcceptedAt ?? acceptedAt },
    sessions,
    dayLogs: computeBackupDayLogs(backup),
    medalAwards,
  };
}

function mergeRecords<Row>(local: readonly Row[], imported: readonly Row[], keyField: keyof Row) {
  const localKeys = new Set(local.map((row) => row[keyField]));
  return local.concat(imported.filter((row) => !localKeys.has(row[keyField])));
}

/** Returns the data after Merge. A day keeps its local goal, unless only the file's day was met. */
export function buildMergedData(backup: Backup, local: HistoryTables, settings: Settings) {
  const sessions = mergeRecords(local.sessions, backup.sessions, 'id');
  const logsByDate = new Map(local.dayLogs.map((log) => [log.date, log]));
  for (const log of computeBackupDayLogs(backup)) {
    const localLog = logsByDate.get(log.date);
    if (!localLog || (log.goalMet && !localLog.goalMet)) logsByDate.set(log.date, log);
  }
  return {
    settings,
    sessions,
    dayLogs: recomputeDayLogs(sessions, [...logsByDate.values()], settings.dailyGoalMin),
    medalAwards: mergeRecords(local.medalAwards, backup.medalAwards, 'medalId'),
  } satisfies StoredData;
}

/** Copies the trials of the local `sessions` to `draft`, over the file's for an equal session id. */
export async function copyLocalTrials(
  database: Database,
  sessions: readonly Session[],
  draft: DraftGeneration,
  reportProgress: ProgressReporter,
): Promise<void> {
  for (const [index, { id }] of sessions.entries()) {
    const text = await database.readTrialsText(id).catch(() => {
      throw new BackupError({ code: 'unreadableLocalData' });
    });
    if (text !== null) await draft.writeText(getTrialsDocumentName(id), text);
    await reportProgress((index + 1) / sessions.length);
  }
}
