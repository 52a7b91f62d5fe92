import { sendHttpRequest } from '@dev/fakes/sendHttpRequest';
import FormData from 'form-data';

import { startStandInShareServer } from './startStandInShareServer';
import { DEFAULT_SWITCHES } from './switches';

let server;

beforeEach(async () => {
  server = await startStandInShareServer();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

function uploadFile({ headers, signal } = {}) {
  const form = new FormData();
  form.append('mimeType', 'application/pdf');
  form.append('file', Buffer.from('%PDF-1.4'), 'a.pdf');
  return sendHttpRequest(`${server.url}/shares`, {
    method: 'POST',
    headers: form.getHeaders(headers),
    body: form.getBuffer(),
    signal,
  });
}

function patchSwitches(changes) {
  // The content type that `curl -d` sends.
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return sendHttpRequest(`${server.url}/switches`, {
    method: 'PATCH',
    headers,
    body: JSON.stringify(changes),
  });
}

test('builds a link from the address that the request came to', async () => {
  const { body } = await uploadFile({ headers: { host: 'laptop.example:8787' } });
  expect(new URL(JSON.parse(body).url).origin).toBe('http://laptop.example:8787');
});

test('expires a link', async () => {
  const { url, expiresAt } = JSON.parse((await uploadFile()).body);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(expiresAt));
  expect((await sendHttpRequest(url)).status).toBe(404);
});

test("allows the preview's origin to send DELETE", async () => {
  const { headers } = await sendHttpRequest(`${server.url}/shares/a`, { method: 'OPTIONS' });
  expect(headers['access-control-allow-origin']).toBe('*');
  expect(headers['access-control-allow-methods']).toContain('DELETE');
});

test('answers an upload with refusalStatus', async () => {
  server.switches.refusalStatus = 507;
  expect((await uploadFile()).status).toBe(507);
});

test('keeps serving a link whose deletion it refused', async () => {
  const { url, remotePath } = JSON.parse((await uploadFile()).body);
  server.switches.refusalStatus = 503;
  await sendHttpRequest(`${server.url}/shares/${remotePath}`, { method: 'DELETE' });
  expect((await sendHttpRequest(url)).status).toBe(200);
});

test('closes the connection while isOffline is set', async () => {
  server.switches.isOffline = true;
  await expect(uploadFile()).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('holds a request during delayMs', async () => {
  server.switches.delayMs = 600_000;
  await expect(uploadFile({ signal: AbortSignal.timeout(200) })).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('handles a request after delayMs', async () => {
  server.switches.delayMs = 20;
  expect((await uploadFile()).status).toBe(201);
});

test('changes a switch over HTTP', async () => {
  await patchSwitches({ refusalStatus: 429 });
  expect(server.switches).toEqual({ ...DEFAULT_SWITCHES, refusalStatus: 429 });
});

test('resets the switches over HTTP, even while offline', async () => {
  server.switches.isOffline = true;
  await sendHttpRequest(`${server.url}/switches`, { method: 'DELETE' });
  expect(server.switches).toEqual(DEFAULT_SWITCHES);
});

test('names a misspelled switch', async () => {
  expect(await patchSwitches({ ofline: true })).toMatchObject({
    status: 400,
    body: expect.stringContaining('ofline'),
  });
});
