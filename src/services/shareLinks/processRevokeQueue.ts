import { completeRevoke, listQueuedRemotePaths } from '@/storage/revokeQueue';

import type { ServiceContext } from '../ServiceContext';
import { getShareClient } from './getShareClient';

/**
 * Asks the server to delete each queued file. Never rejects: an entry that fails stays queued for
 * the next call. A request can take 15 seconds, so a screen should not wait for the result.
 */
export async function processRevokeQueue(context: ServiceContext): Promise<void> {
  const client = getShareClient(context.platform);
  if (!client) return;
  try {
    for (const remotePath of listQueuedRemotePaths(context.database)) {
      const result = await client.deleteShare(remotePath);
      if (result.ok) context.runTransaction((database) => completeRevoke(database, remotePath));
    }
  } catch {
    // After a database error the entry is still queued, and the 404 of its retry completes it.
  }
}
