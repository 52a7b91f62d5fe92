import { screen } from '@testing-library/react-native';
import { createPhotoFile, createPlan } from '@tests/support/factories';
import { launchApp, restartApp } from '@tests/support/launchApp';
import { openSetting } from '@tests/support/planActions';
import { writePrivateFile } from '@tests/support/shareLinkContext';
import { fillField, openTab, pressControl } from '@tests/support/userActions';

/** Launches the app with a camera that never returns, as when Android destroys the activity. */
async function launchWithPendingCamera() {
  const context = await launchApp();
  context.platform.pickers.takePhoto = () => new Promise(() => undefined);
  return context;
}

async function openReceiptCamera() {
  const context = await launchWithPendingCamera();
  await openTab('Expenses');
  await pressControl('Add expense');
  await fillField('Amount', '86.40');
  await pressControl(/^Receipt/);
  await pressControl('Camera');
  return context;
}

test('deletes unused private files and the cache', async () => {
  const context = await launchApp();
  const { files } = context.platform;
  writePrivateFile(context, 'documents/unused.pdf');
  await files.writeText(files.getCacheUri('shared/Will.pdf'), 'copy');

  await restartApp(context);

  expect([...files.listPrivatePaths(), ...files.listCachePaths()]).toEqual([]);
});

test('does not clear the cache again when the plan changes', async () => {
  const otherPlan = createPlan({
    id: 'plan-2',
    name: 'My plan',
    createdAt: '2027-01-06T12:00:00.000Z',
  });
  const { files } = (await launchApp({ plans: [createPlan(), otherPlan] })).platform;
  await files.writeText(files.getCacheUri('shared/Will.pdf'), 'copy');
  await openSetting('Plans');

  await pressControl('My plan', 'radio');

  expect(screen.getByRole('heading', { name: 'My plan' })).toBeVisible();
  expect(files.listCachePaths()).toEqual(['shared/Will.pdf']);
});

test('shows no error when the clean-up fails', async () => {
  const context = await launchApp();
  jest.spyOn(context.platform.files, 'clearCache').mockRejectedValue(new Error('file is busy'));

  await restartApp(context);

  expect(context.platform.dialogs.getOpenDialog()).toBeNull();
});

test('adds a pending photo to Documents', async () => {
  const context = await launchWithPendingCamera();
  await openTab('Documents');
  await pressControl('Add document');
  await pressControl('Camera');
  context.platform.pickers.setPendingPhotos([createPhotoFile()]);

  await restartApp(context);

  expect(await screen.findByText('Photo, Jan 7, 2027')).toBeVisible();
});

test('restores an expense draft whose photo was lost', async () => {
  const context = await openReceiptCamera();

  await restartApp(context);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('86.40');
});

test('attaches a pending photo to the expense draft', async () => {
  const context = await openReceiptCamera();
  context.platform.pickers.setPendingPhotos([createPhotoFile()]);

  await restartApp(context);

  expect(await screen.findByRole('button', { name: 'View receipt' })).toBeVisible();
});

test('restores a draft only once', async () => {
  const context = await openReceiptCamera();
  await restartApp(context);

  await restartApp(context);

  expect(screen.queryByLabelText('Amount')).toBeNull();
});
