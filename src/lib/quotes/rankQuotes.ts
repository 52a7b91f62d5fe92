import { sumAmounts } from '@/lib/money/sumAmounts';

import { BASIC_SERVICES_KEY } from './catalogItem';
import { QUOTE_KIND_DETAILS } from './kinds';
import { hasExtraBasicServicesFee } from './quoteWarnings';
import { findLine, isDeclined, type PriceGroup, type QuoteSummary } from './summarizeQuote';

export type RankedQuotes = {
  status: 'ranked';
  /** The keys of the lines that every quote covers or has declined. A declined line costs nothing. */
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
  | {
      status: 'empty_package' | 'missing_package_price' | 'repeated_package_price';
      quote: QuoteSummary;
    }
  | { status: 'unmatched_group'; quote: QuoteSummary; group: PriceGroup }
  | { status: 'missing_base_price' }
);

export type Ranking = RankedQuotes | RankingFailure;

function isCoveredByAll(quotes: QuoteSummary[], key: string): boolean {
  return quotes.every((quote) => quote.coveredKeys.has(key));
}

function getCommonKeys(quotes: QuoteSummary[]): string[] {
  const coveredKeys = new Set(quotes.flatMap((quote) => [...quote.coveredKeys]));
  return [...coveredKeys].filter((key) =>
    quotes.every((quote) => quote.coveredKeys.has(key) || isDeclined(quote, key)),
  );
}

/** A package always takes part. Another price does when it pays for any of `commonKeys`. */
export function getComparedGroups(quote: QuoteSummary, commonKeys: string[]): PriceGroup[] {
  return quote.priceGroups.filter(
    (group) => group.isPackage || group.lineKeys.some((key) => commonKeys.includes(key)),
  );
}

/** Finds a package price that is absent, or that was also entered as the base price. */
function findPackageError(quotes: QuoteSummary[]): RankingFailure | null {
  for (const quote of quotes) {
    const { baseItemKey } = QUOTE_KIND_DETAILS[quote.kind];
    const baseLine = findLine(quote, baseItemKey);
    const packagePrice = quote.packagePriceMinorUnits;
    if (
      packagePrice === null &&
      baseLine?.status === 'included' &&
      !quote.coveredKeys.has(baseItemKey)
    ) {
      return { status: 'missing_package_price', quote, missingKeys: [] };
    }
    if (packagePrice && packagePrice === baseLine?.amountMinorUnits) {
      return { status: 'repeated_package_price', quote, missingKeys: [] };
    }
  }
  return null;
}

/** Finds a compared package, or price for several items, that another quote does not fully cover. */
function findUnmatchedGroup(quotes: QuoteSummary[], commonKeys: string[]): RankingFailure | null {
  for (const quote of quotes) {
    const { includesBasicServices } = QUOTE_KIND_DETAILS[quote.kind];
    const bundledGroups = getComparedGroups(quote, commonKeys).filter(
      (group) => group.isPackage || group.lineKeys.length > 1,
    );
    for (const group of bundledGroups) {
      if (group.lineKeys.length === 0) return { status: 'empty_package', quote, missingKeys: [] };
      const missingKeys = group.lineKeys
        .filter((key) => !isCoveredByAll(quotes, key))
        // Where every base price must contain basic services, saying so adds nothing to a quote.
        .filter((key) => !includesBasicServices || key !== BASIC_SERVICES_KEY);
      if (missingKeys.length > 0) return { status: 'unmatched_group', quote, group, missingKeys };
    }
  }
  return null;
}

/** Leaving out the base price, or a fee added on top of it, would rank on minor items alone. */
function findMissingBasePrice(quotes: QuoteSummary[]): RankingFailure | null {
  const baseKeys = new Set(quotes.map((quote) => QUOTE_KIND_DETAILS[quote.kind].baseItemKey));
  if (quotes.some(hasExtraBasicServicesFee)) baseKeys.add(BASIC_SERVICES_KEY);

  const missingKeys = [...baseKeys].filter((key) => !isCoveredByAll(quotes, key));
  return missingKeys.length > 0 ? { status: 'missing_base_price', missingKeys } : null;
}

/** Ranks `quotes`, which share a kind, on the items that all of them cover or have declined. */
export function rankQuotes(quotes: QuoteSummary[]): Ranking {
  if (quotes.length < 2) {
    throw new RangeError(`quotes must have at least 2 elements, received ${quotes.length}`);
  }

  const commonKeys = getCommonKeys(quotes);
  const failure =
    findPackageError(quotes) ??
    findUnmatchedGroup(quotes, commonKeys) ??
    findMissingBasePrice(quotes);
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
