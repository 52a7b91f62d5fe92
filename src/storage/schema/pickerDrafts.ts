import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { planOwnerColumn } from './plans';

/** Holds one row while a picker is open, because Android may destroy the activity meanwhile. */
export const pickerDrafts = sqliteTable('picker_drafts', {
  ...planOwnerColumn,
  purpose: text('purpose', { enum: ['receipt', 'document'] }).notNull(),
  formState: text('form_state', { mode: 'json' }),
});
