import type { CatalogItem } from './catalogItem';
import { type Ranking, rankQuotes } from './rankQuotes';
import { isDeclined, type QuoteSummary } from './summarizeQuote';

export const MAX_COMPARED_QUOTE_COUNT = 5;

type ComparedItem = { key: string; label: string };

export type Comparison = {
  quotes: QuoteSummary[];
  /** The items that are needed or that some quote lists: catalog items first, then custom lines. */
  items: ComparedItem[];
  /** Null with fewer than two quotes. */
  ranking: Ranking | null;
};

function getComparedItems(quotes: QuoteSummary[], catalogItems: CatalogItem[]): ComparedItem[] {
  const lines = quotes.flatMap((quote) => quote.lines).filter((line) => line.status !== 'declined');
  const listedKeys = new Set(lines.map((line) => line.key));
  const relevantCatalogItems = catalogItems.filter(
    ({ key, necessity }) =>
      listedKeys.has(key) || necessity === 'required' || necessity === 'usually_needed',
  );

  const itemsByKey = new Map<string, ComparedItem>();
  for (const { key, label } of [...relevantCatalogItems, ...lines]) {
    if (!itemsByKey.has(key)) itemsByKey.set(key, { key, label });
  }
  return [...itemsByKey.values()];
}

/** `quotes` share a kind, and `catalogItems` are the items of that kind. */
export function compareQuotes(quotes: QuoteSummary[], catalogItems: CatalogItem[]): Comparison {
  return {
    quotes,
    items: getComparedItems(quotes, catalogItems),
    ranking: quotes.length < 2 ? null : rankQuotes(quotes),
  };
}

/** Returns the items that `quote` has no price for. A declined one counts if the ranking needs it. */
export function getItemsToAsk({ items, ranking }: Comparison, quote: QuoteSummary): ComparedItem[] {
  const missingKeys = ranking && ranking.status !== 'ranked' ? ranking.missingKeys : [];
  return items.filter(({ key }) => {
    if (quote.coveredKeys.has(key)) return false;
    return !isDeclined(quote, key) || missingKeys.includes(key);
  });
}

/** Returns "urn, hearse". */
export function formatItemList(items: { label: string }[]): string {
  return items.map(({ label }) => label.toLowerCase()).join(', ');
}
