import { assertPaymentsFit } from '@/lib/expenses/assertPaymentsFit';

import { deleteExpenseRow, updateExpense } from './expenses';
import { updatePayment } from './payments';
import { readLedger } from './readLedger';
import type { WriteContext } from './WriteContext';

/**
 * Moves the payments and notes of `sourceIds` to the expense `targetId`, whose amount stays, and
 * deletes them. An expense holds one receipt, so call this through `preserveReceipts`.
 */
export function mergeExpenses(context: WriteContext, sourceIds: string[], targetId: string): void {
  const { database, planId } = context;
  const { entries } = readLedger(database, planId);
  const target = entries.find(({ id }) => id === targetId);
  if (!target) throw new Error(`no expense has targetId ${targetId}`);

  const parts = [target, ...entries.filter(({ id }) => sourceIds.includes(id))];
  const payments = parts.flatMap((part) => part.payments);
  assertPaymentsFit(payments, target.amountMinorUnits);

  for (const { id } of payments) updatePayment(database, id, { expenseId: targetId });
  for (const id of sourceIds) deleteExpenseRow(database, id);
  updateExpense(context, targetId, {
    note: parts.flatMap(({ note }) => note ?? []).join('\n') || null,
    receiptPath: parts.find(({ receiptPath }) => receiptPath !== null)?.receiptPath ?? null,
  });
}
