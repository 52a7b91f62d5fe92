import { CATEGORIES } from '@/lib/expenses/categories';
import { getReceiptMimeType } from '@/lib/expenses/receipts';
import type { FileStore } from '@/platform/files';
import { addDocument } from '@/storage/documents';
import { listExpenses } from '@/storage/expenses';
import { readLedger } from '@/storage/readLedger';
import type { WriteContext } from '@/storage/WriteContext';

/**
 * Runs `write`, then adds a document for each receipt that it left without an expense. The file
 * keeps its path, so the whole change is one transaction.
 */
export function preserveReceipts(context: WriteContext, files: FileStore, write: () => void): void {
  const { database, planId } = context;
  const { entries } = readLedger(database, planId);
  write();
  const attachedPaths = new Set(listExpenses(database, planId).map((row) => row.receiptPath));

  for (const { receiptPath: path, payeeName, category, note } of entries) {
    if (path === null || attachedPaths.has(path)) continue;
    addDocument(context, {
      title: `Receipt, ${payeeName ?? CATEGORIES[category].label}`,
      type: 'other',
      localPath: path,
      thumbnailPath: null,
      mimeType: getReceiptMimeType({ status: 'stored', path }),
      sizeBytes: files.getSizeBytes(files.getPrivateUri(path)) ?? 0,
      notes: note,
      tags: [],
    });
  }
}
