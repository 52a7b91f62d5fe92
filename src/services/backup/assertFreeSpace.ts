import { createLowSpaceError } from '@/lib/backup/backupErrors';
import type { FileStore } from '@/platform/files';

/** Covers ZIP headers and the database's journal. */
const MARGIN_BYTES = 20 * 1024 ** 2;

export function assertFreeSpace(files: FileStore, contentBytes: number): void {
  const shortfallBytes = contentBytes + MARGIN_BYTES - files.getFreeSpaceBytes();
  if (shortfallBytes > 0) throw createLowSpaceError(shortfallBytes);
}
