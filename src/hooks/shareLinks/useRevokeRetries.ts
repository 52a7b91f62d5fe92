import { useCallback, useEffect } from 'react';

import { useForegroundListener } from '@/hooks/useForegroundListener';
import { useServiceContext } from '@/hooks/useServiceContext';
import { processRevokeQueue } from '@/services/shareLinks/processRevokeQueue';

/** Processes the revoke queue at launch, on foreground and on reconnect. It needs no plan. */
export function useRevokeRetries(): void {
  const serviceContext = useServiceContext();
  const processQueue = useCallback(() => void processRevokeQueue(serviceContext), [serviceContext]);

  useForegroundListener(processQueue);

  useEffect(() => {
    processQueue();
    return serviceContext.platform.network.addReconnectListener(processQueue);
  }, [serviceContext, processQueue]);
}
