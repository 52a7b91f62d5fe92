import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { planOwnerColumn } from './plans';

/** One row for each filled-in field of the wishes form. */
export const wishes = sqliteTable(
  'wishes',
  {
    ...planOwnerColumn,
    fieldKey: text('field_key').notNull(),
    value: text('value').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.planId, table.fieldKey] })],
);
