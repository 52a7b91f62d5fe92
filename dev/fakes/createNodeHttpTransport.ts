import FormData from 'form-data';

import type { HttpTransport, NetworkMonitor } from '@/platform/network';

import type { InMemoryFileStore } from './createInMemoryFileStore';
import { sendHttpRequest } from './sendHttpRequest';

/** Sends real HTTP requests from Jest, and fails like a phone while `network` is offline. */
export function createNodeHttpTransport(
  files: InMemoryFileStore,
  network: NetworkMonitor,
): HttpTransport {
  async function assertOnline(): Promise<void> {
    if (await network.isOffline()) throw new Error('the network is offline');
  }

  return {
    async uploadFile({ url, fileUri, mimeType, signal, onProgress }) {
      await assertOnline();
      const form = new FormData();
      form.append('mimeType', mimeType);
      form.append('file', Buffer.from(files.readBytes(fileUri)), { filename: fileUri });
      const body = form.getBuffer();
      return sendHttpRequest(url, {
        method: 'POST',
        headers: form.getHeaders(),
        body,
        signal,
        onBodySent: () => onProgress(body.length, body.length),
      });
    },
    async sendDelete(url, signal) {
      await assertOnline();
      return sendHttpRequest(url, { method: 'DELETE', signal });
    },
  };
}
