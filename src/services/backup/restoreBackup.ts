import { assignNewIds } from '@/lib/backup/assignNewIds';
import { getAttachmentKey, mapAttachmentPaths } from '@/lib/backup/attachmentPaths';
import { createMissingAttachmentError } from '@/lib/backup/backupErrors';
import { assertPlanJsonWithinLimit, sumSizeBytes } from '@/lib/backup/limits';
import { type Attachment, type BackupContents, parsePlanJson } from '@/lib/backup/planJson';
import { createUnreadableFileError } from '@/lib/files/fileErrors';
import { getExtension } from '@/lib/files/fileTypes';
import type { Plan } from '@/lib/types/plan';
import type { FileReadHandle } from '@/platform/files';
import type { PickedFile } from '@/platform/media';
import { insertRestoredPlan } from '@/storage/backup/planRecords';

import { commitWithFiles } from '../files/commitWithFiles';
import { deleteTemporaryFile } from '../files/deleteFiles';
import type { ServiceContext } from '../ServiceContext';
import { writeToPlan } from '../writeToPlan';
import { assertFreeSpace } from './assertFreeSpace';
import {
  assertNotAborted,
  createProgressTracker,
  type TransferOptions,
} from './createProgressTracker';
import { type BackupEntries, extractEntry, listBackupEntries } from './readArchive';
import type { FileEntry } from './zipLibrary';

async function readPlanJson(entry: FileEntry, signal: AbortSignal): Promise<BackupContents> {
  assertPlanJsonWithinLimit(entry.uncompressedSize);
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
  return parsePlanJson(textChunks.join(''));
}

/** Returns the entry of each attachment that the backup holds, by its path in `plan.json`. */
function matchAttachments(
  attachments: Attachment[],
  { fileEntries }: BackupEntries,
): Map<string, FileEntry> {
  const entriesByKeyAndSize = new Map(
    fileEntries.map(({ path, entry }) => [
      `${getAttachmentKey(path)} ${entry.uncompressedSize}`,
      entry,
    ]),
  );

  const entriesByPath = new Map<string, FileEntry>();
  for (const { path, sizeBytes } of attachments) {
    if (sizeBytes === null) continue;
    const entry = entriesByKeyAndSize.get(`${getAttachmentKey(path)} ${sizeBytes}`);
    if (!entry) throw createMissingAttachmentError(path);
    entriesByPath.set(path, entry);
  }
  return entriesByPath;
}

async function restoreEntries(
  context: ServiceContext,
  entries: BackupEntries,
  options: TransferOptions,
): Promise<Plan> {
  const { files, generateId } = context.platform;
  const { createdAt, records, attachments } = await readPlanJson(
    entries.planJsonEntry,
    options.signal,
  );
  const entriesByPath = matchAttachments(attachments, entries);
  const totalBytes = sumSizeBytes(attachments);
  assertFreeSpace(files, totalBytes + entries.planJsonEntry.uncompressedSize);

  return commitWithFiles(context, async (staging) => {
    const entriesByPrivatePath = new Map<string, FileEntry>();
    const newRecords = mapAttachmentPaths(
      assignNewIds(records, generateId),
      ({ directory, path }) => {
        const privatePath = staging.reservePath(directory, getExtension(path));
        const entry = entriesByPath.get(path);
        if (entry) entriesByPrivatePath.set(privatePath, entry);
        return privatePath;
      },
    );

    const trackProgress = createProgressTracker(totalBytes, options);
    for (const [privatePath, entry] of entriesByPrivatePath) {
      const output = files.openForWriting(files.getPrivateUri(privatePath));
      await extractEntry(entry, async (chunk) => {
        await output.appendBytes(chunk);
        await trackProgress(chunk.length);
      }).finally(() => output.close());
    }

    assertNotAborted(options.signal);
    return writeToPlan(context, generateId(), (writeContext) =>
      insertRestoredPlan(writeContext, newRecords, createdAt),
    );
  });
}

/**
 * Adds the backup in `file` as a new, active plan, and deletes the picker's copy. A failure or a
 * cancellation changes no row and leaves no file.
 */
export async function restoreBackup(
  context: ServiceContext,
  file: PickedFile,
  options: TransferOptions,
): Promise<Plan> {
  const { files } = context.platform;
  const sizeBytes = files.getSizeBytes(file.uri);
  if (sizeBytes === null) throw createUnreadableFileError(file.name);

  let handle: FileReadHandle | undefined;
  try {
    handle = files.openForReading(file.uri);
    return await restoreEntries(context, await listBackupEntries(handle, sizeBytes), options);
  } finally {
    handle?.close();
    await deleteTemporaryFile(context, file.uri);
  }
}
