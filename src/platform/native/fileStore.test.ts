import '@tests/support/nativeModules/expoModules';

import { resetFileSystem } from '@tests/support/nativeModules/resetFileSystem';
import { File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

const sourceUri = fileStore.getPrivateUri('documents/source.txt');
const missingUri = fileStore.getPrivateUri('documents/missing.txt');

beforeEach(async () => {
  resetFileSystem();
  await fileStore.writeText(sourceUri, 'abcdef');
});

describe.each([
  'Death certificate.pdf',
  'Plot #12.pdf',
  '100% paid %20.pdf',
  'Which one?.pdf',
  'José 遺言.pdf',
  'Will [signed] a|b^c.pdf',
])('the cache file name %j', (fileName) => {
  test('survives a copy', async () => {
    await fileStore.copyFile(sourceUri, fileStore.getCacheUri(`exports/${fileName}`));

    expect(fileStore.listFileNames(fileStore.getCacheUri('exports'))).toEqual([fileName]);
  });

  test('reaches the native module with only characters that java.net.URI accepts', () => {
    expect(new File(fileStore.getCacheUri(fileName)).uri).toMatch(/^file:[\w/.%]+$/);
  });
});

test('copyFile replaces an existing file', async () => {
  const destinationUri = fileStore.getCacheUri('copy.txt');
  await fileStore.writeText(destinationUri, 'older and longer');

  await fileStore.copyFile(sourceUri, destinationUri);

  expect(atob(await fileStore.readBase64(destinationUri))).toBe('abcdef');
});

test('copyFile rejects when the source is missing', async () => {
  await expect(fileStore.copyFile(missingUri, fileStore.getCacheUri('copy.txt'))).rejects.toThrow();
});

test('getSizeBytes tells an empty file from a missing one', async () => {
  await fileStore.writeText(sourceUri, '');

  expect([sourceUri, missingUri].map(fileStore.getSizeBytes)).toEqual([0, null]);
});

test('deleteFile removes the file', async () => {
  await fileStore.deleteFile(sourceUri);

  expect(fileStore.getSizeBytes(sourceUri)).toBeNull();
});

test('deleteFile ignores a missing file', async () => {
  await expect(fileStore.deleteFile(missingUri)).resolves.toBeUndefined();
});

test('listFileNames omits directories', async () => {
  await fileStore.writeText(fileStore.getPrivateUri('documents/nested/other.txt'), 'a');

  expect(fileStore.listFileNames(fileStore.getPrivateUri('documents'))).toEqual(['source.txt']);
});

test('listFileNames returns no names for a missing directory', () => {
  expect(fileStore.listFileNames(fileStore.getPrivateUri('receipts'))).toEqual([]);
});

test('getFreeSpaceBytes is unlimited when the system reports null', () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(null);

  expect(fileStore.getFreeSpaceBytes()).toBe(Infinity);
});

test.each([
  [1, 2, 'bc'],
  [4, 10, 'ef'],
  [6, 1, ''],
])('readBytes at offset %i with length %i returns %j', async (offset, length, expectedText) => {
  const bytes = await fileStore.openForReading(sourceUri).readBytes(offset, length);

  expect(String.fromCharCode(...bytes)).toBe(expectedText);
});

test('openForWriting replaces the file with the appended chunks', async () => {
  const handle = fileStore.openForWriting(sourceUri);
  await handle.appendBytes(Uint8Array.of(1, 2));
  await handle.appendBytes(Uint8Array.of(3));
  handle.close();

  expect([...new File(sourceUri).bytesSync()]).toEqual([1, 2, 3]);
});
