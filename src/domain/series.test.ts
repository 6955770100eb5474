import { buildSession } from '@test/support/records';

import { computeMovingAverage, listChartedFigures, listSeriesPoints } from './series';

test('listSeriesPoints skips a missing value and keeps the session indexes', () => {
  const sessions = [500, null, 480].map((meanRtMs) => buildSession({ meanRtMs }));
  expect(listSeriesPoints(sessions, 'meanRtMs')).toEqual([
    { index: 0, value: 500 },
    { index: 2, value: 480 },
  ]);
});

test('listChartedFigures omits a figure that only one session has', () => {
  const sessions = [500, null].map((meanRtMs) => buildSession({ meanRtMs }));
  expect(listChartedFigures(sessions)).toEqual(['level', 'accuracy', 'metricValue']);
});

test('computeMovingAverage shortens its window at both ends', () => {
  const points = [2, 4, 9, 5].map((value, index) => ({ index, value }));
  expect(computeMovingAverage(points, 1).map((point) => point.value)).toEqual([3, 5, 6, 7]);
});
