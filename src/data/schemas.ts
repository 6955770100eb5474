import * as z from 'zod/mini';

import { MEDALS } from '@/content/medals';
import { DRILL_IDS, VARIANTS } from '@/domain/drill';
import { MAX_LEVEL, MIN_LEVEL } from '@/domain/level';
import {
  LANGUAGES,
  MAX_GOAL_MIN,
  MAX_REMINDER_TIME_COUNT,
  MIN_GOAL_MIN,
  SESSION_STATUSES,
  SOUNDS,
  type DayLog,
  type MedalAward,
  type Session,
  type Settings,
  type Trial,
} from '@/domain/records';

const MAX_SESSION_SEC = 15 * 60;

// A session id ends a storage key. Native code could truncate or replace any character outside
// printable ASCII, and so map two ids to one key.
const idSchema = z.string().check(z.regex(/^[ -~]{1,128}$/));
// Years 1000–2999 only: date arithmetic near year 0 or 9999 leaves the four-digit form.
export const timestampSchema = z.iso.datetime({ offset: true }).check(z.regex(/^[12]/));
const shareSchema = z.number().check(z.gte(0), z.lte(1));
const countSchema = z.int().check(z.gte(0));
const goalMinSchema = z.int().check(z.gte(MIN_GOAL_MIN), z.lte(MAX_GOAL_MIN));

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  dailyGoalMin: goalMinSchema,
  hapticsOn: z.boolean(),
  remindersOn: z.boolean(),
  reminderTimes: z.array(z.iso.time({ precision: -1 })).check(z.maxLength(MAX_REMINDER_TIME_COUNT)),
  defaultSound: z.enum(SOUNDS),
  volume: shareSchema,
  disclaimerAcceptedAt: z.nullable(timestampSchema),
}) satisfies z.ZodMiniType<Settings>;

export const sessionSchema = z.object({
  id: idSchema,
  drillId: z.enum(DRILL_IDS),
  variant: z.optional(z.enum(VARIANTS)),
  startedAt: timestampSchema,
  endedAt: z.nullable(timestampSchema),
  plannedSec: z.int().check(z.gte(1), z.lte(MAX_SESSION_SEC)),
  activeSec: z.int().check(z.gte(0), z.lte(MAX_SESSION_SEC)),
  status: z.enum(SESSION_STATUSES),
  level: z.int().check(z.gte(MIN_LEVEL), z.lte(MAX_LEVEL)),
  sound: z.enum(SOUNDS),
  accuracy: z.nullable(shareSchema),
  meanRtMs: z.nullable(countSchema),
  metricValue: z.nullable(z.number().check(z.gte(0))),
}) satisfies z.ZodMiniType<Session>;

export const trialSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  index: countSchema,
  stimulus: z.string(),
  correctResponse: z.string(),
  response: z.nullable(z.string()),
  correct: z.boolean(),
  rtMs: z.nullable(countSchema),
}) satisfies z.ZodMiniType<Trial>;

export const dayLogSchema = z.object({
  date: z.iso.date(),
  minutes: z.number().check(z.gte(0)),
  goalMin: goalMinSchema,
  goalMet: z.boolean(),
}) satisfies z.ZodMiniType<DayLog>;

export const medalAwardSchema = z.object({
  medalId: z.enum(MEDALS.map((medal) => medal.id)),
  earnedAt: timestampSchema,
  sessionId: z.nullable(idSchema),
}) satisfies z.ZodMiniType<MedalAward>;
