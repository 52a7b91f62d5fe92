import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { chosenExpenseAtom, quotesAtom } from '@/atoms/quotes';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/form/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { QUOTE_KIND_DETAILS } from '@/lib/quotes/kinds';
import { hasChangedSinceChosen } from '@/lib/quotes/quoteChoice';

import { ChooseQuoteButton } from './ChooseQuoteButton';
import { DescribedButtonRow } from './DescribedButtonRow';

/** Links to the expense of the chosen quote, and offers to update it when the quote has changed. */
export function ChosenQuoteStatus(): ReactNode {
  const navigation = useAppNavigation();
  const { formatShortMoney } = useMoneyFormat();
  const expense = useAtomValue(chosenExpenseAtom);
  const quote = useAtomValue(quotesAtom).find(({ id }) => id === expense?.quoteId);

  if (!expense || !quote) return null;

  return (
    <>
      <RowGroup>
        <DescribedButtonRow
          icon="checkmark-circle"
          label={`You chose ${quote.vendorName}`}
          description={`${QUOTE_KIND_DETAILS[quote.kind].label} · ${formatShortMoney(expense.amountMinorUnits)} in your expenses`}
          onPress={() => navigation.navigate('ExpenseEdit', { expenseId: expense.id })}
        />
      </RowGroup>
      {hasChangedSinceChosen(quote, expense) && (
        <>
          <Notice
            tone="warning"
            title="This quote has changed since you chose it"
            detail={`It now totals ${formatShortMoney(quote.totalMinorUnits)}.`}
          />
          <ChooseQuoteButton label="Update the expense" variant="tinted" quotes={[quote]} />
        </>
      )}
    </>
  );
}
