import { createUnreadableFileError } from '@/lib/files/fileErrors';
import { restoreBackup } from '@/services/backup/restoreBackup';

import { useAction } from '../useAction';
import { useServiceContext } from '../useServiceContext';
import { useToast } from '../useToast';
import { type TransferState, useTransfer } from './useTransfer';

export function useRestore(): TransferState & { pickAndRestore(): Promise<void> } {
  const context = useServiceContext();
  const showToast = useToast();
  const { runTransfer, ...transferState } = useTransfer();

  const pickAndRestore = useAction('Nothing was restored', async () => {
    // Picking is part of the transfer, because the picker's copy of a large file takes a while.
    const plan = await runTransfer(async (options) => {
      // No MIME type filter: a backup can arrive under any name.
      const result = await context.platform.pickers
        .pickFiles({ allowsMultiple: false })
        .catch(() => {
          throw createUnreadableFileError(null);
        });
      const file = result.status === 'picked' ? result.files[0] : undefined;
      return file && restoreBackup(context, file, options);
    });
    if (plan) showToast('The plan is restored');
  });

  return { ...transferState, pickAndRestore };
}
