import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { Sharing } from '../system';
import { fileStore } from './fileStore';
import { getFilePath } from './fileUris';

const DOUBLE_TAP_INTERVAL_MS = 700;

/** `presentPreview` reads a `?` in the path as the start of a query, so such a file is copied. */
async function preparePreviewUri(uri: string): Promise<string> {
  if (!getFilePath(uri).includes('?')) return uri;
  const previewUri = fileStore.getCacheUri(`preview/${Paths.basename(uri).replaceAll('?', '_')}`);
  await fileStore.copyFile(uri, previewUri);
  return previewUri;
}

/** Rejects when the device has no viewer for the file. */
async function openViewer(uri: string, mimeType: string): Promise<void> {
  if (Platform.OS === 'ios') {
    // It presents from the root view controller, so no modal screen may be open.
    await BlobUtil.ios.presentPreview(getFilePath(await preparePreviewUri(uri)));
  } else {
    await BlobUtil.android.actionViewIntent(getFilePath(uri), mimeType);
  }
}

export function createSharing(): Sharing {
  let lastPresentedAtMs = -Infinity;

  // A pending promise is no guard here: Android resolves some calls before anything is on screen.
  async function presentOnce(presentSheet: () => Promise<unknown>): Promise<void> {
    const nowMs = performance.now();
    if (nowMs - lastPresentedAtMs < DOUBLE_TAP_INTERVAL_MS) return;
    lastPresentedAtMs = nowMs;
    await presentSheet();
  }

  return {
    shareText: (text) => presentOnce(() => Share.share({ message: text })),
    shareFile: (uri, mimeType) => presentOnce(() => shareAsync(uri, { mimeType })),
    viewFile: (uri, mimeType) =>
      presentOnce(() => openViewer(uri, mimeType).catch(() => shareAsync(uri, { mimeType }))),
  };
}
