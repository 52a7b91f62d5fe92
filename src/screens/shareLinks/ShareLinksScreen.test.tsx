import { screen } from '@testing-library/react-native';
import { createTestContext } from '@tests/support/createTestContext';
import { createDocument, createPlan, createShareLink, PLAN_ID } from '@tests/support/factories';
import { launchAtSettingsPage, revokeLink, waitForText } from '@tests/support/shareLinkActions';
import { createShareContext, getUrlStatus, shareDocument } from '@tests/support/shareLinkContext';

async function launchWithLinkExpiringAt(expiresAt) {
  const document = createDocument();
  const shareLinks = [createShareLink(document, { expiresAt: new Date(expiresAt).toISOString() })];
  const context = await createTestContext({ documents: [document], shareLinks });
  await launchAtSettingsPage(context, 'Share links');
}

test('shows the local date on which a link expires', async () => {
  await launchWithLinkExpiringAt('2027-02-04T23:30');

  expect(screen.getByText('Works until Feb 4, 2027')).toBeOnTheScreen();
});

test('omits an expired link', async () => {
  await launchWithLinkExpiringAt('2027-01-06T12:00');

  expect(screen.getByText('No active links')).toBeOnTheScreen();
});

test('Revoke ends the link and removes its row', async () => {
  const context = await createShareContext();
  const url = await shareDocument(context);
  await launchAtSettingsPage(context, 'Share links');

  await revokeLink(context, 'Revoke link, Death certificate');

  await waitForText('No active links');
  expect(await getUrlStatus(url)).toBe(404);
});

test('lists a link revoked offline as waiting', async () => {
  const context = await createShareContext();
  await shareDocument(context);
  context.platform.network.setOffline(true);
  await launchAtSettingsPage(context, 'Share links');

  await revokeLink(context, 'Revoke link, Death certificate');

  expect(screen.getByText('Waiting to revoke')).toBeOnTheScreen();
  expect(screen.getByText('1 share link may still work')).toBeOnTheScreen();
});

test('lists the link of another plan without its title', async () => {
  const context = await createShareContext({
    plans: [createPlan(), createPlan({ id: 'plan-2' })],
    activePlan: [{ planId: PLAN_ID }],
    documents: [createDocument({ planId: 'plan-2', title: 'Will of Mom' })],
  });
  await shareDocument(context);

  await launchAtSettingsPage(context, 'Share links');

  expect(screen.getByText('A document in another plan')).toBeOnTheScreen();
  expect(screen.queryByText('Will of Mom')).toBeNull();
});
