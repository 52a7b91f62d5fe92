import { sumAmounts } from '@/lib/money/sumAmounts';

export function assertPaymentsFit(
  payments: { amountMinorUnits: number }[],
  amountMinorUnits: number,
): void {
  const paidMinorUnits = sumAmounts(payments);
  if (paidMinorUnits > amountMinorUnits) {
    throw new RangeError(
      `payments add up to ${paidMinorUnits}, above amountMinorUnits ${amountMinorUnits}`,
    );
  }
}
