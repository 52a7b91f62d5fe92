import type { Instant } from './common';

export const QUOTE_KINDS = [
  'direct_cremation',
  'cremation_with_service',
  'immediate_burial',
  'burial_with_service',
] as const;

export const QUOTE_ITEM_STATUSES = ['priced', 'included', 'declined', 'not_asked'] as const;

export type QuoteKind = (typeof QUOTE_KINDS)[number];
export type QuoteItemStatus = (typeof QUOTE_ITEM_STATUSES)[number];

export type Quote = {
  id: string;
  planId: string;
  vendorId: string;
  kind: QuoteKind;
  packagePriceMinorUnits: number | null;
  /** True when the vendor said that a casket must be bought. */
  requiresCasket: boolean;
  notes: string | null;
  /** The total when the quote was last chosen, or null if it never was. */
  chosenTotalMinorUnits: number | null;
  createdAt: Instant;
  updatedAt: Instant;
};

export type QuoteItem = {
  id: string;
  planId: string;
  quoteId: string;
  /** The key of a price list item, or null for a custom line. */
  itemKey: string | null;
  customLabel: string | null;
  status: QuoteItemStatus;
  /** Set only when `status` is `priced`. Zero means that the item is free. */
  amountMinorUnits: number | null;
  /**
   * The `itemKey` whose price covers an `included` item. Null stands for the package price or,
   * in a quote without one, the price of the kind's base item.
   */
  includedInKey: string | null;
  position: number;
};
