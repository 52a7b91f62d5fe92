import type { ParseResult } from '@/lib/types/common';

import { hasMultipleCells } from './hasMultipleCells';
import { normalizeNumericText } from './normalizeNumericText';

const MIN_DIGIT_COUNT = 3;
/** The longest number that E.164 allows, without an international call prefix. */
const MAX_DIGIT_COUNT = 15;

const LABEL_PREFIX = /^(?:telephone|tel|phone|mobile|cell)[.: ]*(?:\/\/)?/i;
const INTERNATIONAL_CALL_PREFIX = /^(?:00|011)/;
/** The zero in "+44 (0)20" is not dialed after a country code, except in Italy (39). */
const TRUNK_PREFIX = /^(\(?(?:\+|00) ?(?!39)\d{1,3}\)?)[ .-]?\(0\)[ .-]?/;
/** A slash after at most five digits, as in "030/1234567", ends an area code. */
const AREA_CODE_SLASH = /^(\D*(?:\d[ ().-]*){1,5})\/(?=(?:[ .-]*\d){4})/;

const EXTENSION_PATTERNS = [
  /\d[ ,;(]*(?:extension|ext|x|#)[.:= ]*\d+\)?$/i, // 555-0143 ext. 12
  /\d[,;]+\d{1,5}#?$/, // 555-0143,,12
  /\d ?\(\d+\)$/, // 555-0143 (12)
  /\d{3}[ .-]?\d{4} - \d{1,3}$/, // 555-0143 - 12
];
const MULTIPLE_NUMBER_PATTERNS = [
  /\d\D*(?:[,;/|&+]| or )\D*\d/i, // 555-0143 or 555-0199
  /^\d{3}[ -]?\d{4}[ -]\d{3}[ -]?\d{4}$/, // 555-0143 555-0199
];

const MULTIPLE_NUMBERS_MESSAGE =
  'That looks like more than one number. Enter one here, and put the rest in the notes.';

/** Replaces each run of separators with one hyphen or space: "(202) 555.0143" is "202 555-0143". */
function normalizeSeparators(numberText: string): string {
  return numberText
    .replace(/[ ().-]+/g, (separators) => (/[.-]/.test(separators) ? '-' : ' '))
    .replace(/^[ -]|[ -]$/g, '');
}

/** Returns the message for `phone` if it is not exactly one number, or null if it is. */
function getPhoneError(phone: string): string | null {
  const digits = phone.replace(/\D/g, '');
  if (
    MULTIPLE_NUMBER_PATTERNS.some((pattern) => pattern.test(phone)) ||
    digits.replace(INTERNATIONAL_CALL_PREFIX, '').length > MAX_DIGIT_COUNT
  ) {
    return MULTIPLE_NUMBERS_MESSAGE;
  }
  if (/[a-z]/i.test(phone)) return 'Enter the phone number with digits in place of letters.';
  if (!/^\+?[\d -]*$/.test(phone)) return 'Use only digits, +, spaces and hyphens.';
  if (digits.length < MIN_DIGIT_COUNT) return `Enter at least ${MIN_DIGIT_COUNT} digits.`;
  return null;
}

/**
 * Normalizes a phone number to digits, spaces, hyphens and a leading "+". Blank text parses to "".
 * Text that would dial a different number once normalized, such as an extension, is rejected.
 */
export function parsePhone(text: string): ParseResult<string> {
  if (hasMultipleCells(text)) return { ok: false, error: MULTIPLE_NUMBERS_MESSAGE };

  const line = normalizeNumericText(text);
  if (line === '') return { ok: true, value: '' };

  const numberText = line
    .replace(LABEL_PREFIX, '')
    .replace(/%2[089B]/gi, decodeURIComponent) // A space, parenthesis or "+" in a `tel:` link.
    .replace(/[·•]/g, '.')
    .replace(TRUNK_PREFIX, '$1 ')
    .replace(AREA_CODE_SLASH, '$1 ');
  if (EXTENSION_PATTERNS.some((pattern) => pattern.test(numberText))) {
    return { ok: false, error: 'Enter the main number here, and put the extension in the notes.' };
  }

  const phone = normalizeSeparators(numberText);
  const error = getPhoneError(phone);
  return error ? { ok: false, error } : { ok: true, value: phone };
}
