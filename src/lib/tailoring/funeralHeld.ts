import { countDaysBetween, toCalendarDate } from '@/lib/dates/calendarDates';
import type { CalendarDate } from '@/lib/types/common';
import type { Plan } from '@/lib/types/plan';
import type { TailoringAnswers } from '@/lib/types/tailoring';
import type { Task } from '@/lib/types/task';
import type { TaskLibrary, TaskTemplate } from '@/lib/types/taskTemplate';

import { listAllTemplates } from './templateRules';

const PROMPT_DELAY_DAYS = 7;
const EXPEDITED_PROMPT_DELAY_DAYS = 2;

export function isPreFuneralTemplate(template: TaskTemplate): boolean {
  return template.phase !== 'admin' && !template.staysOpenAfterFuneral;
}

/**
 * Returns the open tasks that "the funeral has taken place" marks done. The user's own tasks, and
 * those that the user moved to the `admin` phase, are never among them.
 */
export function selectPreFuneralTasks(library: TaskLibrary, tasks: Task[]): Task[] {
  const preFuneralKeys = new Set<string | null>(
    listAllTemplates(library)
      .filter(isPreFuneralTemplate)
      .map((template) => template.key),
  );
  return tasks.filter(
    (task) => !task.done && task.phase !== 'admin' && preFuneralKeys.has(task.templateKey),
  );
}

/**
 * Returns true if the funeral is probably over and the user has not said so. Without a
 * `serviceDate`, it counts days from `dateOfDeath`, or else from the plan's creation.
 */
export function shouldAskIfFuneralHeld(
  plan: Plan,
  answers: TailoringAnswers,
  today: CalendarDate,
): boolean {
  if (plan.planningAhead || answers.funeralHeld === 'yes') return false;
  if (plan.serviceDate !== null) return plan.serviceDate < today;

  const delayDays =
    answers.expeditedFuneral === 'yes' ? EXPEDITED_PROMPT_DELAY_DAYS : PROMPT_DELAY_DAYS;
  return countDaysBetween(plan.dateOfDeath ?? toCalendarDate(plan.createdAt), today) > delayDays;
}
