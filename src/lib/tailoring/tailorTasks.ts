import { toCalendarDate } from '@/lib/dates/calendarDates';
import type { CalendarDate, Instant } from '@/lib/types/common';
import type { Plan } from '@/lib/types/plan';
import type { TailoringAnswers } from '@/lib/types/tailoring';
import { PHASES, type Task } from '@/lib/types/task';
import type { TaskLibrary, TaskTemplate } from '@/lib/types/taskTemplate';

import { mergeByTemplateOrder, moveTasksToStart, renumberTasks } from './taskOrder';
import {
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

/** Never assigns a date in the past, but keeps a correct date that has passed since it was set. */
function resolveDueDate(
  task: Task,
  template: TaskTemplate,
  input: TailoringInput,
): CalendarDate | null {
  if (task.isDueSetByUser || task.dueAt !== null) return task.dueDate;

  const dueDate = getTemplateDueDate(template, input.plan, input.answers);
  if (dueDate === null || dueDate === task.dueDate) return dueDate;
  return dueDate < toCalendarDate(input.now) ? null : dueDate;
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
  const task: Task = {
    id: input.generateId(),
    planId: input.plan.id,
    templateKey: template.key,
    title: template.title,
    notes: null,
    phase: template.phase,
    position: 0,
    dueDate: null,
    dueAt: null,
    isDueSetByUser: false,
    isEdited: false,
    assigneeId: null,
    done: false,
    doneAt: null,
    updatedAt: input.now,
  };
  return applyTemplate(task, template, input);
}

/**
 * Returns true if `plan.planningAhead` changed since the tasks were last tailored: tasks of the
 * other mode exist, and a template that no answer controls is among `missingTemplates`.
 */
function isModeSwitch(
  { library, plan, tasks }: TailoringInput,
  missingTemplates: TaskTemplate[],
): boolean {
  const otherModeTemplates = indexTemplates(
    plan.planningAhead ? library.afterDeath : library.planningAhead,
  );
  return (
    tasks.some((task) => otherModeTemplates.has(task.templateKey)) &&
    missingTemplates.some((template) => !template.when && !template.unless)
  );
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
  const missingTemplates = templates.filter(
    ({ key }) => !existingKeys.has(key) && !input.deletedTemplateKeys.has(key),
  );
  const addedTasks = missingTemplates.map((template) => createTemplateTask(template, input));

  const tasksByKey = new Map(
    [...retainedTasks, ...addedTasks].map((task) => [task.templateKey, task]),
  );
  const templateTasks = templates.flatMap(({ key }) => tasksByKey.get(key) ?? []);
  const leadingTaskIds = new Set(
    isModeSwitch(input, missingTemplates) ? templateTasks.map((task) => task.id) : [],
  );
  const previousPhases = new Map(input.tasks.map((task) => [task.id, task.phase]));

  return PHASES.flatMap((phase) => {
    const existingTasks = retainedTasks.filter(
      (task) => task.phase === phase && previousPhases.get(task.id) === phase,
    );
    const mergedTasks = mergeByTemplateOrder(
      existingTasks,
      templateTasks.filter((task) => task.phase === phase),
    );
    const orderedTasks = moveTasksToStart(mergedTasks, leadingTaskIds);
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
