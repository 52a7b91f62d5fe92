import nativeClipboard from 'expo-clipboard/build/ExpoClipboard';

import { clipboard } from './clipboard';

test('copies the text', async () => {
  await clipboard.copyText('555 0100');

  expect(nativeClipboard.setStringAsync).toHaveBeenCalledWith('555 0100', {});
});

test('rejects on a native error', async () => {
  nativeClipboard.setStringAsync.mockRejectedValueOnce(new Error('clipboard unavailable'));

  await expect(clipboard.copyText('555 0100')).rejects.toThrow('clipboard unavailable');
});
