import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { VENDOR_TYPES } from '@/lib/types/vendor';

import { planOwnerColumn } from './plans';

export const vendors = sqliteTable(
  'vendors',
  {
    id: text('id').primaryKey(),
    ...planOwnerColumn,
    name: text('name').notNull(),
    type: text('type', { enum: VENDOR_TYPES }).notNull(),
    contactPerson: text('contact_person'),
    phone: text('phone'),
    website: text('website'),
    address: text('address'),
    notes: text('notes'),
    preferred: integer('preferred', { mode: 'boolean' }).notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [index('vendors_plan').on(table.planId)],
);
