import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { documentsAtom } from '@/atoms/documents';
import { DocumentDetailContent } from '@/components/documents/DocumentDetailContent';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';
import type { ScreenProps } from '@/lib/types/routes';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactNode {
  const { documentId } = route.params;
  const documents = useAtomValue(documentsAtom);
  const snapshot = useRecordSnapshot(documentsAtom, documentId);

  const document = documents.find(({ id }) => id === documentId) ?? snapshot;

  return (
    <ScrollScreen variant="page" title="Document">
      {document ? (
        <DocumentDetailContent document={document} />
      ) : (
        <EmptyState message="This document was deleted" />
      )}
    </ScrollScreen>
  );
}
