import type { LedgerEntry } from '@/lib/expenses/ledger';
import { compareText } from '@/lib/text/compareText';
import type { Expense, ExpenseCategory } from '@/lib/types/expense';

const FUNERAL_BILL_CATEGORIES: ExpenseCategory[] = ['funeral_home', 'cremation', 'burial'];

type BillingVendor = { vendorId: string; vendorName: string };

/** True when `expense` may be part of the vendor's bill, such as a deposit entered by hand. */
export function isPossibleDuplicate(
  expense: Pick<Expense, 'vendorId' | 'payee' | 'category'>,
  { vendorId, vendorName }: BillingVendor,
): boolean {
  if (expense.vendorId !== null) return expense.vendorId === vendorId;
  if (FUNERAL_BILL_CATEGORIES.includes(expense.category)) return true;
  return expense.payee !== null && compareText(expense.payee, vendorName) === 0;
}

export function findPossibleDuplicates(
  entries: LedgerEntry[],
  vendor: BillingVendor,
): LedgerEntry[] {
  return entries.filter((entry) => entry.quoteId === null && isPossibleDuplicate(entry, vendor));
}
