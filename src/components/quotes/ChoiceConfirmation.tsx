import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { ledgerEntriesAtom } from '@/atoms/expenses';
import { currencyAtom } from '@/atoms/plan';
import { chosenExpenseAtom } from '@/atoms/quotes';
import { PillButton } from '@/components/buttons/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/form/RowGroup';
import { AppText } from '@/components/text/AppText';
import { getCatalogItems } from '@/content/quoteItems';
import { useChooseQuote } from '@/hooks/quotes/useChooseQuote';
import { useAction } from '@/hooks/useAction';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useToast } from '@/hooks/useToast';
import { compareQuotes, formatItemList, getItemsToAsk } from '@/lib/quotes/compareQuotes';
import { describeChoice } from '@/lib/quotes/describeChoice';
import {
  getChoiceError,
  getPaymentDecisions,
  getSpendingChange,
  type PaymentDecision,
  sumPossibleDuplicates,
} from '@/lib/quotes/quoteChoice';
import type { QuoteSummary } from '@/lib/quotes/summarizeQuote';

import { BudgetPreview } from './BudgetPreview';

const DECISION_LABELS: Record<PaymentDecision, string> = {
  transferred: 'It counts toward this quote',
  refunded: 'It was refunded, so remove the payments',
  kept: 'It was not refunded, so keep it as an expense',
};

type ChoiceConfirmationProps = {
  quote: QuoteSummary;
  onChosen(): void;
};

/** Shows what choosing `quote` does to the budget, and asks about payments that it affects. */
export function ChoiceConfirmation({ quote, onChosen }: ChoiceConfirmationProps): ReactNode {
  const chooseQuote = useChooseQuote();
  const showToast = useToast();
  const { formatShortMoney } = useMoneyFormat();
  const currency = useAtomValue(currencyAtom);
  const entries = useAtomValue(ledgerEntriesAtom);
  const chosenExpense = useAtomValue(chosenExpenseAtom);

  const [selectedDecision, setSelectedDecision] = useState<PaymentDecision | null>(null);

  const errorMessage = getChoiceError(quote, chosenExpense, currency);
  const decisions = getPaymentDecisions(quote, chosenExpense);
  const decision = decisions.length > 0 ? selectedDecision : null;
  const isUndecided = decisions.length > 0 && decision === null;
  const itemsToAsk = getItemsToAsk(compareQuotes([quote], getCatalogItems(quote.kind)), quote);
  const duplicateMinorUnits = sumPossibleDuplicates(quote, entries);

  const handleConfirm = useAction('This quote could not be chosen', () => {
    chooseQuote(quote.id, decision);
    onChosen();
    showToast(chosenExpense ? 'Expenses updated' : 'Added to your expenses');
  });

  if (errorMessage !== null) {
    return (
      <Notice tone="warning" title="This cannot go in your expenses yet" detail={errorMessage} />
    );
  }

  return (
    <>
      <AppText>{describeChoice(quote, chosenExpense, decision, formatShortMoney)}</AppText>
      {chosenExpense && decisions.length > 0 && (
        <RowGroup
          title={`What about the ${formatShortMoney(chosenExpense.paidMinorUnits)} already paid?`}
        >
          {decisions.map((option) => (
            <ChoiceRow
              key={option}
              label={DECISION_LABELS[option]}
              isSelected={option === decision}
              onPress={() => setSelectedDecision(option)}
            />
          ))}
        </RowGroup>
      )}
      {!isUndecided && (
        <BudgetPreview changeMinorUnits={getSpendingChange(quote, chosenExpense, decision)} />
      )}
      {itemsToAsk.length > 0 && (
        <AppText variant="secondary" color="warning">
          The final bill may be higher. There is no price yet for: {formatItemList(itemsToAsk)}.
        </AppText>
      )}
      {duplicateMinorUnits > 0 && (
        <AppText variant="secondary">
          You also have {formatShortMoney(duplicateMinorUnits)} in other funeral home expenses. If
          any of that is part of this bill, delete it there and record what was paid on this
          expense, so that it counts once.
        </AppText>
      )}
      <PillButton
        label={chosenExpense ? 'Update expenses' : 'Add to expenses'}
        disabled={isUndecided}
        onPress={handleConfirm}
      />
    </>
  );
}
