import type { CalendarDate, Instant } from './common';

export const EXPENSE_CATEGORIES = [
  'funeral_home',
  'burial',
  'cremation',
  'flowers',
  'catering',
  'venue',
  'transport',
  'memorial',
  'legal',
  'other',
] as const;

export const REPAYMENT_SOURCES = ['estate', 'insurance', 'benefit', 'gift'] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type RepaymentSource = (typeof REPAYMENT_SOURCES)[number];

export type Expense = {
  id: string;
  planId: string;
  amountMinorUnits: number;
  category: ExpenseCategory;
  /** Free text. Never set together with `vendorId`. */
  payee: string | null;
  vendorId: string | null;
  /** The chosen quote that created this expense. */
  quoteId: string | null;
  date: CalendarDate;
  note: string | null;
  /** A `.jpg` or `.pdf` path, relative to the private directory. */
  receiptPath: string | null;
  createdAt: Instant;
  updatedAt: Instant;
};

/** Money paid toward an expense. An expense is paid when its payments add up to its amount. */
export type Payment = {
  id: string;
  planId: string;
  expenseId: string;
  /** Null when the user did not say who paid. */
  personId: string | null;
  amountMinorUnits: number;
  date: CalendarDate;
  createdAt: Instant;
};

/** Money returned to a person who paid. */
export type Repayment = {
  id: string;
  planId: string;
  personId: string;
  amountMinorUnits: number;
  source: RepaymentSource;
  date: CalendarDate;
  createdAt: Instant;
};

export type CategoryTotal = { category: ExpenseCategory; amountMinorUnits: number };
