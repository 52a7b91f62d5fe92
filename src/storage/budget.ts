import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { BudgetDetails } from '@/lib/expenses/budgetForm';
import { rescaleAmount } from '@/lib/money/rescaleAmount';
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

function listQuoteAmounts(
  database: Database,
  planId: string,
  column: SQLiteColumn,
): PlanAmounts['packagePrices'] {
  return database
    .select({ id: quotes.id, quoteId: quotes.id, amountMinorUnits: sql<number>`${column}` })
    .from(quotes)
    .where(and(eq(quotes.planId, planId), isNotNull(column)))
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
    packagePrices: listQuoteAmounts(database, planId, quotes.packagePriceMinorUnits),
    quoteItems: listItemPrices(database, planId),
  };
  return rescalePlanAmounts(amounts, currency, details.currency);
}

/** The user never sees these totals, so they are in no preview and may round to zero. */
function rescaleChosenTotals(database: Database, planId: string, toCurrency: string): void {
  const { currency } = getPlan(database, planId);
  const totals = listQuoteAmounts(database, planId, quotes.chosenTotalMinorUnits).map((total) => ({
    id: total.id,
    amountMinorUnits: rescaleAmount(total.amountMinorUnits, currency, toCurrency),
  }));
  updateAmounts(database, quotes.chosenTotalMinorUnits, totals);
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
  rescaleChosenTotals(database, planId, details.currency);
}

/** Saves the budget and the currency. A new currency rescales every amount of the plan. */
export function saveBudget(context: WriteContext, details: BudgetDetails): void {
  const { database, planId } = context;
  if (details.currency !== getPlan(database, planId).currency)
    rescaleStoredAmounts(context, details);
  updatePlan(database, planId, details);
}
