import { inArray } from 'drizzle-orm';

import { getDoneColumns } from '@/lib/checklist/taskForm';

import { tasks } from './schema';
import type { WriteContext } from './WriteContext';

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
