import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TailoringAnswers } from '@/lib/types/tailoring';

import { planOwnerColumn } from './plans';

export const tailoringAnswers = sqliteTable(
  'tailoring_answers',
  {
    ...planOwnerColumn,
    answers: text('answers', { mode: 'json' }).$type<TailoringAnswers>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.planId] })],
);

/** Template tasks that the user deleted. Tailoring never adds them again. */
export const deletedTemplateTasks = sqliteTable(
  'deleted_template_tasks',
  {
    ...planOwnerColumn,
    templateKey: text('template_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.planId, table.templateKey] })],
);
