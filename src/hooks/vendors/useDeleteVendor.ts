import { useDeleteWithQuotes } from '@/hooks/quotes/useDeleteWithQuotes';
import type { LedgerEntry } from '@/lib/expenses/ledger';
import type { Quote } from '@/lib/types/quote';
import type { Vendor } from '@/lib/types/vendor';
import { describeVendorDeletion } from '@/lib/vendors/describeVendorDeletion';
import { deleteVendor } from '@/storage/vendors';

/** `quotes` and `entries` are those of `vendor`. Resolves to false when the user cancels. */
export function useDeleteVendor(
  vendor: Vendor,
  quotes: Quote[],
  entries: LedgerEntry[],
): () => Promise<boolean> {
  const deleteWithQuotes = useDeleteWithQuotes();

  // The dialog asks separately about the unpaid expense of a chosen quote.
  const keptEntries = entries.filter(
    (entry) => entry.quoteId === null || entry.unpaidMinorUnits === 0,
  );

  return () =>
    deleteWithQuotes({
      title: `Delete ${vendor.name}?`,
      message: describeVendorDeletion(quotes.length, keptEntries.length),
      quoteIds: quotes.map(({ id }) => id),
      deleteRows: (context) => deleteVendor(context, vendor.id),
    });
}
