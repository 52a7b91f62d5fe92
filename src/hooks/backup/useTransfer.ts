import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { TransferOptions } from '@/services/backup/createProgressTracker';

export type TransferState = {
  /** From 0 to 1, or null when no transfer is running. */
  progressFraction: number | null;
  cancelTransfer(): void;
};

type Transfer = TransferState & {
  /** Resolves with null when the transfer was cancelled. */
  runTransfer<Result>(
    transfer: (options: TransferOptions) => Promise<Result>,
  ): Promise<Result | null>;
};

/** Tracks one backup or restore at a time, and cancels it when the user leaves the screen. */
export function useTransfer(): Transfer {
  const controllerRef = useRef<AbortController>(null);

  const [progressFraction, setProgressFraction] = useState<number | null>(null);

  const cancelTransfer = useCallback(() => controllerRef.current?.abort(), []);

  useFocusEffect(useCallback(() => cancelTransfer, [cancelTransfer]));

  const runTransfer: Transfer['runTransfer'] = async (transfer) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgressFraction(0);
    try {
      return await transfer({ signal, onProgress: setProgressFraction });
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setProgressFraction(null);
    }
  };

  return { progressFraction, cancelTransfer, runTransfer };
}
