import { readdirSync, writeFileSync } from 'node:fs';
import fsPromises from 'node:fs/promises';
import { extname, join } from 'node:path';

import { getFileHandlePrototype } from './support/getFileHandlePrototype';
import {
  createShare,
  downloadFile,
  PDF_CONTENT,
  startPartialUpload,
  uploadFile,
} from './support/shareRequests';
import { MS_PER_DAY, startTestServer } from './support/startTestServer';
import {
  createTemporaryDirectory,
  getDirectorySizeBytes,
  runCleanups,
} from './support/testResources';
import { waitUntil } from './support/waitUntil';

afterEach(() => jest.restoreAllMocks());
afterEach(runCleanups);

function createSystemError(code) {
  return Object.assign(new Error(code), { code });
}

test('syncs the temporary file, renames it and syncs the directory before it replies', async () => {
  const server = await startTestServer();
  const syncCalls = [];
  jest.spyOn(await getFileHandlePrototype(), 'sync').mockImplementation(async function () {
    const target = (await this.stat()).isDirectory() ? 'directory' : 'file';
    syncCalls.push({ target, extension: extname(readdirSync(server.dataDirectory)[0]) });
  });

  await createShare(server.url);

  expect(syncCalls).toEqual([
    { target: 'file', extension: '.tmp' },
    { target: 'directory', extension: '.share' },
  ]);
});

test('replies 500 and keeps nothing when fsync fails', async () => {
  const server = await startTestServer();
  jest.spyOn(await getFileHandlePrototype(), 'sync').mockRejectedValue(createSystemError('EIO'));

  expect((await uploadFile(server.url)).status).toBe(500);
  expect(readdirSync(server.dataDirectory)).toEqual([]);
});

test('keeps nothing when the directory cannot be synced after the rename', async () => {
  const server = await startTestServer();
  jest
    .spyOn(await getFileHandlePrototype(), 'sync')
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(createSystemError('EIO'));

  expect((await uploadFile(server.url)).status).toBe(500);
  expect(readdirSync(server.dataDirectory)).toEqual([]);
});

test('replies 507 and keeps nothing when the disk is full', async () => {
  const server = await startTestServer();
  const prototype = await getFileHandlePrototype();
  jest.spyOn(prototype, 'write').mockRejectedValue(createSystemError('ENOSPC'));
  jest.spyOn(prototype, 'writev').mockRejectedValue(createSystemError('ENOSPC'));

  expect((await uploadFile(server.url, { content: Buffer.alloc(8_000_000) })).status).toBe(507);
  expect(readdirSync(server.dataDirectory)).toEqual([]);
});

test('keeps nothing of an aborted upload', async () => {
  const server = await startTestServer();
  const upload = startPartialUpload(server.url);
  await waitUntil(() => getDirectorySizeBytes(server.dataDirectory) > 0);

  upload.abort();

  await waitUntil(() => !readdirSync(server.dataDirectory).some((name) => name.endsWith('.tmp')));
  expect(readdirSync(server.dataDirectory)).toEqual([]);
});

test('keeps nothing of an upload that is aborted before its body is read', async () => {
  const server = await startTestServer();
  const upload = startPartialUpload(server.url, 100);
  const { open } = fsPromises;
  let isAborted = false;
  jest.spyOn(fsPromises, 'open').mockImplementationOnce(async (...args) => {
    const file = await open(...args);
    upload.abort();
    // The server sees the abort before it answers this later request.
    await fetch(`${server.url}/health`);
    isAborted = true;
    return file;
  });

  await waitUntil(() => isAborted && readdirSync(server.dataDirectory).length === 0);
});

test('keeps nothing of an upload that outlasts the shutdown timeout', async () => {
  const server = await startTestServer();
  startPartialUpload(server.url);
  await waitUntil(() => getDirectorySizeBytes(server.dataDirectory) > 0);

  await server.close(10);

  await waitUntil(() => readdirSync(server.dataDirectory).length === 0);
});

test('serves a link after a restart', async () => {
  const server = await startTestServer();
  const { token } = await createShare(server.url);
  await server.close();

  const { url } = await startTestServer({ SHARE_DATA_DIRECTORY: server.dataDirectory });
  expect((await downloadFile(`${url}/s/${token}`)).toString()).toBe(PDF_CONTENT);
});

test('never removes a file that it did not create', async () => {
  const directory = createTemporaryDirectory();
  const names = ['notes.share', 'notes.tmp'];
  for (const name of names) writeFileSync(join(directory, name), 'notes');

  await startTestServer({ SHARE_DATA_DIRECTORY: directory }, { offsetMs: 365 * MS_PER_DAY });

  expect(readdirSync(directory)).toEqual(names);
});
