import { queueRevoke } from '@/storage/revokeQueue';

import type { ServiceContext } from '../ServiceContext';
import { getShareClient } from './getShareClient';
import { processRevokeQueue } from './processRevokeQueue';

/** Queues `remotePath` and processes the queue. Rejects only when the queue cannot be written. */
export async function revokeShareLink(context: ServiceContext, remotePath: string): Promise<void> {
  const now = context.platform.clock.getNow().toISOString();
  try {
    context.runTransaction((database) => queueRevoke(database, remotePath, now));
  } catch (error) {
    // A full disk must not keep a file online.
    await getShareClient(context.platform)?.deleteShare(remotePath);
    throw error;
  }
  await processRevokeQueue(context);
}
