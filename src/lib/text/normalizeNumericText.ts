import { normalizeLine } from './normalizeLine';

const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E\uFFE0-\uFFE6]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Each pattern matches the ten consecutive digits of one script. */
const DIGIT_RANGES = [
  { pattern: /[\u0660-\u0669]/g, zeroCode: 0x0660 }, // Arabic-Indic
  { pattern: /[\u06F0-\u06F9]/g, zeroCode: 0x06f0 }, // Persian and Urdu
  { pattern: /[\u0966-\u096F]/g, zeroCode: 0x0966 }, // Devanagari
  { pattern: /[\u09E6-\u09EF]/g, zeroCode: 0x09e6 }, // Bengali
];

/**
 * Applies `normalizeLine` and converts digits, dashes and full-width characters to their standard
 * forms. NFKC is limited to the full-width characters, because it would turn "5²" into "52".
 */
export function normalizeNumericText(text: string): string {
  let result = normalizeLine(text)
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(DASHES, '-');
  for (const { pattern, zeroCode } of DIGIT_RANGES) {
    result = result.replace(pattern, (digit) => String(digit.charCodeAt(0) - zeroCode));
  }
  return result;
}
