import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';

import { createShare, deleteShare, uploadFile } from './support/shareRequests';
import { startTestServer } from './support/startTestServer';
import { listFilePaths, runCleanups } from './support/testResources';
import { waitUntil } from './support/waitUntil';

let server;
let share;

beforeEach(async () => {
  server = await startTestServer({ SHARE_UPLOADS_PER_HOUR: '2' });
  // The start-up line holds the server's own address.
  server.logLines.length = 0;
  share = await createShare(server.url, {
    fileName: 'last-will.pdf',
    content: Buffer.alloc(8_000_000),
  });
});
afterEach(runCleanups);

test.each([
  ['a download', async () => (await fetch(share.url)).arrayBuffer()],
  ['an abandoned download', async () => (await fetch(share.url)).body.cancel()],
  ['a deletion', () => deleteShare(server.url, share.remotePath)],
  ['an unknown route', () => fetch(`${share.url}/more`)],
  ['a malformed URL', () => fetch(`${share.url}%zz`)],
  ['a rate-limited upload', () => Promise.all([uploadFile(server.url), uploadFile(server.url)])],
  [
    'a modified object',
    () => {
      writeFileSync(listFilePaths(server.dataDirectory)[0], 'modified');
      return fetch(share.url);
    },
  ],
])('logs no secret, file name or IP address for %s', async (_event, sendRequest) => {
  await sendRequest();
  await server.close();

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/shares"');
  expect(
    [share.token, share.remotePath, 'last-will', '127.0.0.1'].filter((text) => log.includes(text)),
  ).toEqual([]);
});

test("logs a storage error's code without its path", async () => {
  rmSync(server.dataDirectory, { recursive: true });
  await uploadFile(server.url);
  expect(server.logLines.join('')).toContain('ENOENT');
  expect(server.logLines.join('')).not.toContain(server.dataDirectory);
});

test('logs no server error for an upload whose connection is reset at once', async () => {
  server.logLines.length = 0;
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');

  socket.write('POST /shares HTTP/1.1\r\nHost: localhost\r\nContent-Length: 100\r\n\r\n');
  socket.resetAndDestroy();

  await waitUntil(() => server.logLines.join('').includes('incoming request'));
  await server.close();
  expect(server.logLines.join('')).not.toContain('request failed');
});
