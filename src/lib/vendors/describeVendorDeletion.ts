import { formatCount } from '@/lib/text/formatCount';

/** Returns the confirmation text that names what is deleted with a vendor and what stays. */
export function describeVendorDeletion(quoteCount: number, expenseCount: number): string {
  const deletedText =
    quoteCount === 0
      ? 'Their contact details and your notes will be deleted.'
      : `Their contact details, your notes and ${formatCount(quoteCount, 'price quote')} will be deleted.`;
  if (expenseCount === 0) return deletedText;
  return `${deletedText} ${formatCount(expenseCount, 'expense')} will stay under their name, with any payments.`;
}
