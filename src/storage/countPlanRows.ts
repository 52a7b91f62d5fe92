import { and, count, eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/platform/PlatformAdapters';

export type PlanTable = SQLiteTable & { planId: SQLiteColumn };

export function countPlanRows(
  database: Database,
  table: PlanTable,
  planId: string,
  condition?: SQL,
  aggregate = count(),
): number {
  const [row] = database
    .select({ rowCount: aggregate })
    .from(table)
    .where(and(eq(table.planId, planId), condition))
    .all();
  return row?.rowCount ?? 0;
}
