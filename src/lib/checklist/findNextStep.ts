import { toCalendarDate } from '@/lib/dates/calendarDates';
import type { Instant } from '@/lib/types/common';
import { PHASES, type Task } from '@/lib/types/task';

import { getLocalDue, isOverdue } from './due';

const END_OF_DAY = '24:00';
const UNDATED_SORT_KEY = '9999';

function getDueSortKey(task: Task): string {
  const due = getLocalDue(task);
  return due ? `${due.date} ${due.time ?? END_OF_DAY}` : UNDATED_SORT_KEY;
}

function compareDue(first: Task, second: Task): number {
  const firstKey = getDueSortKey(first);
  const secondKey = getDueSortKey(second);
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

/** Returns the first open task by: overdue, phase, due date (undated last), position. */
export function findNextStep(tasks: Task[], now: Instant): Task | null {
  const today = toCalendarDate(now);

  function compareUrgency(first: Task, second: Task): number {
    return (
      Number(isOverdue(second, now, today)) - Number(isOverdue(first, now, today)) ||
      PHASES.indexOf(first.phase) - PHASES.indexOf(second.phase) ||
      compareDue(first, second) ||
      first.position - second.position
    );
  }

  let nextStep: Task | null = null;
  for (const task of tasks) {
    if (!task.done && (nextStep === null || compareUrgency(task, nextStep) < 0)) nextStep = task;
  }
  return nextStep;
}
