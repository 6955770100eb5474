/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type LocalDate = string;

// Dates are computed in UTC, where every day has this length.
const DAY_MS = 86_400_000;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days since 1970-01-01. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
