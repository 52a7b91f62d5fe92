import { Linking } from 'react-native';

import { linking } from './linking';

beforeEach(() => jest.clearAllMocks());

test.each([true, false])('canOpenUrl returns the native answer %s', async (canOpen) => {
  Linking.canOpenURL.mockResolvedValueOnce(canOpen);

  expect(await linking.canOpenUrl('tel:988')).toBe(canOpen);
});

test('canOpenUrl returns false when the native call rejects', async () => {
  Linking.canOpenURL.mockRejectedValueOnce(new Error('scheme is not declared'));

  expect(await linking.canOpenUrl('tel:988')).toBe(false);
});

test('openUrl opens the URL without consulting canOpenURL', async () => {
  await linking.openUrl('tel:988');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:988');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('openUrl rejects when no app opens the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no handler'));

  await expect(linking.openUrl('tel:988')).rejects.toThrow('no handler');
});

test("openAppSettings opens the app's page in the system settings", async () => {
  await linking.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
