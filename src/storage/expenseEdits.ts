import { and, eq, notInArray } from 'drizzle-orm';

import { assertPaymentsFit } from '@/lib/expenses/assertPaymentsFit';
import type { ExpenseDetails, PaymentDetails } from '@/lib/expenses/expenseForm';
import type { LedgerEntry } from '@/lib/expenses/ledger';
import type { Expense } from '@/lib/types/expense';

import { deleteExpenseRow, insertExpense, updateExpense } from './expenses';
import { insertPayment, updatePayment } from './payments';
import { resolvePersonId } from './people';
import { payments } from './schema';
import type { WriteContext } from './WriteContext';

type ExpenseEdit = {
  /** Null adds an expense. */
  expenseId: string | null;
  columns: ExpenseDetails['columns'] & Pick<Expense, 'receiptPath'>;
  payments: PaymentDetails[];
};

function replacePayments(
  context: WriteContext,
  expenseId: string,
  newPayments: PaymentDetails[],
): void {
  const { database, planId, now, generateId } = context;
  const keptIds = newPayments.map((payment) => payment.paymentId).filter((id) => id !== null);
  database
    .delete(payments)
    .where(and(eq(payments.expenseId, expenseId), notInArray(payments.id, keptIds)))
    .run();

  for (const { paymentId, personName, amountMinorUnits, date } of newPayments) {
    const columns = { personId: resolvePersonId(context, personName), amountMinorUnits, date };
    if (paymentId === null) {
      insertPayment(database, { ...columns, id: generateId(), planId, expenseId, createdAt: now });
    } else {
      updatePayment(database, paymentId, columns);
    }
  }
}

/** Adds or updates an expense, and makes `edit.payments` its only payments. Returns its id. */
export function saveExpenseRows(context: WriteContext, edit: ExpenseEdit): string {
  const { database, planId, now, generateId } = context;
  const { expenseId, columns } = edit;
  assertPaymentsFit(edit.payments, columns.amountMinorUnits);

  const id = expenseId ?? generateId();
  if (expenseId === null) {
    insertExpense(database, {
      ...columns,
      id,
      planId,
      quoteId: null,
      createdAt: now,
      updatedAt: now,
    });
  } else {
    updateExpense(context, id, columns);
  }
  replacePayments(context, id, edit.payments);
  return id;
}

/** Lowers `entry` to what was paid and unlinks its quote, or deletes it when nothing was paid. */
export function removeUnpaidBalance(context: WriteContext, entry: LedgerEntry): void {
  if (entry.paidMinorUnits === 0) deleteExpenseRow(context.database, entry.id);
  else updateExpense(context, entry.id, { amountMinorUnits: entry.paidMinorUnits, quoteId: null });
}
