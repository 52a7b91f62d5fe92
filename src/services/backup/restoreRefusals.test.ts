import {
  backUpPlan,
  createFullPlanContext,
  editPlanJson,
  readDeviceState,
  restoreBytes,
} from '@tests/support/backups';
import { createTestContext } from '@tests/support/createTestContext';
import { unzipEntries, zipEntries } from '@tests/support/zipArchives';

import { MAX_PLAN_JSON_BYTES } from '@/lib/backup/limits';
import { FORMAT_VERSION } from '@/lib/backup/planJson';
import { MAX_FILE_SIZE_BYTES } from '@/lib/documents/limits';
import { UserFacingError } from '@/lib/UserFacingError';

const OTHER_BYTES = Buffer.from('other bytes');

let backupBytes;
let entries;
let target;

beforeAll(async () => {
  backupBytes = (await backUpPlan(await createFullPlanContext())).bytes;
  entries = await unzipEntries(backupBytes);
});

beforeEach(async () => {
  target = await createTestContext();
});

async function expectRefusal(bytes, expectedMessage) {
  const stateBefore = readDeviceState(target);
  const error = await restoreBytes(target, bytes).catch((reason) => reason);

  expect(error).toBeInstanceOf(UserFacingError);
  expect(error.message).toContain(expectedMessage);
  expect(readDeviceState(target)).toEqual(stateBefore);
}

function changeEntry(pathPrefix, changes) {
  return zipEntries(
    entries.map((entry) => (entry.path.startsWith(pathPrefix) ? { ...entry, ...changes } : entry)),
  );
}

function removeEntry(pathPrefix) {
  return zipEntries(entries.filter(({ path }) => !path.startsWith(pathPrefix)));
}

function flipByteAfter(bytes, text, distance = 0) {
  const copy = bytes.slice();
  copy[Buffer.from(bytes).indexOf(text) + text.length + distance] ^= 0x10;
  return copy;
}

test.each([
  ['an empty file', () => new Uint8Array(), 'not a Rosemary backup'],
  ['a PDF', () => new TextEncoder().encode('%PDF-1.4 '.repeat(20)), 'not a Rosemary backup'],
  [
    'another ZIP file',
    () => zipEntries([{ path: 'photo.jpg', bytes: OTHER_BYTES }]),
    'not a Rosemary backup',
  ],
  [
    'the plan.json of another app',
    () => changeEntry('plan.json', { bytes: Buffer.from('{}') }),
    'not a Rosemary backup',
  ],
  [
    'a plan.json that is not JSON',
    () => changeEntry('plan.json', { bytes: OTHER_BYTES }),
    'changed or damaged',
  ],
  ['the first half of a backup', () => backupBytes.slice(0, backupBytes.length / 2), 'incomplete'],
  ['a backup without its last byte', () => backupBytes.slice(0, -1), 'incomplete'],
  ['a flipped byte in plan.json', () => flipByteAfter(backupBytes, '"name": "'), 'is damaged'],
  [
    'a flipped byte in the last attachment',
    () => flipByteAfter(backupBytes, 'receipt b'),
    'is damaged',
  ],
  [
    'a flipped byte in deflated data',
    () => flipByteAfter(zipEntries(entries), 'Sample.pdf', 3),
    'is damaged',
  ],
  [
    'an entry longer than it declares',
    () => changeEntry('plan.json', { bytes: Buffer.alloc(1024 ** 2), declaredSize: 14 }),
    'is damaged',
  ],
  [
    'an entry that declares no content',
    () => changeEntry('plan.json', { declaredSize: 0 }),
    'is damaged',
  ],
  [
    'an entry shorter than it declares',
    () => changeEntry('plan.json', { bytes: OTHER_BYTES, declaredSize: 14 }),
    'is damaged',
  ],
  ['a missing attachment', () => removeEntry('receipts'), 'Sample.jpg” is missing'],
  ['missing checksums', () => removeEntry('checksums.json'), '“checksums.json” is missing'],
  [
    'checksums that are not JSON',
    () => changeEntry('checksums.json', { bytes: OTHER_BYTES }),
    'is damaged',
  ],
  [
    'a replaced attachment',
    () => changeEntry('documents', { bytes: OTHER_BYTES }),
    'Sample.pdf” was changed',
  ],
  [
    'an attachment replaced by one of the same size',
    () => changeEntry('documents', { bytes: Buffer.from('DOCUMENT BYTES') }),
    'Sample.pdf” was changed',
  ],
  ['a password', () => changeEntry('', { flags: 1 }), 'password'],
  [
    'two backups',
    () => zipEntries([...entries, { ...entries[0], path: 'Mom/plan.json' }]),
    'more than one backup',
  ],
  [
    'an oversized plan.json',
    () => changeEntry('plan.json', { declaredSize: MAX_PLAN_JSON_BYTES + 1 }),
    'up to 50 MB',
  ],
  [
    'an oversized attachment',
    () =>
      editPlanJson(
        backupBytes,
        (json) => (json.attachments[0].sizeBytes = MAX_FILE_SIZE_BYTES + 1),
      ),
    'up to 25 MB',
  ],
  [
    'a newer format',
    () =>
      editPlanJson(backupBytes, (json) =>
        Object.assign(json, { version: FORMAT_VERSION + 1, records: null }),
      ),
    'Update the app',
  ],
  [
    'an unknown currency',
    () => editPlanJson(backupBytes, ({ records }) => (records.plan.currency = 'ZZZ')),
    'changed or damaged',
  ],
  [
    'a budget of zero',
    () => editPlanJson(backupBytes, ({ records }) => (records.plan.budgetMinorUnits = 0)),
    'changed or damaged',
  ],
  [
    'a missing table',
    () => editPlanJson(backupBytes, ({ records }) => delete records.payments),
    'changed or damaged',
  ],
  [
    'a duplicate id',
    () => editPlanJson(backupBytes, ({ records }) => records.people.push(records.people[0])),
    'changed or damaged',
  ],
])('refuses %s', async (_name, createBytes, expectedMessage) => {
  await expectRefusal(await createBytes(), expectedMessage);
});

test.each(['../a.txt', 'documents/../../a.txt', '..\\a.txt', '/a.txt', 'C:\\a.txt'])(
  'refuses an entry at %s',
  async (path) => {
    await expectRefusal(zipEntries([...entries, { path, bytes: OTHER_BYTES }]), 'outside it');
  },
);

test.each([
  ['tasks', { phase: 'later' }],
  ['tasks', { dueDate: '2027-02-30' }],
  ['tasks', { dueAt: '2027-01-07 10:00' }],
  ['tasks', { dueDate: '2027-01-07', dueAt: '2027-01-07T10:00:00.000Z' }],
  ['tasks', { assigneeId: 'unknown' }],
  ['vendors', { website: 'tel:5550142' }],
  ['quoteItems', { amountMinorUnits: null }],
  ['expenses', { amountMinorUnits: 30_000.5 }],
  ['expenses', { amountMinorUnits: '30000' }],
  ['expenses', { amountMinorUnits: 10 ** 15 }],
  ['expenses', { receiptPath: 'documents/001 Sample.pdf' }],
  ['payments', { amountMinorUnits: 30_001 }],
  ['payments', { expenseId: 'unknown' }],
  ['repayments', { amountMinorUnits: -1 }],
  ['documents', { localPath: '../rosemary.db' }],
  ['documents', { tags: 'bank' }],
  ['tailoringAnswers', { answers: { veteran: 'maybe' } }],
])('refuses a row of %s with %j', async (tableKey, changes) => {
  const bytes = await editPlanJson(backupBytes, ({ records }) =>
    Object.assign(records[tableKey][0], changes),
  );
  await expectRefusal(bytes, 'changed or damaged');
});

test('refuses when the phone has too little free space', async () => {
  target.platform.files.freeSpaceBytes = 1024 ** 2;
  await expectRefusal(backupBytes, 'needs 19.1 MB more free space');
});
