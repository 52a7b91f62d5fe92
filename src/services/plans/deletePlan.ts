import { erasePlanRows } from '@/storage/eraseRows';

import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import type { ServiceContext } from '../ServiceContext';
import { processRevokeQueue } from '../shareLinks/processRevokeQueue';
import { writeToPlan } from '../writeToPlan';

/**
 * Deletes the rows and files of `planId` and starts revoking its links. Rejects only when the
 * transaction fails, and then nothing has changed.
 */
export async function deletePlan(context: ServiceContext, planId: string): Promise<void> {
  writeToPlan(context, planId, erasePlanRows);
  // The clean-up at the next launch removes a file that could not be deleted.
  await deleteUnusedFiles(context).catch(() => undefined);
  void processRevokeQueue(context);
}
