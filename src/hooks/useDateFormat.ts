import { useAtomValue } from 'jotai';

import { todayAtom } from '@/atoms/clock';
import type { TimeOfDay } from '@/lib/dates/calendarDates';
import { formatRelativeDate, formatTimeOfDay } from '@/lib/dates/formatDates';
import type { CalendarDate } from '@/lib/types/common';

import { usePlatform } from './usePlatform';

type DateFormat = {
  /** Returns "Today" or "Jan 10". */
  formatDate(date: CalendarDate): string;
  formatTime(time: TimeOfDay): string;
};

export function useDateFormat(): DateFormat {
  const { languageTag } = usePlatform().locale;
  const today = useAtomValue(todayAtom);
  return {
    formatDate: (date) => formatRelativeDate(date, today, languageTag),
    formatTime: (time) => formatTimeOfDay(time, languageTag),
  };
}
