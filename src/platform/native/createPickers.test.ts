import { nativeDocumentPicker, nativeImagePicker } from '@tests/support/nativeModules/expoModules';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createPickers } from './createPickers';

const PHOTO_URI = 'file:///mock/cache/ImagePicker/1.heic';
const PHOTO_RESULT = {
  canceled: false,
  assets: [{ uri: PHOTO_URI, fileName: 'IMG_1.HEIC', mimeType: 'image/heic' }],
};
const PICKED_PHOTO = { uri: PHOTO_URI, name: 'IMG_1.HEIC', mimeType: 'image/heic' };
const DOCUMENT_ASSET = { uri: 'file:///mock/cache/DocumentPicker/1', name: 'Policy 2019/44' };
const CANCELED_RESULT = { canceled: true, assets: null };

let pickers;

beforeEach(() => {
  jest.clearAllMocks();
  nativeImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  nativeImagePicker.launchCameraAsync.mockResolvedValue(PHOTO_RESULT);
  nativeImagePicker.launchImageLibraryAsync.mockResolvedValue(PHOTO_RESULT);
  nativeDocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [DOCUMENT_ASSET],
  });
  pickers = createPickers();
});

describe.each([
  ['takePhoto', nativeImagePicker.launchCameraAsync],
  ['pickPhotos', nativeImagePicker.launchImageLibraryAsync],
  ['pickFiles', nativeDocumentPicker.getDocumentAsync],
])('%s', (method, launchNativePicker) => {
  const launchPicker = () => pickers[method]({ allowsMultiple: false });

  test('reports a cancellation', async () => {
    launchNativePicker.mockResolvedValueOnce(CANCELED_RESULT);

    expect(await launchPicker()).toEqual({ status: 'cancelled' });
  });

  test('resolves the second call of a double tap as cancelled', async () => {
    const results = await Promise.all([launchPicker(), launchPicker()]);

    expect(results.map((result) => result.status)).toEqual(['picked', 'cancelled']);
  });

  test('opens again after a native error', async () => {
    launchNativePicker.mockRejectedValueOnce(new Error('launch failed'));
    await expect(launchPicker()).rejects.toThrow('launch failed');

    expect(await launchPicker()).toMatchObject({ status: 'picked' });
  });
});

test('takePhoto returns the photo', async () => {
  expect(await pickers.takePhoto()).toEqual({ status: 'picked', files: [PICKED_PHOTO] });
});

test('takePhoto reports a denied camera permission', async () => {
  nativeImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await pickers.takePhoto()).toEqual({ status: 'denied' });
});

test('takePhoto reports a permission denied during the launch', async () => {
  nativeImagePicker.launchCameraAsync.mockRejectedValueOnce(
    Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await pickers.takePhoto()).toEqual({ status: 'denied' });
});

test('pickPhotos returns null for a missing name and type', async () => {
  nativeImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: PHOTO_URI }],
  });

  const { files } = await pickers.pickPhotos({ allowsMultiple: false });

  expect(files).toEqual([{ uri: PHOTO_URI, name: null, mimeType: null }]);
});

test('pickPhotos offers several images and no video', async () => {
  await pickers.pickPhotos({ allowsMultiple: true });

  expect(nativeImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
  });
});

test('pickFiles returns null for a missing type', async () => {
  const { files } = await pickers.pickFiles({ allowsMultiple: false });

  expect(files).toEqual([{ ...DOCUMENT_ASSET, mimeType: null }]);
});

test.each([
  [undefined, ['*/*']],
  [['application/pdf'], ['application/pdf']],
])('pickFiles with mimeTypes %j offers %j', async (mimeTypes, expectedTypes) => {
  await pickers.pickFiles({ allowsMultiple: true, mimeTypes });

  expect(nativeDocumentPicker.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: expectedTypes, multiple: true }),
  );
});

if (Platform.OS === 'ios') {
  test("pickFiles deletes the system's own copy", async () => {
    const inboxFile = new File(Paths.document.parentDirectory, 'tmp/org.example-Inbox/Will.pdf');
    inboxFile.create({ intermediates: true });

    await pickers.pickFiles({ allowsMultiple: false });

    expect(inboxFile.exists).toBe(false);
  });
}

test.each([
  ['a photo', PHOTO_RESULT, [PICKED_PHOTO]],
  ['null', null, []],
  ['a cancellation', CANCELED_RESULT, []],
  ['an error result', { code: 'ERR_FAILED', message: 'read failed' }, []],
])('getPendingPhotos converts %s', async (_description, nativeResult, expectedFiles) => {
  nativeImagePicker.getPendingResultAsync.mockResolvedValueOnce(nativeResult);

  expect(await pickers.getPendingPhotos()).toEqual(expectedFiles);
});

test('getPendingPhotos unblocks the pickers after a launch that never settles', async () => {
  nativeImagePicker.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  pickers.pickPhotos({ allowsMultiple: false });

  await pickers.getPendingPhotos();

  expect(await pickers.takePhoto()).toMatchObject({ status: 'picked' });
});
