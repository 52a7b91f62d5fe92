import { useSetAtom } from 'jotai';

import { cancelUploadsAtom } from '@/atoms/shareLinks';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import type { DocumentDetails } from '@/lib/documents/documentForm';
import type { StoredDocument } from '@/lib/types/document';
import { deleteDocument } from '@/services/documents/deleteDocument';
import { editDocument } from '@/storage/documents';

type DocumentWrites = {
  editDocument(documentId: string, details: DocumentDetails): void;
  deleteDocument(document: StoredDocument): Promise<void>;
};

export function useDocumentWrites(): DocumentWrites {
  const serviceContext = useServiceContext();
  const cancelUploads = useSetAtom(cancelUploadsAtom);
  const runWrite = useWrite();
  const showToast = useToast();

  return {
    editDocument(documentId, details) {
      runWrite((context) => editDocument(context, documentId, details));
    },
    async deleteDocument(document) {
      cancelUploads(({ id }) => id === document.id);
      await deleteDocument(serviceContext, document);
      showToast('Document deleted');
    },
  };
}
