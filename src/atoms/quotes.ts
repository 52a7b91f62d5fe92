import { atom } from 'jotai';

import { getCatalogItems } from '@/content/quoteItems';
import { countQuotesByKind } from '@/lib/quotes/countQuotesByKind';
import { findChosenExpense } from '@/lib/quotes/quoteChoice';
import { summarizeQuote } from '@/lib/quotes/summarizeQuote';
import { listQuotes } from '@/storage/quotes';

import { ledgerEntriesAtom } from './expenses';
import { createPlanQueryAtom } from './plan';

const itemizedQuotesAtom = createPlanQueryAtom(['quotes', 'quote_items', 'vendors'], listQuotes);

export const quotesAtom = atom((get) =>
  get(itemizedQuotesAtom).map((quote) => summarizeQuote(quote, getCatalogItems(quote.kind))),
);

export const quotedKindsAtom = atom((get) => countQuotesByKind(get(itemizedQuotesAtom)));

/** Null until a quote is chosen. */
export const chosenExpenseAtom = atom((get) => findChosenExpense(get(ledgerEntriesAtom)));
