import type { IconName, Option } from '@/lib/types/common';
import { DOCUMENT_TYPES, type DocumentType } from '@/lib/types/document';

export const DOCUMENT_TYPE_DETAILS: Record<DocumentType, { label: string; icon: IconName }> = {
  death_certificate: { label: 'Death certificate', icon: 'ribbon-outline' },
  insurance: { label: 'Insurance', icon: 'shield-checkmark-outline' },
  will: { label: 'Will', icon: 'reader-outline' },
  photo: { label: 'Photo', icon: 'image-outline' },
  id: { label: 'ID', icon: 'id-card-outline' },
  other: { label: 'Other', icon: 'document-text-outline' },
};

export const DOCUMENT_TYPE_OPTIONS: Option<DocumentType>[] = DOCUMENT_TYPES.map((value) => ({
  value,
  ...DOCUMENT_TYPE_DETAILS[value],
}));

const TITLE_PATTERNS: [RegExp, DocumentType][] = [
  [/death[ _-]?cert|certificate of death/i, 'death_certificate'],
  [/insurance/i, 'insurance'],
  // "Will" inside a longer title is often a first name.
  [/^will$|last[ _-]will/i, 'will'],
];

/** Returns the initial type of a new document, which the user can change. */
export function inferDocumentType(title: string, isImage: boolean): DocumentType {
  const matchedType = TITLE_PATTERNS.find(([pattern]) => pattern.test(title))?.[1];
  return matchedType ?? (isImage ? 'photo' : 'other');
}
