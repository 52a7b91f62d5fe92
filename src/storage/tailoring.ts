import { eq } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';

import { TASK_LIBRARY } from '@/content/tasks';
import { diffChecklists } from '@/lib/tailoring/checklistChanges';
import { resetTasks, type TailoringInput, tailorTasks } from '@/lib/tailoring/tailorTasks';
import type { ChecklistChanges, TailoringAnswers } from '@/lib/types/tailoring';
import type { Task } from '@/lib/types/task';
import type { Database } from '@/platform/PlatformAdapters';

import { getPlan } from './plans';
import { deletedTemplateTasks, tailoringAnswers } from './schema';
import { deleteTaskRows, insertTasks, listTasks } from './tasks';
import type { WriteContext } from './WriteContext';

export function getTailoringAnswers(database: Database, planId: string): TailoringAnswers {
  const [row] = database
    .select()
    .from(tailoringAnswers)
    .where(eq(tailoringAnswers.planId, planId))
    .all();
  return row?.answers ?? {};
}

/** Replaces the plan's answers. The tasks change only at the next `syncTemplateTasks`. */
export function saveTailoringAnswers(context: WriteContext, answers: TailoringAnswers): void {
  context.database
    .insert(tailoringAnswers)
    .values({ planId: context.planId, answers })
    .onConflictDoUpdate({ target: tailoringAnswers.planId, set: { answers } })
    .run();
}

/** Saves only the answers that `changes` names. An undefined value clears its answer. */
export function updateTailoringAnswers(context: WriteContext, changes: TailoringAnswers): void {
  const answers = getTailoringAnswers(context.database, context.planId);
  saveTailoringAnswers(context, { ...answers, ...changes });
}

function readTailoringInput({ database, planId, now, generateId }: WriteContext): TailoringInput {
  const deletedRows = database
    .select()
    .from(deletedTemplateTasks)
    .where(eq(deletedTemplateTasks.planId, planId))
    .all();

  return {
    library: TASK_LIBRARY,
    plan: getPlan(database, planId),
    answers: getTailoringAnswers(database, planId),
    tasks: listTasks(database, planId),
    deletedTemplateKeys: new Set(deletedRows.map((row) => row.templateKey)),
    now,
    generateId,
  };
}

/** Rewrites only the rows that differ, in two statements however many there are. */
function replaceTasks(context: WriteContext, previousTasks: Task[], nextTasks: Task[]): void {
  const previousTasksById = new Map(previousTasks.map((task) => [task.id, task]));
  const nextTasksById = new Map(nextTasks.map((task) => [task.id, task]));
  const hasChanged = ({ id }: Task): boolean =>
    !isDeepEqual(previousTasksById.get(id), nextTasksById.get(id));

  deleteTaskRows(
    context.database,
    previousTasks.filter(hasChanged).map((task) => task.id),
  );
  insertTasks(
    context.database,
    nextTasks.filter(hasChanged).map((task) => ({ ...task, updatedAt: context.now })),
  );
}

/** Seeds or updates the template tasks. Call it after the plan's mode, dates or answers change. */
export function syncTemplateTasks(context: WriteContext): ChecklistChanges {
  const input = readTailoringInput(context);
  const nextTasks = tailorTasks(input);

  replaceTasks(context, input.tasks, nextTasks);
  return diffChecklists(input.tasks, nextTasks);
}

/**
 * Restores every template task, deleted ones too. Their notes stay. Their done state, edits, order,
 * assignees and user-set due dates are lost.
 */
export function resetChecklist(
  context: WriteContext,
  { keepsOwnTasks }: { keepsOwnTasks: boolean },
): void {
  context.database
    .delete(deletedTemplateTasks)
    .where(eq(deletedTemplateTasks.planId, context.planId))
    .run();
  updateTailoringAnswers(context, { funeralHeld: undefined });

  const input = readTailoringInput(context);
  replaceTasks(context, input.tasks, resetTasks(input, keepsOwnTasks));
}
