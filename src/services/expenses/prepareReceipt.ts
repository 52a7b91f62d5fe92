import type { PickedReceipt } from '@/lib/expenses/receipts';
import { formatFileSubject } from '@/lib/files/fileErrors';
import type { FileSource } from '@/lib/files/fileSources';
import { JPEG_TYPE, PDF_TYPE } from '@/lib/files/fileTypes';
import { UserFacingError } from '@/lib/UserFacingError';
import type { PickedFile } from '@/platform/media';

import { deleteTemporaryFile } from '../files/deleteFiles';
import { type PreparedFile, prepareFile, preparePhoto } from '../files/prepareFile';
import type { ServiceContext } from '../ServiceContext';

const MAX_LONG_EDGE = 2000;

async function preparePdfOrImage(context: ServiceContext, file: PickedFile): Promise<PreparedFile> {
  const preparedFile = await prepareFile(context, file, MAX_LONG_EDGE);
  const { uri, mimeType } = preparedFile;
  if (mimeType === PDF_TYPE.mimeType || mimeType === JPEG_TYPE.mimeType) return preparedFile;
  if (mimeType.startsWith('image/')) return preparePhoto(context, { ...file, uri }, MAX_LONG_EDGE);

  await deleteTemporaryFile(context, uri);
  throw new UserFacingError(
    `${formatFileSubject(file.name)} is not a photo or a PDF. Save it as a PDF and try again, or keep it in Documents.`,
  );
}

/** Checks `file` and leaves one PDF or JPEG in the cache, which the caller deletes. */
export async function prepareReceipt(
  context: ServiceContext,
  file: PickedFile,
  source: FileSource,
): Promise<PickedReceipt> {
  const { uri, extension } =
    source === 'files'
      ? await preparePdfOrImage(context, file)
      : await preparePhoto(context, file, MAX_LONG_EDGE);
  return { status: 'picked', uri, extension };
}
