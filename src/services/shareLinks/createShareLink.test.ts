import { readRows } from '@tests/support/createTestContext';
import { PLAN_ID } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import {
  createShareContext,
  deferUploadReply,
  getUrlStatus,
  shareDocument,
  waitForDeleteRequest,
} from '@tests/support/shareLinkContext';

import { documents } from '@/storage/schema';

import { deletePlan } from '../plans/deletePlan';
import { eraseAllData } from '../plans/eraseAllData';
import { createShareLink } from './createShareLink';
import { processRevokeQueue } from './processRevokeQueue';

test('records an active link that opens', async () => {
  const context = await createShareContext();

  const url = await shareDocument(context);

  expect(readRows(context, 'shareLinks')).toMatchObject([{ status: 'active', url }]);
  expect(await getUrlStatus(url)).toBe(200);
});

test('reuses the failed row on a retry', async () => {
  const context = await createShareContext();
  context.server.switches.refusalStatus = 500;
  await shareDocument(context);
  const [failedLink] = readRows(context, 'shareLinks');
  context.server.switches.refusalStatus = null;

  await shareDocument(context);

  expect(readRows(context, 'shareLinks')).toMatchObject([{ id: failedLink.id, status: 'active' }]);
});

test('revokes the link that a new one replaces', async () => {
  const context = await createShareContext();
  const oldUrl = await shareDocument(context);

  const [, newUrl] = await Promise.all([waitForDeleteRequest(context), shareDocument(context)]);

  expect(await getUrlStatus(oldUrl)).toBe(404);
  expect(readRows(context, 'shareLinks')).toMatchObject([{ status: 'active', url: newUrl }]);
});

test('records nothing when the file is missing', async () => {
  const context = await createShareContext();

  const result = await createShareLink(context, { ...context.document, localPath: 'missing.pdf' });

  expect(result).toEqual({ ok: false, reason: 'missing_file' });
  expect(readRows(context, 'shareLinks')).toEqual([]);
});

test.each([
  ['its document is deleted', (context) => context.database.delete(documents).run(), 'cancelled'],
  ['its plan is deleted', (context) => deletePlan(context, PLAN_ID), 'cancelled'],
  ['all data is erased', eraseAllData, 'cancelled'],
  ['the database stops accepting writes', failWrites, 'write_failed'],
])('revokes a link that finishes after %s', async (_event, interruptUpload, expectedReason) => {
  const context = await createShareContext();
  const upload = deferUploadReply(context);
  const pendingResult = createShareLink(context, context.document);
  const url = await upload.storedUrl;

  await interruptUpload(context);
  upload.releaseReply();

  expect(await pendingResult).toEqual({ ok: false, reason: expectedReason });
  expect(await getUrlStatus(url)).toBe(404);
  expect(readRows(context, 'shareLinks')).toEqual([]);
});

test('revokes a link that finishes after Cancel', async () => {
  const context = await createShareContext();
  const upload = deferUploadReply(context);
  const controller = new AbortController();
  const pendingResult = createShareLink(context, context.document, { signal: controller.signal });
  const url = await upload.storedUrl;

  controller.abort();
  upload.releaseReply();
  await waitForDeleteRequest(context);

  expect(await pendingResult).toEqual({ ok: false, reason: 'cancelled' });
  expect(await getUrlStatus(url)).toBe(404);
});

test('keeps a link queued when it finishes offline after its document is deleted', async () => {
  const context = await createShareContext();
  const upload = deferUploadReply(context);
  const pendingResult = createShareLink(context, context.document);
  const url = await upload.storedUrl;
  context.database.delete(documents).run();
  context.platform.network.setOffline(true);
  upload.releaseReply();
  await pendingResult;

  context.platform.network.setOffline(false);
  await processRevokeQueue(context);

  expect(await getUrlStatus(url)).toBe(404);
});

test('reports a failed status that cannot be written', async () => {
  const context = await createShareContext();
  context.server.switches.refusalStatus = 500;
  failWrites(context);

  const result = await createShareLink(context, context.document);

  expect(result).toEqual({ ok: false, reason: 'write_failed' });
});
