import { useAtomValue, useStore } from 'jotai';

import { ledgerAtom } from '@/atoms/expenses';
import { planIdAtom } from '@/atoms/plan';
import { useDialogs } from '@/hooks/useDialogs';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ExpenseDetails } from '@/lib/expenses/expenseForm';
import type { LedgerEntry } from '@/lib/expenses/ledger';
import { getPaymentWarnings } from '@/lib/expenses/paymentWarnings';
import * as expenseWrites from '@/services/expenses/expenseWrites';

import { useBillQuestion } from './useBillQuestion';

/** Each function resolves to false when the user cancels its confirmation. */
type ExpenseWrites = {
  saveExpense(details: ExpenseDetails, savedEntry: LedgerEntry | undefined): Promise<boolean>;
  deleteExpense(entry: LedgerEntry): Promise<boolean>;
};

export function useExpenseWrites(): ExpenseWrites {
  const context = useServiceContext();
  const store = useStore();
  const planId = useAtomValue(planIdAtom);
  const askBillQuestion = useBillQuestion();
  const { askConfirmation } = useDialogs();
  const { formatShortMoney } = useMoneyFormat();

  function getWarnings(savedEntry: LedgerEntry, details?: ExpenseDetails): string[] {
    const { balances } = store.get(ledgerAtom);
    return getPaymentWarnings(
      {
        savedEntry,
        newPayments: details?.payments ?? [],
        newAmountMinorUnits: details?.columns.amountMinorUnits,
        balances,
      },
      formatShortMoney,
    );
  }

  async function saveExpense(
    details: ExpenseDetails,
    savedEntry: LedgerEntry | undefined,
  ): Promise<boolean> {
    const warnings = savedEntry ? getWarnings(savedEntry, details) : [];
    const isConfirmed =
      warnings.length === 0 ||
      (await askConfirmation({
        title: 'Change what was paid?',
        message: warnings.join(' '),
        confirmLabel: 'Save',
        cancelLabel: 'Keep editing',
      }));
    if (!isConfirmed) return false;

    const answer = await askBillQuestion(details.columns, savedEntry);
    if (!answer) return false;
    await expenseWrites.saveExpense(context, planId, details, savedEntry, answer.mergeTargetId);
    return true;
  }

  async function deleteExpense(entry: LedgerEntry): Promise<boolean> {
    const receiptWarnings = entry.receiptPath === null ? [] : ['Its receipt will be deleted too.'];
    const isConfirmed = await askConfirmation({
      title: 'Delete this expense?',
      message: [...receiptWarnings, ...getWarnings(entry), 'This cannot be undone.'].join(' '),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await expenseWrites.deleteExpense(context, entry);
    return isConfirmed;
  }

  return { saveExpense, deleteExpense };
}
