import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DOCUMENT_TYPES } from '@/lib/types/document';

import { planOwnerColumn } from './plans';

export const documents = sqliteTable(
  'documents',
  {
    id: text('id').primaryKey(),
    ...planOwnerColumn,
    title: text('title').notNull(),
    type: text('type', { enum: DOCUMENT_TYPES }).notNull(),
    localPath: text('local_path').notNull(),
    thumbnailPath: text('thumbnail_path'),
    mimeType: text('mime_type').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    notes: text('notes'),
    tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [index('documents_order').on(table.planId, table.createdAt)],
);
