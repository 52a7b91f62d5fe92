import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SHARE_LINK_STATUSES } from '@/lib/types/shareLink';

import { documents } from './documents';

export const shareLinks = sqliteTable(
  'share_links',
  {
    id: text('id').primaryKey(),
    documentId: text('document_id')
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    remotePath: text('remote_path'),
    url: text('url'),
    status: text('status', { enum: SHARE_LINK_STATUSES }).notNull(),
    expiresAt: text('expires_at'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('share_links_document').on(table.documentId)],
);

/** Has no foreign key and no document data, so its rows outlive a deletion or an erase. */
export const revokeQueue = sqliteTable('revoke_queue', {
  remotePath: text('remote_path').primaryKey(),
  queuedAt: text('queued_at').notNull(),
});
