import { nativeSharing } from '@tests/support/nativeModules/expoModules';
import { nativeBlobUtil } from '@tests/support/nativeModules/reactNativeModules';
import { Platform, Share } from 'react-native';

import { createSharing } from './createSharing';
import { fileStore } from './fileStore';

const MIME_TYPE = 'text/plain';
const fileUri = fileStore.getCacheUri('Plot #12?.txt');
const openNativeViewer = Platform.select({
  ios: nativeBlobUtil.presentPreview,
  android: nativeBlobUtil.actionViewIntent,
});

/** Returns the path that the native viewer opens. iOS escapes its argument, apart from `?`. */
function getViewedPath() {
  const [argument] = openNativeViewer.mock.lastCall;
  return Platform.OS === 'ios' ? argument.replace('file://', '').split('?')[0] : argument;
}

let sharing;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await fileStore.writeText(fileUri, 'content');
  sharing = createSharing();
});

test('shareText sends the text as the message, which both platforms read', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('https://share.example.org/abc');

  expect(share).toHaveBeenCalledWith({ message: 'https://share.example.org/abc' });
});

test('shareFile passes the escaped URI and the type', async () => {
  await sharing.shareFile(fileUri, MIME_TYPE);

  expect(nativeSharing.shareAsync).toHaveBeenCalledWith(
    'file:///mock/cache/rosemary/Plot%20%2312%3F.txt',
    { mimeType: MIME_TYPE },
  );
});

test('shareFile rejects on a native error', async () => {
  nativeSharing.shareAsync.mockRejectedValueOnce(new Error('share failed'));

  await expect(sharing.shareFile(fileUri, MIME_TYPE)).rejects.toThrow('share failed');
});

test('a double tap opens one sheet', async () => {
  await sharing.shareFile(fileUri, MIME_TYPE);
  jest.advanceTimersByTime(200);
  await sharing.shareFile(fileUri, MIME_TYPE);

  expect(nativeSharing.shareAsync).toHaveBeenCalledTimes(1);
});

test('a call that never settles does not block a later one', async () => {
  nativeSharing.shareAsync.mockReturnValueOnce(new Promise(() => {}));
  sharing.shareFile(fileUri, MIME_TYPE);
  jest.advanceTimersByTime(1000);

  await sharing.shareFile(fileUri, MIME_TYPE);

  expect(nativeSharing.shareAsync).toHaveBeenCalledTimes(2);
});

test.each(['Last wishes.txt', 'Plot #12.txt', '100% %20.txt', 'Which one?.txt', 'José 遺言.txt'])(
  'viewFile opens the content of %j',
  async (fileName) => {
    const uri = fileStore.getCacheUri(fileName);
    await fileStore.writeText(uri, 'viewed');

    await sharing.viewFile(uri, MIME_TYPE);

    const viewedUri = fileStore.getCacheUri(getViewedPath().replace('/mock/cache/rosemary/', ''));
    expect(atob(await fileStore.readBase64(viewedUri))).toBe('viewed');
  },
);

test('viewFile opens the share sheet when the device has no viewer', async () => {
  openNativeViewer.mockRejectedValueOnce(new Error('no viewer'));

  await sharing.viewFile(fileUri, MIME_TYPE);

  expect(nativeSharing.shareAsync).toHaveBeenCalledWith(fileUri, { mimeType: MIME_TYPE });
});
