import { act, screen } from '@testing-library/react-native';
import {
  backUpPlan,
  createFullPlanContext,
  DOCUMENT_PATH,
  readComparablePlan,
  readDeviceState,
} from '@tests/support/backups';
import { readRows } from '@tests/support/createTestContext';
import { launchApp, renderApp } from '@tests/support/launchApp';
import { getTabs, pressControl } from '@tests/support/userActions';
import { unzipEntries, zipEntries } from '@tests/support/zipArchives';

/** A phone lacks these globals or has a partial version. The presets supply Expo's streams. */
const NODE_ONLY_GLOBALS = [
  'Blob',
  'Response',
  'CompressionStream',
  'DecompressionStream',
  'Worker',
];

let clockSpy;

afterEach(() => clockSpy?.mockRestore());

beforeAll(() => {
  for (const name of NODE_ONLY_GLOBALS) delete globalThis[name];
});

async function openBackupScreen(context) {
  await renderApp(context.platform);
  await pressControl('Settings');
  await pressControl(/^Back up this plan,/);
  return context;
}

async function chooseBackup(context, bytes) {
  context.platform.pickers.queueResult([{ name: 'plan.bin', mimeType: null, bytes }]);
  await pressControl('Choose a backup');
}

function createLargePlanContext() {
  return createFullPlanContext({ documentContent: Buffer.alloc(8 * 1024 ** 2) });
}

/** Makes each chunk seem slow, so that a transfer waits on a fake timer after every one. */
function slowDownTransfers() {
  let nowMs = 0;
  clockSpy = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
}

function advanceTransfer() {
  return act(() => jest.advanceTimersToNextTimerAsync(30));
}

test('a plan that is backed up comes back whole on an empty install', async () => {
  const oldPhone = await openBackupScreen(await createFullPlanContext({ text: 'José' }));
  expect(screen.getByText(/^Anyone with the file can read it/)).toBeOnTheScreen();
  await pressControl('Back up this plan');
  const [sharedFile] = oldPhone.platform.sharing.sharedFiles;
  expect(sharedFile.fileName).toBe('Rosemary backup 2027-01-07 José.zip');
  screen.unmount();

  const newPhone = await launchApp({ plans: [] });
  await pressControl('Restore from a backup');
  await chooseBackup(newPhone, sharedFile.bytes);

  expect(screen.getByText('The plan is restored')).toBeOnTheScreen();
  expect(getTabs('Home')[0]).toBeOnTheScreen();
  expect(readComparablePlan(newPhone)).toEqual(readComparablePlan(oldPhone));
});

test('a backup that was zipped again is added from Settings beside the current plan', async () => {
  const oldPhone = await createFullPlanContext({ text: 'Mom' });
  const deflatedBytes = zipEntries(await unzipEntries((await backUpPlan(oldPhone)).bytes));
  const newPhone = await launchApp();

  await pressControl('Settings');
  await pressControl('Restore from a backup');
  await chooseBackup(newPhone, deflatedBytes);

  expect(readRows(newPhone, 'plans').map(({ name }) => name)).toEqual(['Plan for Dad', 'Mom']);
  expect(readComparablePlan(newPhone)).toEqual(readComparablePlan(oldPhone));
});

test('the date is recorded only when the user confirms that the file was saved', async () => {
  const context = await openBackupScreen(await createFullPlanContext());
  await pressControl('Back up this plan');
  expect(readRows(context, 'plans')[0].lastBackupAt).toBeNull();

  await pressControl('Yes, it is saved');

  expect(screen.getByRole('button', { name: /^Back up this plan,.*Today/ })).toBeOnTheScreen();
});

test('the share sheet can be opened again', async () => {
  const context = await openBackupScreen(await createFullPlanContext());
  await pressControl('Back up this plan');
  await pressControl('Save or send it again');

  expect(context.platform.sharing.sharedFiles).toHaveLength(2);
});

test('a file that is no longer on the phone is named', async () => {
  const { platform } = await openBackupScreen(await createFullPlanContext({ text: 'Will' }));
  await platform.files.deleteFile(platform.files.getPrivateUri(DOCUMENT_PATH));

  await pressControl('Back up this plan');

  expect(screen.getByRole('alert')).toHaveTextContent(/1 file could not be included.*“Will”/);
});

test('a restore names the files that the backup could not include', async () => {
  const oldPhone = await createFullPlanContext({ text: 'Will' });
  const { files } = oldPhone.platform;
  await files.deleteFile(files.getPrivateUri(DOCUMENT_PATH));
  const { bytes } = await backUpPlan(oldPhone);
  const newPhone = await launchApp({ plans: [] });

  await pressControl('Restore from a backup');
  await chooseBackup(newPhone, bytes);

  expect(newPhone.platform.dialogs.getOpenDialog()).toMatchObject({
    title: 'The plan is restored without 1 file',
    message: expect.stringContaining('“Will”'),
  });
});

test.each(['Cancel', 'Back'])('%s stops a backup, which leaves no file', async (buttonName) => {
  const { platform } = await openBackupScreen(await createLargePlanContext());
  slowDownTransfers();
  await pressControl('Back up this plan');
  await advanceTransfer();
  expect(screen.getByRole('progressbar', { name: /^Making your backup, [1-9]/ })).toBeOnTheScreen();

  await pressControl(buttonName);
  await advanceTransfer();

  expect(platform.sharing.sharedFiles).toEqual([]);
  expect(platform.files.listCachePaths()).toEqual([]);
  expect(platform.dialogs.getOpenDialog()).toBeNull();
});

test('Cancel stops a restore, which changes nothing', async () => {
  const { bytes } = await backUpPlan(await createLargePlanContext());
  const context = await launchApp({ plans: [] });
  const stateBefore = readDeviceState(context);
  await pressControl('Restore from a backup');
  slowDownTransfers();
  await chooseBackup(context, bytes);

  await pressControl('Cancel');
  await advanceTransfer();

  expect(screen.getByRole('button', { name: 'Choose a backup' })).toBeOnTheScreen();
  expect(readDeviceState(context)).toEqual(stateBefore);
});

test('a damaged backup gets a message that names the cause', async () => {
  const { bytes } = await backUpPlan(await createFullPlanContext());
  bytes[Buffer.from(bytes).indexOf('receipt bytes')] ^= 1;
  const context = await launchApp({ plans: [] });

  await pressControl('Restore from a backup');
  await chooseBackup(context, bytes);

  expect(context.platform.dialogs.getOpenDialog()).toMatchObject({
    title: 'Nothing was restored',
    message: expect.stringContaining('Part of this backup is damaged'),
  });
});
