import { createInMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';
import {
  backUpPlan,
  createFullPlanContext,
  readComparablePlan,
  restoreBytes,
} from '@tests/support/backups';
import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createTask } from '@tests/support/factories';
import { unzipEntries, zipEntries } from '@tests/support/zipArchives';

async function expectFaithfulRestore(source, bytes) {
  const files = createInMemoryFileStore({ rootUri: 'memory://new-phone' });
  const target = await createTestContext({ plans: [] }, { files });
  await restoreBytes(target, bytes);
  expect(readComparablePlan(target)).toEqual(readComparablePlan(source));
}

test.each([
  ['deflated', (entry) => entry],
  ['in a top-level directory', (entry) => ({ ...entry, path: `Dad’s plan/${entry.path}` })],
  ['with backslashes', (entry) => ({ ...entry, path: `Plan/${entry.path}`.replaceAll('/', '\\') })],
  ['with NFD names', (entry) => ({ ...entry, path: entry.path.normalize('NFD') })],
  ['with names that are not UTF-8', (entry) => ({ ...entry, pathEncoding: 'latin1' })],
  [
    'with macOS metadata',
    (entry) => [
      entry,
      { path: `__MACOSX/${entry.path.replace(/[^/]+$/, '._$&')}`, bytes: Buffer.from('metadata') },
    ],
  ],
  [
    'with directory entries',
    (entry) => [
      { path: `./${entry.path.replace(/[^/]+$/, '')}`, bytes: Buffer.alloc(0) },
      { ...entry, path: `./${entry.path}` },
    ],
  ],
])('restores a backup that was zipped again %s', async (_name, mapEntry) => {
  const source = await createFullPlanContext({ text: 'José Núñez' });
  const entries = await unzipEntries((await backUpPlan(source)).bytes);

  await expectFaithfulRestore(source, zipEntries(entries.reverse().flatMap(mapEntry)));
});

describe('an attachment that is itself a ZIP archive', () => {
  const docxBytes = zipEntries([
    { path: 'word/document.xml', bytes: Buffer.from('<w:document/>') },
  ]);

  test('is restored byte for byte', async () => {
    const source = await createFullPlanContext({ documentContent: docxBytes });
    await expectFaithfulRestore(source, (await backUpPlan(source)).bytes);
  });

  test('is not mistaken for the end of a truncated backup', async () => {
    const source = await createFullPlanContext({ documentContent: docxBytes });
    const { bytes } = await backUpPlan(source);

    await expect(restoreBytes(source, bytes.slice(0, -30))).rejects.toThrow('incomplete');
  });
});

test('an older backup kept as a document is not restored in place of a truncated backup', async () => {
  const olderBackup = await backUpPlan(await createFullPlanContext());
  const source = await createFullPlanContext({ documentContent: olderBackup.bytes });
  const { bytes } = await backUpPlan(source);

  await expect(restoreBytes(source, bytes.slice(0, -30))).rejects.toThrow('incomplete');
});

test('restores a backup whose thumbnails were deleted', async () => {
  const entries = await unzipEntries((await backUpPlan(await createFullPlanContext())).bytes);
  const remainingEntries = entries.filter(({ path }) => !path.startsWith('thumbnails/'));
  const target = await createTestContext({ plans: [] });

  await restoreBytes(target, zipEntries(remainingEntries));

  expect(readRows(target, 'documents')).toMatchObject([{ thumbnailPath: null }]);
});

test('restoring twice adds two plans, each with its own name and files', async () => {
  const context = await createFullPlanContext({ text: 'Dad' });
  const { bytes } = await backUpPlan(context);

  await restoreBytes(context, bytes);
  await restoreBytes(context, bytes);

  expect(readRows(context, 'plans').map(({ name }) => name)).toEqual([
    'Dad',
    'Dad (restored)',
    'Dad (restored 2)',
  ]);
  expect(context.platform.files.listPrivatePaths()).toHaveLength(9);
});

test('dates the last backup of the restored plan from the file', async () => {
  const context = await createFullPlanContext();
  const { bytes, createdAt } = await backUpPlan(context);
  context.platform.clock.now = new Date('2030-01-01');

  await restoreBytes(context, bytes);

  expect(readRows(context, 'plans')[1].lastBackupAt).toBe(createdAt);
});

test('restores more rows than one SQL statement can hold', async () => {
  const source = await createTestContext({
    tasks: Array.from({ length: 2400 }, () => createTask()),
  });
  await expectFaithfulRestore(source, (await backUpPlan(source)).bytes);
});

test('both directions write a large file in small chunks', async () => {
  const context = await createFullPlanContext({ documentContent: Buffer.alloc(1024 ** 2) });
  const { files } = context.platform;
  const { openForWriting } = files;
  const appendSpies = [];
  files.openForWriting = (uri) => {
    const handle = openForWriting(uri);
    appendSpies.push(jest.spyOn(handle, 'appendBytes'));
    return handle;
  };

  await restoreBytes(context, (await backUpPlan(context)).bytes);

  const chunkSizes = appendSpies.flatMap((spy) => spy.mock.calls.map(([chunk]) => chunk.length));
  expect(Math.max(...chunkSizes)).toBe(16 * 1024);
});
