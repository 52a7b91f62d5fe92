import type { FormatMoney } from '@/lib/money/formatAmount';

import type { LedgerEntry } from './ledger';

/** Returns the payment status that a list row shows, or null when no payer of a paid expense is named. */
export function describePayments(
  { payments, unpaidMinorUnits }: LedgerEntry,
  formatMoney: FormatMoney,
): string | null {
  if (payments.length === 0) return 'Not paid yet';
  if (unpaidMinorUnits > 0) return `${formatMoney(unpaidMinorUnits)} still owed`;

  const payerNames = [...new Set(payments.map((payment) => payment.personName))];
  if (payerNames.includes(null)) return payerNames.length === 1 ? null : 'Split payment';
  if (payerNames.length > 2) return `Paid by ${payerNames.length} people`;
  return `Paid by ${payerNames.join(' and ')}`;
}
