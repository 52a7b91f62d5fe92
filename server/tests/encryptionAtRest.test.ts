import { randomBytes } from 'node:crypto';
import { copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { deriveEncryptionKey } from '../shares/secrets';
import { createShare, downloadFile, PDF_CONTENT } from './support/shareRequests';
import { startTestServer } from './support/startTestServer';
import { createTemporaryDirectory, listFilePaths, runCleanups } from './support/testResources';

afterEach(runCleanups);

async function storeFile(options) {
  const server = await startTestServer();
  const share = await createShare(server.url, options);
  return { ...share, objectPath: listFilePaths(server.dataDirectory)[0] };
}

function flipBit(bytes, index) {
  return bytes.with(index, bytes.at(index) ^ 1);
}

test('stores no readable content, type or file name', async () => {
  const { objectPath } = await storeFile({ fileName: 'will.pdf' });
  const storedBytes = readFileSync(objectPath);
  expect(
    [PDF_CONTENT, 'application/pdf', 'will.pdf'].filter((text) => storedBytes.includes(text)),
  ).toEqual([]);
});

test('stores neither secret nor the key, as text or as bytes', async () => {
  const { objectPath, remotePath, token } = await storeFile();
  const storedBytes = Buffer.concat([Buffer.from(basename(objectPath)), readFileSync(objectPath)]);
  const secrets = [remotePath, token, deriveEncryptionKey(token).toString('hex')];
  expect(
    secrets.filter(
      (secret) => storedBytes.includes(secret) || storedBytes.includes(secret, 0, 'hex'),
    ),
  ).toEqual([]);
});

test("does not serve a file to someone who knows only its object's name", async () => {
  const { objectPath, url, token } = await storeFile();
  const response = await fetch(url.replace(token, basename(objectPath, '.share')));
  expect(response.status).toBe(404);
});

test("restricts the data directory and its files to the server's user", async () => {
  const directory = join(createTemporaryDirectory(), 'data');
  await createShare((await startTestServer({ SHARE_DATA_DIRECTORY: directory })).url);
  expect(statSync(directory).mode & 0o777).toBe(0o700);
  expect(statSync(listFilePaths(directory)[0]).mode & 0o777).toBe(0o600);
});

describe.each([100, 2_000_000])('an object of %i bytes', (sizeBytes) => {
  test.each([
    ['a changed first byte', (bytes) => flipBit(bytes, 0)],
    ['a changed last content byte', (bytes) => flipBit(bytes, sizeBytes - 1)],
    ['a changed content tag', (bytes) => flipBit(bytes, sizeBytes)],
    ['changed metadata', (bytes) => flipBit(bytes, -100)],
    ['its start removed', (bytes) => bytes.subarray(50)],
    ['its end removed', (bytes) => bytes.subarray(0, -1)],
    ['every byte removed', (bytes) => bytes.subarray(0, 0)],
  ])('never completes a download with %s', async (_change, modifyBytes) => {
    const { objectPath, url } = await storeFile({ content: randomBytes(sizeBytes) });
    writeFileSync(objectPath, modifyBytes(readFileSync(objectPath)));
    await expect(downloadFile(url)).rejects.toThrow(/received 500|terminated/);
  });
});

test("never serves another share's object in place of a link's own", async () => {
  const [share, otherShare] = [await storeFile(), await storeFile()];
  copyFileSync(otherShare.objectPath, share.objectPath);
  expect((await fetch(share.url)).status).toBe(500);
});

test('shows an error page, not a download, for a small modified attachment', async () => {
  const { objectPath, url } = await storeFile({ mimeType: 'application/msword' });
  writeFileSync(objectPath, flipBit(readFileSync(objectPath), 0));

  const response = await fetch(url);
  expect(response.headers.get('content-disposition')).toBe('inline');
  expect(await response.text()).toMatch(/This document could not be opened.*<\/html>$/s);
});
