import type { LocalDate } from '@/domain/calendar';
import { getSessionDate } from '@/domain/dayLog';
import { getLocalDate } from '@/domain/timestamp';

import type { Backup } from './backupValidator';

export interface BackupSummary {
  exportDate: LocalDate;
  sessionCount: number;
  trialCount: number;
  dayCount: number;
  medalCount: number;
  /** Null for a backup without sessions. */
  dateRange: { firstDate: LocalDate; lastDate: LocalDate } | null;
}

export function summarizeBackup(backup: Backup): BackupSummary {
  const dates = [...new Set(backup.sessions.map(getSessionDate))].sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  return {
    exportDate: getLocalDate(backup.exportedAt),
    sessionCount: backup.sessions.length,
    trialCount: backup.trialCount,
    dayCount: dates.length,
    medalCount: backup.medalAwards.length,
    dateRange: firstDate && lastDate ? { firstDate, lastDate } : null,
  };
}
