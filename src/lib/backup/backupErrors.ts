import { formatFileSize } from '@/lib/text/formatFileSize';
import { UserFacingError } from '@/lib/UserFacingError';

export function createNotABackupError(): UserFacingError {
  return new UserFacingError(
    'This file is not a Rosemary backup. Choose the ZIP file that “Back up this plan” made.',
  );
}

export function createIncompleteBackupError(): UserFacingError {
  return new UserFacingError(
    'This file is incomplete: its end is missing or damaged. Download or copy it again, then choose the new copy.',
  );
}

export function createDamagedBackupError(): UserFacingError {
  return new UserFacingError(
    'Part of this backup is damaged. Download or copy it again, or choose another backup.',
  );
}

export function createEncryptedBackupError(): UserFacingError {
  return new UserFacingError(
    'This file is locked with a password. Choose the original backup, or zip it again without one.',
  );
}

export function createUnsafePathError(): UserFacingError {
  return new UserFacingError(
    'A file in this backup points to a location outside it, which is not safe. Choose the original backup.',
  );
}

export function createNewerFormatError(): UserFacingError {
  return new UserFacingError(
    'A newer version of Rosemary made this backup. Update the app, then try again.',
  );
}

export function createSeveralBackupsError(): UserFacingError {
  return new UserFacingError(
    'This file holds more than one backup. Zip each one separately, then restore them one at a time.',
  );
}

export function createInvalidRecordsError(): UserFacingError {
  return new UserFacingError(
    'Some records in this backup were changed or damaged, so they cannot be trusted. Choose the original backup.',
  );
}

export function createMissingEntryError(archivePath: string): UserFacingError {
  return new UserFacingError(
    `“${archivePath}” is missing from this backup. If it was renamed or moved, put it back under that name and zip the backup again, or choose the original backup.`,
  );
}

export function createChangedEntryError(archivePath: string): UserFacingError {
  return new UserFacingError(
    `“${archivePath}” was changed or damaged after this backup was made. Choose the original backup.`,
  );
}

/** The picker copies the file first, and does not report why a copy failed. */
export function createUnreadableBackupError(): UserFacingError {
  return new UserFacingError(
    'This file could not be read. Check that your phone has free space for about twice its size. If it is stored online, download it to your phone and try again.',
  );
}

export function createLimitError(limitText: string): UserFacingError {
  return new UserFacingError(`This plan is too large. A backup can hold up to ${limitText}.`);
}

export function createLowSpaceError(shortfallBytes: number): UserFacingError {
  return new UserFacingError(
    `Your phone needs ${formatFileSize(shortfallBytes)} more free space. Remove something you do not need, then try again.`,
  );
}
