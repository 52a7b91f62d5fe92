import { MAX_FILE_SIZE_BYTES } from '@/lib/documents/limits';

import { assertAttachmentsWithinLimits, MAX_ATTACHMENT_COUNT } from './limits';

function checkAttachments(fileCount, sizeBytes) {
  assertAttachmentsWithinLimits(Array(fileCount).fill({ sizeBytes }));
}

test('accepts 500 documents of the largest size', () => {
  expect(() => checkAttachments(500, MAX_FILE_SIZE_BYTES)).not.toThrow();
});

test('names the limit on the total size', () => {
  expect(() => checkAttachments(820, MAX_FILE_SIZE_BYTES)).toThrow('up to 20 GB');
});

test('names the limit on the number of files', () => {
  expect(() => checkAttachments(MAX_ATTACHMENT_COUNT + 1, 1)).toThrow('up to 25,000 files');
});
