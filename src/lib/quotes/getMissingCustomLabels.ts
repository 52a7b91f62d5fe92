import { CUSTOM_KEY_PREFIX, type QuoteSummary, UNNAMED_ITEM_LABEL } from './summarizeQuote';

/** Returns the names of the custom lines that some of `quotes` have and the quote `quoteId` lacks. */
export function getMissingCustomLabels(quotes: QuoteSummary[], quoteId: string): string[] {
  const namedLines = quotes
    .flatMap((quote) => quote.lines)
    .filter(({ key, label }) => key.startsWith(CUSTOM_KEY_PREFIX) && label !== UNNAMED_ITEM_LABEL);
  const labelsByKey = new Map(namedLines.map(({ key, label }) => [key, label]));

  const ownLines = quotes.find(({ id }) => id === quoteId)?.lines ?? [];
  for (const { key } of ownLines) labelsByKey.delete(key);
  return [...labelsByKey.values()];
}
