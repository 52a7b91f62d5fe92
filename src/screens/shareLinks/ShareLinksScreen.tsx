import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { liveShareLinksAtom, queuedRemotePathsAtom } from '@/atoms/shareLinks';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListScreen } from '@/components/layout/ListScreen';
import { ShareLinkRow } from '@/components/shareLinks/ShareLinkRow';
import { WaitingLinksNotice } from '@/components/shareLinks/WaitingLinksNotice';

export function ShareLinksScreen(): ReactNode {
  const links = useAtomValue(liveShareLinksAtom);
  const hasQueuedLinks = useAtomValue(queuedRemotePathsAtom).length > 0;

  return (
    <ListScreen
      variant="page"
      title="Share links"
      items={links}
      renderItem={({ item }) => <ShareLinkRow link={item} />}
      listHeader={<WaitingLinksNotice />}
      emptyState={
        <EmptyState
          message={hasQueuedLinks ? 'No other links' : 'No active links'}
          detail="To share a document, open it and choose Create link."
        />
      }
    />
  );
}
