import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PromptKey } from '@/lib/types/plan';

export const plans = sqliteTable('plans', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  deceasedName: text('deceased_name'),
  dateOfDeath: text('date_of_death'),
  serviceDate: text('service_date'),
  planningAhead: integer('planning_ahead', { mode: 'boolean' }).notNull(),
  budgetMinorUnits: integer('budget_minor_units'),
  currency: text('currency').notNull(),
  lastBackupAt: text('last_backup_at'),
  createdAt: text('created_at').notNull(),
});

/** Spread into every table whose rows belong to one plan and are deleted with it. */
export const planOwnerColumn = {
  planId: text('plan_id')
    .notNull()
    .references(() => plans.id, { onDelete: 'cascade' }),
};

/** Holds at most one row: the plan that the app shows. */
export const activePlan = sqliteTable('active_plan', { ...planOwnerColumn });

export const people = sqliteTable(
  'people',
  {
    id: text('id').primaryKey(),
    ...planOwnerColumn,
    name: text('name').notNull(),
  },
  (table) => [index('people_plan').on(table.planId)],
);

export const dismissedPrompts = sqliteTable(
  'dismissed_prompts',
  {
    ...planOwnerColumn,
    promptKey: text('prompt_key').$type<PromptKey>().notNull(),
    dismissedAt: text('dismissed_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.planId, table.promptKey] })],
);
