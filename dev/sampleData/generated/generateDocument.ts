import { JPEG_TYPE, PDF_TYPE } from '@/lib/files/fileTypes';
import { DOCUMENT_TYPES } from '@/lib/types/document';
import { addDocument } from '@/storage/documents';
import { shareLinks } from '@/storage/schema';

import { generateNotes, type GeneratorContext } from './GeneratorContext';

export const GENERATED_FILE_SIZE_BYTES = 8 * 1024;

const TAGS = ['bank', 'county', 'estate', 'house', 'insurance', 'lawyer', 'service', 'taxes'];

function generateShareLink(context: GeneratorContext, documentId: string): void {
  const { database, faker, now, generateId } = context;
  database
    .insert(shareLinks)
    .values({
      id: generateId(),
      documentId,
      remotePath: generateId(),
      url: `https://share.example/s/${generateId()}`,
      status: 'active',
      expiresAt: faker.date.soon({ days: 30, refDate: now }).toISOString(),
      createdAt: now,
    })
    .run();
}

/** Every second `index` is a photo, and every tenth has a share link. */
export function generateDocument(context: GeneratorContext, index: number): void {
  const { faker, generateId } = context;
  const isPhoto = index % 2 === 0;
  const { extension, mimeType } = isPhoto ? JPEG_TYPE : PDF_TYPE;
  const documentId = addDocument(context, {
    title: `Letter from ${faker.company.name()}`,
    type: faker.helpers.arrayElement(DOCUMENT_TYPES),
    localPath: `documents/${generateId()}.${extension}`,
    thumbnailPath: isPhoto ? `thumbnails/${generateId()}.jpg` : null,
    mimeType,
    sizeBytes: GENERATED_FILE_SIZE_BYTES,
    notes: generateNotes(context),
    tags: faker.helpers.arrayElements(TAGS, { min: 0, max: 3 }),
  });
  if (index % 10 === 0) generateShareLink(context, documentId);
}
