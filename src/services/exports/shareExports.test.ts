import { createTestContext } from '@tests/support/createTestContext';
import { createExpense, createPhotoFile, PLAN_ID } from '@tests/support/factories';
import { readSharedText } from '@tests/support/sharedExports';

import { MAX_PHOTO_COUNT } from './loadStatementReceipts';
import { shareStatementCsv, shareStatementPdf } from './shareExports';

const PHOTO_PATH = 'receipts/photo.jpg';
const PHOTO_BYTES = createPhotoFile().bytes;

/** Creates one expense for each of `receiptPaths`, oldest first. Only `PHOTO_PATH` has a file. */
async function createContext(receiptPaths) {
  const expenses = receiptPaths.map((receiptPath, index) =>
    createExpense({ receiptPath, createdAt: new Date(index).toISOString() }),
  );
  const context = await createTestContext({ expenses });
  const { files } = context.platform;
  files.writeBytes(files.getPrivateUri(PHOTO_PATH), PHOTO_BYTES);
  return context;
}

function shareWithReceipts(context, options = {}) {
  return shareStatementPdf(context, PLAN_ID, { includesReceipts: true, ...options });
}

function listTemporaryFiles({ platform: { files } }) {
  return ['images', 'print', 'exports'].flatMap((directory) =>
    files.listFileNames(files.getCacheUri(directory)),
  );
}

test('embeds a photo under the number of its expense', async () => {
  const context = await createContext([null, PHOTO_PATH]);

  await shareWithReceipts(context);

  const photoBase64 = Buffer.from(PHOTO_BYTES).toString('base64');
  expect(readSharedText(context)).toContain(
    `alt="Receipt 2" src="data:image/jpeg;base64,${photoBase64}"`,
  );
});

test.each([
  ['receipts/invoice.pdf', /Receipt 1.*is a PDF file/s],
  ['receipts/missing.jpg', /Receipt 1.*is missing or could not be read/s],
])('names the receipt %s, which it cannot show', async (receiptPath, expectedPattern) => {
  const context = await createContext([receiptPath]);

  await shareWithReceipts(context);

  expect(readSharedText(context)).toMatch(expectedPattern);
});

test('names each photo beyond MAX_PHOTO_COUNT', async () => {
  const context = await createContext(Array(MAX_PHOTO_COUNT + 2).fill(PHOTO_PATH));

  await shareWithReceipts(context);

  expect(readSharedText(context).match(/<img/g)).toHaveLength(MAX_PHOTO_COUNT);
  expect(readSharedText(context).match(/did not fit/g)).toHaveLength(2);
});

test('scales one photo at a time', async () => {
  const context = await createContext([PHOTO_PATH, PHOTO_PATH, PHOTO_PATH]);
  const scaledCounts = [];

  await shareWithReceipts(context, {
    onProgress: () => scaledCounts.push(context.platform.images.requestedOptions.length),
  });

  expect(scaledCounts).toEqual([1, 2, 3]);
});

test('stops without sharing when the signal aborts', async () => {
  const context = await createContext([PHOTO_PATH, PHOTO_PATH]);
  const controller = new AbortController();

  await shareWithReceipts(context, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(context.platform.images.requestedOptions).toHaveLength(1);
  expect(context.platform.sharing.sharedFiles).toEqual([]);
});

test.each([
  ['files', 'readBase64'],
  ['printing', 'renderPdf'],
  ['files', 'copyFile'],
  ['sharing', 'shareFile'],
])('rejects and leaves no temporary file when %s.%s fails', async (adapterName, methodName) => {
  const context = await createContext([PHOTO_PATH]);
  jest.spyOn(context.platform[adapterName], methodName).mockRejectedValue(new Error('ENOSPC'));

  await expect(shareWithReceipts(context)).rejects.toThrow('ENOSPC');

  expect(listTemporaryFiles(context)).toEqual([]);
});

test('shares the CSV under a readable name', async () => {
  const context = await createContext([null]);

  await shareStatementCsv(context, PLAN_ID);

  expect(context.platform.sharing.sharedFiles).toMatchObject([
    { fileName: 'Funeral expenses 2027-01-07 - Plan for Dad.csv', mimeType: 'text/csv' },
  ]);
});
