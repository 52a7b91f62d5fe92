import { readRows } from '@tests/support/createTestContext';
import { createDocument, createPlan } from '@tests/support/factories';
import { createShareContext } from '@tests/support/shareLinkContext';
import { createStore } from 'jotai';

import { activatePlan } from '@/storage/plans';

import { openDatabaseAtom, serviceContextAtom } from './database';
import { cancelUploadsAtom, uploadDocumentAtom } from './shareLinks';

async function openStore(context) {
  const store = createStore();
  await store.set(openDatabaseAtom, context.platform);
  return store;
}

test('sends one request when a document is uploaded twice at once', async () => {
  const context = await createShareContext();
  const store = await openStore(context);
  const uploadFile = jest.spyOn(context.platform.http, 'uploadFile');

  await Promise.all([
    store.set(uploadDocumentAtom, context.document),
    store.set(uploadDocumentAtom, context.document),
  ]);

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('records the link when the active plan changes during the upload', async () => {
  const context = await createShareContext({ plans: [createPlan(), createPlan({ id: 'plan-2' })] });
  const store = await openStore(context);

  const pendingResult = store.set(uploadDocumentAtom, context.document);
  store.get(serviceContextAtom).runTransaction((database) => activatePlan(database, 'plan-2'));
  await pendingResult;

  expect(readRows(context, 'shareLinks')).toMatchObject([
    { documentId: context.document.id, status: 'active' },
  ]);
});

test('cancels only the uploads that match', async () => {
  const documents = [createDocument(), createDocument()];
  const store = await openStore(await createShareContext({ documents }));
  const pendingResults = documents.map((document) => store.set(uploadDocumentAtom, document));

  store.set(cancelUploadsAtom, ({ id }) => id === documents[0].id);

  expect(await Promise.all(pendingResults)).toMatchObject([{ reason: 'cancelled' }, { ok: true }]);
});
