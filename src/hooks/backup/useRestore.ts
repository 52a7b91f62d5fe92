import { createUnreadableBackupError } from '@/lib/backup/backupErrors';
import { formatTitleList } from '@/lib/backup/formatTitleList';
import { formatCount } from '@/lib/text/formatCount';
import { restoreBackup } from '@/services/backup/restoreBackup';

import { useAction } from '../useAction';
import { useDialogs } from '../useDialogs';
import { useServiceContext } from '../useServiceContext';
import { useToast } from '../useToast';
import { type TransferState, useTransfer } from './useTransfer';

export function useRestore(): TransferState & { pickAndRestore(): Promise<void> } {
  const context = useServiceContext();
  const { showMessage } = useDialogs();
  const showToast = useToast();
  const { runTransfer, ...transferState } = useTransfer();

  const pickAndRestore = useAction('Nothing was restored', async () => {
    // Picking is part of the transfer, because the picker's copy of a large file takes a while.
    const restoreResult = await runTransfer(async (options) => {
      // No MIME type filter: a backup can arrive under any name.
      const pickResult = await context.platform.pickers
        .pickFiles({ allowsMultiple: false })
        .catch(() => {
          throw createUnreadableBackupError();
        });
      const file = pickResult.status === 'picked' ? pickResult.files[0] : undefined;
      return file && restoreBackup(context, file, options);
    });
    if (!restoreResult) return;

    const { missingFileTitles } = restoreResult;
    if (missingFileTitles.length === 0) {
      showToast('The plan is restored');
    } else {
      void showMessage(
        `The plan is restored without ${formatCount(missingFileTitles.length, 'file')}`,
        `Already missing when the backup was made: ${formatTitleList(missingFileTitles)}. Everything else is here. If you find another copy, you can add it.`,
      );
    }
  });

  return { ...transferState, pickAndRestore };
}
