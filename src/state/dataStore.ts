import { createStore } from 'zustand/vanilla';

import type { Database, StoredData } from '@/data/database';
import type { DraftGeneration } from '@/data/draftGeneration';
import {
  abandonIfUnfinished,
  applyGoal,
  buildHistory,
  recordSession,
  type History,
} from '@/domain/history';
import { createDefaultSettings, type Session, type Settings, type Trial } from '@/domain/records';
import { getLocalDate } from '@/domain/timestamp';
import type { Services } from '@/services';

import { getCurrentTimestamp } from './currentTime';
import { awardMedals } from './medalAwards';

export interface DataState {
  status: 'loading' | 'ready' | 'unreadable';
  settings: Settings;
  history: History;
  /** True from a failed write until a flush succeeds; the data is then in memory only. */
  hasSaveFailed: boolean;
  /** The session that Result shows, with its trials. */
  latestResult: { session: Session; trials: readonly Trial[] } | null;
  loadData(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
  /** Stores a checkpoint or the final state of a session. */
  saveSession(session: Session, trials: readonly Trial[]): void;
  flushChanges(): Promise<void>;
  /** Makes `data` and the trials in `draft` the only data. Rejects with nothing changed. */
  replaceData(draft: DraftGeneration, data: StoredData, signal?: AbortSignal): Promise<void>;
  /** Returns the app to first launch. Rejects with nothing changed. */
  deleteAllData(): Promise<void>;
}

export type DataStore = ReturnType<typeof createDataStore>;

export function createDataStore({ clock, device }: Services, database: Database) {
  const defaultSettings = createDefaultSettings(device.getPreferredLanguage());
  const emptyTables = { sessions: [], dayLogs: [], medalAwards: [] };

  return createStore<DataState>((set, get) => {
    function commitHistory(history: History, changes: Partial<DataState> = {}): void {
      database.stageDerivedTables(history);
      set({ history, ...changes });
      void get().flushChanges();
    }

    /** Abandons the sessions that a kill left unfinished, and rebuilds the derived tables. */
    function openStoredData(data: StoredData): void {
      const settings = data.settings ?? defaultSettings;
      const sessions = data.sessions.map((stored) => {
        const session = abandonIfUnfinished(stored);
        if (session !== stored) database.stageSession(session);
        return session;
      });
      const history = buildHistory({ ...data, sessions }, settings.dailyGoalMin);
      commitHistory(awardMedals(history, getCurrentTimestamp(clock), null), {
        status: 'ready',
        settings,
        latestResult: null,
      });
    }

    return {
      status: 'loading',
      settings: defaultSettings,
      history: buildHistory(emptyTables, defaultSettings.dailyGoalMin),
      hasSaveFailed: false,
      latestResult: null,

      async loadData() {
        try {
          openStoredData(await database.load());
        } catch {
          set({ status: 'unreadable' });
        }
      },

      updateSettings(changes) {
        const settings = { ...get().settings, ...changes };
        let { history } = get();
        if (changes.dailyGoalMin !== undefined) {
          const now = getCurrentTimestamp(clock);
          history = awardMedals(
            applyGoal(history, getLocalDate(now), settings.dailyGoalMin),
            now,
            null,
          );
        }
        database.stageSettings(settings);
        commitHistory(history, { settings });
      },

      saveSession(session, trials) {
        database.stageTrials(session.id, trials);
        database.stageSession(session);
        const history = recordSession(get().history, session, get().settings.dailyGoalMin);
        commitHistory(
          session.endedAt === null ? history : awardMedals(history, session.endedAt, session.id),
          session.status === 'completed' ? { latestResult: { session, trials } } : {},
        );
      },

      async flushChanges() {
        try {
          await database.flush();
          set({ hasSaveFailed: false });
        } catch {
          set({ hasSaveFailed: true });
        }
      },

      async replaceData(draft, data, signal) {
        openStoredData(await database.commitDraft(draft, data, signal));
        void database.removeOtherGenerations();
      },

      async deleteAllData() {
        await get().replaceData(await database.createDraft(), { ...emptyTables, settings: null });
      },
    };
  });
}
