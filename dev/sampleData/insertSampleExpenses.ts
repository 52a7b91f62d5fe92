import type { ExpenseCategory } from '@/lib/types/expense';
import { updatePlan } from '@/storage/plans';
import { expenses } from '@/storage/schema';

import { getSampleName, type SampleContext } from './SampleContext';

const LARGEST_AMOUNT_MINOR_UNITS = 999_999_999;

const SAMPLE_EXPENSES: { payee: string; category: ExpenseCategory; amountMinorUnits: number }[] = [
  { payee: 'Corner Florist', category: 'flowers', amountMinorUnits: 30_000 },
  { payee: 'Elm Street Deli', category: 'catering', amountMinorUnits: 70_000 },
  { payee: 'Community Hall', category: 'venue', amountMinorUnits: 90_000 },
  { payee: 'Oak Hill Chapel', category: 'cremation', amountMinorUnits: 220_000 },
];

export function insertSampleExpenses(context: SampleContext): void {
  const { database, planId, now, today, generateId, isCrowded } = context;
  const rows = SAMPLE_EXPENSES.map(({ payee, category, amountMinorUnits }) => ({
    id: generateId(),
    planId,
    payee: getSampleName(context, payee),
    category,
    amountMinorUnits: isCrowded ? LARGEST_AMOUNT_MINOR_UNITS : amountMinorUnits,
    date: today,
    createdAt: now,
    updatedAt: now,
  }));
  database.insert(expenses).values(rows).run();
  updatePlan(database, planId, {
    budgetMinorUnits: isCrowded ? LARGEST_AMOUNT_MINOR_UNITS : 500_000,
  });
}
