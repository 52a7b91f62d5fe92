/**
 * The soft hyphen, zero-width spaces and direction marks. The joiners U+200C and U+200D are
 * excluded, because emoji sequences and Persian and Indic words depend on them.
 */
const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const WHITESPACE_AND_CONTROL_CHARACTERS = /[\s\u0000-\u001F\u007F-\u009F]+/g;

/** Returns `text` as one trimmed line, with single spaces and no invisible characters. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROL_CHARACTERS, ' ')
    .trim();
}
