import type { LocalDate } from './calendar';
import type { DrillId, Variant } from './drill';
import type { Timestamp } from './timestamp';

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SOUNDS = ['off', 'pink', 'white', 'rain', 'cafe'] as const;
export type Sound = (typeof SOUNDS)[number];

export const SESSION_STATUSES = ['running', 'paused', 'completed', 'abandoned'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const MIN_GOAL_MIN = 5;
export const MAX_GOAL_MIN = 60;
export const MAX_REMINDER_TIME_COUNT = 4;

export interface Settings {
  language: Language;
  dailyGoalMin: number;
  hapticsOn: boolean;
  remindersOn: boolean;
  /** Local times as `HH:MM`. */
  reminderTimes: string[];
  defaultSound: Sound;
  volume: number;
  disclaimerAcceptedAt: Timestamp | null;
}

export interface Session {
  id: string;
  drillId: DrillId;
  variant?: Variant;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  plannedSec: number;
  activeSec: number;
  status: SessionStatus;
  level: number;
  sound: Sound;
  accuracy: number | null;
  meanRtMs: number | null;
  metricValue: number | null;
}

/** A trial as a drill scores it, before it is assigned to a session. */
export interface ScoredTrial {
  stimulus: string;
  correctResponse: string;
  response: string | null;
  correct: boolean;
  rtMs: number | null;
}

export interface Trial extends ScoredTrial {
  id: string;
  sessionId: string;
  index: number;
}

export interface DayLog {
  date: LocalDate;
  minutes: number;
  goalMin: number;
  goalMet: boolean;
}

export interface MedalAward {
  medalId: string;
  earnedAt: Timestamp;
  sessionId: string | null;
}

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    dailyGoalMin: 10,
    hapticsOn: true,
    remindersOn: false,
    reminderTimes: ['20:00'],
    defaultSound: 'off',
    volume: 0.5,
    disclaimerAcceptedAt: null,
  };
}
