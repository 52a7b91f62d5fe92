import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { queuedRemotePathsAtom } from '@/atoms/shareLinks';
import { formatCount } from '@/lib/text/formatCount';

import { RevokeRetryNotice } from './RevokeRetryNotice';

/** Says how many links are in the revoke queue, including those whose document is gone. */
export function WaitingLinksNotice(): ReactNode {
  const linkCount = useAtomValue(queuedRemotePathsAtom).length;

  if (linkCount === 0) return null;

  return (
    <RevokeRetryNotice
      title={formatCount(linkCount, 'share link still works', 'share links still work')}
    />
  );
}
