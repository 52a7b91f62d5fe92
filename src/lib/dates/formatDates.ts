import { DateTime } from 'luxon';

import type { CalendarDate } from '@/lib/types/common';

import { countDaysBetween, type TimeOfDay, toUtcMidnight } from './calendarDates';

/** Returns, for example, "January 7, 2027". */
export function formatLongDate(date: CalendarDate, languageTag: string): string {
  return toUtcMidnight(date).toLocaleString(DateTime.DATE_FULL, { locale: languageTag });
}

/** Returns, for example, "Jan 7, 2027". */
export function formatMediumDate(date: CalendarDate, languageTag: string): string {
  return toUtcMidnight(date).toLocaleString(DateTime.DATE_MED, { locale: languageTag });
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

  const midnight = toUtcMidnight(date);
  if (midnight.year !== toUtcMidnight(today).year) return formatMediumDate(date, languageTag);
  return midnight.toLocaleString({ month: 'short', day: 'numeric' }, { locale: languageTag });
}

/** Returns, for example, "6:00 PM". */
export function formatTimeOfDay(time: TimeOfDay, languageTag: string): string {
  return DateTime.fromISO(time, { zone: 'utc' }).toLocaleString(DateTime.TIME_SIMPLE, {
    locale: languageTag,
  });
}
