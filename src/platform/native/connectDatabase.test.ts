import { nativeBlobUtil } from '@tests/support/nativeModules/reactNativeModules';
import { resetFileSystem } from '@tests/support/nativeModules/resetFileSystem';
import {
  openNativeDatabase,
  unfinalizedStatements,
} from '@tests/support/nativeModules/sqliteModule';
import { sql } from 'drizzle-orm';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { prepareDatabase } from '@/storage/prepareDatabase';
import { revokeQueue } from '@/storage/schema';
import { getTableRevisions } from '@/storage/tableRevisions';

import { connectDatabase } from './connectDatabase';
import { getDataDirectory, getPrivateUri } from './fileUris';

async function connectWithNotes() {
  const database = await connectDatabase();
  database.run(sql`CREATE TABLE notes (text TEXT UNIQUE)`);
  database.run(sql`INSERT INTO notes VALUES (${'first'}), (${'second'})`);
  return database;
}

function getNotes(database) {
  return database.values(sql`SELECT text FROM notes ORDER BY rowid`).flat();
}

beforeEach(() => {
  jest.clearAllMocks();
  unfinalizedStatements.clear();
  resetFileSystem();
});

test('prepareDatabase sets its pragmas through the Expo driver', async () => {
  const database = await connectDatabase();

  await prepareDatabase(database);

  expect(database.get(sql`PRAGMA foreign_keys`)).toEqual({ foreign_keys: 1 });
  expect(database.get(sql`PRAGMA secure_delete`)).toEqual({ secure_delete: 1 });
});

test('the temporary triggers count a row change after VACUUM', async () => {
  const database = await connectDatabase();
  await prepareDatabase(database);
  database.run(sql`VACUUM`);

  database
    .insert(revokeQueue)
    .values({ remotePath: 'secret', queuedAt: '2027-03-10T12:00:00.000Z' })
    .run();

  expect(getTableRevisions(database)).toEqual({ revoke_queue: 1 });
});

test('finalizes every statement', async () => {
  await prepareDatabase(await connectDatabase());

  expect(unfinalizedStatements.size).toBe(0);
});

test('finalizes a statement that fails', async () => {
  const database = await connectWithNotes();

  expect(() => database.run(sql`INSERT INTO notes VALUES ('first')`)).toThrow();

  expect(unfinalizedStatements.size).toBe(0);
});

test.each(['run', 'get'])(
  'VACUUM succeeds after %s on a query with unread rows',
  async (method) => {
    const database = await connectWithNotes();
    database[method](sql`SELECT text FROM notes`);

    expect(() => database.run(sql`VACUUM`)).not.toThrow();
  },
);

test('commits after run on a statement with RETURNING', async () => {
  const database = await connectWithNotes();

  database.transaction((transaction) => transaction.run(sql`DELETE FROM notes RETURNING text`));

  expect(getNotes(database)).toEqual([]);
});

test('rolls back a transaction that throws', async () => {
  const database = await connectWithNotes();

  expect(() =>
    database.transaction((transaction) => {
      transaction.run(sql`DELETE FROM notes`);
      throw new Error('write failed');
    }),
  ).toThrow('write failed');

  expect(getNotes(database)).toEqual(['first', 'second']);
});

test('opens a new connection after a failed attempt', async () => {
  openNativeDatabase.mockImplementationOnce(() => {
    throw new Error('open failed');
  });
  await expect(connectDatabase()).rejects.toThrow('open failed');

  await connectDatabase();

  expect(openNativeDatabase.mock.calls[1][1]).toMatchObject({ useNewConnection: true });
});

if (Platform.OS === 'ios') {
  test('excludes the directory of the database and the private files from iCloud backup', async () => {
    await connectDatabase();

    const [excludedUri] = nativeBlobUtil.excludeFromBackupKey.mock.lastCall;
    const [databasePath] = openNativeDatabase.mock.lastCall;
    expect(`file://${databasePath}`).toContain(excludedUri);
    expect(getPrivateUri('documents/will.pdf')).toContain(excludedUri);
  });

  test('creates no database when the first exclusion fails', async () => {
    nativeBlobUtil.excludeFromBackupKey.mockRejectedValueOnce(new Error('exclusion failed'));

    await expect(connectDatabase()).rejects.toThrow('exclusion failed');

    expect(openNativeDatabase).not.toHaveBeenCalled();
  });

  test('opens an existing database when renewing the exclusion fails', async () => {
    new File(getDataDirectory(), 'rosemary.db').create({ intermediates: true });
    nativeBlobUtil.excludeFromBackupKey.mockRejectedValueOnce(new Error('exclusion failed'));

    await connectDatabase();

    expect(openNativeDatabase).toHaveBeenCalled();
  });
}
