import { openServiceContext } from '@/services/ServiceContext';
import * as schema from '@/storage/schema';

import { createTestPlatform } from './createTestPlatform';
import { createPlan } from './factories';

/** Inserts `rows`, keyed by schema table, in the order given: `{ vendors: [...], expenses: [...] }`. */
export function insertRows(context, rows) {
  context.runTransaction((transaction) => {
    for (const [tableKey, tableRows] of Object.entries(rows)) {
      for (const row of tableRows) transaction.insert(schema[tableKey]).values(row).run();
    }
  });
}

/** Returns every row of the schema table `tableKey`, such as `'shareLinks'`. */
export function readRows(context, tableKey) {
  return context.database.select().from(schema[tableKey]).all();
}

/** Returns a `ServiceContext` whose database holds `rows`. `rows.plans` defaults to one plan. */
export async function createTestContext(rows = {}, platformOptions = {}) {
  const platform = await createTestPlatform(platformOptions);
  const context = await openServiceContext(platform, () => undefined);
  insertRows(context, { plans: [createPlan()], ...rows });
  return context;
}
