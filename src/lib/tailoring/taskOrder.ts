import type { Task } from '@/lib/types/task';

/**
 * Returns `existingTasks` in their own order, with each other task of `templateOrderedTasks`
 * inserted after the task that precedes it there, or at the start if none does.
 */
export function mergeByTemplateOrder(existingTasks: Task[], templateOrderedTasks: Task[]): Task[] {
  const leadingGroup: Task[] = [];
  const groupsByTaskId = new Map(existingTasks.map((task) => [task.id, [task]]));

  let currentGroup = leadingGroup;
  for (const task of templateOrderedTasks) {
    const existingGroup = groupsByTaskId.get(task.id);
    if (existingGroup) currentGroup = existingGroup;
    else currentGroup.push(task);
  }
  return [leadingGroup, ...groupsByTaskId.values()].flat();
}

/** Returns `tasks` with those of `templateKeys` last. Both groups keep their order. */
export function moveTasksToEnd(tasks: Task[], templateKeys: Set<string | null>): Task[] {
  return [
    ...tasks.filter((task) => !templateKeys.has(task.templateKey)),
    ...tasks.filter((task) => templateKeys.has(task.templateKey)),
  ];
}

export function renumberTasks(tasks: Task[]): Task[] {
  return tasks.map((task, position) => ({ ...task, position }));
}
