import { fetch } from 'expo/fetch';
import { File, UploadType } from 'expo-file-system';

import type { HttpTransport } from '../network';

/** Keeps the link and its delete secret out of the URL cache, which iOS writes to disk. */
const NO_STORE_HEADERS = { 'Cache-Control': 'no-store' };

export const httpTransport: HttpTransport = {
  async uploadFile({ url, fileUri, mimeType, signal, onProgress }) {
    const file = new File(fileUri);
    if (!file.exists) throw new Error(`no file exists at fileUri ${fileUri}`);
    const { status, body } = await file.upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      parameters: { mimeType },
      headers: NO_STORE_HEADERS,
      // A background session could publish the file after the app has lost track of the upload.
      sessionType: 'foreground',
      signal,
      // The native counts are 64-bit integers, which can arrive as `bigint`.
      onProgress: ({ bytesSent, totalBytes }) => onProgress(Number(bytesSent), Number(totalBytes)),
    });
    return { status, body };
  },
  async sendDelete(url, signal) {
    const response = await fetch(url, {
      method: 'DELETE',
      headers: NO_STORE_HEADERS,
      credentials: 'omit',
      signal,
    });
    return { status: response.status, body: await response.text() };
  },
};
