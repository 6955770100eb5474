import { addDays, type LocalDate } from './calendar';
import { computeEpochMs } from './timestamp';

/** iOS keeps only 64 pending notifications. */
const MAX_PENDING_COUNT = 60;

/** iOS rejects a trigger whose date has passed by the time that it is scheduled. */
const MIN_LEAD_MS = 5000;

export interface ReminderInputs {
  /** Local times as `HH:MM`, in any order. */
  times: readonly string[];
  today: LocalDate;
  isTodayMet: boolean;
  timeZone: string;
  nowMs: number;
}

/** Lists the next reminder instants. They are dated because a repeating trigger cannot skip a day. */
export function listReminderEpochsMs({
  times,
  today,
  isTodayMet,
  timeZone,
  nowMs,
}: ReminderInputs): number[] {
  if (times.length === 0) return [];
  const epochsMs = new Set<number>();
  for (let dayOffset = isTodayMet ? 1 : 0; epochsMs.size < MAX_PENDING_COUNT; dayOffset += 1) {
    for (const time of times) {
      const epochMs = computeEpochMs(addDays(today, dayOffset), time, timeZone);
      if (epochMs >= nowMs + MIN_LEAD_MS) epochsMs.add(epochMs);
    }
  }
  return [...epochsMs].sort((first, second) => first - second).slice(0, MAX_PENDING_COUNT);
}
