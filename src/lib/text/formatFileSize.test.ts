import { formatFileSize } from './formatFileSize';

const MEGABYTE = 1024 * 1024;

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [1024, '1 KB'],
  [MEGABYTE - 1, '1 MB'],
  [1.5 * MEGABYTE, '1.5 MB'],
  [25 * MEGABYTE, '25 MB'],
  [25 * MEGABYTE + 1, '25.1 MB'],
  [2048 * MEGABYTE, '2 GB'],
])('formats %i bytes as %j', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
