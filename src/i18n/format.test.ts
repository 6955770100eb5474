import { createI18n } from '.';
import { formatClock, formatCount, formatDate, formatMetric } from './format';

const { t } = createI18n('en');

test.each([
  [44.5, 'count', '45'],
  [3.64, 'mean', '3.6'],
  [1.096, 'seconds', '1.1 s'],
  [369.6, 'milliseconds', '370 ms'],
  [0.0412, 'share', '4.1%'],
  [1, 'share', '100%'],
] as const)('formatMetric formats %d %s as %s', (value, unit, expectedText) => {
  expect(formatMetric(t, value, unit)).toBe(expectedText);
});

test.each([
  ['en', 'Jan 10, 2027'],
  ['zh', '2027年1月10日'],
] as const)('formatDate in %s returns %s', (language, expectedText) => {
  expect(formatDate('2027-01-10', language, 'full')).toBe(expectedText);
});

test('formatClock pads the seconds', () => {
  expect(formatClock(185)).toBe('3:05');
});

test('formatCount separates thousands', () => {
  expect(formatCount(1234567)).toBe('1,234,567');
});
