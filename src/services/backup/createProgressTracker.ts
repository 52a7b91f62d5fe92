const YIELD_INTERVAL_MS = 50;

export type TransferOptions = {
  signal: AbortSignal;
  /** `progressFraction` is from 0 to 1. */
  onProgress(progressFraction: number): void;
};

/** Counts `byteCount` as done. Rejects once the transfer is cancelled. */
export type TrackProgress = (byteCount: number) => Promise<void>;

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal was aborted');
}

/**
 * The returned function also yields to the event loop. File handles are synchronous on a phone, so
 * without a timer a transfer would be one run of microtasks that blocks every touch and render.
 */
export function createProgressTracker(
  totalBytes: number,
  { signal, onProgress }: TransferOptions,
): TrackProgress {
  let doneBytes = 0;
  let lastYieldAtMs = performance.now();

  return async (byteCount) => {
    doneBytes += byteCount;
    if (performance.now() - lastYieldAtMs >= YIELD_INTERVAL_MS) {
      onProgress(doneBytes / totalBytes);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldAtMs = performance.now();
    }
    assertNotAborted(signal);
  };
}
