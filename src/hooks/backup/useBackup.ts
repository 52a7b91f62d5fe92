import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { planIdAtom } from '@/atoms/plan';
import { type BackupFile, createBackup } from '@/services/backup/createBackup';
import { updatePlan } from '@/storage/plans';

import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useServiceContext } from '../useServiceContext';
import { useToast } from '../useToast';
import { useWrite } from '../useWrite';
import { type TransferState, useTransfer } from './useTransfer';

type Backup = TransferState & {
  /** Null until the file is written. */
  backupFile: BackupFile | null;
  /** Opens the share sheet, after writing the file if this screen has not done so yet. */
  shareBackup(): Promise<void>;
  confirmSaved(): Promise<void>;
};

export function useBackup(): Backup {
  const context = useServiceContext();
  const planId = useAtomValue(planIdAtom);
  const write = useWrite();
  const showToast = useToast();
  const { goBack } = useAppNavigation();
  const { runTransfer, ...transferState } = useTransfer();

  const [backupFile, setBackupFile] = useState<BackupFile | null>(null);

  const shareBackup = useAction('Your plan could not be backed up', async () => {
    const file =
      backupFile ?? (await runTransfer((options) => createBackup(context, planId, options)));
    if (!file) return;
    setBackupFile(file);
    await context.platform.sharing.shareFile(file.uri, 'application/zip');
  });

  const confirmSaved = useAction('The backup date could not be saved', () => {
    if (!backupFile) return;
    write(({ database }) => updatePlan(database, planId, { lastBackupAt: backupFile.createdAt }));
    showToast('This plan is backed up');
    setBackupFile(null);
    goBack();
  });

  return { ...transferState, backupFile, shareBackup, confirmSaved };
}
