import { groupBy } from '@/lib/groupBy';
import type { Quote, QuoteKind } from '@/lib/types/quote';

/** Returns each kind that has a quote with the number of its quotes, most quoted first. */
export function countQuotesByKind(quotes: Quote[]): { kind: QuoteKind; quoteCount: number }[] {
  return [...groupBy(quotes, (quote) => quote.kind)]
    .map(([kind, kindQuotes]) => ({ kind, quoteCount: kindQuotes.length }))
    .sort((first, second) => second.quoteCount - first.quoteCount);
}
