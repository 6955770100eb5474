import * as z from 'zod/mini';

import { abandonIfUnfinished } from '@/domain/history';
import {
  createDefaultSettings,
  type MedalAward,
  type Session,
  type Settings,
} from '@/domain/records';
import { addSeconds, formatTimestamp, type Timestamp } from '@/domain/timestamp';

import { dayLogSchema, medalAwardSchema, sessionSchema, settingsSchema } from '../schemas';
import { createValueError, type ProblemCode } from './backupError';

export const SCHEMA_VERSION = 1;

export const TABLE_NAMES = ['sessions', 'trials', 'dayLogs', 'medalAwards'] as const;

/** The tables that are held in memory, each with the field that identifies a record. */
export const KEYED_TABLES = {
  sessions: { name: 'sessions', schema: sessionSchema, keyField: 'id' },
  dayLogs: { name: 'dayLogs', schema: dayLogSchema, keyField: 'date' },
  medalAwards: { name: 'medalAwards', schema: medalAwardSchema, keyField: 'medalId' },
} as const;

export interface KeyedTable<Row> {
  name: keyof typeof KEYED_TABLES;
  schema: z.ZodMiniType<Row>;
  keyField: keyof Row & string;
}

function getProblemCode(issue: z.core.$ZodIssue): ProblemCode {
  if (issue.input === undefined) return 'missingField';
  if (issue.code === 'invalid_type') return 'wrongType';
  if (issue.path[0] === 'drillId') return 'unknownDrill';
  return issue.path[0] === 'medalId' ? 'unknownMedal' : 'invalidValue';
}

/** Returns `value` without its unknown fields, or throws a BackupError for its first issue. */
export function parseValue<Value>(schema: z.ZodMiniType<Value>, value: unknown, path: string) {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const issue = result.error.issues[0] as z.core.$ZodIssue;
  const issuePath = z.core.toDotPath([...issue.path]);
  throw createValueError(
    getProblemCode(issue),
    issuePath ? `${path}.${issuePath}` : path,
    issue.input,
  );
}

/** Converts a `Z` timestamp to `timeZone`, and gives any other exactly three decimals. */
export function normalizeTimestamp(timestamp: string, timeZone: string): Timestamp {
  return timestamp.endsWith('Z')
    ? formatTimestamp(Date.parse(timestamp), timeZone)
    : addSeconds(timestamp, 0);
}

export function normalizeSession(session: Session, timeZone: string): Session {
  return abandonIfUnfinished({
    ...session,
    startedAt: normalizeTimestamp(session.startedAt, timeZone),
    endedAt: session.endedAt && normalizeTimestamp(session.endedAt, timeZone),
  });
}

export function normalizeAward(award: MedalAward, timeZone: string): MedalAward {
  return { ...award, earnedAt: normalizeTimestamp(award.earnedAt, timeZone) };
}

/** Settings without a reminder time get the default time, with reminders off. */
export function parseSettings(value: unknown, timeZone: string): Settings {
  const settings = parseValue(settingsSchema, value, 'settings');
  const { language, reminderTimes, disclaimerAcceptedAt } = settings;
  const hasTimes = reminderTimes.length > 0;
  return {
    ...settings,
    remindersOn: settings.remindersOn && hasTimes,
    reminderTimes: hasTimes
      ? [...new Set(reminderTimes)]
      : createDefaultSettings(language).reminderTimes,
    disclaimerAcceptedAt:
      disclaimerAcceptedAt && normalizeTimestamp(disclaimerAcceptedAt, timeZone),
  };
}
