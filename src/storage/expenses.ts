import { desc, eq, sql } from 'drizzle-orm';

import type { Expense, ExpenseCategory } from '@/lib/types/expense';
import type { Database } from '@/platform/PlatformAdapters';

import { expenses } from './schema';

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
