import { getAttachmentKey } from '@/lib/backup/attachmentPaths';
import { createChangedEntryError, createMissingEntryError } from '@/lib/backup/backupErrors';
import {
  type Checksums,
  CHECKSUMS_JSON_NAME,
  parseChecksumsJson,
} from '@/lib/backup/checksumsJson';
import { assertJsonWithinLimit } from '@/lib/backup/limits';
import { type BackupContents, parsePlanJson } from '@/lib/backup/planJson';
import { groupBy } from '@/lib/groupBy';

import { createProgressTracker } from './createProgressTracker';
import { type BackupEntries, extractEntry } from './readArchive';
import type { FileEntry } from './zipLibrary';

type ValidatedBackup = BackupContents & {
  /** The entry of each attachment that can be restored, by its path in `plan.json`. */
  entriesByPath: Map<string, FileEntry>;
};

async function readJsonText(entry: FileEntry, signal: AbortSignal): Promise<string> {
  assertJsonWithinLimit(entry.uncompressedSize);
  const trackProgress = createProgressTracker(entry.uncompressedSize, {
    signal,
    onProgress: () => undefined,
  });
  const decoder = new TextDecoder();
  const textChunks: string[] = [];
  await extractEntry(entry, (chunk) => {
    textChunks.push(decoder.decode(chunk, { stream: true }));
    return trackProgress(chunk.length);
  });
  return textChunks.join('');
}

/** Throws when a document or receipt is missing or changed. Such a thumbnail is only left out. */
function matchAttachments(
  { records, attachments }: BackupContents,
  checksums: Checksums,
  { fileEntries }: BackupEntries,
): Map<string, FileEntry> {
  const thumbnailPaths = new Set(records.documents.map(({ thumbnailPath }) => thumbnailPath));
  const filesByKey = groupBy(fileEntries, ({ path }) => getAttachmentKey(path));

  const entriesByPath = new Map<string, FileEntry>();
  for (const { path, sizeBytes } of attachments) {
    if (sizeBytes === null) continue;
    const candidates = filesByKey.get(getAttachmentKey(path)) ?? [];
    const match = candidates.find(
      ({ entry }) => entry.uncompressedSize === sizeBytes && entry.signature === checksums[path],
    );
    if (match) {
      entriesByPath.set(path, match.entry);
    } else if (!thumbnailPaths.has(path)) {
      throw candidates.length === 0 ? createMissingEntryError(path) : createChangedEntryError(path);
    }
  }
  return entriesByPath;
}

/** Reads the records and finds their files. Throws a `UserFacingError` that names what is wrong. */
export async function readBackup(
  entries: BackupEntries,
  signal: AbortSignal,
): Promise<ValidatedBackup> {
  const contents = parsePlanJson(await readJsonText(entries.planJsonEntry, signal));

  const checksumsFile = entries.fileEntries.find(({ path }) => path === CHECKSUMS_JSON_NAME);
  if (!checksumsFile) throw createMissingEntryError(CHECKSUMS_JSON_NAME);
  const checksums = parseChecksumsJson(await readJsonText(checksumsFile.entry, signal));

  const entriesByPath = matchAttachments(contents, checksums, entries);
  const documents = contents.records.documents.map((document) => {
    const hasThumbnail =
      document.thumbnailPath !== null && entriesByPath.has(document.thumbnailPath);
    return hasThumbnail ? document : { ...document, thumbnailPath: null };
  });
  return { ...contents, records: { ...contents.records, documents }, entriesByPath };
}
