import * as v from 'valibot';

import { createParsedSchema, lineSchema, optionalTextSchema } from '@/lib/forms/fieldSchemas';
import { parseTags } from '@/lib/text/parseTags';
import { DOCUMENT_TYPES, type StoredDocument } from '@/lib/types/document';

const MAX_TAG_SUGGESTION_COUNT = 8;

export const documentFormSchema = v.object({
  title: v.pipe(lineSchema, v.nonEmpty('Enter a title for this document.')),
  type: v.picklist(DOCUMENT_TYPES),
  tags: createParsedSchema(parseTags),
  notes: optionalTextSchema,
});

export type DocumentFormValues = v.InferInput<typeof documentFormSchema>;
export type DocumentDetails = v.InferOutput<typeof documentFormSchema>;

export function getDocumentFormValues(document: StoredDocument): DocumentFormValues {
  const { title, type, tags, notes } = document;
  return { title, type, tags: tags.join(', '), notes: notes ?? '' };
}

/** Returns the first `planTags` that `tagsText` lacks, each with the text that includes it. */
export function getTagSuggestions(
  tagsText: string,
  planTags: string[],
): { tag: string; tagsText: string }[] {
  const enteredTags = parseTags(tagsText);
  if (!enteredTags.ok) return [];
  return planTags
    .filter((tag) => !enteredTags.value.includes(tag))
    .slice(0, MAX_TAG_SUGGESTION_COUNT)
    .map((tag) => ({ tag, tagsText: [...enteredTags.value, tag].join(', ') }));
}
