import type { FormatMoney } from '@/lib/money/formatAmount';

import { isVendorChange, type QuoteChoice } from './quoteChoice';

function describeExpense(choice: QuoteChoice, formatMoney: FormatMoney): string {
  const { quote, chosenExpense, mergedEntries } = choice;
  const totalText = formatMoney(quote.totalMinorUnits);
  if (!chosenExpense) {
    const action = mergedEntries.length > 0 ? 'makes one' : 'adds one unpaid';
    return `This ${action} expense of ${totalText} for ${quote.vendorName}.`;
  }

  const previousText = formatMoney(chosenExpense.amountMinorUnits);
  if (chosenExpense.quoteId !== quote.id) {
    return `${totalText} for ${quote.vendorName} replaces the ${previousText} expense of the quote you chose before.`;
  }
  return chosenExpense.amountMinorUnits === quote.totalMinorUnits
    ? `This quote is already in your expenses, at ${totalText}.`
    : `This changes its expense from ${previousText} to ${totalText}. Any payments stay.`;
}

/** Returns what `choice` does to the expenses, in the user's words. */
export function describeChoice(choice: QuoteChoice, formatMoney: FormatMoney): string {
  const { quote, chosenExpense, decision } = choice;
  const sentences = [describeExpense(choice, formatMoney)];
  if (chosenExpense && decision !== 'kept' && isVendorChange(quote, chosenExpense)) {
    if (chosenExpense.receiptPath !== null) sentences.push('Its receipt moves to Documents.');
    if (chosenExpense.note !== null)
      sentences.push('Your note stays, so check that it still applies.');
  }
  return sentences.join(' ');
}
