import type { ReactNode } from 'react';

import { RowGroup } from '@/components/form/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type Comparison, formatItemList, getItemsToAsk } from '@/lib/quotes/compareQuotes';

import { DescribedButtonRow } from './DescribedButtonRow';

type ComparedQuoteListProps = {
  comparison: Comparison;
};

/** What is still to ask each funeral home. A row opens that quote's form. */
export function ComparedQuoteList({ comparison }: ComparedQuoteListProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <RowGroup>
      {comparison.quotes.map((quote) => {
        const items = getItemsToAsk(comparison, quote);
        return (
          <DescribedButtonRow
            key={quote.id}
            icon="create-outline"
            label={quote.vendorName}
            description={
              items.length > 0
                ? `Still to ask: ${formatItemList(items)}`
                : 'Every item above is answered'
            }
            isWarning={items.length > 0}
            onPress={() =>
              navigation.navigate('QuoteEdit', { vendorId: quote.vendorId, quoteId: quote.id })
            }
          />
        );
      })}
    </RowGroup>
  );
}
