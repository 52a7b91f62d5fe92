import { MISSING_FILE_MESSAGE } from '@/lib/files/missingFileMessage';

import type { LinkFailureReason } from './createShareLink';

export type LinkFailureMessage = { title: string; detail: string };

/** What the user reads after each failure. Cancelling needs no message. */
export const LINK_FAILURE_MESSAGES: Record<LinkFailureReason, LinkFailureMessage | null> = {
  cancelled: null,
  offline: {
    title: 'Needs internet connection',
    detail: 'Connect to Wi-Fi or mobile data, then try again.',
  },
  unreachable: {
    title: 'The link service could not be reached',
    detail: 'Check your connection, then try again.',
  },
  timeout: {
    title: 'The upload took too long',
    detail: 'Try again with a stronger connection, and keep Rosemary open.',
  },
  too_large: {
    title: 'This file is too large for a link',
    detail: 'You can send the file itself instead.',
  },
  rate_limited: {
    title: 'Too many links were made in a short time',
    detail: 'Wait a while, then try again.',
  },
  storage_full: {
    title: 'The link service is full',
    detail: 'Try again later, or send the file itself.',
  },
  server_error: {
    title: 'The link service is having trouble',
    detail: 'Try again later, or send the file itself.',
  },
  refused: {
    title: 'The link service did not accept this file',
    detail: 'Try again, or send the file itself.',
  },
  malformed_reply: {
    title: 'No link came back',
    detail: 'If this Wi-Fi has a sign-in page, sign in first. Then try again.',
  },
  missing_file: MISSING_FILE_MESSAGE,
  write_failed: {
    title: 'The link could not be saved',
    detail: 'Check that your phone has free storage space, then try again.',
  },
};
