import { atom } from 'jotai';

import { getBudgetStatus } from '@/lib/money/getBudgetStatus';
import { getChartData } from '@/lib/money/getChartData';
import { sumExpenses } from '@/storage/expenses';
import { readLedger } from '@/storage/readLedger';

import { createPlanQueryAtom, planAtom } from './plan';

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

/** Summed in SQL, so that the Dashboard opens without loading the ledger. */
export const spentMinorUnitsAtom = createPlanQueryAtom(['expenses'], sumExpenses);

/** Null when no budget is set. */
export const budgetStatusAtom = atom((get) => {
  const { budgetMinorUnits } = get(planAtom);
  if (budgetMinorUnits === null) return null;
  return getBudgetStatus(get(spentMinorUnitsAtom), budgetMinorUnits);
});
