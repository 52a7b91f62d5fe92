import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { sharedDocumentIdsAtom } from '@/atoms/documents';
import { PillButton } from '@/components/buttons/PillButton';
import { MissingFileState } from '@/components/files/MissingFileState';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { ShareLinkSection } from '@/components/shareLinks/ShareLinkSection';
import { useDocumentWrites } from '@/hooks/documents/useDocumentWrites';
import { useFileActions } from '@/hooks/files/useFileActions';
import { useIsFileMissing } from '@/hooks/files/useIsFileMissing';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDialogs } from '@/hooks/useDialogs';
import { usePlatform } from '@/hooks/usePlatform';
import type { StoredDocument } from '@/lib/types/document';

import { DocumentPreview } from './DocumentPreview';
import { DocumentSummary } from './DocumentSummary';

type DocumentDetailContentProps = {
  document: StoredDocument;
};

export function DocumentDetailContent({ document }: DocumentDetailContentProps): ReactNode {
  const { title, mimeType, localPath } = document;
  const file = { title, mimeType, uri: usePlatform().files.getPrivateUri(localPath) };

  const navigation = useAppNavigation();
  const { askConfirmation } = useDialogs();
  const { deleteDocument } = useDocumentWrites();
  const { sendFile } = useFileActions(file);
  const isMissing = useIsFileMissing(file.uri);
  const isShared = useAtomValue(sharedDocumentIdsAtom).has(document.id);

  const handleDelete = useAction('This document could not be deleted', async () => {
    const linkClause = isShared ? ', and its share link will be revoked' : '';
    const isConfirmed = await askConfirmation({
      title: 'Delete this document?',
      message: `Its file, notes and tags will be deleted from Rosemary${linkClause}. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDocument(document);
    navigation.goBack();
  });

  return (
    <>
      {isMissing ? (
        <RowGroup>
          <MissingFileState />
        </RowGroup>
      ) : (
        <DocumentPreview file={file} />
      )}
      <DocumentSummary document={document} />
      <RowGroup>
        <ButtonRow
          icon="create-outline"
          label="Edit details"
          onPress={() => navigation.navigate('DocumentEdit', { documentId: document.id })}
        />
        {!isMissing && <ButtonRow icon="share-outline" label="Send file" onPress={sendFile} />}
      </RowGroup>
      {(!isMissing || isShared) && <ShareLinkSection document={document} />}
      <PillButton
        variant="danger"
        icon="trash-outline"
        label="Delete document"
        onPress={handleDelete}
      />
    </>
  );
}
