import { createTestContext } from '@tests/support/createTestContext';
import { createDocument, createExpense, createPlan } from '@tests/support/factories';
import { writePrivateFile } from '@tests/support/shareLinkContext';

import { commitWithFiles } from './commitWithFiles';
import { deleteUnusedFiles } from './deleteUnusedFiles';

const PATHS = ['documents/1.jpg', 'receipts/2.jpg', 'thumbnails/3.jpg'];

test('deletes the files that no row uses', async () => {
  const context = await createTestContext();
  for (const path of PATHS) writePrivateFile(context, path);

  await deleteUnusedFiles(context);

  expect(context.platform.files.listPrivatePaths()).toEqual([]);
});

test('keeps the files of a plan that is not active', async () => {
  const [localPath, receiptPath, thumbnailPath] = PATHS;
  const context = await createTestContext({
    plans: [createPlan(), createPlan({ id: 'plan-2' })],
    documents: [createDocument({ planId: 'plan-2', localPath, thumbnailPath })],
    expenses: [createExpense({ planId: 'plan-2', receiptPath })],
  });
  for (const path of PATHS) writePrivateFile(context, path);

  await deleteUnusedFiles(context);

  expect(context.platform.files.listPrivatePaths()).toEqual(PATHS);
});

test('keeps a staged file whose row is not committed yet', async () => {
  const context = await createTestContext();

  const stagedPath = await commitWithFiles(context, async (staging) => {
    const path = staging.reservePath('documents', 'pdf');
    writePrivateFile(context, path);
    await deleteUnusedFiles(context);
    return path;
  });

  expect(context.platform.files.listPrivatePaths()).toEqual([stagedPath]);
});
