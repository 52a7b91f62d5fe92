import { atom } from 'jotai';

import { getBudgetStatus } from '@/lib/money/getBudgetStatus';
import { sumAmounts } from '@/lib/money/sumAmounts';
import { listExpenses, sumExpensesByCategory } from '@/storage/expenses';

import { createPlanQueryAtom, planAtom } from './plan';

export const expensesAtom = createPlanQueryAtom(['expenses'], listExpenses);

export const categoryTotalsAtom = createPlanQueryAtom(['expenses'], sumExpensesByCategory);

export const spentMinorUnitsAtom = atom((get) => sumAmounts(get(categoryTotalsAtom)));

/** Null when no budget is set. */
export const budgetStatusAtom = atom((get) => {
  const { budgetMinorUnits } = get(planAtom);
  if (budgetMinorUnits === null) return null;
  return getBudgetStatus(get(spentMinorUnitsAtom), budgetMinorUnits);
});
