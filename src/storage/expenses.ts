import { desc, eq, sql } from 'drizzle-orm';

import type { Expense } from '@/lib/types/expense';
import type { Database } from '@/platform/PlatformAdapters';

import { expenses } from './schema';
import { selectRows } from './selectRows';
import type { WriteContext } from './WriteContext';

/** Returns the expenses of `planId`, newest first. */
export function listExpenses(database: Database, planId: string): Expense[] {
  return selectRows(database, expenses, eq(expenses.planId, planId), [
    desc(expenses.date),
    desc(expenses.createdAt),
    desc(sql`rowid`),
  ]);
}

export function sumExpenses(database: Database, planId: string): number {
  const [row] = database
    .select({ amountMinorUnits: sql<number | null>`sum(${expenses.amountMinorUnits})` })
    .from(expenses)
    .where(eq(expenses.planId, planId))
    .all();
  return row?.amountMinorUnits ?? 0;
}

export function insertExpense(database: Database, expense: Expense): void {
  database.insert(expenses).values(expense).run();
}

export function updateExpense(
  { database, now }: WriteContext,
  expenseId: string,
  changes: Partial<Expense>,
): void {
  database
    .update(expenses)
    .set({ ...changes, updatedAt: now })
    .where(eq(expenses.id, expenseId))
    .run();
}

/** Deletes the expense and its payments. The caller deletes the receipt file. */
export function deleteExpenseRow(database: Database, expenseId: string): void {
  database.delete(expenses).where(eq(expenses.id, expenseId)).run();
}
