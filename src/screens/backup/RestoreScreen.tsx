import type { ReactNode } from 'react';

import { RestoreIntroduction } from '@/components/backup/RestoreIntroduction';
import { TransferProgress } from '@/components/backup/TransferProgress';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useRestore } from '@/hooks/backup/useRestore';

export function RestoreScreen(): ReactNode {
  const { fraction, pickAndRestore, cancelTransfer } = useRestore();

  return (
    <ScrollScreen variant="page" title="Restore">
      {fraction === null ? (
        <RestoreIntroduction onStart={pickAndRestore} />
      ) : (
        <TransferProgress
          title="Restoring the plan"
          fraction={fraction}
          onCancel={cancelTransfer}
        />
      )}
    </ScrollScreen>
  );
}
