import {
  type AttachmentReference,
  createArchivePath,
  mapAttachmentPaths,
} from '@/lib/backup/attachmentPaths';
import { sumSizeBytes } from '@/lib/backup/limits';
import { type Attachment, PLAN_JSON_NAME, serializePlanJson } from '@/lib/backup/planJson';
import type { PlanRecords } from '@/lib/backup/planRecords';
import { toCalendarDate } from '@/lib/dates/calendarDates';
import { PLAN_SECTIONS } from '@/lib/exports/planSections';
import { toSafeFileName } from '@/lib/text/toSafeFileName';
import type { Instant } from '@/lib/types/common';
import { readPlanRecords } from '@/storage/backup/planRows';

import { createPlanHtml } from '../exports/createPlanHtml';
import { clearCacheDirectory, deleteTemporaryFile } from '../files/deleteFiles';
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
  /** In the cache. It remains for the receiving app until the next launch or backup of the plan. */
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
  const { files, clock } = context.platform;
  const createdAt = clock.getNow().toISOString();
  const { records, attachments } = readContents(context, planId);
  const userFiles = attachments.filter(({ directory }) => directory !== 'thumbnails');
  const missingFileTitles = userFiles
    .filter(({ sizeBytes }) => sizeBytes === null)
    .map(({ title }) => title);

  const planHtml = createPlanHtml(context, planId, PLAN_SECTIONS, userFiles);
  const sources = [
    createBytesSource(PLAN_JSON_NAME, serializePlanJson({ createdAt, records, attachments })),
    createBytesSource(PLAN_HTML_NAME, new TextEncoder().encode(planHtml)),
  ];
  for (const { path, uri, sizeBytes } of attachments) {
    if (sizeBytes === null) continue;
    sources.push({ path, sizeBytes, openHandle: () => files.openForReading(uri) });
  }

  // Each plan has its own directory, because another plan's backup may still be being sent.
  const outputDirectory = `backups/${planId}`;
  await clearCacheDirectory(context, outputDirectory);
  const totalBytes = sumSizeBytes(sources);
  assertFreeSpace(files, totalBytes);

  const fileTitle = `Rosemary backup ${toCalendarDate(createdAt)} ${records.plan.name}`;
  const uri = files.getCacheUri(`${outputDirectory}/${toSafeFileName(fileTitle, 'zip')}`);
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
