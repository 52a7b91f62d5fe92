import * as v from 'valibot';

import { toLocalDate } from '@/lib/dates/calendarDates';
import { lineSchema, optionalLineSchema, optionalTextSchema } from '@/lib/forms/fieldSchemas';
import type { Instant } from '@/lib/types/common';
import { type Phase, PHASES, type Task } from '@/lib/types/task';

import { getLocalDue } from './due';

const MAX_TITLE_LENGTH = 120;

export const taskFormSchema = v.object({
  title: v.pipe(
    lineSchema,
    v.nonEmpty('Enter a title for this task.'),
    v.check(
      (title) => [...title].length <= MAX_TITLE_LENGTH,
      `A title can have up to ${MAX_TITLE_LENGTH} characters. The rest can go in the notes.`,
    ),
  ),
  notes: optionalTextSchema,
  phase: v.picklist(PHASES),
  dueDate: v.nullable(v.string()),
  dueTime: v.nullable(v.string()),
  assigneeName: optionalLineSchema,
  done: v.boolean(),
});

export type TaskFormValues = v.InferInput<typeof taskFormSchema>;
export type TaskDetails = v.InferOutput<typeof taskFormSchema>;

export function getEmptyTaskFormValues(phase: Phase): TaskFormValues {
  return {
    title: '',
    notes: '',
    phase,
    dueDate: null,
    dueTime: null,
    assigneeName: '',
    done: false,
  };
}

export function getTaskFormValues(task: Task, assigneeName = ''): TaskFormValues {
  const due = getLocalDue(task);
  return {
    title: task.title,
    notes: task.notes ?? '',
    phase: task.phase,
    dueDate: due?.date ?? null,
    dueTime: due?.time ?? null,
    assigneeName,
    done: task.done,
  };
}

function getDueColumns({ dueDate, dueTime }: TaskDetails): Pick<Task, 'dueDate' | 'dueAt'> {
  if (dueDate === null || dueTime === null) return { dueDate, dueAt: null };
  return { dueDate: null, dueAt: toLocalDate(dueDate, dueTime).toISOString() };
}

export function getDoneColumns(done: boolean, now: Instant): Pick<Task, 'done' | 'doneAt'> {
  return { done, doneAt: done ? now : null };
}

/** Returns `task` with `details` applied, marking what the user changed for tailoring to respect. */
export function applyTaskDetails(task: Task, details: TaskDetails, now: Instant): Task {
  const { title, notes, phase, done } = details;
  const { dueDate, dueAt } = getDueColumns(details);
  return {
    ...task,
    ...getDoneColumns(done, task.doneAt ?? now),
    title,
    notes,
    phase,
    dueDate,
    dueAt,
    isDueSetByUser: task.isDueSetByUser || dueDate !== task.dueDate || dueAt !== task.dueAt,
    isEdited: task.isEdited || title !== task.title || phase !== task.phase,
  };
}
