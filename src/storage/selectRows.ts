import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/platform/PlatformAdapters';

/**
 * Returns the same rows as `select().from(table).where(condition).orderBy(...order)`. Use it for
 * long lists: SQLite sends them as one JSON text, which is parsed natively, whereas drizzle converts
 * every cell in JavaScript.
 */
export function selectRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  condition: SQL,
  order: SQL[] = [sql`rowid`],
): Table['$inferSelect'][] {
  const columns = Object.entries(getTableColumns(table));
  const fields = sql.raw(columns.map(([key, { name }]) => `'${key}', "${name}"`).join());
  const [result] = database.values<[string]>(
    sql`SELECT json_group_array(json_object(${fields}))
        FROM (SELECT * FROM ${table} WHERE ${condition} ORDER BY ${sql.join(order, sql`, `)})`,
  );
  const rows: Record<string, unknown>[] = JSON.parse(result?.[0] ?? '[]');

  for (const [key, column] of columns) {
    if (column.dataType === 'string' || column.dataType === 'number') continue;
    for (const row of rows) {
      if (row[key] !== null) row[key] = column.mapFromDriverValue(row[key]);
    }
  }
  return rows;
}
