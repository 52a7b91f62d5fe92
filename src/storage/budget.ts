import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { BudgetDetails } from '@/lib/expenses/budgetForm';
import {
  type AmountRecord,
  type PlanAmounts,
  type RescaledPlan,
  rescalePlanAmounts,
} from '@/lib/money/rescalePlanAmounts';
import type { Database } from '@/platform/PlatformAdapters';

import { listExpenses } from './expenses';
import { listPayments } from './payments';
import { getPlan, updatePlan } from './plans';
import { listRepayments } from './repayments';
import { expenses, payments, plans, quoteItems, quotes, repayments } from './schema';
import type { WriteContext } from './WriteContext';

function listPackagePrices(database: Database, planId: string): PlanAmounts['packagePrices'] {
  const price = quotes.packagePriceMinorUnits;
  return database
    .select({ id: quotes.id, quoteId: quotes.id, amountMinorUnits: sql<number>`${price}` })
    .from(quotes)
    .where(and(eq(quotes.planId, planId), isNotNull(price)))
    .all();
}

function listItemPrices(database: Database, planId: string): PlanAmounts['quoteItems'] {
  const { id, quoteId, amountMinorUnits: price } = quoteItems;
  return database
    .select({ id, quoteId, amountMinorUnits: sql<number>`${price}` })
    .from(quoteItems)
    .where(and(eq(quoteItems.planId, planId), isNotNull(price)))
    .all();
}

/** Sets `column` in the row of each of `records`, with one statement. */
function updateAmounts(database: Database, column: SQLiteColumn, records: AmountRecord[]): void {
  const amountsById = Object.fromEntries(
    records.map((record) => [record.id, record.amountMinorUnits]),
  );
  database.run(sql`
    UPDATE ${column.table} SET ${sql.identifier(column.name)} = amount.value
    FROM json_each(${JSON.stringify(amountsById)}) AS amount
    WHERE ${column.table}.id = amount.key`);
}

/** Returns the amounts that `saveBudget` would store for `details`, and writes nothing. */
export function previewCurrencyChange(
  database: Database,
  planId: string,
  details: BudgetDetails,
): RescaledPlan {
  const { budgetMinorUnits, currency } = getPlan(database, planId);
  const keepsBudget = details.budgetMinorUnits === undefined && budgetMinorUnits !== null;
  const amounts: PlanAmounts = {
    budgets: keepsBudget ? [{ id: planId, amountMinorUnits: budgetMinorUnits }] : [],
    expenses: listExpenses(database, planId),
    payments: listPayments(database, planId),
    repayments: listRepayments(database, planId),
    packagePrices: listPackagePrices(database, planId),
    quoteItems: listItemPrices(database, planId),
  };
  return rescalePlanAmounts(amounts, currency, details.currency);
}

function rescaleStoredAmounts({ database, planId }: WriteContext, details: BudgetDetails): void {
  const { amounts, zeroedMinorUnits } = previewCurrencyChange(database, planId, details);
  if (zeroedMinorUnits !== null) {
    throw new RangeError(`${zeroedMinorUnits} minor units round to zero in ${details.currency}`);
  }
  updateAmounts(database, plans.budgetMinorUnits, amounts.budgets);
  updateAmounts(database, expenses.amountMinorUnits, amounts.expenses);
  updateAmounts(database, payments.amountMinorUnits, amounts.payments);
  updateAmounts(database, repayments.amountMinorUnits, amounts.repayments);
  updateAmounts(database, quotes.packagePriceMinorUnits, amounts.packagePrices);
  updateAmounts(database, quoteItems.amountMinorUnits, amounts.quoteItems);
}

/** Saves the budget and the currency. A new currency rescales every amount of the plan. */
export function saveBudget(context: WriteContext, details: BudgetDetails): void {
  const { database, planId } = context;
  if (details.currency !== getPlan(database, planId).currency)
    rescaleStoredAmounts(context, details);
  updatePlan(database, planId, details);
}
