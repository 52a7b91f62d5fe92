import { toCalendarDate } from '@/lib/dates/calendarDates';
import { formatMediumDate } from '@/lib/dates/formatDates';
import { inferDocumentType } from '@/lib/documents/documentTypes';
import { createUnsavedFileError } from '@/lib/files/fileErrors';
import type { FileSource } from '@/lib/files/fileSources';
import { getFileKind } from '@/lib/files/fileTypes';
import { getTitleFromFileName } from '@/lib/text/getTitleFromFileName';
import { UserFacingError } from '@/lib/UserFacingError';
import type { PickedFile } from '@/platform/media';
import { addDocument } from '@/storage/documents';

import { commitWithFiles } from '../files/commitWithFiles';
import { deleteTemporaryFile } from '../files/deleteFiles';
import { type PreparedFile, prepareFile, preparePhoto } from '../files/prepareFile';
import type { ServiceContext } from '../ServiceContext';
import { writeToPlan } from '../writeToPlan';
import { stageThumbnail } from './stageThumbnail';

/** Leaves a scrolling screenshot readable. The limit on the pixel count reduces ordinary photos. */
const MAX_LONG_EDGE = 16_384;

/** `fileNumber` counts from 1. */
export type ImportProgress = { fileNumber: number; fileCount: number };

type ImportRequest = {
  planId: string;
  source: FileSource;
  files: PickedFile[];
  onProgress?(progress: ImportProgress): void;
};

type ImportResult = {
  documentIds: string[];
  /** One message for each file that was not added, naming the file and the cause. */
  failureMessages: string[];
};

/** The system names photos with a counter or a UUID, so they are titled by date instead. */
function getPhotoTitle(
  { platform }: ServiceContext,
  { fileNumber, fileCount }: ImportProgress,
): string {
  const today = formatMediumDate(
    toCalendarDate(platform.clock.getNow()),
    platform.locale.languageTag,
  );
  return fileCount === 1 ? `Photo, ${today}` : `Photo ${fileNumber}, ${today}`;
}

async function storeDocument(
  context: ServiceContext,
  planId: string,
  title: string,
  file: PreparedFile,
): Promise<string> {
  try {
    return await commitWithFiles(context, async (staging) => {
      const newDocument = {
        title,
        type: inferDocumentType(title, getFileKind(file.mimeType) === 'image'),
        localPath: await staging.copyFile('documents', file),
        thumbnailPath: await stageThumbnail(context, staging, file),
        mimeType: file.mimeType,
        sizeBytes: file.sizeBytes,
        notes: null,
        tags: [],
      };
      return writeToPlan(context, planId, (writeContext) => addDocument(writeContext, newDocument));
    });
  } finally {
    await deleteTemporaryFile(context, file.uri);
  }
}

/**
 * Adds each file in its own transaction, so one failure does not affect the others. Files are
 * processed one at a time, because a decoded photo takes about 50 MB of memory.
 */
export async function importDocuments(
  context: ServiceContext,
  { planId, source, files, onProgress }: ImportRequest,
): Promise<ImportResult> {
  const preparePickedFile = source === 'files' ? prepareFile : preparePhoto;
  const result: ImportResult = { documentIds: [], failureMessages: [] };

  for (const [index, file] of files.entries()) {
    const progress = { fileNumber: index + 1, fileCount: files.length };
    const title =
      source === 'files' ? getTitleFromFileName(file.name ?? '') : getPhotoTitle(context, progress);
    onProgress?.(progress);
    try {
      const preparedFile = await preparePickedFile(context, file, MAX_LONG_EDGE);
      result.documentIds.push(await storeDocument(context, planId, title, preparedFile));
    } catch (error) {
      const failure = error instanceof UserFacingError ? error : createUnsavedFileError(file.name);
      result.failureMessages.push(failure.message);
    }
  }
  return result;
}
