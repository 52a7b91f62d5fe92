import { desc, eq } from 'drizzle-orm';

import type { StoredDocument } from '@/lib/types/document';
import type { Database } from '@/platform/PlatformAdapters';

import { countPlanRows } from './countPlanRows';
import { documents } from './schema';

/** Returns the documents of `planId`, newest first. */
export function listDocuments(database: Database, planId: string): StoredDocument[] {
  return database
    .select()
    .from(documents)
    .where(eq(documents.planId, planId))
    .orderBy(desc(documents.createdAt))
    .all();
}

export function countDocuments(database: Database, planId: string): number {
  return countPlanRows(database, documents, planId);
}
