import { useMemo } from 'react';

import { UserFacingError } from '@/lib/UserFacingError';
import type { Dialogs } from '@/platform/system';

import { usePlatform } from './usePlatform';

const UNKNOWN_ERROR_MESSAGE =
  'Please try again. If it keeps happening, check that your phone has free storage space.';

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type AppDialogs = Dialogs & {
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  showMessage(title: string, message?: string): Promise<void>;
  /** Shows the message of a `UserFacingError`, and general advice for any other `error`. */
  showError(title: string, error: unknown): Promise<void>;
};

function createAppDialogs(dialogs: Dialogs): AppDialogs {
  async function askConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
    const choice = await dialogs.showDialog({
      title,
      message,
      buttons: [
        { value: 'cancel', label: cancelLabel, style: 'cancel' },
        { value: 'confirm', label: confirmLabel, style: isDestructive ? 'destructive' : undefined },
      ],
    });
    return choice === 'confirm';
  }

  async function showMessage(title: string, message?: string): Promise<void> {
    await dialogs.showDialog({ title, message, buttons: [{ value: 'ok', label: 'OK' }] });
  }

  function showError(title: string, error: unknown): Promise<void> {
    if (error instanceof UserFacingError) return showMessage(title, error.message);
    // A database error can quote the user's text, so a release build logs nothing.
    if (__DEV__) console.warn(title, error);
    return showMessage(title, UNKNOWN_ERROR_MESSAGE);
  }

  return { showDialog: dialogs.showDialog, askConfirmation, showMessage, showError };
}

export function useDialogs(): AppDialogs {
  const { dialogs } = usePlatform();
  return useMemo(() => createAppDialogs(dialogs), [dialogs]);
}
