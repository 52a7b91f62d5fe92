import { assignNewIds } from '@/lib/backup/assignNewIds';
import { mapAttachmentPaths } from '@/lib/backup/attachmentPaths';
import { sumSizeBytes } from '@/lib/backup/limits';
import { createUnreadableFileError } from '@/lib/files/fileErrors';
import { getExtension } from '@/lib/files/fileTypes';
import type { FileReadHandle } from '@/platform/files';
import type { PickedFile } from '@/platform/media';
import { insertRestoredPlan } from '@/storage/backup/planRows';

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
import { readBackup } from './readBackup';
import type { FileEntry } from './zipLibrary';

type RestoreResult = {
  /** The documents and receipts whose files the phone had lost when the backup was made. */
  missingFileTitles: string[];
};

async function restoreEntries(
  context: ServiceContext,
  entries: BackupEntries,
  options: TransferOptions,
): Promise<RestoreResult> {
  const { files, generateId } = context.platform;
  const { createdAt, records, attachments, entriesByPath } = await readBackup(
    entries,
    options.signal,
  );
  const totalBytes = sumSizeBytes(attachments);
  assertFreeSpace(files, totalBytes + entries.planJsonEntry.uncompressedSize);

  return commitWithFiles(context, async (staging) => {
    const entriesByPrivatePath = new Map<string, FileEntry>();
    const missingFileTitles: string[] = [];
    const newRecords = mapAttachmentPaths(
      assignNewIds(records, generateId),
      ({ directory, path, title }) => {
        const privatePath = staging.reservePath(directory, getExtension(path));
        const entry = entriesByPath.get(path);
        if (entry) entriesByPrivatePath.set(privatePath, entry);
        else missingFileTitles.push(title);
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
    writeToPlan(context, generateId(), (writeContext) =>
      insertRestoredPlan(writeContext, newRecords, createdAt),
    );
    return { missingFileTitles };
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
): Promise<RestoreResult> {
  const { files } = context.platform;
  const sizeBytes = files.getSizeBytes(file.uri);
  if (sizeBytes === null) throw createUnreadableFileError(file.name);

  let handle: FileReadHandle | undefined;
  try {
    handle = files.openForReading(file.uri);
    return await restoreEntries(context, await listBackupEntries(handle, sizeBytes), options);
  } finally {
    try {
      handle?.close();
    } catch {
      // The plan may be committed by now, so this failure must not be reported as the outcome.
    }
    await deleteTemporaryFile(context, file.uri);
  }
}
