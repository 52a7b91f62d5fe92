import type { ShareFailure } from './shareClientReplies';

const IDLE_TIMEOUT_MS = 15_000;

/** Android's HTTP client stops waiting for a reply after 60 seconds. */
const MAX_REPLY_TIMEOUT_MS = 60_000;

/** 256 kbit/s, a weak mobile connection. */
const SLOW_UPLINK_BYTES_PER_SECOND = 32_000;

type RequestTimer = {
  /** Aborts on timeout or cancellation. */
  signal: AbortSignal;
  /** False once the request has a result. */
  isRunning(): boolean;
  restart(timeoutMs: number): void;
  /** Settles with `request`, or with the timeout or cancellation even if `request` ignores it. */
  raceRequest<Result>(request: Promise<Result>): Promise<Result | ShareFailure>;
};

/**
 * Returns how long to wait for the next progress event or the reply. Progress counts the bytes
 * handed to the operating system, whose send buffer can hold a megabyte or more. That buffer
 * drains with no further event, so the wait after the last byte allows for sending it slowly.
 */
export function getUploadTimeoutMs(sentBytes: number, totalBytes: number): number {
  if (sentBytes < totalBytes) return IDLE_TIMEOUT_MS;
  const drainSeconds = Math.floor(sentBytes / SLOW_UPLINK_BYTES_PER_SECOND);
  return Math.min(IDLE_TIMEOUT_MS + drainSeconds * 1000, MAX_REPLY_TIMEOUT_MS);
}

/** Starts the timeout of one request, which `cancelSignal` can end early. */
export function startRequestTimer(cancelSignal?: AbortSignal): RequestTimer {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timeoutId = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  let isRunning = true;

  const abortResult = new Promise<ShareFailure>((resolve) => {
    controller.signal.addEventListener('abort', () =>
      resolve({ ok: false, reason: cancelSignal?.aborted ? 'cancelled' : 'timeout' }),
    );
  });
  cancelSignal?.addEventListener('abort', abortRequest);

  return {
    signal: controller.signal,
    isRunning: () => isRunning,
    restart(timeoutMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(abortRequest, timeoutMs);
    },
    async raceRequest(request) {
      try {
        return await Promise.race([request, abortResult]);
      } finally {
        isRunning = false;
        clearTimeout(timeoutId);
        cancelSignal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
