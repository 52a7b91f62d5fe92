import { createTestContext } from '@tests/support/createTestContext';
import { createPdfFile, createPhotoFile } from '@tests/support/factories';
import { pickFile } from '@tests/support/pickFile';

import { MAX_FILE_SIZE_BYTES } from '@/lib/documents/limits';

import { prepareFile, preparePhoto } from './prepareFile';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function pickAndPrepare(file) {
  return prepareFile(context, await pickFile(context, file), 4096);
}

/** Returns a PNG whose chunks have `chunkTypes`, each with four data bytes and a checksum. */
function createPng(chunkTypes) {
  const chunks = chunkTypes.map((chunkType) => `\0\0\0\x04${chunkType}data\0\0\0\0`);
  return Uint8Array.from(Buffer.from(['\x89PNG\r\n\x1A\n', ...chunks].join(''), 'latin1'));
}

test('re-encodes a photo with the requested long edge', async () => {
  await preparePhoto(context, await pickFile(context, createPhotoFile()), 2000);

  expect(context.platform.images.requestedOptions).toMatchObject([{ maxLongEdge: 2000 }]);
});

test('leaves only the re-encoded photo in the cache', async () => {
  await preparePhoto(context, await pickFile(context, createPhotoFile()), 2000);

  expect(context.platform.files.listCachePaths()).toEqual(['images/1.jpg']);
});

test('re-encodes a photo from Files that reports another type', async () => {
  const file = await pickAndPrepare(createPhotoFile({ name: 'scan.bin', mimeType: null }));

  expect(file).toMatchObject({
    uri: expect.stringContaining('images/1.jpg'),
    mimeType: 'image/jpeg',
  });
});

test('removes only the metadata from a PNG', async () => {
  const bytes = createPng(['IHDR', 'eXIf', 'tRNS', 'IDAT', 'iTXt', 'tEXt', 'IEND']);

  const { uri } = await pickAndPrepare(createPhotoFile({ bytes }));

  expect(context.platform.files.readBytes(uri)).toEqual(
    createPng(['IHDR', 'tRNS', 'IDAT', 'IEND']),
  );
});

test('accepts a file of exactly 25 MB', async () => {
  const file = await pickAndPrepare(createPdfFile({ bytes: new Uint8Array(MAX_FILE_SIZE_BYTES) }));

  expect(file.sizeBytes).toBe(MAX_FILE_SIZE_BYTES);
});

describe.each([
  ['empty', new Uint8Array(), '“Scan” is empty.'],
  [
    'oversized',
    new Uint8Array(MAX_FILE_SIZE_BYTES + 1),
    '“Scan” is 25.1 MB, and the limit is 25 MB.',
  ],
  ['a truncated PNG', createPng(['IHDR', 'IDAT']), '“Scan” could not be read as a picture.'],
])('a file that is %s', (_description, bytes, expectedMessage) => {
  const file = { name: 'Scan', mimeType: null, bytes };

  test('is refused with its name and the cause', async () => {
    await expect(pickAndPrepare(file)).rejects.toThrow(expectedMessage);
  });

  test('leaves nothing in the cache', async () => {
    await expect(pickAndPrepare(file)).rejects.toThrow();

    expect(context.platform.files.listCachePaths()).toEqual([]);
  });
});

test('refuses a file that the picker did not copy', async () => {
  const file = { uri: context.platform.files.getCacheUri('missing'), name: 'Scan', mimeType: null };

  await expect(prepareFile(context, file, 4096)).rejects.toThrow('“Scan” could not be read.');
});
