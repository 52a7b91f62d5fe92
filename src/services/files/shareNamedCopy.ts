import { getExtension } from '@/lib/files/fileTypes';
import { MISSING_FILE_MESSAGE } from '@/lib/files/missingFileMessage';
import { toSafeFileName } from '@/lib/text/toSafeFileName';
import { UserFacingError } from '@/lib/UserFacingError';

import type { ServiceContext } from '../ServiceContext';

/** A copy of the file is named after `title` and keeps the extension of `uri`. */
export type TitledFile = { title: string; uri: string; mimeType: string };

/** Returns the cache directory for the named copies of the file at `pathOrUri`. */
export function getNamedCopyDirectory(pathOrUri: string): string {
  return `shared/${pathOrUri.split('/').pop()}`;
}

/**
 * The receiving app may read the copy at any time, so it remains until the next launch or until its
 * original is deleted.
 */
async function createNamedCopy(
  { platform: { files } }: ServiceContext,
  { title, uri }: TitledFile,
): Promise<string> {
  if (files.getSizeBytes(uri) === null) {
    throw new UserFacingError(`${MISSING_FILE_MESSAGE.title}. ${MISSING_FILE_MESSAGE.detail}`);
  }

  const fileName = toSafeFileName(title, getExtension(uri));
  const copyUri = files.getCacheUri(`${getNamedCopyDirectory(uri)}/${fileName}`);
  await files.copyFile(uri, copyUri);
  return copyUri;
}

/** Hands a readably named copy of `file` to the share sheet. */
export async function shareNamedCopy(context: ServiceContext, file: TitledFile): Promise<void> {
  await context.platform.sharing.shareFile(await createNamedCopy(context, file), file.mimeType);
}

/** Opens a readably named copy of `file` in the system viewer. On iOS no modal may be open. */
export async function viewNamedCopy(context: ServiceContext, file: TitledFile): Promise<void> {
  await context.platform.sharing.viewFile(await createNamedCopy(context, file), file.mimeType);
}
