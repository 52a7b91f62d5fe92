import { useStore } from 'jotai';

import { chosenExpenseAtom, quotesAtom } from '@/atoms/quotes';
import { useDialogs } from '@/hooks/useDialogs';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import type { ExpenseDetails } from '@/lib/expenses/expenseForm';
import { isPossibleDuplicate } from '@/lib/quotes/possibleDuplicates';
import type { Expense } from '@/lib/types/expense';
import { UserFacingError } from '@/lib/UserFacingError';

/** Null when the user keeps editing. `mergeTargetId` is absent for a separate cost. */
type BillAnswer = { mergeTargetId?: string } | null;

type AskBillQuestion = (
  columns: ExpenseDetails['columns'],
  savedExpense: Expense | undefined,
) => Promise<BillAnswer>;

/** Asks whether an expense is part of the chosen quote's bill, the first time that it may be. */
export function useBillQuestion(): AskBillQuestion {
  const store = useStore();
  const { showDialog } = useDialogs();
  const { formatShortMoney } = useMoneyFormat();

  return async (columns, savedExpense) => {
    const bill = store.get(chosenExpenseAtom);
    if (!bill || bill.id === savedExpense?.id) return {};
    const quote = store.get(quotesAtom).find(({ id }) => id === bill.quoteId);
    if (!quote || !isPossibleDuplicate(columns, quote)) return {};
    if (savedExpense && isPossibleDuplicate(savedExpense, quote)) return {};

    const answer = await showDialog({
      title: `Is this part of the bill from ${quote.vendorName}?`,
      message: `That ${formatShortMoney(bill.amountMinorUnits)} bill is already in your expenses. A payment toward it is recorded there, so that it counts once. A second receipt goes to Documents.`,
      buttons: [
        { value: 'cancel', label: 'Keep editing', style: 'cancel' },
        { value: 'separate', label: 'A separate cost' },
        { value: 'merge', label: 'Part of that bill' },
      ],
    });
    if (answer === 'separate') return {};
    if (answer !== 'merge') return null;

    if (columns.amountMinorUnits > bill.unpaidMinorUnits) {
      throw new UserFacingError(
        `This is more than the ${formatShortMoney(bill.unpaidMinorUnits)} still owed on that bill. If the bill has gone up, open it in Expenses and change its amount.`,
      );
    }
    return { mergeTargetId: bill.id };
  };
}
