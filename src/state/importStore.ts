import { createStore } from 'zustand/vanilla';

import { buildMergedData, buildReplacedData, copyLocalTrials } from '@/data/backup/applyBackup';
import { BackupError, type BackupProblem } from '@/data/backup/backupError';
import type { Backup } from '@/data/backup/backupValidator';
import { createProgressReporter } from '@/data/backup/progress';
import { readBackup } from '@/data/backup/readBackup';
import { summarizeBackup, type BackupSummary } from '@/data/backup/summary';
import type { Database } from '@/data/database';
import type { DraftGeneration } from '@/data/draftGeneration';
import type { Services } from '@/services';
import type { PickedFile } from '@/services/files';

import { getCurrentTimestamp } from './currentTime';
import type { DataStore } from './dataStore';

export type ImportMode = 'replace' | 'merge';

type ImportPhase =
  | { name: 'idle' }
  | { name: 'reading' | 'committing'; fraction: number }
  | { name: 'preview' }
  | { name: 'failed'; problem: BackupProblem }
  /** `sessionCount` is the number of sessions that came from the file. */
  | { name: 'succeeded'; mode: ImportMode; sessionCount: number };

export interface ImportState {
  phase: ImportPhase;
  /** Describes the last valid file. It outlives the preview, for the sheet's closing animation. */
  summary: BackupSummary | null;
  /** Opens the picker, and reads the file into a draft. The current data is not touched. */
  startImport(): Promise<void>;
  commitImport(mode: ImportMode): Promise<void>;
  /** Aborts or discards an uncommitted import, and clears the outcome of the last one. */
  resetImport(): void;
}

/** Only storage throws an error other than a BackupError during an import. */
function getProblem(error: unknown): BackupProblem {
  return error instanceof BackupError ? error.problem : { code: 'storageFailure' };
}

export function createImportStore(services: Services, database: Database, dataStore: DataStore) {
  const { clock, files } = services;
  let controller = new AbortController();
  let preview: { backup: Backup; draft: DraftGeneration } | null = null;

  return createStore<ImportState>((set, get) => {
    /** Enters the phase `name`. After an abort, the returned `setPhase` does nothing. */
    function beginTransfer(name: 'reading' | 'committing') {
      controller = new AbortController();
      const { signal } = controller;
      const setPhase = (phase: ImportPhase) => !signal.aborted && set({ phase });
      const setFraction = (fraction: number) => setPhase({ name, fraction });
      setFraction(0);
      return {
        signal,
        setPhase,
        reportProgress: createProgressReporter(clock, signal, setFraction),
      };
    }

    async function readFile(file: PickedFile): Promise<void> {
      get().resetImport();
      const { signal, setPhase, reportProgress } = beginTransfer('reading');
      let draft: DraftGeneration | undefined;
      try {
        draft = await database.createDraft();
        const backup = await readBackup(file, draft, clock.getTimeZone(), reportProgress);
        if (signal.aborted) return await database.discardDraft(draft);
        preview = { backup, draft };
        set({ phase: { name: 'preview' }, summary: summarizeBackup(backup) });
      } catch (error) {
        if (draft) await database.discardDraft(draft);
        setPhase({ name: 'failed', problem: getProblem(error) });
      } finally {
        file.removeCopy();
      }
    }

    return {
      phase: { name: 'idle' },
      summary: null,

      startImport: () =>
        files.pickFile().then(
          (file) => (file ? readFile(file) : undefined),
          () => set({ phase: { name: 'failed', problem: { code: 'unreadableFile' } } }),
        ),

      async commitImport(mode) {
        if (!preview) return;
        const { backup, draft } = preview;
        preview = null;
        const { signal, setPhase, reportProgress } = beginTransfer('committing');
        const { history, settings, replaceData } = dataStore.getState();
        const keptSessions = mode === 'merge' ? history.sessions : [];
        try {
          await copyLocalTrials(database, keptSessions, draft, reportProgress);
          const acceptedAt = settings.disclaimerAcceptedAt ?? getCurrentTimestamp(clock);
          const data =
            mode === 'merge'
              ? buildMergedData(backup, history, settings)
              : buildReplacedData(backup, acceptedAt);
          await replaceData(draft, data, signal);
          const sessionCount = data.sessions.length - keptSessions.length;
          setPhase({ name: 'succeeded', mode, sessionCount });
        } catch (error) {
          await database.discardDraft(draft);
          setPhase({ name: 'failed', problem: getProblem(error) });
        }
      },

      resetImport() {
        controller.abort();
        if (preview) void database.discardDraft(preview.draft);
        preview = null;
        set({ phase: { name: 'idle' } });
      },
    };
  });
}
