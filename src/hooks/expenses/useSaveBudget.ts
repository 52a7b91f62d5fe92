import { useAtomValue } from 'jotai';

import { planAtom } from '@/atoms/plan';
import { useDialogs } from '@/hooks/useDialogs';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useWrite } from '@/hooks/useWrite';
import type { BudgetDetails } from '@/lib/expenses/budgetForm';
import { UserFacingError } from '@/lib/UserFacingError';
import { previewCurrencyChange, saveBudget } from '@/storage/budget';

const NO_CONVERSION_MESSAGE =
  'Amounts are not converted. Your budget, expenses, payments and quotes keep their numbers, so 500 stays 500.';

/** Returns the function that saves the budget form. It resolves to false when the user cancels. */
export function useSaveBudget(): (details: BudgetDetails) => Promise<boolean> {
  const { database } = useServiceContext();
  const runWrite = useWrite();
  const plan = useAtomValue(planAtom);
  const { askConfirmation } = useDialogs();
  const { formatMoney } = useMoneyFormat();

  async function confirmCurrency(details: BudgetDetails): Promise<boolean> {
    const { currency } = details;
    if (currency === plan.currency) return true;

    const { amounts, isRounded, zeroedMinorUnits } = previewCurrencyChange(
      database,
      plan.id,
      details,
    );
    if (Object.values(amounts).flat().length === 0) return true;
    if (zeroedMinorUnits !== null) {
      throw new UserFacingError(
        `An amount of ${formatMoney(zeroedMinorUnits)} in this plan would become zero in ${currency}. Change or delete that amount first.`,
      );
    }
    return askConfirmation({
      title: `Change the currency to ${currency}?`,
      message: isRounded
        ? `${currency} has fewer decimal places, so some amounts will be rounded. ${NO_CONVERSION_MESSAGE}`
        : NO_CONVERSION_MESSAGE,
      confirmLabel: 'Change currency',
    });
  }

  return async (details) => {
    const isConfirmed = await confirmCurrency(details);
    if (isConfirmed) runWrite((context) => saveBudget(context, details));
    return isConfirmed;
  };
}
