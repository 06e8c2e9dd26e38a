import {
  countDaysBetween,
  formatDayHeading,
  formatFullDate,
  getMonthRange,
  shiftDate,
  toLocalDate,
} from './dates';

test('yesterday is the previous calendar day after the clocks go forward', () => {
  const today = toLocalDate(new Date('2026-03-30T00:30:00+01:00'));

  expect(shiftDate(today, -1)).toBe('2026-03-29');
});

test('a 23-hour day counts as a day', () => {
  expect(countDaysBetween('2026-03-28', '2026-03-30')).toBe(2);
});

test.each(['America/New_York', 'Pacific/Auckland', 'America/Santiago'])(
  'a stored date reads the same in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(formatFullDate('2026-09-06')).toBe('6 September 2026');
  },
);

test('February of a leap year has 29 days', () => {
  expect(getMonthRange('2024-02').end).toBe('2024-02-29');
});

test.each([
  ['2026-01-02', 'Today'],
  ['2026-01-01', 'Yesterday'],
  ['2025-12-31', 'Wednesday 31 December 2025'],
])('on 2 January 2026 the heading of %s is "%s"', (date, expected) => {
  expect(formatDayHeading(date, '2026-01-02')).toBe(expected);
});
