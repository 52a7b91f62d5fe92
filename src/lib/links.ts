import { normalizeLine } from './text/normalizeLine';

const MAP_SEARCH_URLS = { ios: 'https://maps.apple.com/?q=', android: 'geo:0,0?q=' };

/** Returns the `tel:` URL for `phone`, a number that `parsePhone` accepted. */
export function getPhoneUrl(phone: string): string {
  return `tel:${phone.startsWith('+') ? '+' : ''}${phone.replace(/\D/g, '')}`;
}

/** Returns the URL that searches the platform's map app for `address`, which may span lines. */
export function getMapUrl(address: string, platform: 'ios' | 'android'): string {
  const lines = address
    .split(/[\r\n]/)
    .map((line) => normalizeLine(line).replace(/,$/, ''))
    .filter((line) => line !== '');
  // `encodeURIComponent` keeps parentheses, which mark a label in a `geo:` query.
  const query = encodeURIComponent(lines.join(', ')).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return MAP_SEARCH_URLS[platform] + query;
}
