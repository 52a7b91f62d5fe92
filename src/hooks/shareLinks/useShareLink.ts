import { useAtomValue, useSetAtom } from 'jotai';
import { useMemo } from 'react';

import { nowAtom } from '@/atoms/clock';
import {
  createDocumentLinkAtom,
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
  const uploads = useAtomValue(uploadsByDocumentIdAtom);
  const link = useAtomValue(useMemo(() => createDocumentLinkAtom(document.id), [document.id]));
  const now = useAtomValue(nowAtom);

  const createLink = useAction('The link could not be created', async () => {
    const url = await uploadDocument(document);
    if (url === null) return;
    // On another screen the user may have copied something else, and would paste this by mistake.
    if (navigation.isFocused()) await copyLink(url);
    else showToast('Your link is ready. Open the document to copy it.');
  });

  return {
    link,
    linkState: link && getShareLinkState(link, now),
    upload: uploads[document.id] ?? null,
    createLink,
  };
}
