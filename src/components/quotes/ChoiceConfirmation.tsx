import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { ledgerEntriesAtom } from '@/atoms/expenses';
import { currencyAtom } from '@/atoms/plan';
import { chosenExpenseAtom } from '@/atoms/quotes';
import { PillButton } from '@/components/buttons/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/text/AppText';
import { getCatalogItems } from '@/content/quoteItems';
import { useChooseQuote } from '@/hooks/quotes/useChooseQuote';
import { useAction } from '@/hooks/useAction';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useToast } from '@/hooks/useToast';
import { compareQuotes, formatItemList, getItemsToAsk } from '@/lib/quotes/compareQuotes';
import { describeChoice } from '@/lib/quotes/describeChoice';
import { findPossibleDuplicates } from '@/lib/quotes/possibleDuplicates';
import {
  getChoiceError,
  getPaymentDecisions,
  getSpendingChange,
  type PaymentDecision,
} from '@/lib/quotes/quoteChoice';
import type { QuoteSummary } from '@/lib/quotes/summarizeQuote';

import { BudgetPreview } from './BudgetPreview';
import { DuplicateQuestion } from './DuplicateQuestion';
import { PaymentDecisionQuestion } from './PaymentDecisionQuestion';

type ChoiceConfirmationProps = {
  quote: QuoteSummary;
  onChosen(): void;
};

/** Shows what choosing `quote` does to the budget, and asks about the payments and expenses it affects. */
export function ChoiceConfirmation({ quote, onChosen }: ChoiceConfirmationProps): ReactNode {
  const chooseQuote = useChooseQuote();
  const showToast = useToast();
  const { formatShortMoney } = useMoneyFormat();
  const currency = useAtomValue(currencyAtom);
  const entries = useAtomValue(ledgerEntriesAtom);
  const chosenExpense = useAtomValue(chosenExpenseAtom);

  const [selectedDecision, setSelectedDecision] = useState<PaymentDecision | null>(null);
  const [isPartOfBillById, setIsPartOfBillById] = useState<Record<string, boolean>>({});

  const decisions = getPaymentDecisions(quote, chosenExpense);
  const decision = decisions.length > 0 ? selectedDecision : null;
  const possibleDuplicates = findPossibleDuplicates(entries, quote);
  const mergedEntries = possibleDuplicates.filter(({ id }) => isPartOfBillById[id]);
  const choice = { quote, chosenExpense, decision, mergedEntries };
  const errorMessage = getChoiceError(choice, currency);
  const hasQuoteError = getChoiceError({ ...choice, mergedEntries: [] }, currency) !== null;
  const canConfirm =
    errorMessage === null &&
    (decisions.length === 0 || decision !== null) &&
    possibleDuplicates.every(({ id }) => id in isPartOfBillById);
  const itemsToAsk = getItemsToAsk(compareQuotes([quote], getCatalogItems(quote.kind)), quote);

  const handleConfirm = useAction('This quote could not be chosen', () => {
    chooseQuote(quote.id, { decision, isPartOfBillById });
    onChosen();
    showToast(chosenExpense ? 'Expenses updated' : 'Added to your expenses');
  });

  const errorNotice = errorMessage !== null && (
    <Notice tone="warning" title="This cannot go in your expenses yet" detail={errorMessage} />
  );
  if (hasQuoteError) return errorNotice;

  return (
    <>
      <AppText>{describeChoice(choice, formatShortMoney)}</AppText>
      {chosenExpense && decisions.length > 0 && (
        <PaymentDecisionQuestion
          chosenExpense={chosenExpense}
          decisions={decisions}
          selectedDecision={decision}
          onSelect={setSelectedDecision}
        />
      )}
      {possibleDuplicates.map((entry) => (
        <DuplicateQuestion
          key={entry.id}
          entry={entry}
          isPartOfBill={isPartOfBillById[entry.id]}
          onAnswer={(answer) => setIsPartOfBillById({ ...isPartOfBillById, [entry.id]: answer })}
        />
      ))}
      {errorNotice}
      {canConfirm && <BudgetPreview changeMinorUnits={getSpendingChange(choice)} />}
      {itemsToAsk.length > 0 && (
        <AppText variant="secondary" color="warning">
          The final bill may be higher. There is no price yet for: {formatItemList(itemsToAsk)}.
        </AppText>
      )}
      <PillButton
        label={chosenExpense ? 'Update expenses' : 'Add to expenses'}
        disabled={!canConfirm}
        onPress={handleConfirm}
      />
    </>
  );
}
