import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { getCatalogItems } from '@/content/quoteItems';
import { compareQuotes, MAX_COMPARED_QUOTE_COUNT } from '@/lib/quotes/compareQuotes';
import type { QuoteSummary } from '@/lib/quotes/summarizeQuote';
import type { QuoteKind } from '@/lib/types/quote';

import { ChooseQuoteButton } from './ChooseQuoteButton';
import { ComparedQuoteList } from './ComparedQuoteList';
import { ComparisonTable } from './ComparisonTable';
import { QuoteSelector } from './QuoteSelector';
import { QuoteWarnings } from './QuoteWarnings';
import { RankingCard } from './RankingCard';

type KindComparisonProps = {
  kind: QuoteKind;
  /** Every quote of `kind`, oldest first. */
  quotes: QuoteSummary[];
};

export function KindComparison({ kind, quotes }: KindComparisonProps): ReactNode {
  // Null until the user picks, which compares the newest quotes.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  const needsSelection = quotes.length > MAX_COMPARED_QUOTE_COUNT;
  const comparedQuotes =
    needsSelection && selectedIds
      ? quotes.filter(({ id }) => selectedIds.includes(id))
      : quotes.slice(-MAX_COMPARED_QUOTE_COUNT);
  const comparison = compareQuotes(comparedQuotes, getCatalogItems(kind));

  return (
    <>
      {needsSelection && (
        <QuoteSelector
          quotes={quotes}
          selectedIds={comparedQuotes.map(({ id }) => id)}
          onChange={setSelectedIds}
        />
      )}
      {comparedQuotes.length === 0 ? (
        <EmptyState message="Pick the quotes to compare" />
      ) : (
        <>
          <ComparisonTable comparison={comparison} />
          <RankingCard comparison={comparison} />
          {comparedQuotes.map((quote) => (
            <QuoteWarnings key={quote.id} quote={quote} />
          ))}
          <ComparedQuoteList comparison={comparison} />
          <ChooseQuoteButton
            label={comparedQuotes.length === 1 ? 'Choose this quote' : 'Choose a quote'}
            quotes={comparedQuotes}
          />
        </>
      )}
    </>
  );
}
