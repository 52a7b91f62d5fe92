import type { ReactNode } from 'react';

import { BackupIntroduction } from '@/components/backup/BackupIntroduction';
import { SaveConfirmation } from '@/components/backup/SaveConfirmation';
import { TransferProgress } from '@/components/backup/TransferProgress';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useBackup } from '@/hooks/backup/useBackup';

export function BackupScreen(): ReactNode {
  const { fraction, backupFile, shareBackup, confirmSaved, cancelTransfer } = useBackup();

  return (
    <ScrollScreen variant="page" title="Backup">
      {fraction === null && !backupFile && <BackupIntroduction onStart={shareBackup} />}
      {fraction !== null && (
        <TransferProgress
          title="Making your backup"
          fraction={fraction}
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
