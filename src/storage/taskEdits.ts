import { and, eq, inArray, ne } from 'drizzle-orm';

import { createBlankTask } from '@/lib/checklist/createBlankTask';
import { applyTaskDetails, getDoneColumns, type TaskDetails } from '@/lib/checklist/taskForm';
import type { Phase, Task } from '@/lib/types/task';

import { resolvePersonId } from './people';
import { deletedTemplateTasks, tasks } from './schema';
import { deleteTaskRows, getTask, insertTasks, listTasks, updateTask } from './tasks';
import type { WriteContext } from './WriteContext';

function listPhaseTasks({ database, planId }: WriteContext, phase: Phase): Task[] {
  return listTasks(database, planId).filter((task) => task.phase === phase);
}

function getEndPosition(context: WriteContext, phase: Phase): number {
  return (listPhaseTasks(context, phase).at(-1)?.position ?? -1) + 1;
}

/** Adds a task at the end of its phase. */
export function addTask(context: WriteContext, details: TaskDetails): void {
  const blankTask = createBlankTask({
    id: context.generateId(),
    planId: context.planId,
    templateKey: null,
    title: details.title,
    phase: details.phase,
    position: getEndPosition(context, details.phase),
    updatedAt: context.now,
  });
  const task = applyTaskDetails(blankTask, details, context.now);
  const assigneeId = resolvePersonId(context, details.assigneeName);
  insertTasks(context.database, [{ ...task, assigneeId }]);
}

/** A task whose phase changes goes to the end of its new phase. */
export function editTask(context: WriteContext, taskId: string, details: TaskDetails): void {
  const task = getTask(context.database, taskId);
  updateTask(context, taskId, {
    ...applyTaskDetails(task, details, context.now),
    assigneeId: resolvePersonId(context, details.assigneeName),
    position: details.phase === task.phase ? task.position : getEndPosition(context, details.phase),
  });
}

export function setTasksDone(
  { database, now }: WriteContext,
  taskIds: string[],
  done: boolean,
): void {
  database
    .update(tasks)
    .set({ ...getDoneColumns(done, now), updatedAt: now })
    .where(inArray(tasks.id, taskIds))
    .run();
}

/** Swaps the task with its neighbor at `offset`. Does nothing at either end of the phase. */
export function moveTask(context: WriteContext, taskId: string, offset: -1 | 1): void {
  const task = getTask(context.database, taskId);
  const phaseTasks = listPhaseTasks(context, task.phase);
  const neighbor = phaseTasks[phaseTasks.findIndex(({ id }) => id === taskId) + offset];
  if (!neighbor) return;

  updateTask(context, task.id, { position: neighbor.position });
  updateTask(context, neighbor.id, { position: task.position });
}

/** Also records a deleted template task, so that tailoring never adds it again. */
export function deleteTask({ database }: WriteContext, { id, planId, templateKey }: Task): void {
  deleteTaskRows(database, [id]);
  if (templateKey === null) return;
  database.insert(deletedTemplateTasks).values({ planId, templateKey }).onConflictDoNothing().run();
}

/** Reverses `deleteTask`. Deleting never renumbers, so `task.position` is still its position. */
export function restoreTask({ database }: WriteContext, task: Task): void {
  insertTasks(database, [task]);
  if (task.templateKey === null) return;
  database
    .delete(deletedTemplateTasks)
    .where(
      and(
        eq(deletedTemplateTasks.planId, task.planId),
        eq(deletedTemplateTasks.templateKey, task.templateKey),
      ),
    )
    .run();
}

/** Inserts `task` again if tailoring removed it, replacing any copy that tailoring added since. */
export function restoreRemovedTask({ database, planId }: WriteContext, task: Task): void {
  if (task.templateKey === null) return;
  const hasTemplateKey = and(eq(tasks.planId, planId), eq(tasks.templateKey, task.templateKey));
  database
    .delete(tasks)
    .where(and(hasTemplateKey, ne(tasks.id, task.id)))
    .run();
  database.insert(tasks).values(task).onConflictDoNothing().run();
}
