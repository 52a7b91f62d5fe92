import { useRef } from 'react';

import { useDialogs } from './useDialogs';

/**
 * Wraps an event handler that can fail. A call made while `action` is still running is ignored,
 * and an error is shown in a dialog with `errorTitle`.
 */
export function useAction<Args extends unknown[]>(
  errorTitle: string,
  action: (...args: Args) => unknown,
): (...args: Args) => Promise<void> {
  const { showError } = useDialogs();
  const isRunningRef = useRef(false);

  return async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(...args);
    } catch (error) {
      void showError(errorTitle, error);
    } finally {
      isRunningRef.current = false;
    }
  };
}
