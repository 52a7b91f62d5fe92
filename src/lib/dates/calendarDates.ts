// Metro bundles all that an entry point exports, so each function comes from its own.
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Instant } from '@/lib/types/common';

/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;

/** Reads `isoText` in the device's time zone unless it has an offset. */
export function parseDateTime(isoText: string): Date {
  const moment = parseISO(isoText);
  if (!isValid(moment)) throw new RangeError(`isoText must be a valid date, received ${isoText}`);
  return moment;
}

/** Returns the day on which `moment` falls in the device's time zone. */
export function toCalendarDate(moment: Date | Instant): CalendarDate {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Returns the wall-clock time of `moment` in the device's time zone. */
export function toTimeOfDay(moment: Date | Instant): TimeOfDay {
  return lightFormat(moment, 'HH:mm');
}

/** Returns the moment at which the device's clock shows `time` on `date`. */
export function toLocalDate(date: CalendarDate, time: TimeOfDay): Date {
  return parseDateTime(`${date}T${time}`);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDaysToDate(parseDateTime(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseDateTime(endDate), parseDateTime(startDate));
}
