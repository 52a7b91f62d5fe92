import type { Option } from '@/lib/types/common';
import type { QuoteKind } from '@/lib/types/quote';

import type { CatalogItem } from './catalogItem';
import { QUOTE_KIND_DETAILS } from './kinds';
import type { QuoteFormValues } from './quoteForm';
import { PACKAGE_LABEL } from './summarizeQuote';

/** Returns the choices for the `includedInKey` of the item at `index`, its current one among them. */
export function getIncludedInOptions(
  { packagePriceText, items }: QuoteFormValues,
  index: number,
  kind: QuoteKind,
  catalogItems: CatalogItem[],
): Option<string | null>[] {
  const { baseItemKey } = QUOTE_KIND_DETAILS[kind];
  const selectedKey = items[index]?.includedInKey ?? null;
  const pricedKeys = items
    .filter((item) => item.statusOverride === null && item.priceText.trim() !== '')
    .map((item) => item.itemKey);
  const isBaseItemIncluded = items.some(
    (item) => item.itemKey === baseItemKey && item.statusOverride === 'included',
  );
  const hasPackage = packagePriceText.trim() !== '' || isBaseItemIncluded;
  // Without a package, null already stands for the base item.
  const defaultItemKey = hasPackage || selectedKey === baseItemKey ? null : baseItemKey;

  const itemOptions = catalogItems
    .filter(({ key }) => key === defaultItemKey || key === selectedKey || pricedKeys.includes(key))
    .map(({ key, label }) => ({ value: key === defaultItemKey ? null : key, label }));
  return hasPackage ? [{ value: null, label: PACKAGE_LABEL }, ...itemOptions] : itemOptions;
}
