import { desc, eq, getTableColumns, isNotNull } from 'drizzle-orm';

import type { ListedShareLink, ShareLink, TrackedShareLink } from '@/lib/types/shareLink';
import type { Database } from '@/platform/PlatformAdapters';

import { queueDocumentLinks } from './revokeQueue';
import { documents, revokeQueue, shareLinks } from './schema';
import type { WriteContext } from './WriteContext';

const TRACKED_LINK_COLUMNS = {
  ...getTableColumns(shareLinks),
  isRevokeQueued: isNotNull(revokeQueue.remotePath).mapWith(Boolean),
};

export function findShareLink(database: Database, documentId: string): TrackedShareLink | null {
  const [link] = database
    .select(TRACKED_LINK_COLUMNS)
    .from(shareLinks)
    .leftJoin(revokeQueue, eq(revokeQueue.remotePath, shareLinks.remotePath))
    .where(eq(shareLinks.documentId, documentId))
    .all();
  return link ?? null;
}

/** Returns the active links of every plan, newest first, with titles only for those of `planId`. */
export function listActiveShareLinks(database: Database, planId: string): ListedShareLink[] {
  const rows = database
    .select({ ...TRACKED_LINK_COLUMNS, title: documents.title, ownerId: documents.planId })
    .from(shareLinks)
    .innerJoin(documents, eq(documents.id, shareLinks.documentId))
    .leftJoin(revokeQueue, eq(revokeQueue.remotePath, shareLinks.remotePath))
    .where(eq(shareLinks.status, 'active'))
    .orderBy(desc(shareLinks.createdAt))
    .all();
  return rows.map(({ title, ownerId, ...link }) => ({
    ...link,
    documentTitle: ownerId === planId ? title : null,
  }));
}

/**
 * Writes the one link row of `documentId`, and queues the link that it replaces for revocation.
 * Returns false, having written nothing, when the document no longer exists.
 */
export function saveShareLink(
  context: WriteContext,
  documentId: string,
  values: Pick<ShareLink, 'status' | 'remotePath' | 'url' | 'expiresAt'>,
): boolean {
  const { database, now, generateId } = context;
  const [document] = database.select().from(documents).where(eq(documents.id, documentId)).all();
  if (!document) return false;

  queueDocumentLinks(context, documentId);
  const id = findShareLink(database, documentId)?.id ?? generateId();
  const link = { ...values, id, documentId, createdAt: now };
  database
    .insert(shareLinks)
    .values(link)
    .onConflictDoUpdate({ target: shareLinks.id, set: link })
    .run();
  return true;
}
