import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { nowAtom } from '@/atoms/clock';
import {
  createDocumentLinkAtom,
  dismissUploadFailureAtom,
  type Upload,
  uploadDocumentAtom,
  uploadsByDocumentIdAtom,
} from '@/atoms/shareLinks';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToast } from '@/hooks/useToast';
import { getShareLinkState } from '@/lib/shareLinks/getShareLinkState';
import type { StoredDocument } from '@/lib/types/document';
import type { ShareLinkState, TrackedShareLink } from '@/lib/types/shareLink';

import { useCopyLink } from './useCopyLink';

type DocumentShareLink = {
  link: TrackedShareLink | null;
  linkState: ShareLinkState | null;
  upload: Upload | null;
  createLink(): Promise<void>;
};

export function useShareLink(document: StoredDocument): DocumentShareLink {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const copyLink = useCopyLink();
  const uploadDocument = useSetAtom(uploadDocumentAtom);
  const dismissUploadFailure = useSetAtom(dismissUploadFailureAtom);
  const uploads = useAtomValue(uploadsByDocumentIdAtom);
  const link = useAtomValue(useMemo(() => createDocumentLinkAtom(document.id), [document.id]));
  const now = useAtomValue(nowAtom);

  useEffect(() => () => dismissUploadFailure(document.id), [dismissUploadFailure, document.id]);

  const createLink = useAction('The link could not be created', async () => {
    const result = await uploadDocument(document);
    if (result === null) return;

    // On another screen or in another app, the user may have copied something else since, and
    // would paste the link by mistake.
    if (navigation.isFocused()) {
      if (result.ok && AppState.currentState !== 'background') await copyLink(result.url);
    } else if (result.ok) {
      showToast('Your link is ready. Open the document to copy it.');
    } else if (result.reason !== 'cancelled') {
      showToast('Your link was not created. Open the document to try again.');
    }
  });

  return {
    link,
    linkState: link && getShareLinkState(link, now),
    upload: uploads[document.id] ?? null,
    createLink,
  };
}
