import { desc, eq, sql } from 'drizzle-orm';

import type { Expense, ExpenseCategory } from '@/lib/types/expense';
import type { Database } from '@/platform/PlatformAdapters';

import { expenses } from './schema';
import type { WriteContext } from './WriteContext';

/** Returns the expenses of `planId`, newest first. */
export function listExpenses(database: Database, planId: string): Expense[] {
  return database
    .select()
    .from(expenses)
    .where(eq(expenses.planId, planId))
    .orderBy(desc(expenses.date), desc(expenses.createdAt))
    .all();
}

export function sumExpensesByCategory(
  database: Database,
  planId: string,
): { category: ExpenseCategory; amountMinorUnits: number }[] {
  return database
    .select({
      category: expenses.category,
      amountMinorUnits: sql<number>`sum(${expenses.amountMinorUnits})`,
    })
    .from(expenses)
    .where(eq(expenses.planId, planId))
    .groupBy(expenses.category)
    .all();
}

export function getExpense(database: Database, expenseId: string): Expense {
  const [expense] = database.select().from(expenses).where(eq(expenses.id, expenseId)).all();
  if (!expense) throw new Error(`no expense has expenseId ${expenseId}`);
  return expense;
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
