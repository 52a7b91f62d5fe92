import type { HttpTransport, NetworkMonitor } from '@/platform/network';

import {
  type DeleteResult,
  parseDeleteReply,
  parseUploadReply,
  type ShareFailure,
  type UploadResult,
} from './shareClientReplies';
import { getUploadTimeoutMs, startRequestTimer } from './shareClientTimer';

type ShareClientOptions = {
  /** The share server's address, with no trailing slash. */
  baseUrl: string;
  http: HttpTransport;
  network: NetworkMonitor;
};

type UploadOptions = {
  fileUri: string;
  mimeType: string;
  /** Aborting ends the upload with the reason `cancelled`. */
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (sentFraction: number) => void;
};

/** Neither method rejects: every failure is a result with a `reason`. */
export type ShareClient = {
  uploadFile(options: UploadOptions): Promise<UploadResult>;
  deleteShare(remotePath: string): Promise<DeleteResult>;
};

export function createShareClient({ baseUrl, http, network }: ShareClientOptions): ShareClient {
  /** Runs `sendRequest` unless the device is offline, and turns a network error into a failure. */
  async function sendRequestIfOnline<Result>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result | ShareFailure> {
    if (await network.isOffline()) return { ok: false, reason: 'offline' };
    try {
      return await sendRequest();
    } catch {
      return { ok: false, reason: (await network.isOffline()) ? 'offline' : 'unreachable' };
    }
  }

  async function deleteShare(remotePath: string): Promise<DeleteResult> {
    const timer = startRequestTimer();

    async function sendDelete(): Promise<DeleteResult> {
      const url = `${baseUrl}/shares/${encodeURIComponent(remotePath)}`;
      return parseDeleteReply(await http.sendDelete(url, timer.signal));
    }

    return timer.raceRequest(sendRequestIfOnline(sendDelete));
  }

  async function uploadFile({
    fileUri,
    mimeType,
    signal,
    onProgress,
  }: UploadOptions): Promise<UploadResult> {
    if (signal?.aborted) return { ok: false, reason: 'cancelled' };
    const timer = startRequestTimer(signal);
    let lastSentBytes = 0;

    function handleProgress(sentBytes: number, totalBytes: number): void {
      if (!timer.isRunning() || sentBytes === lastSentBytes) return;
      lastSentBytes = sentBytes;
      timer.restart(getUploadTimeoutMs(sentBytes, totalBytes));
      if (totalBytes > 0) onProgress?.(Math.min(sentBytes / totalBytes, 1));
    }

    async function sendUpload(): Promise<UploadResult> {
      if (timer.signal.aborted) return { ok: false, reason: 'cancelled' };
      const response = await http.uploadFile({
        url: `${baseUrl}/shares`,
        fileUri,
        mimeType,
        signal: timer.signal,
        onProgress: handleProgress,
      });
      const result = parseUploadReply(response, baseUrl);
      // The transport ignored the abort. No caller learns of this share, so none could revoke it.
      if (result.ok && timer.signal.aborted) await deleteShare(result.share.remotePath);
      return result;
    }

    return timer.raceRequest(sendRequestIfOnline(sendUpload));
  }

  return { uploadFile, deleteShare };
}
