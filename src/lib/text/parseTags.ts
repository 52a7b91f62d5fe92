import type { ParseResult } from '@/lib/types/common';

import { normalizeLine } from './normalizeLine';

const MAX_TAG_COUNT = 10;
/** In code points. */
const MAX_TAG_LENGTH = 24;

/** Line breaks and the ASCII, Arabic, ideographic and full-width commas. */
const TAG_SEPARATOR = /[\r\n,\u060C\u3001\uFF0C]/;

/** Parses comma-separated text into unique lowercase tags, in the order entered. */
export function parseTags(text: string): ParseResult<string[]> {
  const entries = text.toLowerCase().normalize('NFC').split(TAG_SEPARATOR).map(normalizeLine);
  const tags = [...new Set(entries)].filter((tag) => tag !== '');

  const longTag = tags.find((tag) => Array.from(tag).length > MAX_TAG_LENGTH);
  if (longTag) {
    return {
      ok: false,
      error: `“${longTag}” is too long. Keep each tag to ${MAX_TAG_LENGTH} characters, with commas between tags.`,
    };
  }
  if (tags.length > MAX_TAG_COUNT) {
    return {
      ok: false,
      error: `A document can have up to ${MAX_TAG_COUNT} tags. Remove ${tags.length - MAX_TAG_COUNT}.`,
    };
  }
  return { ok: true, value: tags };
}
