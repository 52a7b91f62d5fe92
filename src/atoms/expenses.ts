import { atom } from 'jotai';

import { getBudgetStatus } from '@/lib/money/getBudgetStatus';
import { getChartData } from '@/lib/money/getChartData';
import { sumAmounts } from '@/lib/money/sumAmounts';
import { listExpenses, sumExpensesByCategory } from '@/storage/expenses';
import { listPayments } from '@/storage/payments';
import { readLedger } from '@/storage/readLedger';
import { listRepayments } from '@/storage/repayments';

import { createPlanQueryAtom, planAtom } from './plan';

export const expensesAtom = createPlanQueryAtom(['expenses'], listExpenses);

export const paymentsAtom = createPlanQueryAtom(['payments'], listPayments);

export const repaymentsAtom = createPlanQueryAtom(['repayments'], listRepayments);

export const ledgerAtom = createPlanQueryAtom(
  ['expenses', 'payments', 'repayments', 'people', 'vendors'],
  readLedger,
);

/** The expenses as `ExpenseRow` takes them, newest first. */
export const ledgerEntriesAtom = atom((get) => get(ledgerAtom).entries);

export const chartDataAtom = atom((get) =>
  getChartData(
    Object.fromEntries(
      get(ledgerAtom).categoryTotals.map((total) => [total.category, total.amountMinorUnits]),
    ),
  ),
);

export const categoryTotalsAtom = createPlanQueryAtom(['expenses'], sumExpensesByCategory);

export const spentMinorUnitsAtom = atom((get) => sumAmounts(get(categoryTotalsAtom)));

/** Null when no budget is set. */
export const budgetStatusAtom = atom((get) => {
  const { budgetMinorUnits } = get(planAtom);
  if (budgetMinorUnits === null) return null;
  return getBudgetStatus(get(spentMinorUnitsAtom), budgetMinorUnits);
});
