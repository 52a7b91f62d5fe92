import { formatCount } from '@/lib/text/formatCount';
import type { ChecklistChanges } from '@/lib/types/tailoring';
import type { Task } from '@/lib/types/task';

export function diffChecklists(previousTasks: Task[], nextTasks: Task[]): ChecklistChanges {
  const previousTasksById = new Map(previousTasks.map((task) => [task.id, task]));
  const nextTaskIds = new Set(nextTasks.map((task) => task.id));

  function hasFieldChanged(task: Task, field: keyof Task): boolean {
    const previousTask = previousTasksById.get(task.id);
    return previousTask !== undefined && previousTask[field] !== task[field];
  }

  return {
    addedTasks: nextTasks.filter((task) => !previousTasksById.has(task.id)),
    removedTasks: previousTasks.filter((task) => !nextTaskIds.has(task.id)),
    movedTasks: nextTasks.filter((task) => hasFieldChanged(task, 'phase')),
    rescheduledTasks: nextTasks.filter((task) => !task.done && hasFieldChanged(task, 'dueDate')),
  };
}

function describeChange(tasks: Task[], noun: string, outcome: string): string[] {
  if (tasks.length === 0) return [];
  return [`${formatCount(tasks.length, noun)} ${tasks.length === 1 ? 'was' : 'were'} ${outcome}`];
}

/** Returns one sentence, such as "6 tasks were added and 1 task was removed." */
export function describeChecklistChanges(changes: ChecklistChanges): string {
  const clauses = [
    ...describeChange(changes.addedTasks, 'task', 'added'),
    ...describeChange(changes.removedTasks, 'task', 'removed'),
    ...describeChange(changes.movedTasks, 'task', 'moved to another phase'),
    ...describeChange(changes.rescheduledTasks, 'due date', 'changed'),
  ];
  const lastClause = clauses.pop();

  if (lastClause === undefined) return 'Your checklist did not need any changes.';
  return clauses.length === 0 ? `${lastClause}.` : `${clauses.join(', ')} and ${lastClause}.`;
}
