import { createBlankTask } from '@/lib/checklist/createBlankTask';
import { countDaysBetween, toCalendarDate } from '@/lib/dates/calendarDates';
import type { CalendarDate, Instant } from '@/lib/types/common';
import type { Plan } from '@/lib/types/plan';
import type { TailoringAnswers } from '@/lib/types/tailoring';
import { PHASES, type Task } from '@/lib/types/task';
import type { TaskLibrary, TaskTemplate } from '@/lib/types/taskTemplate';

import { isPreFuneralTemplate } from './funeralHeld';
import { mergeByTemplateOrder, moveTasksToEnd, renumberTasks } from './taskOrder';
import {
  getOtherModeKeys,
  getTemplateDueDate,
  getTemplatePhase,
  listAllTemplates,
  selectTemplates,
} from './templateRules';

export type TailoringInput = {
  library: TaskLibrary;
  plan: Plan;
  answers: TailoringAnswers;
  /** Every task of the plan, in ascending `position`. */
  tasks: Task[];
  deletedTemplateKeys: Set<string>;
  now: Instant;
  generateId(): string;
};

function isTouched(task: Task): boolean {
  return (
    task.done ||
    task.isEdited ||
    task.isDueSetByUser ||
    Boolean(task.notes) ||
    task.assigneeId !== null
  );
}

function indexTemplates(templates: TaskTemplate[]): Map<string | null, TaskTemplate> {
  return new Map(templates.map((template) => [template.key, template]));
}

/**
 * Never assigns a date in the past: it becomes today for a service that is still ahead, and null
 * otherwise. Keeps a correct date that has passed since it was set.
 */
function resolveDueDate(
  task: Task,
  template: TaskTemplate,
  input: TailoringInput,
): CalendarDate | null {
  if (task.isDueSetByUser || task.dueAt !== null) return task.dueDate;

  const dueDate = getTemplateDueDate(template, input.plan, input.answers);
  if (dueDate === null || dueDate === task.dueDate) return dueDate;

  const today = toCalendarDate(input.now);
  if (dueDate >= today) return dueDate;

  const { serviceDate } = input.plan;
  const isServiceAhead = serviceDate !== null && serviceDate >= today;
  return template.due?.anchor === 'serviceDate' && isServiceAhead ? today : null;
}

/** Updates the fields of `task` that the user has not set. */
function applyTemplate(task: Task, template: TaskTemplate, input: TailoringInput): Task {
  return {
    ...task,
    title: task.isEdited ? task.title : template.title,
    phase: task.isEdited || task.done ? task.phase : getTemplatePhase(template, input.answers),
    dueDate: resolveDueDate(task, template, input),
  };
}

/** Returns a new, open task. The caller assigns its `position`. */
function createTemplateTask(template: TaskTemplate, input: TailoringInput): Task {
  const task = createBlankTask({
    id: input.generateId(),
    planId: input.plan.id,
    templateKey: template.key,
    title: template.title,
    phase: template.phase,
    position: 0,
    updatedAt: input.now,
  });
  return applyTemplate(task, template, input);
}

/** Returns the keys of done and deleted tasks, and the keys that `replaces` pairs with them. */
function getClosedKeys({
  library,
  tasks,
  deletedTemplateKeys,
}: TailoringInput): Set<string | null> {
  const doneKeys = tasks.filter((task) => task.done).map((task) => task.templateKey);
  const closedKeys = new Set([...deletedTemplateKeys, ...doneKeys]);
  const pairedKeys = listAllTemplates(library).flatMap(({ key, replaces }) =>
    replaces && (closedKeys.has(key) || closedKeys.has(replaces)) ? [key, replaces] : [],
  );
  return new Set([...closedKeys, ...pairedKeys]);
}

/** Returns true if it is too late to add a task for `template`. */
function isExpired(template: TaskTemplate, { plan, answers, now }: TailoringInput): boolean {
  if (answers.funeralHeld === 'yes' && isPreFuneralTemplate(template)) return true;
  if (template.maxDaysAfterDeath === undefined || plan.dateOfDeath === null) return false;
  return countDaysBetween(plan.dateOfDeath, toCalendarDate(now)) > template.maxDaysAfterDeath;
}

/** Returns the existing tasks that stay, updated. A task with no known template stays as it is. */
function retainTasks(input: TailoringInput, selectedTemplates: TaskTemplate[]): Task[] {
  const templatesByKey = indexTemplates(listAllTemplates(input.library));
  const selectedKeys = new Set(selectedTemplates.map((template) => template.key));

  return input.tasks.flatMap((task) => {
    const template = templatesByKey.get(task.templateKey);
    if (!template) return [task];
    if (!selectedKeys.has(template.key) && !isTouched(task)) return [];
    return [applyTemplate(task, template, input)];
  });
}

/** Returns the plan's whole checklist after applying its mode, dates and answers. */
export function tailorTasks(input: TailoringInput): Task[] {
  const templates = selectTemplates(input.library, input.plan, input.answers);
  const retainedTasks = retainTasks(input, templates);

  const existingKeys = new Set(retainedTasks.map((task) => task.templateKey));
  const closedKeys = getClosedKeys(input);
  const addedTasks = templates
    .filter(({ key }) => !existingKeys.has(key) && !closedKeys.has(key))
    .filter((template) => !isExpired(template, input))
    .map((template) => createTemplateTask(template, input));

  const tasksByKey = new Map(
    [...retainedTasks, ...addedTasks].map((task) => [task.templateKey, task]),
  );
  const templateTasks = templates.flatMap(({ key }) => tasksByKey.get(key) ?? []);
  const otherModeKeys = getOtherModeKeys(input.library, input.plan.planningAhead);
  const previousPhases = new Map(input.tasks.map((task) => [task.id, task.phase]));

  return PHASES.flatMap((phase) => {
    const existingTasks = retainedTasks.filter(
      (task) => task.phase === phase && previousPhases.get(task.id) === phase,
    );
    const mergedTasks = mergeByTemplateOrder(
      existingTasks,
      templateTasks.filter((task) => task.phase === phase),
    );
    const orderedTasks = moveTasksToEnd(mergedTasks, otherModeKeys);
    const isOrderUnchanged = orderedTasks.every((task, index) => task === existingTasks[index]);
    return isOrderUnchanged ? orderedTasks : renumberTasks(orderedTasks);
  });
}

/**
 * Returns the checklist with every applicable template task restored: open, in template order and
 * with its notes. Other template tasks stay only if they have notes. They and the user's own tasks
 * come last in their phase.
 */
export function resetTasks(input: TailoringInput, keepsOwnTasks: boolean): Task[] {
  const tasksByKey = new Map(input.tasks.map((task) => [task.templateKey, task]));
  const restoredTasks = selectTemplates(input.library, input.plan, input.answers).map(
    (template) => {
      const restoredTask = createTemplateTask(template, input);
      const { id, notes } = tasksByKey.get(template.key) ?? restoredTask;
      return { ...restoredTask, id, notes };
    },
  );

  const restoredKeys = new Set(restoredTasks.map((task) => task.templateKey));
  const otherTasks = input.tasks.filter((task) =>
    task.templateKey === null
      ? keepsOwnTasks
      : !restoredKeys.has(task.templateKey) && Boolean(task.notes),
  );
  return renumberTasks([...restoredTasks, ...otherTasks]);
}
