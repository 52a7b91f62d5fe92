import type { Task } from '@/lib/types/task';

export type Progress = { doneCount: number; totalCount: number };

export function getProgress(tasks: Task[]): Progress {
  return { doneCount: tasks.filter((task) => task.done).length, totalCount: tasks.length };
}

export function getCompletionPercent({ doneCount, totalCount }: Progress): number {
  return totalCount === 0 ? 0 : Math.round((100 * doneCount) / totalCount);
}
