import { getExtension } from '@/lib/files/fileTypes';
import { toSafeFileName } from '@/lib/text/toSafeFileName';
import { UserFacingError } from '@/lib/UserFacingError';

import type { ServiceContext } from '../ServiceContext';

/** A copy of the file is named after `title` and keeps the extension of `uri`. */
export type TitledFile = { title: string; uri: string; mimeType: string };

/** The copy remains until the next launch, because the receiving app may read it at any time. */
async function createNamedCopy(
  { platform }: ServiceContext,
  { title, uri }: TitledFile,
): Promise<string> {
  const { files, generateId } = platform;
  if (files.getSizeBytes(uri) === null) {
    throw new UserFacingError(
      `The file for “${title}” is no longer on this phone. Add it again, or restore a backup.`,
    );
  }

  const fileName = toSafeFileName(title, getExtension(uri));
  const copyUri = files.getCacheUri(`shared/${generateId()}/${fileName}`);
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
