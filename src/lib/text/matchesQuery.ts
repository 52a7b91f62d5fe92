import { normalizeLine } from './normalizeLine';

const APOSTROPHES = /['`\u00B4\u02BB\u02BC\u2018\u2019]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
const WORD_SEPARATORS = /[.,()"\u201C\u201D\u2010-\u2015-]/g;

/** The base form of each letter that Unicode decomposition leaves unchanged. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

function normalizeForSearch(text: string): string {
  return normalizeLine(text)
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(WORD_SEPARATORS, ' ')
    .replace(/[^ -~]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns the text that a query matcher searches. A list computes it once for each record. */
export function getSearchText(fields: readonly (string | null)[]): string {
  return normalizeForSearch(fields.join(' '));
}

/** Returns a predicate over the result of `getSearchText`. A blank `query` matches everything. */
export function createQueryMatcher(query: string): (searchText: string) => boolean {
  const words = normalizeForSearch(query).split(' ');
  return (searchText) => words.every((word) => searchText.includes(word));
}

/** True if `fields` contain every word of `query`, in any order, ignoring case and accents. */
export function matchesQuery(query: string, fields: readonly (string | null)[]): boolean {
  return createQueryMatcher(query)(getSearchText(fields));
}
