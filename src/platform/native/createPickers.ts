import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PickedFile, Pickers, PickResult } from '../media';
import { clearDocumentInbox } from './clearCache';

function convertPhotoAsset({ uri, fileName, mimeType }: ImagePickerAsset): PickedFile {
  return { uri, name: fileName ?? null, mimeType: mimeType ?? null };
}

function convertPhotoResult(result: ImagePickerResult): PickResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', files: result.assets.map(convertPhotoAsset) };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function launchCamera(): Promise<PickResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  try {
    return convertPhotoResult(await launchCameraAsync({ mediaTypes: ['images'] }));
  } catch (error) {
    // On Android 9 and earlier the launch also asks for the storage permission.
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

async function launchPhotoLibrary(allowsMultipleSelection: boolean): Promise<PickResult> {
  return convertPhotoResult(
    await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection }),
  );
}

async function launchDocumentPicker(multiple: boolean, mimeTypes?: string[]): Promise<PickResult> {
  // The picker makes the copy: `File.copy` reads nothing from an Android provider that streams.
  const result = await getDocumentAsync({ multiple, type: mimeTypes, copyToCacheDirectory: true });
  if (result.canceled) return { status: 'cancelled' };
  // A failure here must not lose the selection, and `clearCache` tries again.
  await clearDocumentInbox().catch(() => undefined);
  return {
    status: 'picked',
    files: result.assets.map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mimeType: mimeType ?? null,
    })),
  };
}

export function createPickers(): Pickers {
  let isPickerOpen = false;

  async function launchExclusively(launchPicker: () => Promise<PickResult>): Promise<PickResult> {
    if (isPickerOpen) return { status: 'cancelled' };
    isPickerOpen = true;
    try {
      return await launchPicker();
    } finally {
      isPickerOpen = false;
    }
  }

  return {
    takePhoto: () => launchExclusively(launchCamera),
    pickPhotos: ({ allowsMultiple }) => launchExclusively(() => launchPhotoLibrary(allowsMultiple)),
    pickFiles: ({ allowsMultiple, mimeTypes }) =>
      launchExclusively(() => launchDocumentPicker(allowsMultiple, mimeTypes)),
    async getPendingPhotos() {
      // JavaScript can outlive the activity, and a launch from the destroyed one never settles.
      isPickerOpen = false;
      const result = await getPendingResultAsync();
      if (!result || !('assets' in result) || result.canceled) return [];
      return result.assets.map(convertPhotoAsset);
    },
  };
}
