import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createDocument, createExpense, createTask, PLAN_ID } from '@tests/support/factories';
import { desc, eq } from 'drizzle-orm';

import * as schema from './schema';
import { selectRows } from './selectRows';

const { tasks } = schema;

test.each([
  ['booleans and nulls', 'tasks', createTask({ done: true })],
  ['text that JSON escapes', 'tasks', createTask({ notes: '"Zoë" \\ \n\t\u0001\u2028 王 🌿' })],
  ['text that looks like JSON', 'tasks', createTask({ title: '12', notes: '{"a": [1]}' })],
  ['a JSON column', 'documents', createDocument({ tags: ['bank', '"estate"'] })],
  ['an amount above 32 bits', 'expenses', createExpense({ amountMinorUnits: 10_000_000_000 })],
])('reads %s as drizzle does', async (_description, tableKey, row) => {
  const context = await createTestContext({ [tableKey]: [row] });
  const table = schema[tableKey];

  expect(selectRows(context.database, table, eq(table.planId, PLAN_ID))).toEqual(
    readRows(context, tableKey),
  );
});

test('sorts by order', async () => {
  const rows = [createTask({ position: 1 }), createTask({ position: 2 })];
  const { database } = await createTestContext({ tasks: rows });

  expect(selectRows(database, tasks, eq(tasks.planId, PLAN_ID), [desc(tasks.position)])).toEqual([
    rows[1],
    rows[0],
  ]);
});

test('returns no rows when none matches condition', async () => {
  const { database } = await createTestContext({ tasks: [createTask()] });

  expect(selectRows(database, tasks, eq(tasks.planId, 'other'))).toEqual([]);
});
