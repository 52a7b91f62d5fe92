import { compareText } from '@/lib/text/compareText';
import { createQueryMatcher, getSearchText } from '@/lib/text/matchesQuery';
import type { StoredDocument } from '@/lib/types/document';

import { DOCUMENT_TYPE_DETAILS } from './documentTypes';

type SearchableDocument = { document: StoredDocument; searchText: string };

export function toSearchableDocument(document: StoredDocument): SearchableDocument {
  const { title, type, notes, tags } = document;
  const searchText = getSearchText([title, DOCUMENT_TYPE_DETAILS[type].label, notes, ...tags]);
  return { document, searchText };
}

/** Returns the documents that match `query` and, unless it is null, have `tag`. */
export function filterDocuments(
  searchableDocuments: SearchableDocument[],
  query: string,
  tag: string | null,
): StoredDocument[] {
  const matchesSearchText = createQueryMatcher(query);
  return searchableDocuments
    .filter(({ searchText }) => matchesSearchText(searchText))
    .map(({ document }) => document)
    .filter(({ tags }) => tag === null || tags.includes(tag));
}

/** Returns each tag once, the most used first and then alphabetically. */
export function listTags(documents: StoredDocument[]): string[] {
  const countsByTag = new Map<string, number>();
  for (const tag of documents.flatMap(({ tags }) => tags)) {
    countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return Array.from(countsByTag, ([tag, count]) => ({ tag, count }))
    .sort((first, second) => second.count - first.count || compareText(first.tag, second.tag))
    .map(({ tag }) => tag);
}
