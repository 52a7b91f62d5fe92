import { useStore } from 'jotai';

import { chosenExpenseAtom } from '@/atoms/quotes';
import { useDialogs } from '@/hooks/useDialogs';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { usePlatform } from '@/hooks/usePlatform';
import { useWrite } from '@/hooks/useWrite';
import { preserveReceipts } from '@/services/expenses/preserveReceipts';
import { removeUnpaidBalance } from '@/storage/expenseEdits';
import type { WriteContext } from '@/storage/WriteContext';

type Deletion = {
  title: string;
  message: string;
  /** The quotes that `deleteRows` deletes. */
  quoteIds: string[];
  deleteRows(context: WriteContext): void;
};

/**
 * Confirms and runs the deletion of a quote or its vendor, and resolves to false when the user
 * cancels. No later choice replaces the expense of a deleted quote, so the user decides here
 * whether its unpaid balance is still owed.
 */
export function useDeleteWithQuotes(): (deletion: Deletion) => Promise<boolean> {
  const store = useStore();
  const runWrite = useWrite();
  const { files } = usePlatform();
  const { askConfirmation, showDialog } = useDialogs();
  const { formatShortMoney } = useMoneyFormat();

  return async ({ title, message, quoteIds, deleteRows }) => {
    const expense = store.get(chosenExpenseAtom);
    if (
      !expense ||
      expense.unpaidMinorUnits === 0 ||
      !quoteIds.some((id) => id === expense.quoteId)
    ) {
      const isConfirmed = await askConfirmation({
        title,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) runWrite(deleteRows);
      return isConfirmed;
    }

    const balanceText = formatShortMoney(expense.unpaidMinorUnits);
    const isReceiptMoved = expense.receiptPath !== null && expense.paidMinorUnits === 0;
    const keptText = isReceiptMoved ? 'Its receipt then moves to Documents.' : 'Any payments stay.';
    const answer = await showDialog({
      title,
      message: `${message}\n\nYour expenses have ${balanceText} unpaid for the quote you chose. Remove it unless you still owe it. ${keptText}`,
      buttons: [
        { value: 'cancel', label: 'Cancel', style: 'cancel' },
        { value: 'keep', label: `Delete, but keep the ${balanceText}` },
        { value: 'remove', label: `Delete and remove the ${balanceText}`, style: 'destructive' },
      ],
    });
    if (answer === null || answer === 'cancel') return false;

    runWrite((context) => {
      if (answer === 'remove') {
        preserveReceipts(context, files, () => removeUnpaidBalance(context, expense));
      }
      deleteRows(context);
    });
    return true;
  };
}
