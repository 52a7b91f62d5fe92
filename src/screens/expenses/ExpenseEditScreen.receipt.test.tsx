import { act, screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { fillNewExpense, launchExpenses, pickReceipt } from '@tests/support/expenseActions';
import { createExpense, createPdfFile, createPhotoFile } from '@tests/support/factories';
import { flushUpdates, restartApp } from '@tests/support/launchApp';
import { fillField, pressControl, pressDialogButton } from '@tests/support/userActions';

async function openNewExpense() {
  const context = await launchExpenses();
  await fillNewExpense('300', 'Flowers');
  return context;
}

function readReceiptBytes(context) {
  const { files } = context.platform;
  const [{ receiptPath }] = readRows(context, 'expenses');
  return files.readBytes(files.getPrivateUri(receiptPath));
}

test('a saved PDF receipt opens in the viewer', async () => {
  const context = await openNewExpense();
  const pdf = createPdfFile();
  await pickReceipt(context, 'Files', [pdf]);
  await pressControl('Save');

  await pressControl(/Has a receipt$/);
  await pressControl('View receipt');

  const { uri } = screen.UNSAFE_getByType('PdfViewer').props;
  expect(context.platform.files.readBytes(uri)).toEqual(pdf.bytes);
});

test('discarding the form deletes every picked file', async () => {
  const context = await openNewExpense();
  await pickReceipt(context, 'Camera', [createPhotoFile()]);
  await pickReceipt(context, 'Photo library', [createPhotoFile()]);

  await pressControl('Close');
  await pressDialogButton(context, 'Discard');

  expect(context.platform.files.listCachePaths()).toEqual([]);
  expect(context.platform.files.listPrivatePaths()).toEqual([]);
});

test('a denied camera is explained', async () => {
  const context = await openNewExpense();

  await pickReceipt(context, 'Camera', 'denied');

  expect(context.platform.dialogs.getOpenDialog().title).toBe('Camera access is off');
});

test('a refused file leaves the earlier receipt attached', async () => {
  const context = await openNewExpense();
  const photo = createPhotoFile();
  await pickReceipt(context, 'Camera', [photo]);

  await pickReceipt(context, 'Files', [createPdfFile({ bytes: new Uint8Array() })]);
  await pressDialogButton(context, 'OK');
  await pressControl('Save');

  expect(readReceiptBytes(context)).toEqual(photo.bytes);
});

test('Save waits for a photo that is still being resized', async () => {
  const context = await openNewExpense();
  const { images } = context.platform;
  const { encodeJpeg } = images;
  let finishEncoding;
  images.encodeJpeg = (...args) =>
    new Promise((resolve) => {
      finishEncoding = () => resolve(encodeJpeg(...args));
    });
  const photo = createPhotoFile();
  await pickReceipt(context, 'Camera', [photo]);

  await pressControl('Save');
  await act(async () => finishEncoding());

  expect(readReceiptBytes(context)).toEqual(photo.bytes);
});

describe('when Android destroys the activity while the camera is open', () => {
  async function restartDuringCamera(context, pendingPhotos) {
    const { pickers } = context.platform;
    jest.spyOn(pickers, 'takePhoto').mockReturnValueOnce(new Promise(() => undefined));
    await pressControl(/^Receipt photo or PDF/);
    await pressControl('Camera');
    pickers.setPendingPhotos(pendingPhotos);
    await restartApp(context);
    await flushUpdates();
  }

  test('a new expense returns with its values and the photo', async () => {
    const context = await openNewExpense();
    const photo = createPhotoFile();
    await pressControl('Deposit or split payment');
    await fillField('Payment 1', '100');

    await restartDuringCamera(context, [photo]);
    expect(screen.getByLabelText('Payment 1')).toHaveDisplayValue('100');
    await pressControl('Save');

    expect(readRows(context, 'expenses')).toMatchObject([
      { amountMinorUnits: 30_000, category: 'flowers' },
    ]);
    expect(readReceiptBytes(context)).toEqual(photo.bytes);
  });

  test('an edited expense is updated and not added again', async () => {
    const expense = createExpense();
    const context = await launchExpenses({ expenses: [expense] });
    await pressControl(/^Flowers, \$300\.00/);
    await fillField('Amount', '450');

    await restartDuringCamera(context, [createPhotoFile()]);
    await pressControl('Save');

    expect(readRows(context, 'expenses')).toMatchObject([
      { id: expense.id, amountMinorUnits: 45_000, receiptPath: expect.any(String) },
    ]);
  });

  test('the form still counts as unsaved, even without a photo', async () => {
    const context = await openNewExpense();

    await restartDuringCamera(context, []);
    await pressControl('Close');

    expect(context.platform.dialogs.getOpenDialog().title).toBe('Discard your changes?');
  });
});
