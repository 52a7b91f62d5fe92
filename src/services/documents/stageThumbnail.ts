import { getFileKind, JPEG_TYPE } from '@/lib/files/fileTypes';

import type { FileStaging } from '../files/commitWithFiles';
import { deleteTemporaryFile } from '../files/deleteFiles';
import type { ServiceContext } from '../ServiceContext';

const THUMBNAIL_OPTIONS = { maxLongEdge: 320, quality: 0.7 };

/** Returns the path of a small JPEG of `file`, or null when `file` is not a decodable image. */
export async function stageThumbnail(
  context: ServiceContext,
  staging: FileStaging,
  file: { uri: string; mimeType: string },
): Promise<string | null> {
  if (getFileKind(file.mimeType) !== 'image') return null;
  const uri = await context.platform.images
    .encodeJpeg(file.uri, THUMBNAIL_OPTIONS)
    .catch(() => null);
  if (uri === null) return null;

  try {
    return await staging.copyFile('thumbnails', { uri, extension: JPEG_TYPE.extension });
  } finally {
    await deleteTemporaryFile(context, uri);
  }
}
