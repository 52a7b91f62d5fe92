import { type TimeOfDay, toCalendarDate, toTimeOfDay } from '@/lib/dates/calendarDates';
import type { CalendarDate, Instant } from '@/lib/types/common';
import type { Task } from '@/lib/types/task';

/** A due date as the device's calendar and clock show it. */
export type LocalDue = { date: CalendarDate; time: TimeOfDay | null };

export function getLocalDue({ dueDate, dueAt }: Task): LocalDue | null {
  if (dueAt !== null) return { date: toCalendarDate(dueAt), time: toTimeOfDay(dueAt) };
  return dueDate === null ? null : { date: dueDate, time: null };
}

/** A task due on a day, with no time, is overdue only once `today` is past that day. */
export function isOverdue(task: Task, now: Instant, today: CalendarDate): boolean {
  if (task.done) return false;
  if (task.dueAt !== null) return task.dueAt < now;
  return task.dueDate !== null && task.dueDate < today;
}
