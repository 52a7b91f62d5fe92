import { UserFacingError } from '@/lib/UserFacingError';
import { eraseAllRows, vacuumDatabase } from '@/storage/eraseRows';

import { deleteUnusedAndCachedFiles } from '../files/deleteUnusedFiles';
import type { ServiceContext } from '../ServiceContext';
import { processRevokeQueue } from '../shareLinks/processRevokeQueue';

const INCOMPLETE_ERASE_MESSAGE =
  'Your plans are gone, but some files could not be cleared. Close Rosemary and open it again to finish.';

/** Deletes every plan, file and cache, and starts revoking every link. */
export async function eraseAllData(context: ServiceContext): Promise<void> {
  const now = context.platform.clock.getNow().toISOString();
  context.runTransaction((database) => eraseAllRows(database, now));

  const areFilesDeleted = await deleteUnusedAndCachedFiles(context);
  void processRevokeQueue(context);
  try {
    vacuumDatabase(context.database);
  } catch {
    // VACUUM needs free space. Without it, `secure_delete` has still zeroed the deleted rows.
  }

  if (!areFilesDeleted) throw new UserFacingError(INCOMPLETE_ERASE_MESSAGE);
}
