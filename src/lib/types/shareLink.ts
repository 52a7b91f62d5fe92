import type { Instant } from './common';

export const SHARE_LINK_STATUSES = ['active', 'revoked', 'failed'] as const;

export type ShareLinkStatus = (typeof SHARE_LINK_STATUSES)[number];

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
