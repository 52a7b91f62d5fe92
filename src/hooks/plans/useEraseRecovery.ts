import { useEffect } from 'react';

import { useServiceContext } from '@/hooks/useServiceContext';
import { resumeInterruptedErase } from '@/services/plans/eraseAllData';

/** Finishes, at launch, an erase that ended before its files were deleted. */
export function useEraseRecovery(): void {
  const serviceContext = useServiceContext();

  useEffect(() => {
    void resumeInterruptedErase(serviceContext);
  }, [serviceContext]);
}
