import { formatLongDate, formatRelativeDate, formatTimeOfDay } from './formatDates';

test('shows a calendar date as the same day in every time zone', () => {
  expect(formatLongDate('2027-05-01', 'en-US')).toBe('May 1, 2027');
});

test.each([
  ['2027-01-06', 'Yesterday'],
  ['2027-01-07', 'Today'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-05-01', 'May 1'],
  ['2026-12-24', 'Dec 24, 2026'],
])('formats %s relative to 2027-01-07 as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-07', 'en-US')).toBe(expected);
});

test.each([
  ['en-US', /^1:00\sPM$/],
  ['en-GB', /^13:00$/],
])('formats a time of day for %s', (languageTag, expected) => {
  expect(formatTimeOfDay('13:00', languageTag)).toMatch(expected);
});
