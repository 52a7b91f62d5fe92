import type { Instant } from '@/lib/types/common';
import type { ShareLinkState, TrackedShareLink } from '@/lib/types/shareLink';

export function getShareLinkState(link: TrackedShareLink, now: Instant): ShareLinkState {
  if (link.status !== 'active') return link.status;
  if (link.expiresAt !== null && link.expiresAt <= now) return 'expired';
  return link.isRevokeQueued ? 'revoke_queued' : 'active';
}
