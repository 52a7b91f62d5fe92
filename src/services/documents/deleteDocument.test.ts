import { readRows } from '@tests/support/createTestContext';
import { createDocument } from '@tests/support/factories';
import {
  createShareContext,
  getUrlStatus,
  shareDocument,
  waitForDeleteRequest,
  writePrivateFile,
} from '@tests/support/shareLinkContext';

import { shareNamedCopy } from '../files/shareNamedCopy';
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

test('deletes the copies that were sent under each of its titles', async () => {
  const context = await createShareContext();
  const { files } = context.platform;
  const file = {
    uri: files.getPrivateUri(context.document.localPath),
    mimeType: 'application/pdf',
  };
  await shareNamedCopy(context, { ...file, title: 'Scan' });
  await shareNamedCopy(context, { ...file, title: 'Death certificate' });

  await deleteDocument(context, context.document);

  expect(files.listCachePaths()).toEqual([]);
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
