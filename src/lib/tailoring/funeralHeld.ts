import { countDaysBetween } from '@/lib/dates/calendarDates';
import type { CalendarDate } from '@/lib/types/common';
import type { Plan } from '@/lib/types/plan';
import type { Task } from '@/lib/types/task';
import type { TaskLibrary } from '@/lib/types/taskTemplate';

import { listAllTemplates } from './templateRules';

const PROMPT_DELAY_DAYS = 7;

/**
 * Returns the open tasks that "the funeral has taken place" marks done. The user's own tasks, and
 * those that the user moved to the `admin` phase, are never among them.
 */
export function selectPreFuneralTasks(library: TaskLibrary, tasks: Task[]): Task[] {
  const preFuneralKeys = new Set<string | null>(
    listAllTemplates(library)
      .filter((template) => template.phase !== 'admin' && !template.staysOpenAfterFuneral)
      .map((template) => template.key),
  );
  return tasks.filter(
    (task) => !task.done && task.phase !== 'admin' && preFuneralKeys.has(task.templateKey),
  );
}

/** Returns true if the death was over a week ago, no service is ahead and a step before it is open. */
export function shouldAskIfFuneralHeld(
  library: TaskLibrary,
  plan: Plan,
  tasks: Task[],
  today: CalendarDate,
): boolean {
  if (plan.planningAhead || plan.dateOfDeath === null) return false;
  if (plan.serviceDate !== null && plan.serviceDate >= today) return false;
  return (
    countDaysBetween(plan.dateOfDeath, today) > PROMPT_DELAY_DAYS &&
    selectPreFuneralTasks(library, tasks).length > 0
  );
}
