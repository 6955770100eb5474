import * as z from 'zod/mini';

import type { HistoryTables } from '@/domain/history';
import type { DayLog, MedalAward, Session, Settings, Trial } from '@/domain/records';
import type { Timestamp } from '@/domain/timestamp';

import { timestampSchema, trialSchema } from '../schemas';
import { BackupError, createValueError } from './backupError';
import {
  KEYED_TABLES,
  normalizeAward,
  normalizeSession,
  normalizeTimestamp,
  parseSettings,
  parseValue,
  SCHEMA_VERSION,
  TABLE_NAMES,
  type KeyedTable,
} from './format';
import type { JsonEntry } from './jsonStream';

/** A valid backup. Its trials are in the draft generation that it was read into. */
export interface Backup extends HistoryTables {
  exportedAt: Timestamp;
  settings: Settings;
  trialCount: number;
}

const FIELD_NAMES: readonly string[] = ['schemaVersion', 'exportedAt', 'settings', ...TABLE_NAMES];
const versionSchema = z.int().check(z.gte(1));
const tableSchema = z.array(z.unknown());

function addRecord<Row>(
  rows: Map<unknown, Row>,
  { name, schema, keyField }: KeyedTable<Row>,
  { index, value }: JsonEntry,
  normalizeRow: (row: Row) => Row,
): void {
  const row = parseValue(schema, value, `${name}[${index}]`);
  if (rows.has(row[keyField])) throw createValueError('duplicateId', name, row[keyField]);
  rows.set(row[keyField], normalizeRow(row));
}

/** Validates the entries of a file in any order. It keeps all but the trials, which it passes on. */
export class BackupValidator {
  private readonly fields = new Map<string, unknown>();
  private readonly sessions = new Map<unknown, Session>();
  private readonly dayLogs = new Map<unknown, DayLog>();
  private readonly medalAwards = new Map<unknown, MedalAward>();
  /** The sessions that a trial named before their record had been read. */
  private readonly unresolvedSessionIds = new Set<string>();
  private trialCount = 0;
  private deferredError: unknown = null;

  constructor(
    private readonly timeZone: string,
    private readonly onTrial: (trial: Trial) => void,
  ) {}

  /**
   * An invalid record is reported only once the version is known, because in a newer or a foreign
   * file the version is the cause to name.
   */
  addEntry(entry: JsonEntry): void {
    if (entry.index === undefined) {
      this.addField(entry);
    } else if (!this.deferredError) {
      try {
        this.addElement(entry);
      } catch (error) {
        this.deferredError = error;
      }
    }
    if (this.deferredError && this.fields.has('schemaVersion')) throw this.deferredError;
  }

  /** Applies the rules that need the whole file. */
  buildBackup(): Backup {
    const { fields, timeZone } = this;
    if (!fields.has('schemaVersion')) throw new BackupError({ code: 'missingVersion' });
    TABLE_NAMES.forEach((name) => parseValue(tableSchema, fields.get(name), name));
    const settings = parseSettings(fields.get('settings'), timeZone);
    const exportedAt = parseValue(timestampSchema, fields.get('exportedAt'), 'exportedAt');
    for (const sessionId of this.unresolvedSessionIds) {
      if (!this.sessions.has(sessionId)) throw createValueError('orphanTrial', 'trials', sessionId);
    }
    return {
      exportedAt: normalizeTimestamp(exportedAt, timeZone),
      settings,
      sessions: [...this.sessions.values()],
      dayLogs: [...this.dayLogs.values()],
      medalAwards: [...this.medalAwards.values()],
      trialCount: this.trialCount,
    };
  }

  private addField({ field, value }: JsonEntry): void {
    if (!FIELD_NAMES.includes(field)) return;
    if (this.fields.has(field)) throw new BackupError({ code: 'duplicateField', path: field });
    if (field === 'schemaVersion' && parseValue(versionSchema, value, field) > SCHEMA_VERSION) {
      throw createValueError('newerVersion', field, value);
    }
    this.fields.set(field, value);
  }

  private addElement(entry: JsonEntry): void {
    const { timeZone } = this;
    switch (entry.field) {
      case 'trials':
        return this.addTrial(parseValue(trialSchema, entry.value, `trials[${entry.index}]`));
      case 'sessions':
        return addRecord(this.sessions, KEYED_TABLES.sessions, entry, (session) =>
          normalizeSession(session, timeZone),
        );
      case 'dayLogs':
        return addRecord(this.dayLogs, KEYED_TABLES.dayLogs, entry, (log) => log);
      case 'medalAwards':
        return addRecord<MedalAward>(this.medalAwards, KEYED_TABLES.medalAwards, entry, (award) =>
          normalizeAward(award, timeZone),
        );
    }
  }

  private addTrial(trial: Trial): void {
    if (!this.sessions.has(trial.sessionId)) this.unresolvedSessionIds.add(trial.sessionId);
    this.trialCount += 1;
    this.onTrial(trial);
  }
}
