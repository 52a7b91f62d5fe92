import { formatMediumDate, formatTimeOfDay } from '@/lib/dates/formatDates';
import { PHASES, type Task } from '@/lib/types/task';

import { getLocalDue } from './due';

/** Returns "Jan 9, 2027, 6:00 PM". It is never "Today", since it may be read days later. */
export function formatAbsoluteDue(task: Task, languageTag: string): string | null {
  const due = getLocalDue(task);
  if (due === null) return null;
  const dateText = formatMediumDate(due.date, languageTag);
  return due.time === null ? dateText : `${dateText}, ${formatTimeOfDay(due.time, languageTag)}`;
}

/** Returns the open `tasks` as a plain-text list. Notes are private and are left out. */
export function formatTaskMessage(heading: string, tasks: Task[], languageTag: string): string {
  const lines = PHASES.flatMap((phase) => tasks.filter((task) => task.phase === phase))
    .filter((task) => !task.done)
    .map((task) => {
      const dueText = formatAbsoluteDue(task, languageTag);
      return dueText === null ? `- ${task.title}` : `- ${task.title} (due ${dueText})`;
    });
  return [heading, '', ...lines].join('\n');
}
