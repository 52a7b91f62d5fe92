import { useStore } from 'jotai';
import { useState } from 'react';

import { queuedRemotePathsAtom } from '@/atoms/shareLinks';
import { useAction } from '@/hooks/useAction';
import { useDialogs } from '@/hooks/useDialogs';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useToast } from '@/hooks/useToast';
import type { ShareLink } from '@/lib/types/shareLink';
import { revokeShareLink } from '@/services/shareLinks/revokeShareLink';

const REVOKE_CONFIRMATION = {
  title: 'Revoke this link?',
  message:
    'The link will stop working for everyone. Copies that people already saved stay with them.',
  confirmLabel: 'Revoke',
  isDestructive: true,
};

type LinkRevocation = {
  /** True during the first attempt. After a failed attempt the link stays queued. */
  isRevoking: boolean;
  revokeLink(): Promise<void>;
};

export function useRevokeLink({ remotePath }: ShareLink): LinkRevocation {
  const serviceContext = useServiceContext();
  const store = useStore();
  const { askConfirmation } = useDialogs();
  const showToast = useToast();

  const [isRevoking, setIsRevoking] = useState(false);

  const revokeLink = useAction('This link may still work', async () => {
    if (remotePath === null || !(await askConfirmation(REVOKE_CONFIRMATION))) return;
    setIsRevoking(true);
    await revokeShareLink(serviceContext, remotePath).finally(() => setIsRevoking(false));
    if (!store.get(queuedRemotePathsAtom).includes(remotePath)) showToast('Link revoked');
  });

  return { isRevoking, revokeLink };
}
