import { screen } from '@testing-library/react-native';
import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createPlan } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import { renderApp, restartApp, waitUntil } from '@tests/support/launchApp';
import { launchAtSettingsPage, submitErase } from '@tests/support/shareLinkActions';
import { createShareContext, getUrlStatus, shareDocument } from '@tests/support/shareLinkContext';

async function launchOfflineWithLink() {
  const context = await createShareContext();
  const url = await shareDocument(context);
  context.platform.network.setOffline(true);
  await launchAtSettingsPage(context, 'Erase all data');
  return { context, url };
}

test('erases nothing until the word is typed', async () => {
  const { context } = await launchOfflineWithLink();

  await submitErase('yes');

  expect(screen.getByText('Type the word ERASE to confirm.')).toBeOnTheScreen();
  expect(readRows(context, 'plans')).toHaveLength(1);
});

test('says that a backup holds only one of several plans', async () => {
  const context = await createTestContext({ plans: [createPlan(), createPlan({ id: 'plan-2' })] });

  await launchAtSettingsPage(context, 'Erase all data');

  expect(screen.getByText('You have 2 plans')).toBeOnTheScreen();
});

test('returns to first run, which counts the links that may still work', async () => {
  await launchOfflineWithLink();

  await submitErase(' erase ');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(screen.getByText('1 share link may still work')).toBeOnTheScreen();
});

test('a link erased offline returns 404 after a restart online', async () => {
  const { context, url } = await launchOfflineWithLink();
  await submitErase();
  screen.unmount();
  context.platform.network.setOffline(false);
  expect(await getUrlStatus(url)).toBe(200);

  await renderApp(context.platform);

  await waitUntil(() => expect(screen.queryByText('1 share link may still work')).toBeNull());
  expect(await getUrlStatus(url)).toBe(404);
});

test('reports a failed transaction and keeps the plan', async () => {
  const { context } = await launchOfflineWithLink();
  const restoreWrites = failWrites(context);

  await submitErase();
  restoreWrites();

  expect(context.platform.dialogs.getOpenDialog().title).toBe('Erasing did not finish');
  expect(readRows(context, 'plans')).toHaveLength(1);
});

test('deletes at the next launch a file that the erase could not delete', async () => {
  const { context } = await launchOfflineWithLink();
  const { files } = context.platform;
  jest.spyOn(files, 'deleteFile').mockRejectedValueOnce(new Error('injected'));
  await submitErase();
  expect(files.listPrivatePaths()).toHaveLength(1);

  await restartApp(context);

  expect(files.listPrivatePaths()).toEqual([]);
});
