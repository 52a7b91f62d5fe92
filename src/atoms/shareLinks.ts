import { type Atom, atom } from 'jotai';

import { getShareLinkState } from '@/lib/shareLinks/getShareLinkState';
import type { StoredDocument } from '@/lib/types/document';
import type { TrackedShareLink } from '@/lib/types/shareLink';
import { createShareLink } from '@/services/shareLinks/createShareLink';
import {
  LINK_FAILURE_MESSAGES,
  type LinkFailureMessage,
} from '@/services/shareLinks/linkFailureMessages';
import { listQueuedRemotePaths } from '@/storage/revokeQueue';
import { findShareLink, listActiveShareLinks } from '@/storage/shareLinks';

import { nowAtom } from './clock';
import { createQueryAtom } from './createQueryAtom';
import { serviceContextAtom } from './database';
import { createPlanQueryAtom } from './plan';

export type Upload =
  | { status: 'running'; document: StoredDocument; sentFraction: number; cancel(): void }
  | { status: 'failed'; message: LinkFailureMessage };

const activeShareLinksAtom = createPlanQueryAtom(
  ['share_links', 'revoke_queue', 'documents'],
  listActiveShareLinks,
);

/** The links that a recipient can open now, including those that are queued for revocation. */
export const liveShareLinksAtom = atom((get) => {
  const now = get(nowAtom);
  return get(activeShareLinksAtom).filter((link) => getShareLinkState(link, now) !== 'expired');
});

export const queuedRemotePathsAtom = createQueryAtom(['revoke_queue'], listQueuedRemotePaths);

export function createDocumentLinkAtom(documentId: string): Atom<TrackedShareLink | null> {
  return createQueryAtom(['share_links', 'revoke_queue'], (database) =>
    findShareLink(database, documentId),
  );
}

/** Outlives the screens, so leaving one or switching plans neither loses nor repeats an upload. */
export const uploadsByDocumentIdAtom = atom<Record<string, Upload | null>>({});

/** Resolves with the result of `createShareLink`, or null when `document` is already uploading. */
export const uploadDocumentAtom = atom(null, async (get, set, document: StoredDocument) => {
  if (get(uploadsByDocumentIdAtom)[document.id]?.status === 'running') return null;
  const controller = new AbortController();
  let message: LinkFailureMessage | null = null;

  function setUpload(upload: Upload | null): void {
    set(uploadsByDocumentIdAtom, (uploads) => ({ ...uploads, [document.id]: upload }));
  }

  function setProgress(sentFraction: number): void {
    setUpload({ status: 'running', document, sentFraction, cancel: () => controller.abort() });
  }

  setProgress(0);
  try {
    const result = await createShareLink(get(serviceContextAtom), document, {
      signal: controller.signal,
      onProgress: setProgress,
    });
    if (!result.ok) message = LINK_FAILURE_MESSAGES[result.reason];
    return result;
  } finally {
    setUpload(message && { status: 'failed', message });
  }
});

/** Cancels the running upload of each document for which `shouldCancel` returns true. */
export const cancelUploadsAtom = atom(
  null,
  (get, _set, shouldCancel: (document: StoredDocument) => boolean) => {
    for (const upload of Object.values(get(uploadsByDocumentIdAtom))) {
      if (upload?.status === 'running' && shouldCancel(upload.document)) upload.cancel();
    }
  },
);

export const dismissUploadFailureAtom = atom(null, (get, set, documentId: string) => {
  const uploads = get(uploadsByDocumentIdAtom);
  if (uploads[documentId]?.status !== 'failed') return;
  set(uploadsByDocumentIdAtom, { ...uploads, [documentId]: null });
});
