import { useStore } from 'jotai';

import { importProgressAtom } from '@/atoms/documents';
import { planIdAtom } from '@/atoms/plan';
import { useDialogs } from '@/hooks/useDialogs';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useToast } from '@/hooks/useToast';
import type { FileSource } from '@/lib/files/fileSources';
import { formatCount } from '@/lib/text/formatCount';
import type { PickedFile } from '@/platform/media';
import { importDocuments } from '@/services/documents/importDocuments';

/**
 * Returns the function that adds `files` to the active plan and reports the outcome to the user.
 * It resolves with the ids of the new documents.
 */
export function useImportDocuments(): (
  source: FileSource,
  files: PickedFile[],
) => Promise<string[]> {
  const serviceContext = useServiceContext();
  const store = useStore();
  const { showMessage } = useDialogs();
  const showToast = useToast();

  return async (source, files) => {
    const { documentIds, failureMessages } = await importDocuments(serviceContext, {
      planId: store.get(planIdAtom),
      source,
      files,
      onProgress: (progress) => store.set(importProgressAtom, progress),
    }).finally(() => store.set(importProgressAtom, null));

    if (documentIds.length > 0) showToast(`Added ${formatCount(documentIds.length, 'document')}`);
    if (failureMessages.length > 0) {
      const subject =
        files.length === 1 ? 'This file' : `${failureMessages.length} of ${files.length} files`;
      void showMessage(`${subject} could not be added`, failureMessages.join('\n\n'));
    }
    return documentIds;
  };
}
