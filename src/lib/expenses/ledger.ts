import { groupBy } from '@/lib/groupBy';
import { sumAmounts } from '@/lib/money/sumAmounts';
import {
  type CategoryTotal,
  type Expense,
  EXPENSE_CATEGORIES,
  type Payment,
  type Repayment,
} from '@/lib/types/expense';
import type { Person } from '@/lib/types/plan';
import type { Vendor } from '@/lib/types/vendor';

export type LedgerRecords = {
  expenses: Expense[];
  payments: Payment[];
  repayments: Repayment[];
  people: Person[];
  vendors: Vendor[];
};

export type LedgerPayment = Payment & { personName: string | null };

/** An expense with its payments. The paid and unpaid amounts add up to `amountMinorUnits`. */
export type LedgerEntry = Expense & {
  /** The vendor's name, or the payee that the user typed. */
  payeeName: string | null;
  payments: LedgerPayment[];
  paidMinorUnits: number;
  unpaidMinorUnits: number;
};

export type PersonBalance = {
  person: Person;
  paidMinorUnits: number;
  repaidMinorUnits: number;
  /** Paid minus repaid. Negative when the person received more than they paid. */
  outstandingMinorUnits: number;
  repayments: Repayment[];
};

export type Ledger = {
  /** In the order of `expenses`. */
  entries: LedgerEntry[];
  /** The categories that have an expense, largest first. */
  categoryTotals: CategoryTotal[];
  totalMinorUnits: number;
  paidMinorUnits: number;
  /** What is still owed to vendors. */
  unpaidMinorUnits: number;
  /** The part of `paidMinorUnits` whose payments name no person. */
  unattributedMinorUnits: number;
  /** The people who have a payment or a repayment, in the order of `people`. */
  balances: PersonBalance[];
};

function getEntries({ expenses, payments, people, vendors }: LedgerRecords): LedgerEntry[] {
  const personNames = new Map<string | null, string>(people.map(({ id, name }) => [id, name]));
  const vendorNames = new Map<string | null, string>(vendors.map(({ id, name }) => [id, name]));
  const paymentsByExpenseId = groupBy(payments, (payment) => payment.expenseId);

  return expenses.map((expense) => {
    const expensePayments = paymentsByExpenseId.get(expense.id) ?? [];
    const paidMinorUnits = sumAmounts(expensePayments);
    return {
      ...expense,
      payeeName: vendorNames.get(expense.vendorId) ?? expense.payee,
      payments: expensePayments.map((payment) => ({
        ...payment,
        personName: personNames.get(payment.personId) ?? null,
      })),
      paidMinorUnits,
      unpaidMinorUnits: expense.amountMinorUnits - paidMinorUnits,
    };
  });
}

function getCategoryTotals(expenses: Expense[]): Ledger['categoryTotals'] {
  const expensesByCategory = groupBy(expenses, (expense) => expense.category);
  return EXPENSE_CATEGORIES.map((category) => ({
    category,
    amountMinorUnits: sumAmounts(expensesByCategory.get(category) ?? []),
  }))
    .filter((total) => total.amountMinorUnits > 0)
    .sort((first, second) => second.amountMinorUnits - first.amountMinorUnits);
}

function getBalances({ payments, repayments, people }: LedgerRecords): PersonBalance[] {
  const paymentsByPersonId = groupBy(payments, (payment) => payment.personId);
  const repaymentsByPersonId = groupBy(repayments, (repayment) => repayment.personId);

  return people
    .filter(({ id }) => paymentsByPersonId.has(id) || repaymentsByPersonId.has(id))
    .map((person) => {
      const personRepayments = repaymentsByPersonId.get(person.id) ?? [];
      const paidMinorUnits = sumAmounts(paymentsByPersonId.get(person.id) ?? []);
      const repaidMinorUnits = sumAmounts(personRepayments);
      return {
        person,
        paidMinorUnits,
        repaidMinorUnits,
        outstandingMinorUnits: paidMinorUnits - repaidMinorUnits,
        repayments: personRepayments,
      };
    });
}

/** Returns the sum of the `payments` that name no person. */
export function sumUnattributed(payments: Payment[]): number {
  return sumAmounts(payments.filter((payment) => payment.personId === null));
}

/** Computes every total of one plan. The screens, the PDF and the CSV all show this result. */
export function getLedger(records: LedgerRecords): Ledger {
  const { expenses, payments } = records;
  const totalMinorUnits = sumAmounts(expenses);
  const paidMinorUnits = sumAmounts(payments);
  return {
    entries: getEntries(records),
    categoryTotals: getCategoryTotals(expenses),
    totalMinorUnits,
    paidMinorUnits,
    unpaidMinorUnits: totalMinorUnits - paidMinorUnits,
    unattributedMinorUnits: sumUnattributed(payments),
    balances: getBalances(records),
  };
}
