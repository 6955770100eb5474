import { getItem } from './arrays';
import { getDayNumber, type LocalDate } from './calendar';
import type { DayLog } from './records';

/** Counts consecutive goal days that end `today`, or yesterday while today is unmet. */
export function computeStreak(dayLogs: readonly DayLog[], today: LocalDate): number {
  const lastIndex = dayLogs.findLastIndex((log) => log.goalMet && log.date <= today);
  if (lastIndex === -1) return 0;
  const lastDayNumber = getDayNumber(getItem(dayLogs, lastIndex).date);
  if (getDayNumber(today) - lastDayNumber > 1) return 0;

  const breakIndex = dayLogs.findLastIndex(
    (log, index) =>
      index < lastIndex &&
      (!log.goalMet || lastDayNumber - getDayNumber(log.date) !== lastIndex - index),
  );
  return lastIndex - breakIndex;
}

export function computeLongestStreak(dayLogs: readonly DayLog[]): number {
  let longestStreak = 0;
  let streak = 0;
  let previousDayNumber = -Infinity;
  for (const log of dayLogs) {
    if (!log.goalMet) continue;
    const dayNumber = getDayNumber(log.date);
    streak = dayNumber === previousDayNumber + 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
    previousDayNumber = dayNumber;
  }
  return longestStreak;
}
