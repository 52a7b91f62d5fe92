import { sql } from 'drizzle-orm';

import type { Database } from '@/platform/PlatformAdapters';

import { TABLE_NAMES, type TableName } from './tables';

/** For each table, the number of row changes committed since the connection opened. */
export type TableRevisions = Partial<Record<TableName, number>>;

/**
 * Makes SQLite count the row changes of each table, cascades included, so that no write has to
 * declare which tables it affects. The counters and triggers are temporary and never reach the file.
 */
export function trackTableRevisions(database: Database): void {
  database.run(
    sql`CREATE TEMP TABLE IF NOT EXISTS table_revisions (name TEXT PRIMARY KEY, revision INTEGER)`,
  );
  for (const tableName of TABLE_NAMES) {
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      database.run(
        sql.raw(`
          CREATE TEMP TRIGGER IF NOT EXISTS ${tableName}_${event} AFTER ${event} ON ${tableName}
          BEGIN
            INSERT INTO table_revisions VALUES ('${tableName}', 1)
            ON CONFLICT (name) DO UPDATE SET revision = revision + 1;
          END`),
      );
    }
  }
}

export function getTableRevisions(database: Database): TableRevisions {
  return Object.fromEntries(
    database.values<[TableName, number]>(sql`SELECT name, revision FROM table_revisions`),
  );
}
