import { atom } from 'jotai';

import { getBudgetStatus } from '@/lib/money/getBudgetStatus';
import { getChartData } from '@/lib/money/getChartData';
import { sumExpenses } from '@/storage/expenses';
import { readLedger } from '@/storage/readLedger';

import { createQueryAtom } from './createQueryAtom';
import { createPlanQueryAtom, planAtom, planIdAtom } from './plan';
import { vendorsAtom } from './vendors';

export const ledgerAtom = createQueryAtom(
  ['expenses', 'payments', 'repayments', 'people'],
  (database, get) => readLedger(database, get(planIdAtom), get(vendorsAtom)),
);

/** The expenses as `ExpenseRow` takes them, newest first. */
export const ledgerEntriesAtom = atom((get) => get(ledgerAtom).entries);

export const chartDataAtom = atom((get) => getChartData(get(ledgerAtom).categoryTotals));

/** Summed in SQL, so that the Dashboard opens without loading the ledger. */
export const spentMinorUnitsAtom = createPlanQueryAtom(['expenses'], sumExpenses);

/** Null when no budget is set. */
export const budgetStatusAtom = atom((get) => {
  const { budgetMinorUnits } = get(planAtom);
  if (budgetMinorUnits === null) return null;
  return getBudgetStatus(get(spentMinorUnitsAtom), budgetMinorUnits);
});
