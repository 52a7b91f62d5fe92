import type { CalendarDate, Instant } from './common';

export const PHASES = ['immediate', 'arrangements', 'ceremony', 'admin'] as const;

export type Phase = (typeof PHASES)[number];

export type Task = {
  id: string;
  planId: string;
  /** The key of the task's template, or null for a task that the user added. */
  templateKey: string | null;
  title: string;
  notes: string | null;
  phase: Phase;
  /** Orders the tasks of one phase. Values may have gaps. */
  position: number;
  /** Set when the task is due on a day, with no time. Never set together with `dueAt`. */
  dueDate: CalendarDate | null;
  /** Set when the task is due at a time of day. */
  dueAt: Instant | null;
  /** True once the user has set or cleared the due date. Tailoring then leaves the date alone. */
  isDueSetByUser: boolean;
  /** True once the user has changed the title or phase. Tailoring then leaves both alone. */
  isEdited: boolean;
  assigneeId: string | null;
  done: boolean;
  doneAt: Instant | null;
  updatedAt: Instant;
};
