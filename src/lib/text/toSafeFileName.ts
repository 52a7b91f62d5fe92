import { normalizeLine } from './normalizeLine';

/** Leaves room for directories and a duplicate's suffix within Windows' 260-character paths. */
const MAX_BASE_NAME_BYTES = 120;
const MAX_EXTENSION_LENGTH = 10;

const PATH_SEPARATORS = /[/\\:|]/g;
/** The other characters that Windows forbids, plus "#" and "%", which are syntax in a file URI. */
const FORBIDDEN_CHARACTERS = /[<>"?*#%]/g;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?= *(?:\.|$))/i;

/** Truncates `text` to `maxByteCount` bytes of UTF-8 without splitting a code point. */
function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let result = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    result += character;
  }
  return result;
}

/**
 * Returns a readable file name that is legal on iOS, Android and Windows, and in a ZIP archive.
 * `extension` may have a leading dot or be empty. Different titles can give the same name.
 */
export function toSafeFileName(title: string, extension: string): string {
  const legalTitle = normalizeLine(
    title.normalize('NFC').replace(PATH_SEPARATORS, '-').replace(FORBIDDEN_CHARACTERS, ' '),
  )
    .replace(/^[. ]+/, '')
    .replace(WINDOWS_DEVICE_NAME, '$&_');
  const baseName = truncateToByteCount(legalTitle, MAX_BASE_NAME_BYTES).replace(/[. ]+$/, '');
  const safeExtension = extension.toLowerCase().replace(/[^a-z\d]/g, '');
  const suffix = safeExtension ? `.${safeExtension.slice(0, MAX_EXTENSION_LENGTH)}` : '';

  if (baseName === '') return `Untitled${suffix}`;
  return baseName.endsWith(suffix) ? baseName : baseName + suffix;
}
