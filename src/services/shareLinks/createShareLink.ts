import type { StoredDocument } from '@/lib/types/document';
import { saveShareLink } from '@/storage/shareLinks';

import type { ServiceContext } from '../ServiceContext';
import { writeToPlan } from '../writeToPlan';
import { getShareClient } from './getShareClient';
import { processRevokeQueue } from './processRevokeQueue';
import { revokeShareLink } from './revokeShareLink';
import type { RemoteShare, ShareFailureReason } from './shareClientReplies';

export type LinkFailureReason = ShareFailureReason | 'missing_file' | 'write_failed';

export type CreateLinkResult = { ok: true; url: string } | { ok: false; reason: LinkFailureReason };

type CreateLinkOptions = {
  signal?: AbortSignal;
  onProgress?: (sentFraction: number) => void;
};

const FAILED_LINK = { status: 'failed', remotePath: null, url: null, expiresAt: null } as const;

function recordFailure(
  context: ServiceContext,
  document: StoredDocument,
  reason: ShareFailureReason,
): CreateLinkResult {
  if (reason === 'offline' || reason === 'cancelled') return { ok: false, reason };
  try {
    writeToPlan(context, document.planId, (write) =>
      saveShareLink(write, document.id, FAILED_LINK),
    );
    return { ok: false, reason };
  } catch {
    return { ok: false, reason: 'write_failed' };
  }
}

/** Deleting the document during its upload counts as cancelling the upload. */
function recordShare(
  context: ServiceContext,
  document: StoredDocument,
  share: RemoteShare,
): CreateLinkResult {
  try {
    const isSaved = writeToPlan(context, document.planId, (write) =>
      saveShareLink(write, document.id, { ...share, status: 'active' }),
    );
    return isSaved ? { ok: true, url: share.url } : { ok: false, reason: 'cancelled' };
  } catch {
    return { ok: false, reason: 'write_failed' };
  }
}

/** Uploads the file of `document` and records its link. A link that is not recorded is revoked. */
export async function createShareLink(
  context: ServiceContext,
  document: StoredDocument,
  options: CreateLinkOptions = {},
): Promise<CreateLinkResult> {
  const client = getShareClient(context.platform);
  if (!client) throw new Error('createShareLink was called while config.shareApiUrl is null');

  const { files } = context.platform;
  const fileUri = files.getPrivateUri(document.localPath);
  if (files.getSizeBytes(fileUri) === null) return { ok: false, reason: 'missing_file' };

  const upload = await client.uploadFile({ fileUri, mimeType: document.mimeType, ...options });
  if (!upload.ok) return recordFailure(context, document, upload.reason);

  const result: CreateLinkResult = options.signal?.aborted
    ? { ok: false, reason: 'cancelled' }
    : recordShare(context, document, upload.share);

  if (result.ok) {
    // Saving may have queued an expired link that the new one replaces.
    void processRevokeQueue(context);
  } else {
    // A rejection repeats the write failure, and the deletion has been sent regardless.
    await revokeShareLink(context, upload.share.remotePath).catch(() => undefined);
  }
  return result;
}
