import type { ExpenseDetails } from '@/lib/expenses/expenseForm';
import type { Receipt } from '@/lib/expenses/receipts';
import type { Expense } from '@/lib/types/expense';
import { UserFacingError } from '@/lib/UserFacingError';
import { saveExpenseRows } from '@/storage/expenseEdits';
import { deleteExpenseRow } from '@/storage/expenses';
import { mergeExpenses } from '@/storage/mergeExpenses';

import { commitWithFiles, type FileStaging } from '../files/commitWithFiles';
import { deletePrivateFiles } from '../files/deleteFiles';
import type { ServiceContext } from '../ServiceContext';
import { writeToPlan } from '../writeToPlan';
import { preserveReceipts } from './preserveReceipts';

/** Returns the private path of `receipt`, after copying it there if it was just picked. */
async function stageReceipt(
  { platform }: ServiceContext,
  staging: FileStaging,
  receipt: Receipt,
): Promise<string> {
  if (receipt.status === 'stored') return receipt.path;
  // The system may purge the cache while the form is open.
  if (platform.files.getSizeBytes(receipt.uri) === null) {
    throw new UserFacingError(
      'The receipt could not be found. Add it again, or remove it, and then save.',
    );
  }
  return staging.copyFile('receipts', receipt);
}

/**
 * Adds an expense, or updates `savedExpense` and deletes a receipt file that it no longer uses.
 * With `mergeTargetId`, the result is merged into that expense in the same transaction.
 */
export async function saveExpense(
  context: ServiceContext,
  planId: string,
  { columns, payments, receipt }: ExpenseDetails,
  savedExpense?: Expense,
  mergeTargetId?: string,
): Promise<void> {
  await commitWithFiles(context, async (staging) => {
    const receiptPath = receipt && (await stageReceipt(context, staging, receipt));
    writeToPlan(context, planId, (writeContext) => {
      const expenseId = saveExpenseRows(writeContext, {
        expenseId: savedExpense?.id ?? null,
        columns: { ...columns, receiptPath },
        payments,
      });
      if (mergeTargetId === undefined) return;
      preserveReceipts(writeContext, context.platform.files, () =>
        mergeExpenses(writeContext, [expenseId], mergeTargetId),
      );
    });
  });
  if (savedExpense && receipt?.status !== 'stored') {
    await deletePrivateFiles(context, [savedExpense.receiptPath]);
  }
}

/** Deletes `expense` with its payments and its receipt file. Repayments stay. */
export async function deleteExpense(context: ServiceContext, expense: Expense): Promise<void> {
  context.runTransaction((database) => deleteExpenseRow(database, expense.id));
  await deletePrivateFiles(context, [expense.receiptPath]);
}
