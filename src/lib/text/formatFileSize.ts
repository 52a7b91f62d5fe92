import { formatCount } from './formatCount';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

function roundUpToTenths(value: number): number {
  return Math.ceil(value * 10) / 10;
}

/** Rounds up, so that a file just over a 25 MB limit is never displayed as "25 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KILOBYTE) return formatCount(sizeBytes, 'byte');
  if (sizeBytes <= 999 * KILOBYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  if (sizeBytes <= 999 * MEGABYTE) return `${roundUpToTenths(sizeBytes / MEGABYTE)} MB`;
  return `${roundUpToTenths(sizeBytes / GIGABYTE)} GB`;
}
