import { createTestContext, insertRows } from '@tests/support/createTestContext';
import { createTask } from '@tests/support/factories';

import { plans, tasks } from './schema';
import { getTableRevisions } from './tableRevisions';

test('advances only the table that changed', async () => {
  const context = await createTestContext();

  insertRows(context, { tasks: [createTask()] });

  expect(getTableRevisions(context.database)).toEqual({ plans: 1, tasks: 1 });
});

test('advances a table whose rows a cascade deleted', async () => {
  const { database } = await createTestContext({ tasks: [createTask()] });

  database.delete(plans).run();

  expect(getTableRevisions(database).tasks).toBe(2);
});

test('does not advance for a transaction that rolled back', async () => {
  const context = await createTestContext({ tasks: [createTask()] });

  expect(() =>
    context.runTransaction((transaction) => {
      transaction.delete(tasks).run();
      throw new Error('injected failure');
    }),
  ).toThrow('injected failure');

  expect(getTableRevisions(context.database).tasks).toBe(1);
});
