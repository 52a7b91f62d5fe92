import { and, eq } from 'drizzle-orm';

import { applyTaskDetails, getDoneColumns, type TaskDetails } from '@/lib/checklist/taskForm';
import type { Phase, Task } from '@/lib/types/task';

import { resolvePersonId } from './people';
import { deletedTemplateTasks } from './schema';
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
  const blankTask: Task = {
    id: context.generateId(),
    planId: context.planId,
    templateKey: null,
    title: details.title,
    notes: null,
    phase: details.phase,
    position: getEndPosition(context, details.phase),
    dueDate: null,
    dueAt: null,
    isDueSetByUser: false,
    isEdited: false,
    assigneeId: resolvePersonId(context, details.assigneeName),
    done: false,
    doneAt: null,
    updatedAt: context.now,
  };
  insertTasks(context.database, [applyTaskDetails(blankTask, details, context.now)]);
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

export function setTaskDone(context: WriteContext, taskId: string, done: boolean): void {
  updateTask(context, taskId, getDoneColumns(done, context.now));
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
