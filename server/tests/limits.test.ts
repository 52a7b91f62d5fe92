import { readdirSync } from 'node:fs';

import { sendHttpRequest } from '@dev/fakes/sendHttpRequest';
import FormData from 'form-data';

import { createShare, deleteShare, startPartialUpload, uploadFile } from './support/shareRequests';
import { startTestServer } from './support/startTestServer';
import { getDirectorySizeBytes, runCleanups } from './support/testResources';
import { waitUntil } from './support/waitUntil';

afterEach(runCleanups);

describe('rate limit', () => {
  const ONE_UPLOAD_LIMIT = { SHARE_UPLOADS_PER_HOUR: '1' };
  const TRUSTED_PROXY = { TRUSTED_PROXIES: '127.0.0.1', PUBLIC_BASE_URL: 'https://share.example' };

  async function uploadForwardedFile(server, clientAddress) {
    return (await uploadFile(server.url, { headers: { 'x-forwarded-for': clientAddress } })).status;
  }

  test('by default, accepts 100 uploads and refuses the next with 429', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 100; index++) await createShare(server.url);

    const response = await uploadFile(server.url);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('still opens and revokes a link at the limit', async () => {
    const server = await startTestServer(ONE_UPLOAD_LIMIT);
    const { url, remotePath } = await createShare(server.url);
    expect((await fetch(url)).status).toBe(200);
    expect((await deleteShare(server.url, remotePath)).status).toBe(204);
  });

  test('ignores X-Forwarded-For by default', async () => {
    const server = await startTestServer(ONE_UPLOAD_LIMIT);
    await uploadForwardedFile(server, '192.0.2.1');
    expect(await uploadForwardedFile(server, '192.0.2.2')).toBe(429);
  });

  test('counts each client of a trusted proxy separately', async () => {
    const server = await startTestServer({ ...ONE_UPLOAD_LIMIT, ...TRUSTED_PROXY });
    expect(await uploadForwardedFile(server, '192.0.2.1')).toBe(201);
    expect(await uploadForwardedFile(server, '192.0.2.2')).toBe(201);
    expect(await uploadForwardedFile(server, '192.0.2.1')).toBe(429);
  });

  test('counts the addresses of one IPv6 /64 together', async () => {
    const server = await startTestServer({ ...ONE_UPLOAD_LIMIT, ...TRUSTED_PROXY });
    await uploadForwardedFile(server, '2001:db8::1');
    expect(await uploadForwardedFile(server, '2001:db8::2')).toBe(429);
  });
});

describe('a quota of 1 MB', () => {
  const QUOTA = { SHARE_QUOTA_MB: '1' };
  const content = Buffer.alloc(600_000);
  let server;

  beforeEach(async () => {
    server = await startTestServer(QUOTA);
  });

  test('refuses a file that does not fit with 507, and keeps none of it', async () => {
    await createShare(server.url, { content });
    expect((await uploadFile(server.url, { content })).status).toBe(507);
    expect(readdirSync(server.dataDirectory)).toHaveLength(1);
  });

  test('reads the rest of a refused body, so that a phone can finish sending', async () => {
    const form = new FormData();
    form.append('file', Buffer.alloc(24_000_000), 'a.pdf');
    const onBodySent = jest.fn();

    const options = {
      method: 'POST',
      headers: form.getHeaders(),
      body: form.getBuffer(),
      onBodySent,
    };
    expect((await sendHttpRequest(`${server.url}/shares`, options)).status).toBe(507);
    await waitUntil(() => onBodySent.mock.calls.length > 0);
  });

  test("frees a revoked file's space", async () => {
    const { remotePath } = await createShare(server.url, { content });
    await deleteShare(server.url, remotePath);
    expect((await uploadFile(server.url, { content })).status).toBe(201);
  });

  test("frees a failed upload's space", async () => {
    await uploadFile(server.url, { content, mimeType: 'invalid' });
    expect((await uploadFile(server.url, { content })).status).toBe(201);
  });

  test('counts an upload in progress', async () => {
    const upload = startPartialUpload(server.url, content.length);
    await waitUntil(() => getDirectorySizeBytes(server.dataDirectory) > 500_000);
    expect((await uploadFile(server.url, { content })).status).toBe(507);
    expect(await upload.finish()).toBe(201);
  });

  test('counts files stored before a restart', async () => {
    await createShare(server.url, { content });
    await server.close();
    const { url } = await startTestServer({ ...QUOTA, SHARE_DATA_DIRECTORY: server.dataDirectory });
    expect((await uploadFile(url, { content })).status).toBe(507);
  });
});
