import { useRef } from 'react';
import { Platform } from 'react-native';

import { useDialogs } from '@/hooks/useDialogs';
import { usePlatform } from '@/hooks/usePlatform';
import { useWrite } from '@/hooks/useWrite';
import type { FileSource } from '@/lib/files/fileSources';
import { UserFacingError } from '@/lib/UserFacingError';
import type { PickedFile, Pickers, PickResult } from '@/platform/media';
import { deletePickerDraft, type PickerDraft, savePickerDraft } from '@/storage/pickerDrafts';

/** Android 9 (API level 28) and earlier also need the storage permission to take a photo. */
const CAMERA_PERMISSION_NAMES =
  Platform.OS === 'android' && Platform.Version <= 28 ? 'camera and storage' : 'camera';

const CAMERA_DENIAL = {
  title: 'Camera access is off',
  message: `Rosemary uses the camera only to photograph your papers and receipts. To take a photo, allow ${CAMERA_PERMISSION_NAMES} access in Settings.`,
};

const PHOTOS_DENIAL = {
  title: 'Photo access is off',
  message: 'Rosemary sees only the photos you choose. To add one, allow photo access in Settings.',
};

const FAILURE_MESSAGES: Record<FileSource, string> = {
  camera: 'The camera could not take a photo. Try again, or choose one from your photo library.',
  library:
    'Your selection could not be read. If the photo is stored online, download it to your phone and try again.',
  files:
    'Your selection could not be read. If the file is stored online, download it to your phone and try again.',
};

type PickOptions = {
  allowsMultiple?: boolean;
  /** Unsaved values, as JSON data, that `useRecoveredDraft` returns if the system closes the app. */
  formState?: unknown;
};

async function launchPicker(
  pickers: Pickers,
  source: FileSource,
  allowsMultiple: boolean,
): Promise<PickResult> {
  try {
    if (source === 'camera') return await pickers.takePhoto();
    if (source === 'library') return await pickers.pickPhotos({ allowsMultiple });
    return await pickers.pickFiles({ allowsMultiple });
  } catch {
    throw new UserFacingError(FAILURE_MESSAGES[source]);
  }
}

/**
 * Returns the function that opens a picker. It resolves with no files when the user cancels or
 * access is denied, which it explains itself. It can reject, so call it inside `useAction`.
 */
export function useFilePicker(
  purpose: PickerDraft['purpose'],
): (source: FileSource, options?: PickOptions) => Promise<PickedFile[]> {
  const { pickers, linking } = usePlatform();
  const { askConfirmation } = useDialogs();
  const runWrite = useWrite();
  const isPickerOpenRef = useRef(false);

  async function explainDenial(source: FileSource): Promise<void> {
    const opensSettings = await askConfirmation({
      ...(source === 'camera' ? CAMERA_DENIAL : PHOTOS_DENIAL),
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (opensSettings) await linking.openAppSettings();
  }

  function deleteDraft(): void {
    try {
      runWrite(({ database }) => deletePickerDraft(database));
    } catch {
      // A photo that fills the disk must still reach the caller. The next launch deletes the draft.
    }
  }

  async function pickWithDraft(source: FileSource, options: PickOptions): Promise<PickResult> {
    const { allowsMultiple = false, formState = null } = options;
    runWrite((context) => savePickerDraft(context, { purpose, formState }));
    isPickerOpenRef.current = true;
    try {
      return await launchPicker(pickers, source, allowsMultiple);
    } finally {
      isPickerOpenRef.current = false;
      deleteDraft();
    }
  }

  return async (source, options = {}) => {
    // A second call would delete the draft of the picker that is still open.
    if (isPickerOpenRef.current) return [];

    const result = await pickWithDraft(source, options);
    if (result.status === 'denied') await explainDenial(source);
    return result.status === 'picked' ? result.files : [];
  };
}
