import { launchApp } from '@tests/support/launchApp';
import { pressControl } from '@tests/support/userActions';

test('check 11: the 988 button and Call open the dialer', async () => {
  const { platform } = await launchApp();

  await pressControl('988 crisis line');
  await pressControl('Call 988');

  expect(platform.linking.openedUrls).toEqual(['tel:988']);
});
