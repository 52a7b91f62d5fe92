import type { FormatMoney } from '@/lib/money/formatAmount';
import { sumAmounts } from '@/lib/money/sumAmounts';
import { isSameName } from '@/lib/people/isSameName';

import type { PaymentDetails } from './expenseForm';
import { findFullPayment } from './expenseFormValues';
import type { LedgerEntry, LedgerPayment, PersonBalance } from './ledger';

type PaymentChange = {
  savedEntry: LedgerEntry;
  /** Empty when the expense is being deleted or refunded. */
  newPayments: PaymentDetails[];
  /** The amount of the expense once it is saved. */
  newAmountMinorUnits?: number;
  /** The balances before the change. */
  balances: PersonBalance[];
};

function sumPaidBy(name: string, payments: (LedgerPayment | PaymentDetails)[]): number {
  return sumAmounts(payments.filter(({ personName }) => isSameName(personName, name)));
}

function describeRemovals(
  { savedEntry, newPayments }: PaymentChange,
  formatMoney: FormatMoney,
): string[] {
  const keptIds = new Set(newPayments.map((payment) => payment.paymentId));
  return savedEntry.payments
    .filter((payment) => !keptIds.has(payment.id))
    .map(({ personName, amountMinorUnits }) => {
      const payerText = personName === null ? '' : ` by ${personName}`;
      return `The payment of ${formatMoney(amountMinorUnits)}${payerText} will be removed.`;
    });
}

/** A full payment follows the expense's amount, which changes what its payer can claim. */
function describeResizedPayment(
  { savedEntry, newPayments, newAmountMinorUnits }: PaymentChange,
  formatMoney: FormatMoney,
): string[] {
  const fullPaymentId = findFullPayment(savedEntry)?.id;
  const payment = newPayments.find(
    ({ paymentId, amountMinorUnits }) =>
      paymentId === fullPaymentId && amountMinorUnits === newAmountMinorUnits,
  );
  if (!payment?.personName || payment.amountMinorUnits === savedEntry.amountMinorUnits) return [];
  return [
    `The payment by ${payment.personName} will change from ${formatMoney(savedEntry.amountMinorUnits)} to ${formatMoney(payment.amountMinorUnits)}. If they paid only part, keep editing and choose “Deposit or split payment”.`,
  ];
}

function describeExcessRepayments(
  { savedEntry, newPayments, balances }: PaymentChange,
  formatMoney: FormatMoney,
): string[] {
  return balances.flatMap(({ person: { name }, repaidMinorUnits, outstandingMinorUnits }) => {
    const decreaseMinorUnits = sumPaidBy(name, savedEntry.payments) - sumPaidBy(name, newPayments);
    const excessMinorUnits = decreaseMinorUnits - outstandingMinorUnits;
    if (decreaseMinorUnits <= 0 || excessMinorUnits <= 0) return [];
    return `${name} was already repaid ${formatMoney(repaidMinorUnits)}. That stays on record, and will be ${formatMoney(excessMinorUnits)} more than they paid.`;
  });
}

/** Returns one sentence or two for each effect of `change` that the user must confirm. */
export function getPaymentWarnings(change: PaymentChange, formatMoney: FormatMoney): string[] {
  return [
    ...describeRemovals(change, formatMoney),
    ...describeResizedPayment(change, formatMoney),
    ...describeExcessRepayments(change, formatMoney),
  ];
}
