import {
  type AttachmentReference,
  createArchivePath,
  mapAttachmentPaths,
} from '@/lib/backup/attachmentPaths';
import { sumSizeBytes } from '@/lib/backup/limits';
import { type Attachment, PLAN_JSON_NAME, serializePlanJson } from '@/lib/backup/planJson';
import type { PlanRecords } from '@/lib/backup/planRecords';
import { toCalendarDate } from '@/lib/dates/calendarDates';
import { toSafeFileName } from '@/lib/text/toSafeFileName';
import type { Instant } from '@/lib/types/common';
import { readPlanRecords } from '@/storage/backup/planRecords';

import { createPlanHtml } from '../exports/createPlanHtml';
import { deleteTemporaryFile } from '../files/deleteFiles';
import type { ServiceContext } from '../ServiceContext';
import { assertFreeSpace } from './assertFreeSpace';
import {
  assertNotAborted,
  createProgressTracker,
  type TransferOptions,
} from './createProgressTracker';
import { createBytesSource, writeArchive } from './writeArchive';

const PLAN_HTML_NAME = 'Read this plan.html';

export type BackupFile = {
  /** In the cache, where it remains until the next launch for the app that receives it. */
  uri: string;
  /** When the plan's records were read. */
  createdAt: Instant;
  /** The documents and receipts whose files are no longer on the phone. */
  missingFileTitles: string[];
};

type StoredAttachment = Attachment & AttachmentReference & { uri: string };

/** Returns the plan's records and attachments, with the paths that they have in the archive. */
function readContents(
  { platform: { files }, database }: ServiceContext,
  planId: string,
): { records: PlanRecords; attachments: StoredAttachment[] } {
  const attachments: StoredAttachment[] = [];
  const fileCounts = { documents: 0, receipts: 0, thumbnails: 0 };

  const records = mapAttachmentPaths(readPlanRecords(database, planId), (reference) => {
    fileCounts[reference.directory] += 1;
    const path = createArchivePath(reference, fileCounts[reference.directory]);
    const uri = files.getPrivateUri(reference.path);
    attachments.push({ ...reference, path, uri, sizeBytes: files.getSizeBytes(uri) });
    return path;
  });
  return { records, attachments };
}

/** Writes a backup of `planId` to the cache. A failure or a cancellation leaves no file. */
export async function createBackup(
  context: ServiceContext,
  planId: string,
  options: TransferOptions,
): Promise<BackupFile> {
  const { files, clock, generateId } = context.platform;
  const createdAt = clock.getNow().toISOString();
  const { records, attachments } = readContents(context, planId);

  const sources = [
    createBytesSource(PLAN_JSON_NAME, serializePlanJson({ createdAt, records, attachments })),
    createBytesSource(PLAN_HTML_NAME, new TextEncoder().encode(createPlanHtml(context, planId))),
  ];
  const missingFileTitles: string[] = [];
  for (const { path, uri, sizeBytes, directory, title } of attachments) {
    if (sizeBytes !== null) {
      sources.push({ path, sizeBytes, openHandle: () => files.openForReading(uri) });
    } else if (directory !== 'thumbnails') {
      missingFileTitles.push(title);
    }
  }
  const totalBytes = sumSizeBytes(sources);
  assertFreeSpace(files, totalBytes);

  const fileTitle = `Rosemary backup ${toCalendarDate(createdAt)} ${records.plan.name}`;
  const uri = files.getCacheUri(`backups/${generateId()}/${toSafeFileName(fileTitle, 'zip')}`);
  try {
    const output = files.openForWriting(uri);
    const trackProgress = createProgressTracker(totalBytes, options);
    await writeArchive(output, sources, trackProgress).finally(() => output.close());
    assertNotAborted(options.signal);
  } catch (error) {
    await deleteTemporaryFile(context, uri);
    throw error;
  }
  return { uri, createdAt, missingFileTitles };
}
