import type { ReactNode } from 'react';

import { RestoreIntroduction } from '@/components/backup/RestoreIntroduction';
import { PillButton } from '@/components/buttons/PillButton';
import { TransferProgress } from '@/components/feedback/TransferProgress';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useRestore } from '@/hooks/backup/useRestore';

export function RestoreScreen(): ReactNode {
  const { progressFraction, pickAndRestore, cancelTransfer } = useRestore();

  return (
    <ScrollScreen
      variant="page"
      title="Restore"
      mainButton={
        progressFraction === null && (
          <PillButton icon="folder-outline" label="Choose a backup" onPress={pickAndRestore} />
        )
      }
    >
      {progressFraction === null ? (
        <RestoreIntroduction />
      ) : (
        <TransferProgress
          title="Restoring the plan"
          fraction={progressFraction}
          onCancel={cancelTransfer}
        />
      )}
    </ScrollScreen>
  );
}
