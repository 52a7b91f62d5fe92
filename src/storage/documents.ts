import { desc, eq, sql } from 'drizzle-orm';

import type { DocumentDetails } from '@/lib/documents/documentForm';
import type { StoredDocument } from '@/lib/types/document';
import type { Database } from '@/platform/PlatformAdapters';

import { countPlanRows } from './countPlanRows';
import { documents } from './schema';
import { selectRows } from './selectRows';
import type { WriteContext } from './WriteContext';

type NewDocument = Omit<StoredDocument, 'id' | 'planId' | 'createdAt' | 'updatedAt'>;

/** Returns the documents of `planId`, newest first. */
export function listDocuments(database: Database, planId: string): StoredDocument[] {
  return selectRows(database, documents, eq(documents.planId, planId), [
    desc(documents.createdAt),
    desc(sql`rowid`),
  ]);
}

export function countDocuments(database: Database, planId: string): number {
  return countPlanRows(database, documents, planId);
}

/** Returns the id of the new document. */
export function addDocument(context: WriteContext, newDocument: NewDocument): string {
  const { database, planId, now, generateId } = context;
  const id = generateId();
  database
    .insert(documents)
    .values({ ...newDocument, id, planId, createdAt: now, updatedAt: now })
    .run();
  return id;
}

export function editDocument(
  { database, now }: WriteContext,
  documentId: string,
  details: DocumentDetails,
): void {
  database
    .update(documents)
    .set({ ...details, updatedAt: now })
    .where(eq(documents.id, documentId))
    .run();
}

export function deleteDocumentRow(database: Database, documentId: string): void {
  database.delete(documents).where(eq(documents.id, documentId)).run();
}
