import { MAX_FILE_SIZE_BYTES } from '@/lib/documents/limits';
import {
  createEmptyFileError,
  createOversizedFileError,
  createUnreadableFileError,
  createUnreadableImageError,
} from '@/lib/files/fileErrors';
import {
  detectFileType,
  type FileType,
  isPhotoType,
  JPEG_TYPE,
  PNG_TYPE,
  SIGNATURE_BYTE_COUNT,
} from '@/lib/files/fileTypes';
import type { PickedFile } from '@/platform/media';

import type { ServiceContext } from '../ServiceContext';
import { copyPngWithoutMetadata } from './copyPngWithoutMetadata';
import { deleteTemporaryFile } from './deleteFiles';

const JPEG_QUALITY = 0.85;
/** Keeps every pixel of a 12-megapixel photo, and about 370 dpi of a US Letter page. */
const MAX_PIXEL_COUNT = 4096 * 3072;

/** A checked file in the cache. The caller deletes it with `deleteTemporaryFile`. */
export type PreparedFile = FileType & { uri: string; sizeBytes: number };

type ConvertedFile = FileType & { uri: string };

function getNonZeroSize({ platform }: ServiceContext, uri: string, name: string | null): number {
  const sizeBytes = platform.files.getSizeBytes(uri);
  if (sizeBytes === null) throw createUnreadableFileError(name);
  if (sizeBytes === 0) throw createEmptyFileError(name);
  return sizeBytes;
}

async function readFileType({ platform }: ServiceContext, file: PickedFile): Promise<FileType> {
  try {
    const handle = platform.files.openForReading(file.uri);
    const leadingBytes = await handle
      .readBytes(0, SIGNATURE_BYTE_COUNT)
      .finally(() => handle.close());
    return detectFileType(leadingBytes, file);
  } catch {
    throw createUnreadableFileError(file.name);
  }
}

async function convertToJpeg(
  { platform }: ServiceContext,
  file: PickedFile,
  maxLongEdge: number,
): Promise<ConvertedFile> {
  try {
    const uri = await platform.images.encodeJpeg(file.uri, {
      maxLongEdge,
      maxPixelCount: MAX_PIXEL_COUNT,
      quality: JPEG_QUALITY,
    });
    return { ...JPEG_TYPE, uri };
  } catch {
    throw createUnreadableImageError(file.name);
  }
}

async function removePngMetadata(
  context: ServiceContext,
  file: PickedFile,
): Promise<ConvertedFile> {
  const { files, generateId } = context.platform;
  const uri = files.getCacheUri(`prepared/${generateId()}.${PNG_TYPE.extension}`);
  try {
    await copyPngWithoutMetadata(files, file.uri, uri);
    return { ...PNG_TYPE, uri };
  } catch {
    await deleteTemporaryFile(context, uri);
    throw createUnreadableImageError(file.name);
  }
}

/** Checks `file` and the result of `convertFile`. Only the returned file remains in the cache. */
async function convertAndValidateFile(
  context: ServiceContext,
  file: PickedFile,
  convertFile: () => Promise<ConvertedFile>,
): Promise<PreparedFile> {
  const unusedUris = new Set([file.uri]);
  try {
    getNonZeroSize(context, file.uri, file.name);
    const convertedFile = await convertFile();
    unusedUris.add(convertedFile.uri);

    const sizeBytes = getNonZeroSize(context, convertedFile.uri, file.name);
    if (sizeBytes > MAX_FILE_SIZE_BYTES) throw createOversizedFileError(file.name, sizeBytes);
    unusedUris.delete(convertedFile.uri);
    return { ...convertedFile, sizeBytes };
  } finally {
    for (const uri of unusedUris) await deleteTemporaryFile(context, uri);
  }
}

/**
 * Re-encodes a camera or library `photo` as a JPEG with no metadata and deletes the picker's copy.
 * Rejects with a `UserFacingError` that names the file and the cause.
 */
export function preparePhoto(
  context: ServiceContext,
  photo: PickedFile,
  maxLongEdge: number,
): Promise<PreparedFile> {
  return convertAndValidateFile(context, photo, () => convertToJpeg(context, photo, maxLongEdge));
}

/**
 * Like `preparePhoto`, for a `file` of any type. A PNG only loses its metadata, because JPEG would
 * turn a transparent background black. A file that is neither a photo nor a PNG keeps its bytes.
 */
export function prepareFile(
  context: ServiceContext,
  file: PickedFile,
  maxLongEdge: number,
): Promise<PreparedFile> {
  return convertAndValidateFile(context, file, async () => {
    const fileType = await readFileType(context, file);
    if (isPhotoType(fileType.mimeType)) return convertToJpeg(context, file, maxLongEdge);
    if (fileType.mimeType === PNG_TYPE.mimeType) return removePngMetadata(context, file);
    return { ...fileType, uri: file.uri };
  });
}
