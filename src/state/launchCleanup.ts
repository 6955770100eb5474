import type { Database } from '@/data/database';
import type { Services } from '@/services';

/** Keeps the cleanup off the path to the first screen. */
const CLEANUP_DELAY_MS = 3000;
/** A share target may read an export long after the share sheet has closed. */
const FILE_RETENTION_MS = 86_400_000;

/** Removes what earlier backups left behind. Returns a function that cancels it. */
export function startLaunchCleanup({ clock, files }: Services, database: Database): () => void {
  return clock.startTimer(() => {
    files.removeFilesBefore(clock.getEpochMs() - FILE_RETENTION_MS);
    void database.removeOtherGenerations();
  }, CLEANUP_DELAY_MS);
}
