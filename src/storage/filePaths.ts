import type { Database } from '@/platform/PlatformAdapters';

import { documents, expenses } from './schema';

/** Returns the private paths that the rows of every plan use. */
export function listUsedFilePaths(database: Database): string[] {
  const documentRows = database
    .select({ localPath: documents.localPath, thumbnailPath: documents.thumbnailPath })
    .from(documents)
    .all();
  const expenseRows = database.select({ receiptPath: expenses.receiptPath }).from(expenses).all();

  return [
    ...documentRows.flatMap(({ localPath, thumbnailPath }) => [localPath, thumbnailPath]),
    ...expenseRows.map(({ receiptPath }) => receiptPath),
  ].filter((path) => path !== null);
}
