import { getItem } from '@/domain/arrays';
import { getWeekdayIndex, type LocalDate } from '@/domain/calendar';

export const WEEKDAY_COUNT = 7;

const MAX_ROW_WEEK_COUNT = 6;
const WEEK_ROW_HEIGHT = 38;
const WEEKDAY_GUTTER = 18;

export interface HeatmapLayout {
  /** True where the weeks are columns, because that many rows would not fit on a screen. */
  isTransposed: boolean;
  /** The left edge of the cells; the weekday labels of a transposed layout stand before it. */
  left: number;
  cellWidth: number;
  cellHeight: number;
  height: number;
  /** The weekday of the first row or column, with 0 for Monday. */
  firstWeekdayIndex: number;
  cells: { x: number; y: number; weekIndex: number }[];
}

/** Lays out one cell for each of the consecutive `dates`. Seven dates form a single row. */
export function createHeatmapLayout(dates: readonly LocalDate[], width: number): HeatmapLayout {
  const startWeekdayIndex = getWeekdayIndex(getItem(dates, 0));
  const firstWeekdayIndex = dates.length === WEEKDAY_COUNT ? startWeekdayIndex : 0;
  const blankCount = startWeekdayIndex - firstWeekdayIndex;
  const weekCount = Math.ceil((blankCount + dates.length) / WEEKDAY_COUNT);
  const isTransposed = weekCount > MAX_ROW_WEEK_COUNT;
  const left = isTransposed ? WEEKDAY_GUTTER : 0;
  const cellWidth = (width - left) / (isTransposed ? weekCount : WEEKDAY_COUNT);
  const cellHeight = isTransposed ? cellWidth : WEEK_ROW_HEIGHT;
  const height = cellHeight * (isTransposed ? WEEKDAY_COUNT : weekCount);
  const cells = dates.map((_, index) => {
    const weekIndex = Math.floor((blankCount + index) / WEEKDAY_COUNT);
    const dayIndex = (blankCount + index) % WEEKDAY_COUNT;
    const [column, row] = isTransposed ? [weekIndex, dayIndex] : [dayIndex, weekIndex];
    return { x: left + column * cellWidth, y: row * cellHeight, weekIndex };
  });
  return { isTransposed, left, cellWidth, cellHeight, height, firstWeekdayIndex, cells };
}
