import { act, screen } from '@testing-library/react-native';
import { launchAtDocument, revokeLink, waitForText } from '@tests/support/shareLinkActions';
import { createShareContext, getUrlStatus, shareDocument } from '@tests/support/shareLinkContext';
import { pressControl, pressDialogButton, returnToForeground } from '@tests/support/userActions';

async function launchWithLink() {
  const context = await createShareContext();
  const url = await shareDocument(context);
  await launchAtDocument(context);
  return { context, url };
}

test('Copy link copies the URL', async () => {
  const { context, url } = await launchWithLink();

  await pressControl('Copy link');

  expect(context.platform.clipboard.text).toBe(url);
});

test('Send link hands only the URL to the share sheet', async () => {
  const { context, url } = await launchWithLink();

  await pressControl('Send link');

  expect(context.platform.sharing.sharedTexts).toEqual([url]);
});

test('keeps the link when the confirmation is cancelled', async () => {
  const { context, url } = await launchWithLink();

  await pressControl('Revoke link');
  await pressDialogButton(context, 'Cancel');

  expect(screen.getByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  expect(await getUrlStatus(url)).toBe(200);
});

test('says that a link revoked offline still works', async () => {
  const { context, url } = await launchWithLink();
  context.platform.network.setOffline(true);

  await revokeLink(context);

  expect(screen.getByText('This link still works')).toBeOnTheScreen();
  expect(screen.queryByText('Link revoked')).toBeNull();
  expect(await getUrlStatus(url)).toBe(200);
});

test('finishes a queued revoke on reconnect', async () => {
  const { context, url } = await launchWithLink();
  context.platform.network.setOffline(true);
  await revokeLink(context);

  await act(async () => context.platform.network.setOffline(false));

  await waitForText('The last link was revoked');
  expect(await getUrlStatus(url)).toBe(404);
});

test.each([
  ['foreground', returnToForeground],
  ['"Try again now"', () => pressControl('Try again now')],
])('finishes a refused revoke on %s', async (_trigger, triggerRetry) => {
  const { context, url } = await launchWithLink();
  context.server.switches.refusalStatus = 500;
  await revokeLink(context);
  await waitForText('This link still works');
  context.server.switches.refusalStatus = null;

  await triggerRetry();

  await waitForText('The last link was revoked');
  expect(await getUrlStatus(url)).toBe(404);
});
