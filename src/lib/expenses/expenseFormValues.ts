import { formatAmountForInput } from '@/lib/money/formatAmount';
import type { AmountInputOptions } from '@/lib/money/parseAmount';
import type { CalendarDate } from '@/lib/types/common';
import type { ExpenseCategory } from '@/lib/types/expense';
import type { Vendor, VendorType } from '@/lib/types/vendor';

import type { LedgerEntry, LedgerPayment } from './ledger';
import type { Receipt } from './receipts';

const CATEGORIES_BY_VENDOR_TYPE: Partial<Record<VendorType, ExpenseCategory>> = {
  funeral_home: 'funeral_home',
  florist: 'flowers',
  caterer: 'catering',
  legal: 'legal',
  cemetery: 'burial',
  transport: 'transport',
};

export type PaymentFormValues = {
  /** Null for a payment that is not saved yet. */
  paymentId: string | null;
  personName: string;
  amountText: string;
  date: CalendarDate;
};

export type ExpenseFormValues = {
  amountText: string;
  category: ExpenseCategory | null;
  /** `text` is empty when `vendorId` is set. */
  payee: { vendorId: string | null; text: string };
  date: CalendarDate;
  /** `isPaid`, `payerName` and `paymentDate` apply only while `splitPayments` is empty. */
  isPaid: boolean;
  payerName: string;
  /** Null while the payment follows `date`. */
  paymentDate: CalendarDate | null;
  splitPayments: PaymentFormValues[];
  receipt: Receipt | null;
  note: string;
};

/** Returns the payment of an expense that was paid in full, at once. */
export function findFullPayment(entry: LedgerEntry | undefined): LedgerPayment | undefined {
  return entry?.payments.find((payment) => payment.amountMinorUnits === entry.amountMinorUnits);
}

export function getEmptyExpenseFormValues(today: CalendarDate, vendor?: Vendor): ExpenseFormValues {
  return {
    amountText: '',
    category: (vendor && CATEGORIES_BY_VENDOR_TYPE[vendor.type]) ?? null,
    payee: { vendorId: vendor?.id ?? null, text: '' },
    date: today,
    isPaid: true,
    payerName: '',
    paymentDate: null,
    splitPayments: [],
    receipt: null,
    note: '',
  };
}

export function getPaymentFormValues(
  payment: LedgerPayment,
  options: AmountInputOptions,
): PaymentFormValues {
  return {
    paymentId: payment.id,
    personName: payment.personName ?? '',
    amountText: formatAmountForInput(payment.amountMinorUnits, options),
    date: payment.date,
  };
}

export function getExpenseFormValues(
  entry: LedgerEntry,
  today: CalendarDate,
  options: AmountInputOptions,
): ExpenseFormValues {
  const fullPayment = findFullPayment(entry);
  return {
    amountText: formatAmountForInput(entry.amountMinorUnits, options),
    category: entry.category,
    payee: { vendorId: entry.vendorId, text: entry.payee ?? '' },
    date: entry.date,
    isPaid: fullPayment !== undefined,
    payerName: fullPayment?.personName ?? '',
    paymentDate: fullPayment?.date === entry.date ? null : (fullPayment?.date ?? today),
    splitPayments: fullPayment
      ? []
      : entry.payments.map((payment) => getPaymentFormValues(payment, options)),
    receipt: entry.receiptPath === null ? null : { status: 'stored', path: entry.receiptPath },
    note: entry.note ?? '',
  };
}
