import { addDays } from '@/lib/dates/calendarDates';
import type { ExpenseCategory } from '@/lib/types/expense';
import { saveExpenseRows } from '@/storage/expenseEdits';
import { resolvePersonId } from '@/storage/people';
import { updatePlan } from '@/storage/plans';
import { insertRepayment } from '@/storage/repayments';
import { listVendors } from '@/storage/vendors';

import { getSampleName, type SampleContext } from './SampleContext';

const LARGEST_AMOUNT_MINOR_UNITS = 999_999_999;

type SampleExpense = {
  /** Links the expense to the sample vendor of this name, if there is one. */
  payeeName: string;
  category: ExpenseCategory;
  amountMinorUnits: number;
  dayOffset: number;
  /** The fraction of the amount that each person paid. A null name is a payer who is not named. */
  shares: [personName: string | null, fraction: number][];
};

const SAMPLE_EXPENSES: SampleExpense[] = [
  {
    payeeName: 'Oak Hill Chapel',
    category: 'cremation',
    amountMinorUnits: 220_000,
    dayOffset: -1,
    shares: [
      ['Maria', 0.5],
      ['Daniel', 0.25],
    ],
  },
  {
    payeeName: 'Community Hall',
    category: 'venue',
    amountMinorUnits: 90_000,
    dayOffset: -1,
    shares: [[null, 1]],
  },
  {
    payeeName: 'Elm Street Deli',
    category: 'catering',
    amountMinorUnits: 70_000,
    dayOffset: 0,
    shares: [],
  },
  {
    payeeName: 'Corner Florist',
    category: 'flowers',
    amountMinorUnits: 30_000,
    dayOffset: 0,
    shares: [['Maria', 1]],
  },
];

function insertSampleExpense(context: SampleContext, sample: SampleExpense): void {
  const { database, planId, today, isCrowded } = context;
  const payeeName = getSampleName(context, sample.payeeName);
  const vendor = listVendors(database, planId).find(({ name }) => name === payeeName);
  const amountMinorUnits = isCrowded ? LARGEST_AMOUNT_MINOR_UNITS : sample.amountMinorUnits;
  const date = addDays(today, sample.dayOffset);

  saveExpenseRows(context, {
    expenseId: null,
    columns: {
      amountMinorUnits,
      category: sample.category,
      payee: vendor ? null : payeeName,
      vendorId: vendor?.id ?? null,
      date,
      note: null,
      receiptPath: null,
    },
    payments: sample.shares.map(([personName, fraction]) => ({
      paymentId: null,
      personName: personName && getSampleName(context, personName),
      amountMinorUnits: Math.floor(amountMinorUnits * fraction),
      date,
    })),
  });
}

export function insertSampleExpenses(context: SampleContext): void {
  const { database, planId, now, today, generateId, isCrowded } = context;
  for (const sample of SAMPLE_EXPENSES) insertSampleExpense(context, sample);
  updatePlan(database, planId, {
    budgetMinorUnits: isCrowded ? LARGEST_AMOUNT_MINOR_UNITS : 500_000,
  });

  const personId = resolvePersonId(context, getSampleName(context, 'Maria'));
  if (personId === null) return;
  insertRepayment(database, {
    id: generateId(),
    planId,
    personId,
    amountMinorUnits: 40_000,
    source: 'insurance',
    date: today,
    createdAt: now,
  });
}
