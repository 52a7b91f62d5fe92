import {
  addDays,
  countDaysBetween,
  toCalendarDate,
  toLocalDate,
  toTimeOfDay,
} from './calendarDates';

test.each(['00:00', '23:59'])('keeps the local day of a moment at %s', (time) => {
  expect(toCalendarDate(toLocalDate('2027-05-01', time))).toBe('2027-05-01');
});

test('resolves a wall-clock time on the day that daylight saving starts', () => {
  setTimeZone('America/New_York');

  expect(toLocalDate('2027-03-14', '13:00').toISOString()).toBe('2027-03-14T17:00:00.000Z');
});

test('reads an instant in the time zone of the device', () => {
  setTimeZone('America/New_York');
  const appointment = toLocalDate('2027-06-10', '10:00').toISOString();
  setTimeZone('America/Chicago');

  expect(toTimeOfDay(appointment)).toBe('09:00');
});

test('adds days across the end of a year', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-04-10')).toBe(28);
});

test('rejects a date that does not exist', () => {
  expect(() => addDays('2027-02-30', 1)).toThrow(RangeError);
});
