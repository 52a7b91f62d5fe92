import type { LedgerEntry } from '@/lib/expenses/ledger';

import type { PaymentDecision } from './quoteChoice';
import type { QuoteSummary } from './summarizeQuote';

/** Returns what choosing `quote` does to the expenses, in the user's words. */
export function describeChoice(
  quote: QuoteSummary,
  chosenExpense: LedgerEntry | null,
  decision: PaymentDecision | null,
  formatMoney: (amountMinorUnits: number) => string,
): string {
  const totalText = formatMoney(quote.totalMinorUnits);
  if (!chosenExpense)
    return `This adds one unpaid expense of ${totalText} for ${quote.vendorName}.`;

  const previousText = formatMoney(chosenExpense.amountMinorUnits);
  if (chosenExpense.quoteId === quote.id) {
    return chosenExpense.amountMinorUnits === quote.totalMinorUnits
      ? `This quote is already in your expenses, at ${totalText}.`
      : `This changes its expense from ${previousText} to ${totalText}. Any payments stay.`;
  }

  const replacement = `${totalText} for ${quote.vendorName} replaces the ${previousText} expense of the quote you chose before.`;
  const hasAttachments = chosenExpense.note !== null || chosenExpense.receiptPath !== null;
  return hasAttachments && decision !== 'kept'
    ? `${replacement} Your note or receipt stays on the expense, so check that it still applies.`
    : replacement;
}
