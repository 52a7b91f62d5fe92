import { asc, eq, inArray } from 'drizzle-orm';

import type { Task } from '@/lib/types/task';
import type { Database } from '@/platform/PlatformAdapters';

import { tasks } from './schema';
import { selectRows } from './selectRows';
import type { WriteContext } from './WriteContext';

/** Returns the tasks of `planId` in ascending `position`. */
export function listTasks(database: Database, planId: string): Task[] {
  return selectRows(database, tasks, eq(tasks.planId, planId), [asc(tasks.position)]);
}

export function getTask(database: Database, taskId: string): Task {
  const [task] = database.select().from(tasks).where(eq(tasks.id, taskId)).all();
  if (!task) throw new Error(`no task has taskId ${taskId}`);
  return task;
}

export function insertTasks(database: Database, newTasks: Task[]): void {
  if (newTasks.length > 0) database.insert(tasks).values(newTasks).run();
}

export function updateTask(context: WriteContext, taskId: string, changes: Partial<Task>): void {
  context.database
    .update(tasks)
    .set({ ...changes, updatedAt: context.now })
    .where(eq(tasks.id, taskId))
    .run();
}

/** Deletes the rows only. Tailoring may add a template task among them again. */
export function deleteTaskRows(database: Database, taskIds: string[]): void {
  database.delete(tasks).where(inArray(tasks.id, taskIds)).run();
}
