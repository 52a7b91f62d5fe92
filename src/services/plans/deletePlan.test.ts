import { backUpPlan, createFullPlanContext } from '@tests/support/backups';
import { createFullPlanRows } from '@tests/support/createFullPlanRows';
import { createTestContext, insertRows, readRows } from '@tests/support/createTestContext';
import { PLAN_ID } from '@tests/support/factories';
import {
  createShareContext,
  getUrlStatus,
  shareDocument,
  waitForDeleteRequest,
  writePrivateFile,
} from '@tests/support/shareLinkContext';

import { deletePlan } from './deletePlan';

const KEPT_ROWS = createFullPlanRows('kept');

function getFilePaths(planId) {
  return [`documents/${planId}.pdf`, `receipts/${planId}.jpg`, `thumbnails/${planId}.jpg`];
}

async function createContextWithTwoPlans() {
  const context = await createTestContext(createFullPlanRows('deleted'));
  insertRows(context, KEPT_ROWS);
  for (const path of ['deleted', 'kept'].flatMap(getFilePaths)) writePrivateFile(context, path);
  return context;
}

test('deletes the rows of only that plan, through the foreign keys that do not cascade', async () => {
  const context = await createContextWithTwoPlans();

  await deletePlan(context, 'deleted');

  for (const [tableKey, expectedRows] of Object.entries(KEPT_ROWS)) {
    expect(readRows(context, tableKey)).toMatchObject(expectedRows);
  }
});

test('deletes the files of only that plan', async () => {
  const context = await createContextWithTwoPlans();

  await deletePlan(context, 'deleted');

  expect(context.platform.files.listPrivatePaths()).toEqual(getFilePaths('kept'));
});

test('deletes the backup that the plan left in the cache', async () => {
  const context = await createFullPlanContext();
  await backUpPlan(context);

  await deletePlan(context, PLAN_ID);

  expect(context.platform.files.listCachePaths()).toEqual([]);
});

test('queues the links of only that plan', async () => {
  const context = await createContextWithTwoPlans();

  await deletePlan(context, 'deleted');

  expect(readRows(context, 'revokeQueue')).toMatchObject([{ remotePath: 'remote-deleted' }]);
});

test('revokes the links even when a file cannot be deleted', async () => {
  const context = await createShareContext();
  const url = await shareDocument(context);
  jest.spyOn(context.platform.files, 'deleteFile').mockRejectedValue(new Error('injected'));

  await Promise.all([waitForDeleteRequest(context), deletePlan(context, PLAN_ID)]);

  expect(await getUrlStatus(url)).toBe(404);
});
