import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { queuedRemotePathsAtom } from '@/atoms/shareLinks';
import { formatCount } from '@/lib/text/formatCount';

import { RevokeRetryNotice } from './RevokeRetryNotice';

/** Counts the links in the revoke queue, including expired ones and those with no document. */
export function WaitingLinksNotice(): ReactNode {
  const linkCount = useAtomValue(queuedRemotePathsAtom).length;

  if (linkCount === 0) return null;

  return <RevokeRetryNotice title={`${formatCount(linkCount, 'share link')} may still work`} />;
}
