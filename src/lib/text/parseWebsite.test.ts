import fc from 'fast-check';

import { parseWebsite } from './parseWebsite';

test.each([
  ['', ''],
  [' \n', ''],
  ['example.com', 'https://example.com'],
  [' \u200Bwww.example.com\u00A0\n', 'https://www.example.com'],
  ['http://example.com/', 'http://example.com/'],
  ['HTTPS://Example.COM/Prices?Id=A#Top', 'https://example.com/Prices?Id=A#Top'],
  ['example.com:8080/prices', 'https://example.com:8080/prices'],
  ['https:/example.com', 'https://example.com'],
  ['http//example.com', 'http://example.com'],
  ['//example.com', 'https://example.com'],
  ['httpflowers.example', 'https://httpflowers.example'],
  ['example.com.', 'https://example.com'],
  ['https://example.com/Oak_Inc.', 'https://example.com/Oak_Inc.'],
  ['<https://example.com>', 'https://example.com'],
  ['example.com/Urn_(vase)', 'https://example.com/Urn_(vase)'],
  ['example.com/@oakhill', 'https://example.com/@oakhill'],
  ['example.com?to=http://example.org', 'https://example.com?to=http://example.org'],
  ['Florería.example', 'https://florería.example'],
])('parses %j as %j', (text, expected) => {
  expect(parseWebsite(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['office@example.com', 'email address'],
  ['mailto:office@example.com', 'email address'],
  ['javascript:alert(1)', 'http and https'],
  ['ftp://example.com', 'http and https'],
  ['file:///prices.pdf', 'http and https'],
  ['Oak Hill Chapel', 'no spaces'],
  ['example.com example.org', 'no spaces'],
  ['example', 'mistyped'],
  ['https://', 'mistyped'],
  ['example..com', 'mistyped'],
  ['www.example,com', 'mistyped'],
  ['example.com:99999', 'mistyped'],
  ['https://example.com@example.org', 'mistyped'],
  ['tel:2025550143', 'mistyped'],
  ['202.555.0143', 'mistyped'],
])('rejects %j with a message that says %j', (text, messagePart) => {
  expect(parseWebsite(text)).toEqual({ ok: false, error: expect.stringContaining(messagePart) });
});

test('leaves a well-formed URL unchanged', () => {
  const property = fc.property(fc.webUrl({ withQueryParameters: true }), (url) => {
    expect(parseWebsite(url)).toEqual({ ok: true, value: url });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
