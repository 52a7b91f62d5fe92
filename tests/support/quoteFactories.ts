import { getCatalogItems } from '@/content/quoteItems';
import { summarizeQuote } from '@/lib/quotes/summarizeQuote';

import { createQuote, createQuoteItem, createVendor } from './factories';

function getAnswerColumns(answer) {
  const columns = { amountMinorUnits: null, includedInKey: null };
  if (typeof answer === 'number')
    return { ...columns, status: 'priced', amountMinorUnits: answer * 100 };
  if (typeof answer === 'string') return { ...columns, status: answer };
  return { ...columns, status: 'included', includedInKey: answer.includedIn };
}

/**
 * Returns the `QuoteSummary` of a new funeral home, with its `vendor`. Each key of `answers` is a
 * catalog key or, if capitalized, a custom label. Each value is a price in dollars, a status, or
 * `{ includedIn: itemKey }`.
 */
export function createQuoteSummary(vendorName, answers, overrides = {}) {
  const vendor = overrides.vendor ?? createVendor({ name: vendorName });
  const quote = createQuote(vendor, overrides);
  const items = Object.entries(answers).map(([key, answer]) =>
    createQuoteItem(quote, {
      ...(/^[A-Z]/.test(key) ? { itemKey: null, customLabel: key } : { itemKey: key }),
      ...getAnswerColumns(answer),
    }),
  );
  return summarizeQuote({ ...quote, vendor, vendorName, items }, getCatalogItems(quote.kind));
}

/** Returns the rows of `quotes`, results of `createQuoteSummary`, as `launchApp` takes them. */
export function getQuoteRows(quotes) {
  return {
    vendors: [...new Set(quotes.map((quote) => quote.vendor))],
    quotes,
    quoteItems: quotes.flatMap((quote) => quote.items),
  };
}
