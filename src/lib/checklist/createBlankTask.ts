import type { Task } from '@/lib/types/task';

type RequiredTaskFields = Pick<
  Task,
  'id' | 'planId' | 'templateKey' | 'title' | 'phase' | 'position' | 'updatedAt'
>;

/** Returns an open, unedited task with no notes, due date or assignee. */
export function createBlankTask(fields: RequiredTaskFields): Task {
  return {
    ...fields,
    notes: null,
    dueDate: null,
    dueAt: null,
    isDueSetByUser: false,
    isEdited: false,
    assigneeId: null,
    done: false,
    doneAt: null,
  };
}
