import { listDates } from '@/domain/calendar';

import { createHeatmapLayout } from './heatmapLayout';

test('createHeatmapLayout puts 7 days from a Wednesday in one row', () => {
  const layout = createHeatmapLayout(listDates('2027-01-06', 7), 280);
  expect(layout).toMatchObject({ height: 38, firstWeekdayIndex: 2 });
});

test('createHeatmapLayout starts 30 days from a Saturday in the sixth column', () => {
  const { cells } = createHeatmapLayout(listDates('2026-12-12', 30), 280);
  expect(cells[0]).toEqual({ x: 200, y: 0, weekIndex: 0 });
});

test('createHeatmapLayout gives 90 days from a Sunday 14 week columns', () => {
  const { cells } = createHeatmapLayout(listDates('2026-10-11', 90), 298);
  expect(cells.at(-1)).toEqual({ x: 278, y: 80, weekIndex: 13 });
});
