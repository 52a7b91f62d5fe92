import { sumAmounts } from '@/lib/money/sumAmounts';

import type { PaymentDetails } from './expenseForm';
import type { LedgerPayment, PersonBalance } from './ledger';

type FormatMoney = (amountMinorUnits: number) => string;

type PaymentChange = {
  savedPayments: LedgerPayment[];
  /** Empty when the expense is being deleted. */
  newPayments: PaymentDetails[];
  /** The balances before the change. */
  balances: PersonBalance[];
};

function sumPaidBy(name: string, payments: (LedgerPayment | PaymentDetails)[]): number {
  return sumAmounts(
    payments.filter(({ personName }) => personName?.toLowerCase() === name.toLowerCase()),
  );
}

function describeRemovals(
  { savedPayments, newPayments }: PaymentChange,
  formatMoney: FormatMoney,
): string[] {
  const keptIds = new Set(newPayments.map((payment) => payment.paymentId));
  return savedPayments
    .filter((payment) => !keptIds.has(payment.id))
    .map(({ personName, amountMinorUnits }) => {
      const payerText = personName === null ? '' : ` by ${personName}`;
      return `The payment of ${formatMoney(amountMinorUnits)}${payerText} will be removed.`;
    });
}

function describeExcessRepayments(
  { savedPayments, newPayments, balances }: PaymentChange,
  formatMoney: FormatMoney,
): string[] {
  return balances.flatMap(({ person: { name }, repaidMinorUnits, outstandingMinorUnits }) => {
    const decreaseMinorUnits = sumPaidBy(name, savedPayments) - sumPaidBy(name, newPayments);
    const excessMinorUnits = decreaseMinorUnits - outstandingMinorUnits;
    if (decreaseMinorUnits <= 0 || excessMinorUnits <= 0) return [];
    return `${name} was already repaid ${formatMoney(repaidMinorUnits)}. That stays on record, and will be ${formatMoney(excessMinorUnits)} more than they paid.`;
  });
}

/** Returns one sentence or two for each effect of `change` that the user must confirm. */
export function getPaymentWarnings(change: PaymentChange, formatMoney: FormatMoney): string[] {
  return [
    ...describeRemovals(change, formatMoney),
    ...describeExcessRepayments(change, formatMoney),
  ];
}
