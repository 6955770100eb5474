import { addSeconds, computeEpochMs, formatTimestamp } from './timestamp';

test.each([
  ['Asia/Shanghai', '2027-01-10T16:00:00.250Z', '2027-01-11T00:00:00.250+08:00'],
  ['Asia/Kathmandu', '2027-01-10T12:00:59.999Z', '2027-01-10T17:45:59.999+05:45'],
  ['America/St_Johns', '2027-01-10T02:00:00.000Z', '2027-01-09T22:30:00.000-03:30'],
  ['UTC', '2027-01-10T02:00:00.000Z', '2027-01-10T02:00:00.000+00:00'],
  ['America/New_York', '2027-03-14T06:59:00.000Z', '2027-03-14T01:59:00.000-05:00'],
  ['America/New_York', '2027-03-14T07:00:00.000Z', '2027-03-14T03:00:00.000-04:00'],
  ['America/New_York', '2027-11-07T05:30:00.000Z', '2027-11-07T01:30:00.000-04:00'],
  ['America/New_York', '2027-11-07T06:30:00.000Z', '2027-11-07T01:30:00.000-05:00'],
])('formatTimestamp in %s formats %s as %s', (timeZone, instant, expectedTimestamp) => {
  expect(formatTimestamp(Date.parse(instant), timeZone)).toBe(expectedTimestamp);
});

test.each([
  ['an ordinary time', '2027-01-10', '20:00', '2027-01-11T01:00:00Z'],
  ['a time after the spring change', '2027-03-14', '20:00', '2027-03-15T00:00:00Z'],
  ['a skipped time', '2027-03-14', '02:30', '2027-03-14T07:30:00Z'],
  ['a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30:00Z'],
  ['a time after the autumn change', '2027-11-07', '20:00', '2027-11-08T01:00:00Z'],
])('computeEpochMs resolves %s in New York', (_name, date, time, expectedInstant) => {
  expect(computeEpochMs(date, time, 'America/New_York')).toBe(Date.parse(expectedInstant));
});

test.each([
  ['2027-01-10T16:30:00Z', '2027-01-11T00:30:00.000+08:00'],
  ['2027-01-10T04:30:00Z', '2027-01-10T12:30:00.000+08:00'],
  ['2027-01-10T14:15:00Z', '2027-01-10T22:15:00.000+08:00'],
])(
  'formatTimestamp formats %s as %s when the system forces a 12-hour clock',
  (instant, expectedTimestamp) => {
    const parts = new Intl.DateTimeFormat('en-US', {
      timeZone: 'Asia/Shanghai',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }).formatToParts(Date.parse(instant));
    jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValueOnce(parts);
    expect(formatTimestamp(Date.parse(instant), 'Asia/Shanghai')).toBe(expectedTimestamp);
  },
);

test('addSeconds keeps the UTC offset across midnight', () => {
  expect(addSeconds('2027-01-10T23:59:00.000-03:30', 90)).toBe('2027-01-11T00:00:30.000-03:30');
});
