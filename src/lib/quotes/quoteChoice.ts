import type { LedgerEntry } from '@/lib/expenses/ledger';
import { getMaxAmountMinorUnits } from '@/lib/money/parseAmount';
import { sumAmounts } from '@/lib/money/sumAmounts';

import type { QuoteSummary } from './summarizeQuote';

export type ChoosableQuote = Pick<
  QuoteSummary,
  'id' | 'vendorId' | 'vendorName' | 'totalMinorUnits'
>;

/** What becomes of the payments toward a quote that another quote replaces. */
export type PaymentDecision = 'transferred' | 'refunded' | 'kept';

export type QuoteChoice = {
  quote: ChoosableQuote;
  /** The expense of the quote that was chosen before, if any. */
  chosenExpense: LedgerEntry | null;
  decision: PaymentDecision | null;
  /** The expenses that the user said are part of the bill for `quote`. */
  mergedEntries: LedgerEntry[];
};

export type ChoiceAnswers = {
  /** One of `getPaymentDecisions`, or null when there are none. */
  decision: PaymentDecision | null;
  /** Has an answer for the id of each of `findPossibleDuplicates`. */
  isPartOfBillById: Record<string, boolean>;
};

/** Returns the expense of the chosen quote. A plan has at most one, across all kinds of quote. */
export function findChosenExpense(entries: LedgerEntry[]): LedgerEntry | null {
  return entries.find((entry) => entry.quoteId !== null) ?? null;
}

/** Returns the decisions open to the user, or none when choosing `quote` affects no payment. */
export function getPaymentDecisions(
  quote: ChoosableQuote,
  chosenExpense: LedgerEntry | null,
): PaymentDecision[] {
  if (!chosenExpense || chosenExpense.quoteId === quote.id) return [];
  const { vendorId, paidMinorUnits } = chosenExpense;
  if (paidMinorUnits === 0) return [];

  const canTransfer = vendorId === quote.vendorId && paidMinorUnits <= quote.totalMinorUnits;
  return canTransfer ? ['transferred', 'refunded', 'kept'] : ['refunded', 'kept'];
}

/** Returns the message that says why `choice` cannot be made, or null when it can. */
export function getChoiceError(choice: QuoteChoice, currency: string): string | null {
  const { quote, chosenExpense, decision, mergedEntries } = choice;
  if (quote.totalMinorUnits === 0) return 'This quote has no prices yet. Enter at least one first.';

  // The expense must stay editable, so its amount has to be one that the expense form accepts.
  if (quote.totalMinorUnits > getMaxAmountMinorUnits(currency)) {
    return 'This total is too large for one expense. Check the prices in the quote.';
  }

  const payments = mergedEntries.flatMap((entry) => entry.payments);
  if (chosenExpense && (chosenExpense.quoteId === quote.id || decision === 'transferred')) {
    payments.push(...chosenExpense.payments);
  }
  if (sumAmounts(payments) > quote.totalMinorUnits) {
    return 'More has been paid than this quote totals. Check its prices. If money was refunded, open the expense and lower its payments first.';
  }
  return null;
}

/** Returns the amount by which a choice changes the sum of all expenses. */
export function getSpendingChange({
  quote,
  chosenExpense,
  decision,
  mergedEntries,
}: QuoteChoice): number {
  const addedMinorUnits = quote.totalMinorUnits - sumAmounts(mergedEntries);
  if (!chosenExpense) return addedMinorUnits;
  const { amountMinorUnits, unpaidMinorUnits } = chosenExpense;
  return addedMinorUnits - (decision === 'kept' ? unpaidMinorUnits : amountMinorUnits);
}

/** True when `quote` replaces the quote of another vendor, whose date and receipt do not apply. */
export function isVendorChange(quote: ChoosableQuote, chosenExpense: LedgerEntry): boolean {
  return chosenExpense.quoteId !== quote.id && chosenExpense.vendorId !== quote.vendorId;
}

/** False when only the expense was edited, as when the user entered the final bill. */
export function hasChangedSinceChosen(
  quote: QuoteSummary,
  chosenExpense: LedgerEntry | null,
): boolean {
  if (chosenExpense?.quoteId !== quote.id) return false;
  return (
    quote.totalMinorUnits !== quote.chosenTotalMinorUnits &&
    quote.totalMinorUnits !== chosenExpense.amountMinorUnits
  );
}
