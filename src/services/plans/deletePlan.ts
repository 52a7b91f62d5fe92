import { erasePlanRows } from '@/storage/eraseRows';

import { deleteUnusedAndCachedFiles } from '../files/deleteUnusedFiles';
import type { ServiceContext } from '../ServiceContext';
import { processRevokeQueue } from '../shareLinks/processRevokeQueue';
import { writeToPlan } from '../writeToPlan';

/**
 * Deletes the rows and files of `planId` and starts revoking its links. Rejects only when the
 * transaction fails, and then nothing has changed.
 */
export async function deletePlan(context: ServiceContext, planId: string): Promise<void> {
  writeToPlan(context, planId, erasePlanRows);
  // The cache can hold the plan's backup, exports and named copies.
  await deleteUnusedAndCachedFiles(context);
  void processRevokeQueue(context);
}
