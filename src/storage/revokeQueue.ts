import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Instant } from '@/lib/types/common';
import type { Database } from '@/platform/PlatformAdapters';

import { documents, revokeQueue, shareLinks } from './schema';
import type { WriteContext } from './WriteContext';

type QueueContext = Pick<WriteContext, 'database' | 'now'>;

export function queueRevoke(database: Database, remotePath: string, now: Instant): void {
  database.insert(revokeQueue).values({ remotePath, queuedAt: now }).onConflictDoNothing().run();
}

function queueActiveLinks({ database, now }: QueueContext, documentFilter?: SQL): void {
  const activeLinks = database
    .select({ remotePath: shareLinks.remotePath })
    .from(shareLinks)
    .innerJoin(documents, eq(documents.id, shareLinks.documentId))
    .where(and(eq(shareLinks.status, 'active'), documentFilter))
    .all();
  for (const { remotePath } of activeLinks) {
    if (remotePath !== null) queueRevoke(database, remotePath, now);
  }
}

/** Call it before deleting the document, and `processRevokeQueue` after the commit. */
export function queueDocumentLinks(context: QueueContext, documentId: string): void {
  queueActiveLinks(context, eq(documents.id, documentId));
}

/** Call it before deleting the plan, and `processRevokeQueue` after the commit. */
export function queuePlanLinks(context: QueueContext, planId: string): void {
  queueActiveLinks(context, eq(documents.planId, planId));
}

export function queueAllLinks(context: QueueContext): void {
  queueActiveLinks(context);
}

/** Returns the newest entry first, so that entries that keep timing out do not delay it. */
export function listQueuedRemotePaths(database: Database): string[] {
  const rows = database.select().from(revokeQueue).orderBy(desc(revokeQueue.queuedAt)).all();
  return rows.map((row) => row.remotePath);
}

/** Records that the server no longer holds the file at `remotePath`. */
export function completeRevoke(database: Database, remotePath: string): void {
  database.delete(revokeQueue).where(eq(revokeQueue.remotePath, remotePath)).run();
  database
    .update(shareLinks)
    .set({ status: 'revoked' })
    .where(eq(shareLinks.remotePath, remotePath))
    .run();
}
