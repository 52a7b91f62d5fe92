/**
 * Returns the share server's address with no trailing slash, or null when `text` is not one.
 * Request paths are appended to the result, so it cannot hold credentials, a query or a fragment.
 */
export function parseShareApiUrl(
  text: string,
  { allowsHttp }: { allowsHttp: boolean },
): string | null {
  if (!URL.canParse(text)) return null;
  const url = new URL(text);
  const allowedProtocols = allowsHttp ? ['https:', 'http:'] : ['https:'];
  if (!allowedProtocols.includes(url.protocol)) return null;
  if (url.username || url.password || url.search || url.hash) return null;
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}
