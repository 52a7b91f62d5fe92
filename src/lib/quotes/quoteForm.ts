import * as v from 'valibot';

import {
  createOptionalParsedSchema,
  optionalLineSchema,
  optionalTextSchema,
} from '@/lib/forms/fieldSchemas';
import { formatAmountForInput } from '@/lib/money/formatAmount';
import { type AmountInputOptions, parseAmount } from '@/lib/money/parseAmount';
import type { Quote, QuoteItem } from '@/lib/types/quote';

import type { CatalogItem } from './catalogItem';
import { parsePrice } from './parsePrice';
import type { ItemizedQuote } from './summarizeQuote';

type QuoteItemValues = {
  itemKey: string | null;
  customLabel: string;
  priceText: string;
  /** When set, it takes precedence over `priceText`. */
  statusOverride: 'included' | 'declined' | null;
  includedInKey: string | null;
};

export type QuoteFormValues = {
  packagePriceText: string;
  requiresCasket: boolean;
  notes: string;
  /** One element for each catalog item, in catalog order, followed by the custom lines. */
  items: QuoteItemValues[];
};

type QuoteItemDetails = Omit<QuoteItem, 'id' | 'planId' | 'quoteId' | 'position'>;

export type QuoteDetails = Pick<Quote, 'packagePriceMinorUnits' | 'requiresCasket' | 'notes'> & {
  items: QuoteItemDetails[];
};

export const EMPTY_ITEM_VALUES: QuoteItemValues = {
  itemKey: null,
  customLabel: '',
  priceText: '',
  statusOverride: null,
  includedInKey: null,
};

type PriceSchema = v.GenericSchema<string, number | null>;

function createPackagePriceSchema(options: AmountInputOptions): PriceSchema {
  return createOptionalParsedSchema((text) => parseAmount(text, options));
}

function createItemPriceSchema(options: AmountInputOptions): PriceSchema {
  return createOptionalParsedSchema((text) => parsePrice(text, options));
}

/** Only reports the errors of the price fields. `getQuoteDetails` produces what is saved. */
export function createQuoteFormSchema(
  options: AmountInputOptions,
): v.GenericSchema<QuoteFormValues, unknown> {
  return v.object({
    packagePriceText: createPackagePriceSchema(options),
    requiresCasket: v.boolean(),
    notes: v.string(),
    items: v.array(
      v.object({
        itemKey: v.nullable(v.string()),
        customLabel: v.string(),
        priceText: createItemPriceSchema(options),
        statusOverride: v.nullable(v.picklist(['included', 'declined'])),
        includedInKey: v.nullable(v.string()),
      }),
    ),
  });
}

function formatPrice(priceMinorUnits: number | null, options: AmountInputOptions): string {
  return priceMinorUnits === null ? '' : formatAmountForInput(priceMinorUnits, options);
}

function getItemValues(item: QuoteItem, options: AmountInputOptions): QuoteItemValues {
  const { itemKey, status, includedInKey } = item;
  return {
    itemKey,
    customLabel: item.customLabel ?? '',
    priceText: formatPrice(item.amountMinorUnits, options),
    statusOverride: status === 'included' || status === 'declined' ? status : null,
    includedInKey,
  };
}

/** `quote` is undefined for a new quote. A stored item outside `catalogItems` is a custom line. */
export function getQuoteFormValues(
  quote: ItemizedQuote | undefined,
  catalogItems: CatalogItem[],
  options: AmountInputOptions,
): QuoteFormValues {
  const storedValues = (quote?.items ?? []).map((item) => getItemValues(item, options));
  const catalogValues = catalogItems.map(
    ({ key }) =>
      storedValues.find(({ itemKey }) => itemKey === key) ?? { ...EMPTY_ITEM_VALUES, itemKey: key },
  );
  const customValues = storedValues
    .filter((values) => !catalogValues.includes(values))
    .map((values) => ({ ...values, itemKey: null }));

  return {
    packagePriceText: formatPrice(quote?.packagePriceMinorUnits ?? null, options),
    requiresCasket: quote?.requiresCasket ?? false,
    notes: quote?.notes ?? '',
    items: [...catalogValues, ...customValues],
  };
}

/** Returns null for `text` that is blank or that `schema` rejects. */
function readPrice(schema: PriceSchema, text: string): number | null {
  return v.parse(v.fallback(schema, null), text);
}

function getItemDetails(values: QuoteItemValues, priceSchema: PriceSchema): QuoteItemDetails {
  const { itemKey, statusOverride } = values;
  const amountMinorUnits = statusOverride ? null : readPrice(priceSchema, values.priceText);
  return {
    itemKey,
    customLabel: v.parse(optionalLineSchema, values.customLabel),
    status: statusOverride ?? (amountMinorUnits === null ? 'not_asked' : 'priced'),
    amountMinorUnits,
    includedInKey: statusOverride === 'included' ? values.includedInKey : null,
  };
}

/** Returns what can be saved of a half-finished form. An unparseable price counts as not asked. */
export function getQuoteDetails(
  values: QuoteFormValues,
  options: AmountInputOptions,
): QuoteDetails {
  const priceSchema = createItemPriceSchema(options);
  return {
    packagePriceMinorUnits: readPrice(createPackagePriceSchema(options), values.packagePriceText),
    requiresCasket: values.requiresCasket,
    notes: v.parse(optionalTextSchema, values.notes),
    items: values.items
      .map((itemValues) => getItemDetails(itemValues, priceSchema))
      .filter((item) => item.status !== 'not_asked' || item.customLabel !== null),
  };
}

export function isQuoteBlank(details: QuoteDetails): boolean {
  const { packagePriceMinorUnits, requiresCasket, notes, items } = details;
  return packagePriceMinorUnits === null && !requiresCasket && notes === null && items.length === 0;
}
