import { sumAmounts } from '@/lib/money/sumAmounts';

import { BASIC_SERVICES_KEY } from './catalogItem';
import { QUOTE_KIND_DETAILS } from './kinds';
import { hasExtraBasicServicesFee } from './quoteWarnings';
import type { PriceGroup, QuoteSummary } from './summarizeQuote';

export type RankedQuotes = {
  status: 'ranked';
  /** The keys of the lines that every quote covers. */
  commonKeys: string[];
  /** What each quote charges for `commonKeys`, in the order of the quotes. */
  subtotalsMinorUnits: number[];
  /** Holds several quotes when they tie. */
  lowestQuotes: QuoteSummary[];
  /** The distance to the next higher subtotal, or null when all quotes tie. */
  differenceMinorUnits: number | null;
};

/** The reason why no quote can be named the lowest. Some quote lacks each of `missingKeys`. */
export type RankingFailure = { missingKeys: string[] } & (
  | { status: 'empty_package'; quote: QuoteSummary }
  | { status: 'unmatched_group'; quote: QuoteSummary; group: PriceGroup }
  | { status: 'missing_base_price' }
);

export type Ranking = RankedQuotes | RankingFailure;

/** A package always takes part. Another price does when it pays for any of `commonKeys`. */
function getComparedGroups(quote: QuoteSummary, commonKeys: string[]): PriceGroup[] {
  return quote.priceGroups.filter(
    (group) => group.isPackage || group.lineKeys.some((key) => commonKeys.includes(key)),
  );
}

/** Finds a compared price that also pays for an item which another quote does not cover. */
function findUnmatchedGroup(quotes: QuoteSummary[], commonKeys: string[]): RankingFailure | null {
  for (const quote of quotes) {
    // Where every base price must contain basic services, saying so adds nothing to a quote.
    const matchedKeys = QUOTE_KIND_DETAILS[quote.kind].includesBasicServices
      ? [...commonKeys, BASIC_SERVICES_KEY]
      : commonKeys;

    for (const group of getComparedGroups(quote, commonKeys)) {
      if (group.lineKeys.length === 0) return { status: 'empty_package', quote, missingKeys: [] };
      const missingKeys = group.lineKeys.filter((key) => !matchedKeys.includes(key));
      if (missingKeys.length > 0) return { status: 'unmatched_group', quote, group, missingKeys };
    }
  }
  return null;
}

/** Leaving out the base price, or a fee added on top of it, would rank on minor items alone. */
function findMissingBasePrice(quotes: QuoteSummary[], commonKeys: string[]): RankingFailure | null {
  const baseKeys = new Set(quotes.map((quote) => QUOTE_KIND_DETAILS[quote.kind].baseItemKey));
  if (quotes.some(hasExtraBasicServicesFee)) baseKeys.add(BASIC_SERVICES_KEY);

  const missingKeys = [...baseKeys].filter((key) => !commonKeys.includes(key));
  return missingKeys.length > 0 ? { status: 'missing_base_price', missingKeys } : null;
}

/** Ranks `quotes`, which share a kind, on the items that all of them cover. */
export function rankQuotes(quotes: QuoteSummary[]): Ranking {
  const [firstQuote] = quotes;
  if (!firstQuote || quotes.length < 2) {
    throw new RangeError(`quotes must have at least 2 elements, received ${quotes.length}`);
  }

  const commonKeys = [...firstQuote.coveredKeys].filter((key) =>
    quotes.every((quote) => quote.coveredKeys.has(key)),
  );
  const failure =
    findUnmatchedGroup(quotes, commonKeys) ?? findMissingBasePrice(quotes, commonKeys);
  if (failure) return failure;

  const subtotals = quotes.map((quote) => sumAmounts(getComparedGroups(quote, commonKeys)));
  const lowestSubtotal = Math.min(...subtotals);
  const higherSubtotals = subtotals.filter((subtotal) => subtotal > lowestSubtotal);
  return {
    status: 'ranked',
    commonKeys,
    subtotalsMinorUnits: subtotals,
    lowestQuotes: quotes.filter((_quote, index) => subtotals[index] === lowestSubtotal),
    differenceMinorUnits:
      higherSubtotals.length > 0 ? Math.min(...higherSubtotals) - lowestSubtotal : null,
  };
}
