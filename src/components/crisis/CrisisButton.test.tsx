import { screen } from '@testing-library/react-native';
import { launchApp } from '@tests/support/launchApp';
import { pressControl } from '@tests/support/userActions';

test('Text 988 opens the messaging app', async () => {
  const { platform } = await launchApp();

  await pressControl('988 crisis line');
  await pressControl('Text 988');

  expect(platform.linking.openedUrls).toEqual(['sms:988']);
});

test('shows the number to dial on a device without telephony', async () => {
  const { platform } = await launchApp();
  platform.linking.unsupportedSchemes = ['tel'];

  await pressControl('988 crisis line');

  expect(screen.getByText('Dial 988 from any phone')).toBeVisible();
});

test('still dials when canOpenUrl is false on a working phone', async () => {
  const { platform } = await launchApp();
  platform.linking.canOpenUrl = async () => false;

  await pressControl('988 crisis line');
  await pressControl('Call 988');

  expect(platform.linking.openedUrls).toEqual(['tel:988']);
});

test('shows the number to dial when openUrl rejects', async () => {
  const { platform } = await launchApp();
  platform.linking.openUrl = jest.fn().mockRejectedValue(new Error('cancelled'));

  await pressControl('988 crisis line');
  await pressControl('Call 988');

  expect(screen.getByText('Dial 988 from any phone')).toBeVisible();
});

test('dials again while an earlier openUrl never settles', async () => {
  const { platform } = await launchApp();
  platform.linking.openUrl = jest.fn(() => new Promise(() => undefined));
  await pressControl('988 crisis line');

  await pressControl('Call 988');
  await pressControl('Call 988');

  expect(platform.linking.openUrl).toHaveBeenCalledTimes(2);
});
