import { nativeImage } from '@tests/support/nativeModules/expoModules';
import { resetFileSystem } from '@tests/support/nativeModules/resetFileSystem';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { clearCache } from './clearCache';
import { getCacheUri, getPrivateUri } from './fileUris';

function createFile(...segments) {
  const file = new File(...segments);
  file.create({ intermediates: true });
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

test("deletes the app's temporary files", async () => {
  const file = createFile(getCacheUri('exports/Expenses.csv'));

  await clearCache();

  expect(file.exists).toBe(false);
});

test.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print', 'uploads'])(
  'deletes the copies in %s',
  async (directoryName) => {
    const file = createFile(Paths.cache, directoryName, 'copy');

    await clearCache();

    expect(file.exists).toBe(false);
  },
);

test("empties the document picker's inbox on iOS only", async () => {
  const file = createFile(Paths.document.parentDirectory, 'tmp/org.example-Inbox/Will.pdf');

  await clearCache();

  expect(file.exists).toBe(Platform.OS !== 'ios');
});

test('clears the thumbnails that expo-image cached', async () => {
  await clearCache();

  expect(nativeImage.clearDiskCache).toHaveBeenCalled();
});

test('keeps the fonts that Expo caches', async () => {
  const file = createFile(Paths.cache, 'ExponentAsset-0a1b.ttf');

  await clearCache();

  expect(file.exists).toBe(true);
});

test('keeps private files', async () => {
  const file = createFile(getPrivateUri('documents/will.pdf'));

  await clearCache();

  expect(file.exists).toBe(true);
});

test('deletes the other directories when one deletion fails', async () => {
  createFile(getCacheUri('locked.pdf'));
  const file = createFile(Paths.cache, 'Print', 'copy');
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('delete failed');
  });

  await expect(clearCache()).rejects.toThrow('delete failed');

  expect(file.exists).toBe(false);
});
