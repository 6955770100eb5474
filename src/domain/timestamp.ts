import type { LocalDate } from './calendar';

/** ISO 8601 with the device's UTC offset, such as `2027-01-10T22:15:00.000+08:00`. */
export type Timestamp = string;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

// Constructing an Intl.DateTimeFormat costs milliseconds on Hermes.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Uses Intl because Hermes's Date keeps the launch time zone until the app restarts. */
function computeUtcOffsetMin(epochMs: number, timeZone: string): number {
  const parts = getZoneFormat(timeZone).formatToParts(epochMs);
  const readPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  // The 12-hour setting of iOS can override `hourCycle`.
  const dayPeriod = parts.find((part) => part.type === 'dayPeriod')?.value;
  const hour = dayPeriod
    ? (readPart('hour') % 12) + (dayPeriod === 'PM' ? 12 : 0)
    : readPart('hour');
  const wallClockMs = Date.UTC(
    readPart('year'),
    readPart('month') - 1,
    readPart('day'),
    hour,
    readPart('minute'),
  );
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

/** Formats a minute of the day, or the magnitude of a UTC offset, as `HH:MM`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

export function formatTimestamp(epochMs: number, timeZone: string): Timestamp {
  const offsetMin = computeUtcOffsetMin(epochMs, timeZone);
  const wallClock = new Date(epochMs + offsetMin * MINUTE_MS).toISOString().slice(0, -1);
  return `${wallClock}${offsetMin < 0 ? '-' : '+'}${formatMinuteOfDay(Math.abs(offsetMin))}`;
}

/**
 * Returns the instant at which `timeZone` shows `date` and `time` (`HH:MM`). A repeated time
 * resolves to its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function computeEpochMs(date: LocalDate, time: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (epochMs: number) =>
    wallClockMs - computeUtcOffsetMin(epochMs, timeZone) * MINUTE_MS;
  const withEarlierOffset = applyOffsetAt(wallClockMs - DAY_MS);
  const withLaterOffset = applyOffsetAt(wallClockMs + DAY_MS);
  const isExact = (epochMs: number) => applyOffsetAt(epochMs) === epochMs;
  return !isExact(withEarlierOffset) && isExact(withLaterOffset)
    ? withLaterOffset
    : withEarlierOffset;
}

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

/** Returns the local time as `HH:MM`. */
export function getLocalTime(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

/** Returns the instant `durationSec` after `timestamp`, with the same UTC offset. */
export function addSeconds(timestamp: Timestamp, durationSec: number): Timestamp {
  const offset = timestamp.slice(-6);
  const wallClockMs = Date.parse(`${timestamp.slice(0, -6)}Z`) + durationSec * 1000;
  return new Date(wallClockMs).toISOString().slice(0, -1) + offset;
}
