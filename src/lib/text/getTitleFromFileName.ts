import { normalizeLine } from './normalizeLine';

/** Digits alone are not an extension, so "Scan 2027.05.01" keeps its date. */
const EXTENSION_SUFFIX = /\.(?!\d+$)(?:[a-z\d]{2,4}|pages|numbers)$/i;

/** Returns the default title of an imported document: `fileName` without its extension. */
export function getTitleFromFileName(fileName: string): string {
  const title = normalizeLine(fileName).normalize('NFC').replace(EXTENSION_SUFFIX, '').trim();
  return title === '' ? 'Document' : title;
}
