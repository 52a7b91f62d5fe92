import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { chosenExpenseAtom } from '@/atoms/quotes';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { QUOTE_KIND_DETAILS } from '@/lib/quotes/kinds';
import { hasChangedSinceChosen } from '@/lib/quotes/quoteChoice';
import { formatQuoteTotal, type QuoteSummary } from '@/lib/quotes/summarizeQuote';

import { DescribedButtonRow } from './DescribedButtonRow';

type VendorQuoteListProps = {
  vendorId: string;
  quotes: QuoteSummary[];
};

export function VendorQuoteList({ vendorId, quotes }: VendorQuoteListProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatShortMoney } = useMoneyFormat();
  const chosenExpense = useAtomValue(chosenExpenseAtom);

  const latestQuote = quotes.at(-1);

  function describeQuote(quote: QuoteSummary): string {
    const totalText = formatQuoteTotal(quote, formatShortMoney);
    if (hasChangedSinceChosen(quote, chosenExpense))
      return `${totalText} · Changed since you chose it`;
    return quote.id === chosenExpense?.quoteId ? `${totalText} · Chosen` : totalText;
  }

  return (
    <RowGroup title="Price quotes">
      {quotes.map((quote) => (
        <DescribedButtonRow
          key={quote.id}
          icon={QUOTE_KIND_DETAILS[quote.kind].icon}
          label={QUOTE_KIND_DETAILS[quote.kind].label}
          description={describeQuote(quote)}
          isWarning={hasChangedSinceChosen(quote, chosenExpense)}
          onPress={() => navigation.navigate('QuoteEdit', { vendorId, quoteId: quote.id })}
        />
      ))}
      <ButtonRow
        icon="add-circle-outline"
        label="Record a quote"
        onPress={() => navigation.navigate('QuoteEdit', { vendorId })}
      />
      {latestQuote && (
        <ButtonRow
          icon="git-compare-outline"
          label="Compare and choose"
          onPress={() => navigation.navigate('QuoteComparison', { kind: latestQuote.kind })}
        />
      )}
    </RowGroup>
  );
}
