import type { Ledger, LedgerEntry } from '@/lib/expenses/ledger';

export type NumberedEntry = LedgerEntry & { entryNumber: number };

/** Numbers the entries from 1, oldest first. The PDF, its receipts and the CSV share the numbers. */
export function getNumberedEntries({ entries }: Ledger): NumberedEntry[] {
  return [...entries].reverse().map((entry, index) => ({ ...entry, entryNumber: index + 1 }));
}
