import { sendHttpRequest } from '@dev/fakes/sendHttpRequest';
import { startStandInShareServer } from '@dev/shareServer/startStandInShareServer';

import { createShareLink } from '@/services/shareLinks/createShareLink';

import { createTestContext } from './createTestContext';
import { createDocument, createPdfFile } from './factories';

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.close())));

export function writePrivateFile({ platform: { files } }, relativePath) {
  files.writeBytes(files.getPrivateUri(relativePath), createPdfFile().bytes);
}

/**
 * Like `createTestContext`, with a stand-in share `server` that stops after the test. Each of
 * `rows.documents` (by default one) has a file, and `document` is the first.
 */
export async function createShareContext(rows = {}) {
  const server = await startStandInShareServer();
  runningServers.push(server);
  const documents = rows.documents ?? [createDocument()];
  const context = await createTestContext({ ...rows, documents }, { shareApiUrl: server.url });
  // The server computes `expiresAt` from the real clock.
  context.platform.clock.now = new Date();
  for (const { localPath } of documents) writePrivateFile(context, localPath);
  return { ...context, server, document: documents[0] };
}

/** Creates a link on the stand-in server and returns its URL. */
export async function shareDocument(context, document = context.document) {
  return (await createShareLink(context, document)).url;
}

export async function getUrlStatus(url) {
  return (await sendHttpRequest(url)).status;
}

/** Lets the server store the next upload, and withholds the reply until `releaseReply` is called. */
export function deferUploadReply({ platform: { http } }) {
  const { uploadFile } = http;
  const deferredUpload = {};
  const release = new Promise((resolve) => (deferredUpload.releaseReply = resolve));
  deferredUpload.storedUrl = new Promise((resolve) => {
    jest.spyOn(http, 'uploadFile').mockImplementationOnce(async (request) => {
      const response = await uploadFile(request);
      resolve(JSON.parse(response.body).url);
      await release;
      return response;
    });
  });
  return deferredUpload;
}

/** Resolves once the next DELETE request has ended and the app has handled its result. */
export function waitForDeleteRequest({ platform: { http } }) {
  const { sendDelete } = http;
  return new Promise((resolve) => {
    jest
      .spyOn(http, 'sendDelete')
      .mockImplementationOnce((...args) =>
        sendDelete(...args).finally(() => setImmediate(resolve)),
      );
  });
}
