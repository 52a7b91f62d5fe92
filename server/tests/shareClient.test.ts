import { createFakeNetworkMonitor } from '@dev/fakes/createFakeNetworkMonitor';
import { createInMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';
import { createNodeHttpTransport } from '@dev/fakes/createNodeHttpTransport';
import { startStandInShareServer } from '@dev/shareServer/startStandInShareServer';

import { MAX_FILE_SIZE_BYTES } from '@/lib/documents/limits';
import { createShareClient } from '@/services/shareLinks/shareClient';

import { downloadFile, PDF_CONTENT } from './support/shareRequests';
import { startTestServer } from './support/startTestServer';
import { registerCleanup, runCleanups } from './support/testResources';

describe.each([
  ['the production server', startTestServer],
  ['the stand-in', startStandInShareServer],
])("the app's share client on %s", (_name, startServer) => {
  const files = createInMemoryFileStore();
  const network = createFakeNetworkMonitor();
  let server;
  let client;

  function uploadContent(content) {
    const fileUri = files.getPrivateUri('document.pdf');
    files.writeBytes(fileUri, Buffer.from(content));
    return client.uploadFile({ fileUri, mimeType: 'application/pdf' });
  }

  beforeEach(async () => {
    server = await startServer();
    registerCleanup(server.close);
    const http = createNodeHttpTransport(files, network);
    client = createShareClient({ baseUrl: server.url, http, network });
  });
  afterEach(runCleanups);

  test('creates a link that serves the file', async () => {
    const { share } = await uploadContent(PDF_CONTENT);
    expect((await downloadFile(share.url)).toString()).toBe(PDF_CONTENT);
  });

  test('revokes a link', async () => {
    const { share } = await uploadContent(PDF_CONTENT);
    expect(await client.deleteShare(share.remotePath)).toEqual({ ok: true });
    expect((await fetch(share.url)).status).toBe(404);
  });

  test('counts a share that is already gone as deleted', async () => {
    expect(await client.deleteShare('unknown')).toEqual({ ok: true });
  });

  test('reports an oversized file', async () => {
    expect(await uploadContent(Buffer.alloc(MAX_FILE_SIZE_BYTES + 1))).toEqual({
      ok: false,
      reason: 'too_large',
    });
  });

  test('reports a stopped server as unreachable', async () => {
    await server.close();
    expect(await uploadContent(PDF_CONTENT)).toEqual({ ok: false, reason: 'unreachable' });
  });
});
