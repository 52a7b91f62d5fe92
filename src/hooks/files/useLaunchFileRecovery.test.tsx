import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createPhotoFile } from '@tests/support/factories';
import { launchApp, restartApp } from '@tests/support/launchApp';
import { writePrivateFile } from '@tests/support/shareLinkContext';
import { fillField, openTab, press } from '@tests/support/userActions';

/** Launches the app with a camera that never returns, as when Android destroys the activity. */
async function launchWithPendingCamera() {
  const context = await launchApp();
  context.platform.pickers.takePhoto = () => new Promise(() => undefined);
  return context;
}

async function openReceiptCamera() {
  const context = await launchWithPendingCamera();
  await openTab('Expenses');
  await press('Add expense');
  await fillField('Amount', '86.40');
  await press(/^Receipt/);
  await press('Camera');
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

test('shows no error when the clean-up fails', async () => {
  const context = await launchApp();
  jest.spyOn(context.platform.files, 'clearCache').mockRejectedValue(new Error('file is busy'));

  await restartApp(context);

  expect(context.platform.dialogs.getOpenDialog()).toBeNull();
});

test('adds a pending photo to Documents', async () => {
  const context = await launchWithPendingCamera();
  await openTab('Documents');
  await press('Add document');
  await press('Camera');
  context.platform.pickers.setPendingPhotos([createPhotoFile()]);

  await restartApp(context);

  expect(await screen.findByText('Photo, Jan 7, 2027')).toBeVisible();
});

test('restores an expense draft whose photo was lost', async () => {
  const context = await openReceiptCamera();

  await restartApp(context);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('86.40');
});

test('keeps the pending photo of an expense draft until it is saved', async () => {
  const context = await openReceiptCamera();
  const { files, pickers } = context.platform;
  const photo = createPhotoFile();
  pickers.setPendingPhotos([photo]);
  await restartApp(context);

  await press('Save');

  const [{ receiptPath }] = readRows(context, 'expenses');
  expect(files.readBytes(files.getPrivateUri(receiptPath))).toEqual(photo.bytes);
});

test('restores a draft only once', async () => {
  const context = await openReceiptCamera();
  await restartApp(context);

  await restartApp(context);

  expect(screen.queryByLabelText('Amount')).toBeNull();
});
