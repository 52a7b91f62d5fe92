import type { ReactNode } from 'react';

import { BackupIntroduction } from '@/components/backup/BackupIntroduction';
import { SaveConfirmation } from '@/components/backup/SaveConfirmation';
import { PillButton } from '@/components/buttons/PillButton';
import { TransferProgress } from '@/components/feedback/TransferProgress';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useBackup } from '@/hooks/backup/useBackup';

export function BackupScreen(): ReactNode {
  const { progressFraction, backupFile, shareBackup, confirmSaved, cancelTransfer } = useBackup();

  const isIdle = progressFraction === null && !backupFile;

  return (
    <ScrollScreen
      variant="page"
      title="Backup"
      mainButton={
        isIdle && (
          <PillButton icon="share-outline" label="Back up this plan" onPress={shareBackup} />
        )
      }
    >
      {isIdle && <BackupIntroduction />}
      {progressFraction !== null && (
        <TransferProgress
          title="Making your backup"
          fraction={progressFraction}
          onCancel={cancelTransfer}
        />
      )}
      {backupFile && (
        <SaveConfirmation
          missingFileTitles={backupFile.missingFileTitles}
          onConfirm={confirmSaved}
          onShareAgain={shareBackup}
        />
      )}
    </ScrollScreen>
  );
}
