import { groupBy } from '@/lib/groupBy';
import type { FormatMoney } from '@/lib/money/formatAmount';
import { getSearchText } from '@/lib/text/matchesQuery';
import { normalizeLine } from '@/lib/text/normalizeLine';
import type { Quote, QuoteItem, QuoteItemStatus } from '@/lib/types/quote';

import type { CatalogItem } from './catalogItem';
import { QUOTE_KIND_DETAILS } from './kinds';

const PACKAGE_KEY = 'package';
export const PACKAGE_LABEL = 'Package price';
export const CUSTOM_KEY_PREFIX = 'custom:';
export const UNNAMED_ITEM_LABEL = 'Other charge';

/** The status of a line that several items share is the first of these that one of them has. */
const STATUS_PRECEDENCE: QuoteItemStatus[] = ['priced', 'included', 'declined'];

export type ItemizedQuote = Quote & { vendorName: string; items: QuoteItem[] };

/** What a quote says about one item. Lines of different quotes match by `key`. */
export type QuoteLine = {
  key: string;
  label: string;
  status: QuoteItemStatus;
  /** Zero unless `status` is `priced`. */
  amountMinorUnits: number;
};

/** One price and every line that it pays for. It cannot be split between them. */
export type PriceGroup = {
  label: string;
  isPackage: boolean;
  amountMinorUnits: number;
  lineKeys: string[];
};

export type QuoteSummary = ItemizedQuote & {
  lines: QuoteLine[];
  priceGroups: PriceGroup[];
  /** The keys of the lines that are priced, or included in a known price. */
  coveredKeys: Set<string>;
  totalMinorUnits: number;
};

type ItemPrice = Pick<QuoteItem, 'amountMinorUnits'>;
type LabeledItem = QuoteItem & { key: string; label: string };

function sumPrices(items: ItemPrice[]): number {
  return items.reduce((sum, item) => sum + (item.amountMinorUnits ?? 0), 0);
}

export function getQuoteTotal(quote: {
  packagePriceMinorUnits: number | null;
  items: ItemPrice[];
}): number {
  return (quote.packagePriceMinorUnits ?? 0) + sumPrices(quote.items);
}

function normalizeLabel(label: string): string {
  return normalizeLine(getSearchText([label]));
}

/** A custom line matches the catalog item or custom line of the same name. Unnamed ones match none. */
function labelItem(item: QuoteItem, catalogItems: CatalogItem[]): LabeledItem {
  const name = normalizeLabel(item.customLabel ?? '');
  const catalogItem = catalogItems.find(({ key, label }) =>
    item.itemKey === null ? normalizeLabel(label) === name : key === item.itemKey,
  );
  if (catalogItem) return { ...item, key: catalogItem.key, label: catalogItem.label };
  return {
    ...item,
    key: CUSTOM_KEY_PREFIX + (name || item.id),
    label: item.customLabel ?? UNNAMED_ITEM_LABEL,
  };
}

function getLines(items: LabeledItem[]): QuoteLine[] {
  return [...groupBy(items, (item) => item.key)].map(([key, lineItems]) => ({
    key,
    label: lineItems[0]?.label ?? UNNAMED_ITEM_LABEL,
    status:
      STATUS_PRECEDENCE.find((status) => lineItems.some((item) => item.status === status)) ??
      'not_asked',
    amountMinorUnits: sumPrices(lineItems),
  }));
}

/** An item that is included in a price which the quote lacks belongs to no group. */
function getPriceGroups(quote: Quote, items: LabeledItem[], lines: QuoteLine[]): PriceGroup[] {
  const { kind, packagePriceMinorUnits } = quote;
  const hasPackage = packagePriceMinorUnits !== null;
  const defaultPriceKey = hasPackage ? PACKAGE_KEY : QUOTE_KIND_DETAILS[kind].baseItemKey;
  const includedItemsByPriceKey = groupBy(
    items.filter((item) => item.status === 'included'),
    (item) => item.includedInKey ?? defaultPriceKey,
  );

  function getIncludedKeys(priceKey: string): string[] {
    return (includedItemsByPriceKey.get(priceKey) ?? []).map((item) => item.key);
  }

  const itemGroups = lines
    .filter((line) => line.status === 'priced')
    .map(({ key, label, amountMinorUnits }) => ({
      label,
      isPackage: false,
      amountMinorUnits,
      lineKeys: [key, ...getIncludedKeys(key)],
    }));
  if (!hasPackage) return itemGroups;

  const packageGroup = {
    label: PACKAGE_LABEL,
    isPackage: true,
    amountMinorUnits: packagePriceMinorUnits,
    lineKeys: getIncludedKeys(PACKAGE_KEY),
  };
  return [packageGroup, ...itemGroups];
}

/** `catalogItems` are the items of `quote.kind`. */
export function summarizeQuote(quote: ItemizedQuote, catalogItems: CatalogItem[]): QuoteSummary {
  const items = quote.items.map((item) => labelItem(item, catalogItems));
  const lines = getLines(items);
  const priceGroups = getPriceGroups(quote, items, lines);
  return {
    ...quote,
    lines,
    priceGroups,
    coveredKeys: new Set(priceGroups.flatMap((group) => group.lineKeys)),
    totalMinorUnits: getQuoteTotal(quote),
  };
}

export function findLine(quote: QuoteSummary, key: string): QuoteLine | undefined {
  return quote.lines.find((line) => line.key === key);
}

export function isDeclined(quote: QuoteSummary, key: string): boolean {
  return findLine(quote, key)?.status === 'declined';
}

/** A quote with no price never reads as costing zero. */
export function formatQuoteTotal(quote: QuoteSummary, formatMoney: FormatMoney): string {
  return quote.priceGroups.length === 0 ? 'No prices yet' : formatMoney(quote.totalMinorUnits);
}
