import type { StoredDocument } from '@/lib/types/document';
import { deleteDocumentRow } from '@/storage/documents';
import { queueDocumentLinks } from '@/storage/revokeQueue';

import { deletePrivateFiles } from '../files/deleteFiles';
import type { ServiceContext } from '../ServiceContext';
import { processRevokeQueue } from '../shareLinks/processRevokeQueue';
import { writeToPlan } from '../writeToPlan';

/** Deletes `document` and its files, and starts revoking its link without waiting for the server. */
export async function deleteDocument(
  context: ServiceContext,
  document: StoredDocument,
): Promise<void> {
  writeToPlan(context, document.planId, (writeContext) => {
    queueDocumentLinks(writeContext, document.id);
    deleteDocumentRow(writeContext.database, document.id);
  });
  void processRevokeQueue(context);
  await deletePrivateFiles(context, [document.localPath, document.thumbnailPath]);
}
