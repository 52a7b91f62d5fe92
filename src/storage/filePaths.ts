import { eq } from 'drizzle-orm';

import type { Database } from '@/platform/PlatformAdapters';

import { documents, expenses } from './schema';

/** Returns the private paths that the rows of `planId` use, or of every plan when it is omitted. */
export function listUsedFilePaths(database: Database, planId?: string): string[] {
  const documentRows = database
    .select({ localPath: documents.localPath, thumbnailPath: documents.thumbnailPath })
    .from(documents)
    .where(planId === undefined ? undefined : eq(documents.planId, planId))
    .all();
  const expenseRows = database
    .select({ receiptPath: expenses.receiptPath })
    .from(expenses)
    .where(planId === undefined ? undefined : eq(expenses.planId, planId))
    .all();

  return [
    ...documentRows.flatMap(({ localPath, thumbnailPath }) => [localPath, thumbnailPath]),
    ...expenseRows.map(({ receiptPath }) => receiptPath),
  ].filter((path) => path !== null);
}
