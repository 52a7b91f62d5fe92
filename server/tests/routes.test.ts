import { rmSync } from 'node:fs';

import { sendHttpRequest } from '@dev/fakes/sendHttpRequest';
import FormData from 'form-data';

import { SECURITY_HEADERS } from '../http/headers';
import { NOT_FOUND_PAGE } from '../http/pages';
import { getFileHandlePrototype } from './support/getFileHandlePrototype';
import { createShare, downloadFile, PDF_CONTENT, uploadFile } from './support/shareRequests';
import { startTestServer } from './support/startTestServer';
import { runCleanups } from './support/testResources';
import { waitUntil } from './support/waitUntil';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => jest.restoreAllMocks());
afterEach(runCleanups);

test('answers the health route', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
});

test('builds links from PUBLIC_BASE_URL', async () => {
  const { url } = await startTestServer({ PUBLIC_BASE_URL: 'https://share.example/rosemary/' });
  expect((await createShare(url)).url).toMatch(/^https:\/\/share\.example\/rosemary\/s\/\w+$/);
});

test('does not build links from the Host header', async () => {
  const form = new FormData();
  form.append('mimeType', 'application/pdf');
  form.append('file', Buffer.from(PDF_CONTENT), 'a.pdf');

  const { body } = await sendHttpRequest(`${server.url}/shares`, {
    method: 'POST',
    headers: form.getHeaders({ host: 'other.example' }),
    body: form.getBuffer(),
  });

  expect(new URL(JSON.parse(body).url).origin).toBe(server.url);
});

test.each(['.', ').', '”', '。', '\u200B', '*', '_', '/', '%20', '?utm_source=mail'])(
  'opens a link pasted with %j at its end',
  async (suffix) => {
    const { url } = await createShare(server.url);
    expect((await downloadFile(url + suffix)).toString()).toBe(PDF_CONTENT);
  },
);

test("answers HEAD with the file's length", async () => {
  const { headers } = await fetch((await createShare(server.url)).url, { method: 'HEAD' });
  expect(headers.get('content-length')).toBe(String(PDF_CONTENT.length));
});

test('answers HEAD without reading the whole file', async () => {
  const content = Buffer.alloc(8_000_000);
  const { url } = await createShare(server.url, { content });
  const streamSpy = jest.spyOn(await getFileHandlePrototype(), 'createReadStream');

  await fetch(url, { method: 'HEAD' });

  const stream = streamSpy.mock.results[0].value;
  await waitUntil(() => stream.closed);
  expect(stream.bytesRead).toBeLessThan(content.length);
});

test('answers a Range request with the whole file', async () => {
  const { url } = await createShare(server.url);
  const response = await fetch(url, { headers: { range: 'bytes=0-1' } });
  expect(response.status).toBe(200);
  expect(await response.text()).toBe(PDF_CONTENT);
});

test.each([
  ['the root', '/'],
  ['an escaped path', '/s/..%2Fpackage.json'],
  ['a malformed escape', '/s/%zz'],
  ['an overlong token', `/s/${'a'.repeat(500)}`],
])('answers %s with the 404 page', async (_subject, path) => {
  const response = await fetch(server.url + path);
  expect(response.status).toBe(404);
  expect(await response.text()).toBe(NOT_FOUND_PAGE);
});

test('sends the security headers for a malformed URL', async () => {
  const { headers } = await fetch(`${server.url}/s/%zz`);
  expect(Object.fromEntries(headers)).toMatchObject(SECURITY_HEADERS);
});

test("hides a storage error's details from the client", async () => {
  rmSync(server.dataDirectory, { recursive: true });
  expect(await (await uploadFile(server.url)).json()).toEqual({ message: 'internal server error' });
});
