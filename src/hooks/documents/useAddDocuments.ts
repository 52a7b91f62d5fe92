import { useFilePicker } from '@/hooks/files/useFilePicker';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { FileSource } from '@/lib/files/fileSources';

import { useImportDocuments } from './useImportDocuments';

/**
 * Returns the handler that picks files from `source`, calls `onPicked` and adds them. A single new
 * document then opens: a photo in the form, because it has no name yet, and a file in its details.
 */
export function useAddDocuments(onPicked: () => void): (source: FileSource) => Promise<void> {
  const navigation = useAppNavigation();
  const pickFiles = useFilePicker('document');
  const importDocuments = useImportDocuments();

  return useAction('Nothing was added', async (source: FileSource) => {
    const files = await pickFiles(source, { allowsMultiple: true });
    if (files.length === 0) return;

    onPicked();
    const [documentId] = await importDocuments(source, files);
    if (documentId !== undefined && files.length === 1 && navigation.isFocused()) {
      navigation.navigate(source === 'files' ? 'DocumentDetail' : 'DocumentEdit', { documentId });
    }
  });
}
