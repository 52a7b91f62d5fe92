import {
  backUpPlan,
  createFullPlanContext,
  DEVICE_TABLE_NAMES,
  DOCUMENT_PATH,
  readDeviceState,
  readPlanJson,
  restoreBytes,
} from '@tests/support/backups';
import { createFullPlanRows } from '@tests/support/createFullPlanRows';
import { createTestContext, insertRows, readRows } from '@tests/support/createTestContext';
import { unzipEntries } from '@tests/support/zipArchives';
import { getTableColumns, getTableName } from 'drizzle-orm';

import { MAX_FILE_SIZE_BYTES } from '@/lib/documents/limits';
import * as schema from '@/storage/schema';
import { TABLES } from '@/storage/tables';

const planTables = Object.entries(schema).filter(
  ([, table]) => TABLES.includes(table) && !DEVICE_TABLE_NAMES.includes(getTableName(table)),
);

async function readPlanHtml(archiveBytes) {
  const [, htmlEntry] = await unzipEntries(archiveBytes);
  return Buffer.from(htmlEntry.bytes).toString();
}

test.each(planTables)('plan.json holds every column of %s', async (tableKey, table) => {
  const { bytes } = await backUpPlan(await createFullPlanContext());
  const { records } = await readPlanJson(bytes);

  // A restore sets the plan's id and `lastBackupAt` itself.
  const columns =
    tableKey === 'plans'
      ? [...Object.keys(records.plan), 'id', 'lastBackupAt']
      : [...Object.keys(records[tableKey][0]), 'planId'];
  expect(columns.sort()).toEqual(Object.keys(getTableColumns(table)).sort());
});

test('names each file after its record', async () => {
  const { bytes } = await backUpPlan(await createFullPlanContext({ text: 'José: 1/2' }));

  expect((await unzipEntries(bytes)).map(({ path }) => path)).toEqual([
    'plan.json',
    'Read this plan.html',
    'documents/001 José- 1-2.pdf',
    'thumbnails/001 José- 1-2.jpg',
    'receipts/001 2027-01-07 José- 1-2.jpg',
    'checksums.json',
  ]);
});

test('holds the printable plan', async () => {
  const { bytes } = await backUpPlan(await createFullPlanContext({ text: 'Plan for José' }));

  expect(await readPlanHtml(bytes)).toMatch(/<!doctype html>.*Plan for José/is);
});

test('the printable plan links to each document and receipt', async () => {
  const { bytes } = await backUpPlan(await createFullPlanContext({ text: 'Plot #4 & "5"' }));

  expect((await readPlanHtml(bytes)).match(/href=".*?"/g)).toEqual([
    'href="documents/001 Plot 4 &amp; 5.pdf"',
    'href="receipts/001 2027-01-07 Plot 4 &amp; 5.jpg"',
  ]);
});

test('deletes the previous backup of the plan from the cache', async () => {
  const context = await createFullPlanContext();
  await backUpPlan(context);
  context.platform.clock.now = new Date('2030-06-01');

  await backUpPlan(context);

  expect(context.platform.files.listCachePaths()).toEqual([expect.stringContaining('2030')]);
});

test('holds no share link', async () => {
  const context = await createFullPlanContext();
  const [link] = readRows(context, 'shareLinks');

  const archiveText = Buffer.from((await backUpPlan(context)).bytes).toString();

  expect(archiveText).not.toContain(link.url);
  expect(archiveText).not.toContain(link.remotePath);
});

test('holds nothing of another plan', async () => {
  const context = await createFullPlanContext();
  insertRows(context, createFullPlanRows('plan-2', 'Grandmother'));

  expect(Buffer.from((await backUpPlan(context)).bytes).toString()).not.toContain('Grandmother');
});

describe('when a stored file is missing on the phone', () => {
  let backup;

  beforeAll(async () => {
    const context = await createFullPlanContext({ text: 'Will' });
    const { files } = context.platform;
    await files.deleteFile(files.getPrivateUri(DOCUMENT_PATH));
    backup = await backUpPlan(context);
  });

  test('reports its title', () => {
    expect(backup.missingFileTitles).toEqual(['Will']);
  });

  test('the printable plan says so', async () => {
    expect(await readPlanHtml(backup.bytes)).toMatch(/001 Will\.pdf<div[^>]*>Not included/);
  });

  test('the backup restores its record and the other files', async () => {
    const target = await createTestContext({ plans: [] });
    await restoreBytes(target, backup.bytes);

    expect(readRows(target, 'documents')).toMatchObject([{ title: 'Will' }]);
    expect(target.platform.files.listPrivatePaths()).toHaveLength(2);
  });
});

const rejectWithDiskError = () => Promise.reject(new Error('disk error'));

test.each([
  ['too little free space', { freeSpaceBytes: 1024 }, 'more free space'],
  [
    'a file that a restore would refuse',
    { getSizeBytes: () => MAX_FILE_SIZE_BYTES + 1 },
    'too large',
  ],
  ['a file shorter than its size', { getSizeBytes: () => 1000 }, 'sizeBytes 1000'],
  [
    'a failed read',
    { openForReading: () => ({ readBytes: rejectWithDiskError, close() {} }) },
    'disk error',
  ],
  [
    'a failed write',
    { openForWriting: () => ({ appendBytes: rejectWithDiskError, close() {} }) },
    'disk error',
  ],
])('%s rejects and leaves no file', async (_name, fileStoreOverrides, expectedMessage) => {
  const context = await createFullPlanContext();
  const stateBefore = readDeviceState(context);
  Object.assign(context.platform.files, fileStoreOverrides);

  await expect(backUpPlan(context)).rejects.toThrow(expectedMessage);
  expect(readDeviceState(context)).toEqual(stateBefore);
});
