import type { Instant } from './common';

export const DOCUMENT_TYPES = [
  'death_certificate',
  'insurance',
  'will',
  'photo',
  'id',
  'other',
] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export type StoredDocument = {
  id: string;
  planId: string;
  title: string;
  type: DocumentType;
  /** Relative to the private directory. */
  localPath: string;
  /** A small JPEG for lists, relative to the private directory. Null when there is none. */
  thumbnailPath: string | null;
  mimeType: string;
  sizeBytes: number;
  notes: string | null;
  tags: string[];
  createdAt: Instant;
  updatedAt: Instant;
};
