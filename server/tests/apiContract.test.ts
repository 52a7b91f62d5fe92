import { randomBytes } from 'node:crypto';

import { startStandInShareServer } from '@dev/shareServer/startStandInShareServer';

import { MAX_FILE_SIZE_BYTES } from '@/lib/documents/limits';

import { createTestBucket, IS_S3_RUN } from './support/createTestBucket';
import {
  createShare,
  deleteShare,
  downloadFile,
  PDF_CONTENT,
  postParts,
  uploadFile,
} from './support/shareRequests';
import { spawnServer } from './support/spawnServer';
import { MS_PER_DAY, startTestServer } from './support/startTestServer';
import { createTemporaryDirectory, registerCleanup, runCleanups } from './support/testResources';
import { waitForListeningUrl } from './support/waitForListeningUrl';

const FILE_PART = ['file', new File([PDF_CONTENT], 'a.pdf')];
const MIME_TYPE_PART = ['mimeType', 'application/pdf'];

async function startDirectoryServer() {
  const { url } = await startTestServer();
  return { uploadUrl: url, linkUrl: url };
}

async function startStandIn() {
  const { url, close } = await startStandInShareServer();
  registerCleanup(close);
  return { uploadUrl: url, linkUrl: url };
}

function startInstance(environment) {
  return waitForListeningUrl(spawnServer(createTemporaryDirectory(), environment).npm);
}

/** One process takes every upload, and the other serves and deletes every link. */
async function startTwoS3Instances() {
  const environment = await createTestBucket();
  const linkUrl = await startInstance(environment);
  const uploadUrl = await startInstance({ ...environment, PUBLIC_BASE_URL: linkUrl });
  return { uploadUrl, linkUrl };
}

const TARGETS = IS_S3_RUN
  ? { 'two instances on one S3 bucket': startTwoS3Instances }
  : { 'the production server': startDirectoryServer, 'the stand-in': startStandIn };

describe.each(Object.entries(TARGETS))('%s', (_name, startTarget) => {
  let uploadUrl;
  let linkUrl;

  beforeAll(async () => {
    ({ uploadUrl, linkUrl } = await startTarget());
  });
  afterAll(runCleanups);

  test('replies to an upload with a 256-bit remotePath, a link and an expiry', async () => {
    expect(await (await uploadFile(uploadUrl)).json()).toEqual({
      remotePath: expect.stringMatching(/^[0-9a-f]{64}$/),
      url: expect.stringContaining(`${linkUrl}/s/`),
      expiresAt: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  test('sets the expiry 30 days ahead', async () => {
    const { expiresAt } = await createShare(uploadUrl);
    expect((Date.parse(expiresAt) - Date.now()) / MS_PER_DAY).toBeCloseTo(30);
  });

  test('gives each upload of one file its own link', async () => {
    expect((await createShare(uploadUrl)).url).not.toBe((await createShare(uploadUrl)).url);
  });

  test.each([1, 256 * 1024, 700_001, MAX_FILE_SIZE_BYTES])(
    'serves %i bytes intact',
    async (size) => {
      const content = randomBytes(size);
      const { url } = await createShare(uploadUrl, { content });
      expect((await downloadFile(url)).equals(content)).toBe(true);
    },
  );

  test('accepts mimeType after file', async () => {
    const { url } = await (await postParts(uploadUrl, [FILE_PART, MIME_TYPE_PART])).json();
    expect((await fetch(url)).headers.get('content-type')).toBe('application/pdf');
  });

  test.each([
    ['application/pdf', 'application/pdf', 'inline; filename="document.pdf"'],
    [' Image/JPEG; a=b', 'image/jpeg', 'inline; filename="document.jpg"'],
    ['image/png', 'image/png', 'inline; filename="document.png"'],
    ['text/html', 'application/octet-stream', 'attachment; filename="document.html"'],
    ['image/svg+xml', 'application/octet-stream', 'attachment; filename="document.svg"'],
    ['application/msword', 'application/octet-stream', 'attachment; filename="document.doc"'],
    [`x/${'y'.repeat(253)}`, 'application/octet-stream', 'attachment; filename="document.bin"'],
  ])('serves %s as %s', async (mimeType, expectedType, expectedDisposition) => {
    const { headers } = await fetch((await createShare(uploadUrl, { mimeType })).url);
    expect(headers.get('content-type')).toBe(expectedType);
    expect(headers.get('content-disposition')).toBe(expectedDisposition);
  });

  test.each([
    ['a file', async () => (await createShare(uploadUrl, { mimeType: 'text/html' })).url],
    ['the 404 page', async () => `${linkUrl}/s/unknown`],
  ])('sends the security headers with %s', async (_subject, getUrl) => {
    const { headers } = await fetch(await getUrl());
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy':
        "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'; sandbox",
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'x-robots-tag': 'noindex',
    });
  });

  test("allows WebKit's viewer, and no script, in a PDF's policy", async () => {
    const { headers } = await fetch((await createShare(uploadUrl)).url);
    expect(headers.get('content-security-policy')).toBe(
      "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'; object-src 'self'",
    );
  });

  test('answers a revoked link with the 404 page of an unknown link', async () => {
    const { remotePath, url } = await createShare(uploadUrl);
    expect((await deleteShare(linkUrl, remotePath)).status).toBe(204);

    const response = await fetch(url);
    expect(response.status).toBe(404);
    expect(await response.text()).toBe(await (await fetch(`${linkUrl}/s/unknown`)).text());
  });

  test('tells the visitor of an unknown link to ask for a new one', async () => {
    const response = await fetch(`${linkUrl}/s/unknown`);
    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(await response.text()).toContain('ask the sender for a new link');
  });

  test('answers a second deletion with a 404 that the app can tell from that of a proxy', async () => {
    const { remotePath } = await createShare(uploadUrl);
    await deleteShare(linkUrl, remotePath);

    const response = await deleteShare(linkUrl, remotePath);
    expect(response.status).toBe(404);
    expect(await response.json()).toEqual({ message: 'no share has this remotePath' });
  });

  test("does not let a recipient delete with the link's token", async () => {
    const { token, url } = await createShare(uploadUrl);
    expect((await deleteShare(linkUrl, token)).status).toBe(404);
    expect((await downloadFile(url)).toString()).toBe(PDF_CONTENT);
  });

  test('refuses a file one byte over the limit with 413', async () => {
    const content = Buffer.alloc(MAX_FILE_SIZE_BYTES + 1);
    expect((await uploadFile(uploadUrl, { content })).status).toBe(413);
  });

  test.each([
    ['no file', [MIME_TYPE_PART]],
    ['an empty file', [MIME_TYPE_PART, ['file', new File([], 'a.pdf')]]],
    ['a file under another name', [MIME_TYPE_PART, ['upload', FILE_PART[1]]]],
    ['two files', [MIME_TYPE_PART, FILE_PART, FILE_PART]],
    ['no mimeType', [FILE_PART]],
    ['a header in mimeType', [['mimeType', 'text/plain\r\nSet-Cookie: a=b'], FILE_PART]],
  ])('refuses an upload with %s with 400', async (_defect, parts) => {
    expect((await postParts(uploadUrl, parts)).status).toBe(400);
  });

  test.each([
    ['application/json', '{}'],
    ['application/pdf', PDF_CONTENT],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=b', ''],
    ['multipart/form-data; boundary=b', 'not multipart'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nunterminated',
    ],
  ])('refuses the %s body %j with 400', async (contentType, body) => {
    const headers = { 'content-type': contentType };
    const response = await fetch(`${uploadUrl}/shares`, { method: 'POST', headers, body });
    expect(response.status).toBe(400);
  });
});
