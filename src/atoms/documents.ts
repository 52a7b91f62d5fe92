import { atom } from 'jotai';

import { listTags, toSearchableDocument } from '@/lib/documents/filterDocuments';
import type { ImportProgress } from '@/services/documents/importDocuments';
import { countDocuments, listDocuments } from '@/storage/documents';

import { createPlanQueryAtom } from './plan';
import { liveShareLinksAtom } from './shareLinks';

export const documentsAtom = createPlanQueryAtom(['documents'], listDocuments);

export const documentCountAtom = createPlanQueryAtom(['documents'], countDocuments);

export const searchableDocumentsAtom = atom((get) => get(documentsAtom).map(toSearchableDocument));

export const documentTagsAtom = atom((get) => listTags(get(documentsAtom)));

/** The documents that a recipient can open through a link now. */
export const sharedDocumentIdsAtom = atom(
  (get) => new Set(get(liveShareLinksAtom).map(({ documentId }) => documentId)),
);

/** Null unless files are being added. */
export const importProgressAtom = atom<ImportProgress | null>(null);
