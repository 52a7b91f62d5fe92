import type { ReactNode } from 'react';

import { documentsAtom } from '@/atoms/documents';
import { DocumentDetailContent } from '@/components/documents/DocumentDetailContent';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLiveRecord } from '@/hooks/useLiveRecord';
import type { ScreenProps } from '@/lib/types/routes';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactNode {
  const { documentId } = route.params;
  const document = useLiveRecord(documentsAtom, documentId);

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
