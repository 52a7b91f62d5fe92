import { groupBy } from '@/lib/groupBy';

import { apportionTotal } from './apportionTotal';
import { rescaleAmount, rescaleParts } from './rescaleAmount';
import { sumAmounts } from './sumAmounts';

export type AmountRecord = { id: string; amountMinorUnits: number };

/** Every stored amount of one plan. */
export type PlanAmounts = {
  /** Empty when no budget is set. `id` is the plan's. */
  budgets: AmountRecord[];
  expenses: AmountRecord[];
  payments: (AmountRecord & { expenseId: string; personId: string | null })[];
  repayments: (AmountRecord & { personId: string })[];
  /** `id` is the quote's. */
  packagePrices: (AmountRecord & { quoteId: string })[];
  quoteItems: (AmountRecord & { quoteId: string })[];
};

export type RescaledPlan = {
  amounts: Record<keyof PlanAmounts, AmountRecord[]>;
  isRounded: boolean;
  /** The old value of an amount that would become zero, or null when there is none. */
  zeroedMinorUnits: number | null;
};

/**
 * Keeps each major-unit value in `toCurrency`. Rounding preserves three equalities: payments plus
 * the unpaid balance equal their expense, a quote's total is rounded like an expense of the same
 * amount, and a person who was repaid in full still is.
 */
export function rescalePlanAmounts(
  amounts: PlanAmounts,
  fromCurrency: string,
  toCurrency: string,
): RescaledPlan {
  const { budgets, expenses, payments, repayments, packagePrices, quoteItems } = amounts;
  const sharesByRecord = new Map<AmountRecord, number | undefined>();

  function assignShares(records: AmountRecord[], shares: number[]): void {
    records.forEach((record, index) => sharesByRecord.set(record, shares[index]));
  }

  function rescaleRecord(record: AmountRecord): AmountRecord {
    const amountMinorUnits =
      sharesByRecord.get(record) ??
      rescaleAmount(record.amountMinorUnits, fromCurrency, toCurrency);
    return { id: record.id, amountMinorUnits };
  }

  const paymentsByExpenseId = groupBy(payments, (payment) => payment.expenseId);
  for (const expense of expenses) {
    const expensePayments = paymentsByExpenseId.get(expense.id) ?? [];
    const unpaidMinorUnits = expense.amountMinorUnits - sumAmounts(expensePayments);
    const parts = [...listAmounts(expensePayments), unpaidMinorUnits];
    assignShares(expensePayments, rescaleParts(parts, fromCurrency, toCurrency));
  }

  const pricesByQuoteId = groupBy([...packagePrices, ...quoteItems], (price) => price.quoteId);
  for (const prices of pricesByQuoteId.values()) {
    assignShares(prices, rescaleParts(listAmounts(prices), fromCurrency, toCurrency));
  }

  const paymentsByPersonId = groupBy(payments, (payment) => payment.personId);
  for (const [personId, personRepayments] of groupBy(repayments, ({ personId }) => personId)) {
    const personPayments = paymentsByPersonId.get(personId) ?? [];
    if (sumAmounts(personPayments) !== sumAmounts(personRepayments)) continue;
    const paidMinorUnits = sumAmounts(personPayments.map(rescaleRecord));
    assignShares(personRepayments, apportionTotal(paidMinorUnits, listAmounts(personRepayments)));
  }

  const records: AmountRecord[] = Object.values(amounts).flat();
  const zeroedRecord = records.find(
    (record) => record.amountMinorUnits > 0 && rescaleRecord(record).amountMinorUnits === 0,
  );
  return {
    amounts: {
      budgets: budgets.map(rescaleRecord),
      expenses: expenses.map(rescaleRecord),
      payments: payments.map(rescaleRecord),
      repayments: repayments.map(rescaleRecord),
      packagePrices: packagePrices.map(rescaleRecord),
      quoteItems: quoteItems.map(rescaleRecord),
    },
    isRounded: records.some(
      (record) =>
        rescaleAmount(rescaleRecord(record).amountMinorUnits, toCurrency, fromCurrency) !==
        record.amountMinorUnits,
    ),
    zeroedMinorUnits: zeroedRecord?.amountMinorUnits ?? null,
  };
}

function listAmounts(records: AmountRecord[]): number[] {
  return records.map((record) => record.amountMinorUnits);
}
