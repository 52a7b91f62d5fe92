import { createFullPlanRows } from '@tests/support/createFullPlanRows';
import { createTestContext, insertRows, readRows } from '@tests/support/createTestContext';
import {
  createShareContext,
  getUrlStatus,
  shareDocument,
  waitForDeleteRequest,
  writePrivateFile,
} from '@tests/support/shareLinkContext';

import { UserFacingError } from '@/lib/UserFacingError';
import { activatePlan } from '@/storage/plans';
import { TABLE_NAMES } from '@/storage/tables';

import { eraseAllData } from './eraseAllData';

const USER_TEXT = 'Margaret Okafor';

async function createFilledContext() {
  const context = await createTestContext(createFullPlanRows('first', USER_TEXT));
  const { files } = context.platform;
  insertRows(context, createFullPlanRows('second', USER_TEXT));
  activatePlan(context.database, 'second');
  for (const path of ['documents/first.pdf', 'thumbnails/first.jpg', 'receipts/second.jpg']) {
    writePrivateFile(context, path);
  }
  await files.writeText(files.getCacheUri('shared/Statement.csv'), USER_TEXT);
  return context;
}

/** `export` returns the file as SQLite wrote it, free pages included. */
function readDatabaseFile(context) {
  return Buffer.from(context.platform.sqlite.export());
}

test('leaves rows only in the revoke queue', async () => {
  const context = await createFilledContext();

  await eraseAllData(context);

  const hasRows = (tableName) => context.database.all(`SELECT * FROM ${tableName}`).length > 0;
  expect(TABLE_NAMES.filter(hasRows)).toEqual(['revoke_queue']);
  expect(readRows(context, 'revokeQueue')).toHaveLength(2);
});

test.each([USER_TEXT, 'https://share.example'])(
  'removes "%s" from the bytes of the database file',
  async (text) => {
    const untouchedContext = await createFilledContext();
    const erasedContext = await createFilledContext();

    await eraseAllData(erasedContext);

    expect(readDatabaseFile(untouchedContext).includes(text)).toBe(true);
    expect(readDatabaseFile(erasedContext).includes(text)).toBe(false);
  },
);

test('removes the text from the database file even when VACUUM fails', async () => {
  const context = await createFilledContext();
  const runStatement = jest.spyOn(context.database, 'run').mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  await eraseAllData(context);

  expect(runStatement).toHaveBeenCalledTimes(1);
  expect(readDatabaseFile(context).includes(USER_TEXT)).toBe(false);
});

test('runs in the journal mode that deletes the journal at each commit', async () => {
  const context = await createFilledContext();

  await eraseAllData(context);

  expect(context.database.values('PRAGMA journal_mode')).toEqual([['delete']]);
});

test('leaves no private or cached file', async () => {
  const context = await createFilledContext();

  await eraseAllData(context);

  expect(context.platform.files.listPrivatePaths()).toEqual([]);
  expect(context.platform.files.listCachePaths()).toEqual([]);
});

test.each(['deleteFile', 'clearCache'])(
  'reports a failure of %s and still revokes',
  async (methodName) => {
    const context = await createShareContext();
    const url = await shareDocument(context);
    const deleteRequest = waitForDeleteRequest(context);
    jest.spyOn(context.platform.files, methodName).mockRejectedValue(new Error('injected'));

    await expect(eraseAllData(context)).rejects.toThrow(UserFacingError);

    await deleteRequest;
    expect(await getUrlStatus(url)).toBe(404);
  },
);
