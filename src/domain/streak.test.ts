import { computeLongestStreak, computeStreak } from './streak';

/** A date that ends in `!` is a day with an unmet goal. */
function createDayLogs(dates: string[]) {
  return dates.map((date) => ({
    date: date.slice(0, 10),
    minutes: 10,
    goalMin: 10,
    goalMet: !date.endsWith('!'),
  }));
}

test.each([
  [0, 'no history', '2027-01-10', []],
  [1, 'today alone', '2027-01-10', ['2027-01-10']],
  [2, 'a run that ends yesterday', '2027-01-10', ['2027-01-08', '2027-01-09']],
  [2, 'a run before an unmet today', '2027-01-10', ['2027-01-08', '2027-01-09', '2027-01-10!']],
  [0, 'a run that ended two days ago', '2027-01-10', ['2027-01-07', '2027-01-08']],
  [1, 'a run after a missing day', '2027-01-10', ['2027-01-08', '2027-01-10']],
  [1, 'a run after an unmet day', '2027-01-10', ['2027-01-08', '2027-01-09!', '2027-01-10']],
  [2, 'a run across the new year', '2027-01-01', ['2026-12-31', '2027-01-01']],
  [3, 'a run across a leap day', '2028-03-01', ['2028-02-28', '2028-02-29', '2028-03-01']],
  [
    2,
    'a log dated tomorrow after westward travel',
    '2027-01-10',
    ['2027-01-09', '2027-01-10', '2027-01-11'],
  ],
])('computeStreak returns %i for %s', (expectedStreak, _name, today, dates) => {
  expect(computeStreak(createDayLogs(dates), today)).toBe(expectedStreak);
});

test('computeLongestStreak returns the longest of several runs', () => {
  const dates = [
    '2027-01-01',
    '2027-01-03',
    '2027-01-04',
    '2027-01-05',
    '2027-01-06!',
    '2027-01-07',
  ];
  expect(computeLongestStreak(createDayLogs(dates))).toBe(3);
});
