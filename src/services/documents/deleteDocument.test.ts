import { readRows } from '@tests/support/createTestContext';
import { createDocument } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import {
  createShareContext,
  getUrlStatus,
  shareDocument,
  waitForDeleteRequest,
  writePrivateFile,
} from '@tests/support/shareLinkContext';

import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import { deleteDocument } from './deleteDocument';

afterEach(() => jest.restoreAllMocks());

test('deletes the row, the file and the thumbnail', async () => {
  const document = createDocument({ thumbnailPath: 'thumbnails/1.jpg' });
  const context = await createShareContext({ documents: [document] });
  writePrivateFile(context, document.thumbnailPath);

  await deleteDocument(context, document);

  expect(readRows(context, 'documents')).toEqual([]);
  expect(context.platform.files.listPrivatePaths()).toEqual([]);
});

test('revokes the link', async () => {
  const context = await createShareContext();
  const url = await shareDocument(context);

  await Promise.all([waitForDeleteRequest(context), deleteDocument(context, context.document)]);

  expect(await getUrlStatus(url)).toBe(404);
});

test('keeps the link queued when the request fails', async () => {
  const context = await createShareContext();
  await shareDocument(context);
  const [{ remotePath }] = readRows(context, 'shareLinks');
  context.platform.http.sendDelete = () => Promise.reject(new Error('connection reset'));

  await Promise.all([waitForDeleteRequest(context), deleteDocument(context, context.document)]);

  expect(readRows(context, 'revokeQueue')).toMatchObject([{ remotePath }]);
});

test('keeps the file when the transaction fails', async () => {
  const context = await createShareContext();
  failWrites(context);

  await expect(deleteDocument(context, context.document)).rejects.toThrow();

  expect(context.platform.files.listPrivatePaths()).toEqual([context.document.localPath]);
});

test('leaves a file that cannot be deleted to the launch clean-up', async () => {
  const context = await createShareContext();
  jest.spyOn(context.platform.files, 'deleteFile').mockRejectedValueOnce(new Error('file is busy'));
  await deleteDocument(context, context.document);

  await deleteUnusedFiles(context);

  expect(context.platform.files.listPrivatePaths()).toEqual([]);
});
