import { useStore } from 'jotai';
import { useState } from 'react';

import { queuedRemotePathsAtom } from '@/atoms/shareLinks';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useToast } from '@/hooks/useToast';
import { processRevokeQueue } from '@/services/shareLinks/processRevokeQueue';

/** Processes the revoke queue on the user's request, and reports the outcome in a toast. */
export function useManualRevokeRetry(): { isRetrying: boolean; retryRevokes(): Promise<void> } {
  const serviceContext = useServiceContext();
  const store = useStore();
  const showToast = useToast();

  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRevokes(): Promise<void> {
    setIsRetrying(true);
    await processRevokeQueue(serviceContext);
    setIsRetrying(false);
    const isQueueEmpty = store.get(queuedRemotePathsAtom).length === 0;
    showToast(
      isQueueEmpty
        ? 'Every waiting link is now revoked'
        : 'Still waiting. Check your connection, or try again later.',
    );
  }

  return { isRetrying, retryRevokes };
}
