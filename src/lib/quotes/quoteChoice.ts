import type { LedgerEntry } from '@/lib/expenses/ledger';
import { formatDecimalAmount } from '@/lib/money/formatAmount';
import { parseAmount } from '@/lib/money/parseAmount';
import { sumAmounts } from '@/lib/money/sumAmounts';

import type { QuoteSummary } from './summarizeQuote';

export type ChoosableQuote = Pick<QuoteSummary, 'id' | 'vendorId' | 'totalMinorUnits'>;

/** What becomes of the payments toward a quote that another quote replaces. */
export type PaymentDecision = 'transferred' | 'refunded' | 'kept';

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

/** Returns the message that says why `quote` cannot be chosen, or null when it can. */
export function getChoiceError(
  quote: ChoosableQuote,
  chosenExpense: LedgerEntry | null,
  currency: string,
): string | null {
  if (quote.totalMinorUnits === 0) return 'This quote has no prices yet. Enter at least one first.';

  // The expense must stay editable, so its amount has to be one that the expense form accepts.
  const totalText = formatDecimalAmount(quote.totalMinorUnits, currency);
  if (!parseAmount(totalText, { currency, decimalSeparator: '.' }).ok) {
    return 'This total is too large for one expense. Check the prices in the quote.';
  }
  if (chosenExpense?.quoteId === quote.id && chosenExpense.paidMinorUnits > quote.totalMinorUnits) {
    return 'More has been paid than this quote now totals. If money was refunded, open the expense and lower its payments first.';
  }
  return null;
}

/** Returns the amount by which choosing `quote` changes the sum of all expenses. */
export function getSpendingChange(
  quote: ChoosableQuote,
  chosenExpense: LedgerEntry | null,
  decision: PaymentDecision | null,
): number {
  if (!chosenExpense) return quote.totalMinorUnits;
  const keptMinorUnits = decision === 'kept' ? chosenExpense.paidMinorUnits : 0;
  return quote.totalMinorUnits + keptMinorUnits - chosenExpense.amountMinorUnits;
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

/** Sums the expenses that may already hold part of the bill, such as a deposit entered by hand. */
export function sumPossibleDuplicates(quote: ChoosableQuote, entries: LedgerEntry[]): number {
  return sumAmounts(
    entries.filter(
      ({ quoteId, vendorId, category }) =>
        quoteId === null && (vendorId === quote.vendorId || category === 'funeral_home'),
    ),
  );
}
