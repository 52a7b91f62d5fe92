import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { QUOTE_ITEM_STATUSES, QUOTE_KINDS } from '@/lib/types/quote';

import { planOwnerColumn } from './plans';
import { vendors } from './vendors';

export const quotes = sqliteTable(
  'quotes',
  {
    id: text('id').primaryKey(),
    ...planOwnerColumn,
    vendorId: text('vendor_id')
      .notNull()
      .references(() => vendors.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: QUOTE_KINDS }).notNull(),
    packagePriceMinorUnits: integer('package_price_minor_units'),
    requiresCasket: integer('requires_casket', { mode: 'boolean' }).notNull(),
    notes: text('notes'),
    chosenTotalMinorUnits: integer('chosen_total_minor_units'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [index('quotes_plan').on(table.planId), index('quotes_vendor').on(table.vendorId)],
);

export const quoteItems = sqliteTable(
  'quote_items',
  {
    id: text('id').primaryKey(),
    ...planOwnerColumn,
    quoteId: text('quote_id')
      .notNull()
      .references(() => quotes.id, { onDelete: 'cascade' }),
    itemKey: text('item_key'),
    customLabel: text('custom_label'),
    status: text('status', { enum: QUOTE_ITEM_STATUSES }).notNull(),
    amountMinorUnits: integer('amount_minor_units'),
    includedInKey: text('included_in_key'),
    position: integer('position').notNull(),
  },
  (table) => [
    index('quote_items_quote').on(table.quoteId),
    check('quote_items_priced', sql`(status = 'priced') = (amount_minor_units IS NOT NULL)`),
  ],
);
