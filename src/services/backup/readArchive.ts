import {
  createDamagedBackupError,
  createEncryptedBackupError,
  createIncompleteBackupError,
  createNotABackupError,
  createSeveralBackupsError,
  createUnsafePathError,
} from '@/lib/backup/backupErrors';
import { assertAttachmentCountWithinLimit } from '@/lib/backup/limits';
import { PLAN_JSON_NAME } from '@/lib/backup/planJson';
import { UserFacingError } from '@/lib/UserFacingError';
import type { FileReadHandle } from '@/platform/files';

import { type Entry, type FileEntry, RandomAccessReader, ZipReader } from './zipLibrary';

/** zip.js reads the central directory in one call, with a length that the file itself states. */
const MAX_READ_BYTES = 32 * 1024 ** 2;
/** Leaves room for directory entries and for the metadata entry that macOS adds to each file. */
const MAX_ENTRIES_PER_ATTACHMENT = 3;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_PATH = /^\/|^[a-z]:|(?:^|\/)\.\.(?:\/|$)/i;

/** Returns no entries when the file has no readable central directory. */
async function readCentralDirectory(handle: FileReadHandle, sizeBytes: number): Promise<Entry[]> {
  const reader = new RandomAccessReader(sizeBytes, (offset, length) =>
    handle.readBytes(offset, Math.min(length, MAX_READ_BYTES)),
  );
  try {
    return await new ZipReader(reader).getEntries({
      onprogress: async (_entryNumber, entryCount) =>
        assertAttachmentCountWithinLimit(entryCount / MAX_ENTRIES_PER_ATTACHMENT),
    });
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    return [];
  }
}

async function hasZipSignature(handle: FileReadHandle): Promise<boolean> {
  const leadingBytes = await handle.readBytes(0, ZIP_SIGNATURE.length);
  return new TextDecoder().decode(leadingBytes) === ZIP_SIGNATURE;
}

/** Some Windows tools separate the segments with backslashes. */
function getEntryPath(entry: Entry): string {
  return entry.filename.replaceAll('\\', '/');
}

export type BackupEntries = {
  planJsonEntry: FileEntry;
  /** Each `path` is relative to the directory that holds `plan.json`. */
  fileEntries: { path: string; entry: FileEntry }[];
};

/** Finds the backup in a ZIP archive. Throws a `UserFacingError` unless there is exactly one. */
export async function listBackupEntries(
  handle: FileReadHandle,
  sizeBytes: number,
): Promise<BackupEntries> {
  const entries = await readCentralDirectory(handle, sizeBytes);
  // A truncated archive has no central directory, or only that of an attachment that is a ZIP file.
  const isFirstEntryListed = entries.some(({ offset }) => offset === 0);
  if (!isFirstEntryListed && (await hasZipSignature(handle))) throw createIncompleteBackupError();
  if (entries.some((entry) => UNSAFE_PATH.test(getEntryPath(entry)))) throw createUnsafePathError();

  const files = entries.flatMap((entry) =>
    entry.directory ? [] : { path: getEntryPath(entry), entry },
  );
  const [planJson, secondPlanJson] = files.filter(
    ({ path }) => path.split('/').pop() === PLAN_JSON_NAME,
  );
  if (secondPlanJson) throw createSeveralBackupsError();
  if (!planJson) throw createNotABackupError();

  const rootPath = planJson.path.slice(0, -PLAN_JSON_NAME.length);
  const fileEntries = files
    .filter(({ path }) => path.startsWith(rootPath))
    .map(({ path, entry }) => ({ path: path.slice(rootPath.length), entry }));
  return { planJsonEntry: planJson.entry, fileEntries };
}

/**
 * Streams the content of `entry` to `onChunk`, and verifies its size and CRC-32. An error from
 * `onChunk`, such as a full disk, is rethrown. Any other error means that the archive is damaged.
 */
export async function extractEntry(
  entry: FileEntry,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  if (entry.encrypted) throw createEncryptedBackupError();

  let consumerError: unknown;
  let remainingBytes = entry.uncompressedSize;
  const writable = new WritableStream<Uint8Array>({
    async write(chunk) {
      // zip.js checks a declared size of zero only after inflating everything.
      remainingBytes -= chunk.length;
      if (remainingBytes < 0) throw new RangeError('entry exceeds its uncompressedSize');
      try {
        await onChunk(chunk);
      } catch (error) {
        consumerError = error;
        throw error;
      }
    },
  });

  try {
    await entry.getData(writable, { checkSignature: true });
  } catch {
    throw consumerError ?? createDamagedBackupError();
  }
}
