import { DateTime } from 'luxon';

import type { CalendarDate, Instant } from '@/lib/types/common';

/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;

function assertValid(dateTime: DateTime<true> | DateTime<false>): DateTime<true> {
  if (!dateTime.isValid) throw new RangeError(`invalid date: ${dateTime.invalidExplanation}`);
  return dateTime;
}

/** Returns UTC midnight of `date`. UTC has no daylight saving, so every day is 24 hours long. */
export function toUtcMidnight(date: CalendarDate): DateTime<true> {
  return assertValid(DateTime.fromISO(date, { zone: 'utc' }));
}

/** Returns the day on which `moment` falls in the device's time zone. */
export function toCalendarDate(moment: Date | Instant): CalendarDate {
  return assertValid(DateTime.fromJSDate(new Date(moment))).toISODate();
}

/** Returns the wall-clock time of `moment` in the device's time zone. */
export function toTimeOfDay(moment: Date | Instant): TimeOfDay {
  return assertValid(DateTime.fromJSDate(new Date(moment))).toISOTime({
    precision: 'minute',
    includeOffset: false,
  });
}

/** Returns the moment at which the device's clock shows `time` on `date`. */
export function toLocalDate(date: CalendarDate, time: TimeOfDay): Date {
  return assertValid(DateTime.fromISO(`${date}T${time}`)).toJSDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toUtcMidnight(date).plus({ days: dayCount }).toISODate();
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toUtcMidnight(endDate).diff(toUtcMidnight(startDate)).as('days');
}
