import { isSameYear } from 'date-fns/isSameYear';

import type { CalendarDate } from '@/lib/types/common';

import { countDaysBetween, parseDateTime, type TimeOfDay } from './calendarDates';

const FORMAT_OPTIONS = {
  longDate: { year: 'numeric', month: 'long', day: 'numeric' },
  mediumDate: { year: 'numeric', month: 'short', day: 'numeric' },
  monthAndDay: { month: 'short', day: 'numeric' },
  time: { hour: 'numeric', minute: 'numeric' },
} as const;

/** Constructing a formatter costs far more than using one. */
const formattersByKey: Record<string, Intl.DateTimeFormat> = {};

/** Parses and formats in UTC, so a cached formatter stays right when the device's zone changes. */
function formatDateTime(
  format: keyof typeof FORMAT_OPTIONS,
  languageTag: string,
  date: CalendarDate,
  time: TimeOfDay = '00:00',
): string {
  const formatter = (formattersByKey[`${format} ${languageTag}`] ??= new Intl.DateTimeFormat(
    languageTag,
    { ...FORMAT_OPTIONS[format], timeZone: 'UTC' },
  ));
  return formatter.format(parseDateTime(`${date}T${time}Z`));
}

/** Returns, for example, "January 7, 2027". */
export function formatLongDate(date: CalendarDate, languageTag: string): string {
  return formatDateTime('longDate', languageTag, date);
}

/** Returns, for example, "Jan 7, 2027". */
export function formatMediumDate(date: CalendarDate, languageTag: string): string {
  return formatDateTime('mediumDate', languageTag, date);
}

/** Returns "Yesterday", "Today", "Tomorrow" or "Jan 10", with the year when it is not today's. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
  languageTag: string,
): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';

  const isThisYear = isSameYear(parseDateTime(date), parseDateTime(today));
  return formatDateTime(isThisYear ? 'monthAndDay' : 'mediumDate', languageTag, date);
}

/** Returns, for example, "6:00 PM". */
export function formatTimeOfDay(time: TimeOfDay, languageTag: string): string {
  return formatDateTime('time', languageTag, '2000-01-01', time);
}
