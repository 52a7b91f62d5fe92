import { MAX_FILE_SIZE_BYTES } from '@/lib/documents/limits';
import { formatFileSize } from '@/lib/text/formatFileSize';

import { createLimitError } from './backupErrors';

export const MAX_PLAN_JSON_BYTES = 50 * 1024 ** 2;
export const MAX_ATTACHMENT_COUNT = 25_000;
const MAX_TOTAL_ATTACHMENT_BYTES = 20 * 1024 ** 3;

type SizedFile = { sizeBytes: number | null };

export function sumSizeBytes(files: SizedFile[]): number {
  return files.reduce((totalBytes, { sizeBytes }) => totalBytes + (sizeBytes ?? 0), 0);
}

export function assertJsonWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_PLAN_JSON_BYTES) {
    throw createLimitError(`${formatFileSize(MAX_PLAN_JSON_BYTES)} of written records`);
  }
}

export function assertAttachmentCountWithinLimit(attachmentCount: number): void {
  if (attachmentCount > MAX_ATTACHMENT_COUNT) {
    throw createLimitError(`${MAX_ATTACHMENT_COUNT.toLocaleString('en-US')} files`);
  }
}

export function assertAttachmentsWithinLimits(attachments: SizedFile[]): void {
  assertAttachmentCountWithinLimit(attachments.length);
  if (attachments.some(({ sizeBytes }) => (sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES)) {
    throw createLimitError(`${formatFileSize(MAX_FILE_SIZE_BYTES)} in one document or receipt`);
  }
  if (sumSizeBytes(attachments) > MAX_TOTAL_ATTACHMENT_BYTES) {
    throw createLimitError(
      `${formatFileSize(MAX_TOTAL_ATTACHMENT_BYTES)} of documents and receipts`,
    );
  }
}
