import * as v from 'valibot';

import {
  createParsedSchema,
  optionalLineSchema,
  optionalTextSchema,
} from '@/lib/forms/fieldSchemas';
import { type AmountFormatOptions, formatShortAmount } from '@/lib/money/formatAmount';
import { type AmountInputOptions, parseAmount } from '@/lib/money/parseAmount';
import { sumAmounts } from '@/lib/money/sumAmounts';
import type { CalendarDate } from '@/lib/types/common';
import { type Expense, EXPENSE_CATEGORIES, type ExpenseCategory } from '@/lib/types/expense';

import { type ExpenseFormValues, findFullPayment } from './expenseFormValues';
import type { LedgerEntry } from './ledger';
import type { Receipt } from './receipts';

const receiptSchema = v.variant('status', [
  v.object({ status: v.literal('picked'), uri: v.string(), extension: v.string() }),
  v.object({ status: v.literal('stored'), path: v.string() }),
]);

export type PaymentDetails = {
  /** Null for a new payment. */
  paymentId: string | null;
  personName: string | null;
  amountMinorUnits: number;
  date: CalendarDate;
};

export type ExpenseDetails = {
  columns: Pick<Expense, 'amountMinorUnits' | 'category' | 'payee' | 'vendorId' | 'date' | 'note'>;
  /** All the payments that the expense has once it is saved. */
  payments: PaymentDetails[];
  receipt: Receipt | null;
};

type ExpenseFormOptions = {
  moneyOptions: AmountInputOptions & AmountFormatOptions;
  /** Undefined for a new expense. */
  savedEntry: LedgerEntry | undefined;
};

export function createExpenseFormSchema({
  moneyOptions,
  savedEntry,
}: ExpenseFormOptions): v.GenericSchema<ExpenseFormValues, ExpenseDetails> {
  const amountSchema = createParsedSchema((text) => parseAmount(text, moneyOptions));
  const categorySchema: v.GenericSchema<ExpenseCategory | null, ExpenseCategory> = v.picklist(
    EXPENSE_CATEGORIES,
    'Choose a category.',
  );
  const paymentSchema = v.pipe(
    v.object({
      paymentId: v.nullable(v.string()),
      personName: optionalLineSchema,
      amountText: amountSchema,
      date: v.string(),
    }),
    v.transform(({ amountText: amountMinorUnits, ...payment }) => ({
      ...payment,
      amountMinorUnits,
    })),
  );

  return v.pipe(
    v.object({
      amountText: amountSchema,
      category: categorySchema,
      payee: v.object({ vendorId: v.nullable(v.string()), text: optionalLineSchema }),
      date: v.string(),
      isPaid: v.boolean(),
      payerName: optionalLineSchema,
      paymentDate: v.nullable(v.string()),
      splitPayments: v.array(paymentSchema),
      receipt: v.nullable(receiptSchema),
      note: optionalTextSchema,
    }),
    v.forward(
      v.check(
        ({ amountText: amountMinorUnits, splitPayments }) =>
          sumAmounts(splitPayments) <= amountMinorUnits,
        ({ input }) =>
          `The payments add up to ${formatShortAmount(sumAmounts(input.splitPayments), moneyOptions)}, which is more than this amount. Raise the amount or lower a payment.`,
      ),
      ['amountText'],
    ),
    v.transform((fields): ExpenseDetails => {
      const { amountText: amountMinorUnits, category, payee, date, note, splitPayments } = fields;
      const fullPayment: PaymentDetails = {
        paymentId: findFullPayment(savedEntry)?.id ?? null,
        personName: fields.payerName,
        amountMinorUnits,
        date: fields.paymentDate ?? date,
      };
      return {
        columns: {
          amountMinorUnits,
          category,
          payee: payee.text,
          vendorId: payee.vendorId,
          date,
          note,
        },
        payments: fields.isPaid && splitPayments.length === 0 ? [fullPayment] : splitPayments,
        receipt: fields.receipt,
      };
    }),
  );
}

/**
 * Returns the amount minus the split payments typed so far, which is negative when they exceed it.
 * Returns null while the amount cannot be read. A payment that cannot be read counts as zero.
 */
export function getUnpaidMinorUnits(
  { amountText, splitPayments }: Pick<ExpenseFormValues, 'amountText' | 'splitPayments'>,
  options: AmountInputOptions,
): number | null {
  const amount = parseAmount(amountText, options);
  if (!amount.ok) return null;
  return splitPayments
    .map((payment) => parseAmount(payment.amountText, options))
    .reduce((balance, payment) => balance - (payment.ok ? payment.value : 0), amount.value);
}
