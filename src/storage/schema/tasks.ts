import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { PHASES } from '@/lib/types/task';

import { people, planOwnerColumn } from './plans';

export const tasks = sqliteTable(
  'tasks',
  {
    id: text('id').primaryKey(),
    ...planOwnerColumn,
    templateKey: text('template_key'),
    title: text('title').notNull(),
    notes: text('notes'),
    phase: text('phase', { enum: PHASES }).notNull(),
    position: integer('position').notNull(),
    dueDate: text('due_date'),
    dueAt: text('due_at'),
    isDueSetByUser: integer('is_due_set_by_user', { mode: 'boolean' }).notNull(),
    isEdited: integer('is_edited', { mode: 'boolean' }).notNull(),
    assigneeId: text('assignee_id').references(() => people.id, { onDelete: 'set null' }),
    done: integer('done', { mode: 'boolean' }).notNull(),
    doneAt: text('done_at'),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    index('tasks_order').on(table.planId, table.phase, table.position),
    uniqueIndex('tasks_template').on(table.planId, table.templateKey),
    check('tasks_single_due', sql`due_date IS NULL OR due_at IS NULL`),
  ],
);
