import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { dismissToastAtom, toastsAtom } from '@/atoms/toasts';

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
      setToasts((toasts) => [...toasts, { id, message, onUndo }]);
      setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
      AccessibilityInfo.announceForAccessibility(message);
    },
    [generateId, setToasts, dismissToast],
  );
}
