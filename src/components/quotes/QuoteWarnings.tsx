import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { getQuoteWarnings } from '@/lib/quotes/quoteWarnings';
import type { QuoteSummary } from '@/lib/quotes/summarizeQuote';

type QuoteWarningsProps = {
  quote: QuoteSummary;
};

export function QuoteWarnings({ quote }: QuoteWarningsProps): ReactNode {
  return getQuoteWarnings(quote).map((warning) => (
    <Notice key={warning.title} tone="warning" {...warning} />
  ));
}
