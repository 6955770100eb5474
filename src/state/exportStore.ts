import { createStore } from 'zustand/vanilla';

import { createProgressReporter } from '@/data/backup/progress';
import { readRecoverySource } from '@/data/backup/recoverySource';
import { writeBackup } from '@/data/backup/writeBackup';
import type { Database } from '@/data/database';
import type { Timestamp } from '@/domain/timestamp';
import type { Services } from '@/services';
import type { ExportFile } from '@/services/files';

import { getCurrentTimestamp } from './currentTime';
import type { DataStore } from './dataStore';

type ExportPhase =
  | { name: 'idle' | 'failed' }
  | { name: 'running'; fraction: number }
  /** The file was shared without `omittedCount` unreadable documents or records. */
  | { name: 'incomplete'; omittedCount: number };

export interface ExportState {
  phase: ExportPhase;
  /** Writes a backup file and opens the share sheet. It writes nothing to storage. */
  startExport(shareTitle: string): Promise<void>;
  /** Aborts a running export, and clears the outcome of the last one. */
  resetExport(): void;
}

/** The time keeps an export from overwriting a file that a share target is still reading. */
function getFileName(timestamp: Timestamp): string {
  return `clearmere-backup-${timestamp.slice(0, 19).replace('T', '-').replaceAll(':', '')}.json`;
}

export function createExportStore(services: Services, database: Database, dataStore: DataStore) {
  const { clock, files, storage } = services;
  let controller = new AbortController();

  /** The store's tables and the database's staged trials include the sessions not yet saved. */
  async function readSource() {
    const { status, settings, history } = dataStore.getState();
    if (status !== 'ready') return readRecoverySource(storage, settings);
    const readTrialsText = (sessionId: string) => database.readTrialsText(sessionId);
    return { source: { ...history, settings, readTrialsText }, skippedCount: 0 };
  }

  return createStore<ExportState>((set, get) => ({
    phase: { name: 'idle' },

    async startExport(shareTitle) {
      if (get().phase.name === 'running') return;
      controller = new AbortController();
      const { signal } = controller;
      const setPhase = (phase: ExportPhase) => !signal.aborted && set({ phase });
      const reportProgress = createProgressReporter(clock, signal, (fraction) =>
        setPhase({ name: 'running', fraction }),
      );
      let file: ExportFile | undefined;
      setPhase({ name: 'running', fraction: 0 });
      try {
        const exportedAt = getCurrentTimestamp(clock);
        const { source, skippedCount } = await readSource();
        file = files.createExportFile(getFileName(exportedAt));
        const omittedCount =
          skippedCount + (await writeBackup(source, file, exportedAt, reportProgress));
        await reportProgress(1);
        setPhase({ name: 'running', fraction: 1 });
        await file.shareFile(shareTitle);
        setPhase(omittedCount > 0 ? { name: 'incomplete', omittedCount } : { name: 'idle' });
      } catch {
        file?.removeFile();
        setPhase({ name: 'failed' });
      }
    },

    resetExport() {
      controller.abort();
      set({ phase: { name: 'idle' } });
    },
  }));
}
