import { parseDeleteReply, parseUploadReply } from './shareClientReplies';

const BASE_URL = 'https://share.example';
const SHARE = {
  remotePath: 'secret',
  url: 'https://share.example/s/token',
  expiresAt: '2027-02-06T18:00:00.000Z',
};

function parseShare(overrides, baseUrl = BASE_URL) {
  return parseUploadReply(
    { status: 201, body: JSON.stringify({ ...SHARE, ...overrides }) },
    baseUrl,
  );
}

test('returns the share without unknown fields', () => {
  expect(parseShare({ version: 2 })).toEqual({ ok: true, share: SHARE });
});

test('converts expiresAt to UTC, so that it sorts as text', () => {
  expect(parseShare({ expiresAt: '2027-02-06T10:00:00-08:00' }).share).toEqual(SHARE);
});

test.each([
  [302, 'refused'],
  [400, 'refused'],
  [404, 'refused'],
  [413, 'too_large'],
  [429, 'rate_limited'],
  [500, 'server_error'],
  [503, 'server_error'],
  [507, 'storage_full'],
])('reports upload status %i as %s', (status, reason) => {
  expect(parseUploadReply({ status, body: JSON.stringify(SHARE) }, BASE_URL)).toEqual({
    ok: false,
    reason,
  });
});

test.each(['', 'null', '{}', '<html>Sign in to Wi-Fi</html>'])(
  'reports the body %j as malformed',
  (body) => {
    expect(parseUploadReply({ status: 200, body }, BASE_URL)).toEqual({
      ok: false,
      reason: 'malformed_reply',
    });
  },
);

test.each([
  { remotePath: '' },
  { remotePath: '..' },
  { remotePath: 7 },
  { url: '/s/token' },
  { url: 'http://127.0.0.1:8080/s/token' },
  { url: 'javascript:alert(1)' },
  { expiresAt: undefined },
  { expiresAt: 'next month' },
])('reports a share with %p as malformed', (overrides) => {
  expect(parseShare(overrides)).toEqual({ ok: false, reason: 'malformed_reply' });
});

test('accepts an http link from an http server', () => {
  expect(parseShare({ url: 'http://share.example/s/token' }, 'http://share.example').ok).toBe(true);
});

test.each([200, 204, 404])('counts deletion status %i as done', (status) => {
  expect(parseDeleteReply({ status, body: '' })).toEqual({ ok: true });
});

test.each([302, 403, 429, 500])('counts deletion status %i as a failure', (status) => {
  expect(parseDeleteReply({ status, body: '' }).ok).toBe(false);
});

test.each(['\n', '{}', '{"error":"Not Found"}'])(
  'counts a 404 with the body %j as done',
  (body) => {
    expect(parseDeleteReply({ status: 404, body })).toEqual({ ok: true });
  },
);

test.each(['404 page not found\n', '<html>Not Found</html>'])(
  'counts a 404 with the page %j as a failure',
  (body) => {
    expect(parseDeleteReply({ status: 404, body })).toEqual({ ok: false, reason: 'refused' });
  },
);
