import type { PickedFile } from '@/platform/media';
import { deletePickerDraft, findPickerDraft, type PickerDraft } from '@/storage/pickerDrafts';

import type { ServiceContext } from '../ServiceContext';
import { deleteUnusedFiles } from './deleteUnusedFiles';

type InterruptedPick = Omit<PickerDraft, 'planId'> & { photos: PickedFile[] };

/**
 * Runs once at launch. Returns the pick that was open when the system closed the app, or null when
 * there is nothing to restore, and deletes the files that earlier launches left behind.
 */
export async function recoverFilesAtLaunch(
  context: ServiceContext,
): Promise<InterruptedPick | null> {
  const { pickers, files } = context.platform;
  const draft = findPickerDraft(context.database);
  const photos = await pickers.getPendingPhotos().catch(() => []);

  // A deletion that fails is repeated at the next launch.
  deleteUnusedFiles(context).catch(() => undefined);
  if (draft) context.runTransaction(deletePickerDraft);

  if (draft?.purpose === 'receipt' || photos.length > 0) {
    // The cache holds the pending photos and any unsaved receipt, so the next launch clears it.
    return { purpose: draft?.purpose ?? 'document', formState: draft?.formState, photos };
  }
  files.clearCache().catch(() => undefined);
  return null;
}
