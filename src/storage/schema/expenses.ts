import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXPENSE_CATEGORIES, REPAYMENT_SOURCES } from '@/lib/types/expense';

import { people, planOwnerColumn } from './plans';
import { quotes } from './quotes';
import { vendors } from './vendors';

export const expenses = sqliteTable(
  'expenses',
  {
    id: text('id').primaryKey(),
    ...planOwnerColumn,
    amountMinorUnits: integer('amount_minor_units').notNull(),
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    payee: text('payee'),
    vendorId: text('vendor_id').references(() => vendors.id),
    quoteId: text('quote_id').references(() => quotes.id, { onDelete: 'set null' }),
    date: text('date').notNull(),
    note: text('note'),
    receiptPath: text('receipt_path'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    index('expenses_order').on(table.planId, table.date, table.createdAt),
    index('expenses_vendor').on(table.vendorId),
    index('expenses_quote').on(table.quoteId),
    check('expenses_positive_amount', sql`amount_minor_units > 0`),
    check('expenses_single_payee', sql`payee IS NULL OR vendor_id IS NULL`),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    id: text('id').primaryKey(),
    ...planOwnerColumn,
    expenseId: text('expense_id')
      .notNull()
      .references(() => expenses.id, { onDelete: 'cascade' }),
    personId: text('person_id').references(() => people.id),
    amountMinorUnits: integer('amount_minor_units').notNull(),
    date: text('date').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('payments_plan').on(table.planId),
    index('payments_expense').on(table.expenseId),
    check('payments_positive_amount', sql`amount_minor_units > 0`),
  ],
);

export const repayments = sqliteTable(
  'repayments',
  {
    id: text('id').primaryKey(),
    ...planOwnerColumn,
    personId: text('person_id')
      .notNull()
      .references(() => people.id),
    amountMinorUnits: integer('amount_minor_units').notNull(),
    source: text('source', { enum: REPAYMENT_SOURCES }).notNull(),
    date: text('date').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('repayments_plan').on(table.planId),
    check('repayments_positive_amount', sql`amount_minor_units > 0`),
  ],
);
