import { useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { dismissToastAtom, toastsAtom } from '@/atoms/toasts';

import { announceMessage } from './useAnnouncement';
import { usePlatform } from './usePlatform';

const TOAST_DURATION_MS = 5000;

/** Returns the function that shows and announces `message`, with an Undo button for `onUndo`. */
export function useToast(): (message: string, onUndo?: () => void) => void {
  const { generateId } = usePlatform();
  const setToasts = useSetAtom(toastsAtom);
  const dismissToast = useSetAtom(dismissToastAtom);

  return useCallback(
    (message, onUndo) => {
      const id = generateId();
      // A toast with Undo stays for its full time. Any other is replaced, so that few cover the page.
      setToasts((toasts) => [...toasts.filter((toast) => toast.onUndo), { id, message, onUndo }]);
      setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
      announceMessage(message);
    },
    [generateId, setToasts, dismissToast],
  );
}
