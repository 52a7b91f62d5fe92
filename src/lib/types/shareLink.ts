import type { Instant } from './common';

export const SHARE_LINK_STATUSES = ['active', 'revoked', 'failed'] as const;

type ShareLinkStatus = (typeof SHARE_LINK_STATUSES)[number];

/** `remotePath`, `url` and `expiresAt` are null when `status` is `failed`. */
export type ShareLink = {
  id: string;
  documentId: string;
  remotePath: string | null;
  url: string | null;
  status: ShareLinkStatus;
  expiresAt: Instant | null;
  createdAt: Instant;
};

/** A link that is queued for revocation keeps the status `active` until the server confirms. */
export type TrackedShareLink = ShareLink & { isRevokeQueued: boolean };

/** `documentTitle` is null when the document is not in the active plan. */
export type ListedShareLink = TrackedShareLink & { documentTitle: string | null };

/** The stored status, or one of the two states that are derived from an `active` link. */
export type ShareLinkState = ShareLinkStatus | 'expired' | 'revoke_queued';
