import type { ParseResult } from '@/lib/types/common';

import { normalizeLine } from './normalizeLine';

const ENCLOSED_TEXT = /^[<("“](.*)[>)"”]$/;
/** Also matches the common mistakes "https:/" and "https//". */
const WEB_SCHEME_PREFIX = /^(https?)(?::\/*|\/\/)/i;
/** A colon followed by a digit starts a port, as in "example.com:8080". */
const OTHER_SCHEME_PATTERN = /^[a-z][a-z\d+-]*:(?!\d)/i;
const EMAIL_PATTERN = /^(?:mailto:)?[^\s/:?#]+@[^\s/]+$/i;
/** Captures the host, port and path. Punctuation after the host is dropped. */
const ADDRESS_PATTERN = /^([^/?#:]+?)[.,;]?(?::(\d{1,5}))?([/?#].*)?$/;
/** Accepts non-ASCII letters, as in "florería". U+2000 to U+303F is punctuation and symbols. */
const HOST_LABEL_PATTERN = /^(?!-)[\w\u00C0-\u1FFF\u3040-\uD7FF-]{1,63}$/;

const MAX_PORT = 65_535;
const EXAMPLE_HINT = 'Enter a website such as example.com.';

function isValidHost(host: string): boolean {
  const labels = host.split('.');
  const isNumeric = labels.every((label) => /^\d+$/.test(label));
  if (isNumeric) return labels.length === 4 && labels.every((label) => Number(label) <= 255);
  return labels.length >= 2 && labels.every((label) => HOST_LABEL_PATTERN.test(label));
}

/**
 * Normalizes a website to an `http` or `https` URL. Blank text parses to "". The global `URL` is
 * not used: the one that Expo installs lacks Unicode support, so it differs from Node's.
 */
export function parseWebsite(text: string): ParseResult<string> {
  const line = normalizeLine(text);
  if (line === '') return { ok: true, value: '' };

  const urlText = line.replace(ENCLOSED_TEXT, '$1');
  if (EMAIL_PATTERN.test(urlText)) {
    return { ok: false, error: `That looks like an email address. ${EXAMPLE_HINT}` };
  }
  if (urlText.includes(' ')) {
    return { ok: false, error: `A website has no spaces. ${EXAMPLE_HINT}` };
  }
  const scheme = WEB_SCHEME_PREFIX.exec(urlText)?.[1];
  if (!scheme && OTHER_SCHEME_PATTERN.test(urlText)) {
    return { ok: false, error: `Only http and https links can be saved. ${EXAMPLE_HINT}` };
  }

  const address = urlText.replace(WEB_SCHEME_PREFIX, '').replace(/^\/\//, '');
  const [, host = '', port = '', path = ''] = ADDRESS_PATTERN.exec(address) ?? [];
  if (!isValidHost(host) || Number(port) > MAX_PORT) {
    return { ok: false, error: `That address looks incomplete or mistyped. ${EXAMPLE_HINT}` };
  }
  const origin = `${scheme ?? 'https'}://${host}${port ? `:${port}` : ''}`;
  return { ok: true, value: origin.toLowerCase() + path };
}
