import * as v from 'valibot';

import { normalizeLine } from '@/lib/text/normalizeLine';
import type { ParseResult } from '@/lib/types/common';

function toNullIfEmpty(text: string): string | null {
  return text === '' ? null : text;
}

/** One line of text, normalized. Add `v.nonEmpty(message)` to require it. */
export const lineSchema = v.pipe(v.string(), v.transform(normalizeLine));

/** One line of text, or null when the field is blank. */
export const optionalLineSchema = v.pipe(lineSchema, v.transform(toNullIfEmpty));

/** Text that keeps its line breaks, or null when the field is blank. */
export const optionalTextSchema = v.pipe(
  v.string(),
  // expo-sqlite on iOS truncates text at U+0000.
  v.transform((text) => text.replaceAll('\0', '')),
  v.trim(),
  v.transform(toNullIfEmpty),
);

/** Returns the schema of a text field that `parse` reads. Its error becomes the field's error. */
export function createParsedSchema<Value>(
  parse: (text: string) => ParseResult<Value>,
): v.GenericSchema<string, Value> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parse(dataset.value);
      if (result.ok) return result.value;
      addIssue({ message: result.error });
      return NEVER;
    }),
  );
}

/** Like `createParsedSchema`, but a blank field is valid and gives null. */
export function createOptionalParsedSchema<Value>(
  parse: (text: string) => ParseResult<Value>,
): v.GenericSchema<string, Value | null> {
  return createParsedSchema<Value | null>((text) =>
    normalizeLine(text) === '' ? { ok: true, value: null } : parse(text),
  );
}
