import { parseShareApiUrl } from './parseShareApiUrl';

test.each([
  ['https://share.example.org', 'https://share.example.org'],
  ['https://share.example.org/', 'https://share.example.org'],
  [' HTTPS://Share.Example.org:8443/api//\n', 'https://share.example.org:8443/api'],
])('normalizes %j', (text, expectedUrl) => {
  expect(parseShareApiUrl(text, { allowsHttp: false })).toBe(expectedUrl);
});

test.each(['http://share.example.org', 'http://localhost:4000'])(
  'rejects %s when allowsHttp is false',
  (text) => {
    expect(parseShareApiUrl(text, { allowsHttp: false })).toBeNull();
  },
);

test('accepts an http address when allowsHttp is true', () => {
  expect(parseShareApiUrl('http://192.168.1.20:4000', { allowsHttp: true })).toBe(
    'http://192.168.1.20:4000',
  );
});

test.each([
  '',
  'share.example.org',
  'share.example.org:443',
  'https://',
  'ftp://share.example.org',
  'https://user:secret@share.example.org',
  'https://share.example.org?key=1',
  'https://share.example.org#top',
])('rejects %j in every build', (text) => {
  expect(parseShareApiUrl(text, { allowsHttp: true })).toBeNull();
});
