import { UserFacingError } from '@/lib/UserFacingError';
import { eraseAllRows, vacuumDatabase } from '@/storage/eraseRows';

import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import type { ServiceContext } from '../ServiceContext';
import { processRevokeQueue } from '../shareLinks/processRevokeQueue';

const INCOMPLETE_ERASE_MESSAGE =
  'Your plans are gone, but some files could not be cleared. Close Rosemary and open it again to finish.';

/** Deletes every plan, file and cache, and starts revoking every link. */
export async function eraseAllData(context: ServiceContext): Promise<void> {
  const { clock, files } = context.platform;
  context.runTransaction((database) => eraseAllRows(database, clock.getNow().toISOString()));

  const deletions = await Promise.allSettled([deleteUnusedFiles(context), files.clearCache()]);
  void processRevokeQueue(context);
  try {
    vacuumDatabase(context.database);
  } catch {
    // VACUUM needs free space. Without it, `secure_delete` has still zeroed the deleted rows.
  }

  if (deletions.some(({ status }) => status === 'rejected')) {
    throw new UserFacingError(INCOMPLETE_ERASE_MESSAGE);
  }
}
