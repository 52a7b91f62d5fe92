import { createTestContext, insertRows, readRows } from '@tests/support/createTestContext';
import { createTask } from '@tests/support/factories';
import { sql } from 'drizzle-orm';

import { prepareDatabase, UnknownMigrationError } from './prepareDatabase';
import { TABLES } from './tables';

function recordFutureMigration(database) {
  database.run(sql`INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9999999999999)`);
}

test('migrates an empty database to every table and column of the schema', async () => {
  const { database } = await createTestContext({ plans: [] });

  expect(TABLES.flatMap((table) => database.select().from(table).all())).toEqual([]);
});

test('keeps the rows of a database that is already migrated', async () => {
  const task = createTask();
  const context = await createTestContext({ tasks: [task] });

  await prepareDatabase(context.database);

  expect(readRows(context, 'tasks')).toEqual([task]);
});

test('enforces foreign keys', async () => {
  const context = await createTestContext();

  expect(() => insertRows(context, { tasks: [createTask({ planId: 'unknown' })] })).toThrow(
    'FOREIGN KEY',
  );
});

test('rejects a database that a newer release migrated', async () => {
  const { database } = await createTestContext();
  recordFutureMigration(database);

  await expect(prepareDatabase(database)).rejects.toThrow(UnknownMigrationError);
});
