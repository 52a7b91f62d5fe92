import { count, eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/platform/PlatformAdapters';

export function countPlanRows(
  database: Database,
  table: SQLiteTable & { planId: SQLiteColumn },
  planId: string,
): number {
  const [row] = database
    .select({ rowCount: count() })
    .from(table)
    .where(eq(table.planId, planId))
    .all();
  return row?.rowCount ?? 0;
}
