import { insertRows, readRows } from '@tests/support/createTestContext';
import { failWrites } from '@tests/support/failWrites';
import { createShareContext, getUrlStatus, shareDocument } from '@tests/support/shareLinkContext';

import { processRevokeQueue } from './processRevokeQueue';
import { revokeShareLink } from './revokeShareLink';

async function createContextWithLink() {
  const context = await createShareContext();
  await shareDocument(context);
  return { context, link: readRows(context, 'shareLinks')[0] };
}

function insertQueueEntry(context, remotePath, queuedAt = '2027-01-05T12:00:00.000Z') {
  insertRows(context, { revokeQueue: [{ remotePath, queuedAt }] });
}

test('deletes the remote file and marks the link revoked', async () => {
  const { context, link } = await createContextWithLink();

  await revokeShareLink(context, link.remotePath);

  expect(await getUrlStatus(link.url)).toBe(404);
  expect(readRows(context, 'shareLinks')).toMatchObject([{ status: 'revoked' }]);
  expect(readRows(context, 'revokeQueue')).toEqual([]);
});

test.each([
  ['the device is offline', ({ platform }) => platform.network.setOffline(true)],
  ['the server is unreachable', ({ server }) => (server.switches.isOffline = true)],
  ['the server answers 429', ({ server }) => (server.switches.refusalStatus = 429)],
  ['the server answers 500', ({ server }) => (server.switches.refusalStatus = 500)],
])('keeps the link active and queued when %s', async (_cause, injectFailure) => {
  const { context, link } = await createContextWithLink();
  injectFailure(context);

  await revokeShareLink(context, link.remotePath);

  expect(readRows(context, 'shareLinks')).toMatchObject([{ status: 'active' }]);
  expect(readRows(context, 'revokeQueue')).toMatchObject([{ remotePath: link.remotePath }]);
});

test('deletes the remote file even when the queue cannot be written', async () => {
  const { context, link } = await createContextWithLink();
  failWrites(context);

  await expect(revokeShareLink(context, link.remotePath)).rejects.toThrow();

  expect(await getUrlStatus(link.url)).toBe(404);
});

test('completes an entry on the retry after its completion could not be written', async () => {
  const { context, link } = await createContextWithLink();
  insertQueueEntry(context, link.remotePath);
  const restoreWrites = failWrites(context);
  await processRevokeQueue(context);
  restoreWrites();

  await processRevokeQueue(context);

  expect(readRows(context, 'shareLinks')).toMatchObject([{ status: 'revoked' }]);
});

test('continues with the next entry after one fails', async () => {
  const { context, link } = await createContextWithLink();
  insertQueueEntry(context, link.remotePath);
  insertQueueEntry(context, 'newest', '2027-01-06T12:00:00.000Z');
  jest.spyOn(context.platform.http, 'sendDelete').mockResolvedValueOnce({ status: 500, body: '' });

  await processRevokeQueue(context);

  expect(readRows(context, 'revokeQueue')).toMatchObject([{ remotePath: 'newest' }]);
});
