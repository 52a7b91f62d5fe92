import { createTestContext, insertRows, readRows } from '@tests/support/createTestContext';
import { createDocument } from '@tests/support/factories';
import { writePrivateFile } from '@tests/support/shareLinkContext';

import { commitWithFiles } from './commitWithFiles';

test('deletes the staged files after an error before the commit', async () => {
  const context = await createTestContext();

  const commit = commitWithFiles(context, async (staging) => {
    writePrivateFile(context, staging.reservePath('documents', 'pdf'));
    throw new Error('transaction failed');
  });

  await expect(commit).rejects.toThrow('transaction failed');
  expect(context.platform.files.listPrivatePaths()).toEqual([]);
});

test('keeps the staged files after an error that follows the commit', async () => {
  const context = await createTestContext();

  const commit = commitWithFiles(context, async (staging) => {
    const localPath = staging.reservePath('documents', 'pdf');
    writePrivateFile(context, localPath);
    insertRows(context, { documents: [createDocument({ localPath })] });
    throw new Error('refresh failed');
  });

  await expect(commit).rejects.toThrow('refresh failed');
  const [{ localPath }] = readRows(context, 'documents');
  expect(context.platform.files.listPrivatePaths()).toEqual([localPath]);
});
