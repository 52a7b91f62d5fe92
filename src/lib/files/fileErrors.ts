import { MAX_FILE_SIZE_BYTES } from '@/lib/documents/limits';
import { formatFileSize } from '@/lib/text/formatFileSize';
import { normalizeLine } from '@/lib/text/normalizeLine';
import { UserFacingError } from '@/lib/UserFacingError';

/** Returns the subject of a sentence about the picked file `fileName`. */
export function formatFileSubject(fileName: string | null): string {
  const name = normalizeLine(fileName ?? '');
  return name === '' ? 'This file' : `“${name}”`;
}

export function createUnreadableFileError(fileName: string | null): UserFacingError {
  return new UserFacingError(
    `${formatFileSubject(fileName)} could not be read. If it is stored online, download it to your phone and try again.`,
  );
}

export function createUnreadableImageError(fileName: string | null): UserFacingError {
  return new UserFacingError(
    `${formatFileSubject(fileName)} could not be read as a picture. Check that your phone has free storage space, or save it as a JPEG or PDF and add that.`,
  );
}

export function createEmptyFileError(fileName: string | null): UserFacingError {
  return new UserFacingError(
    `${formatFileSubject(fileName)} is empty. Download or save it again, then add the new copy.`,
  );
}

export function createOversizedFileError(
  fileName: string | null,
  sizeBytes: number,
): UserFacingError {
  return new UserFacingError(
    `${formatFileSubject(fileName)} is ${formatFileSize(sizeBytes)}, and the limit is ${formatFileSize(MAX_FILE_SIZE_BYTES)}. Save a smaller copy or split it into parts.`,
  );
}

export function createUnsavedFileError(fileName: string | null): UserFacingError {
  return new UserFacingError(
    `${formatFileSubject(fileName)} could not be saved. Check that your phone has free storage space, then try again.`,
  );
}
