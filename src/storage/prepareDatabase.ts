import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from '@/platform/PlatformAdapters';

import migrations from './migrations/migrations';
import { trackTableRevisions } from './tableRevisions';

/** The database holds a migration that this build lacks, so a newer release wrote it. */
export class UnknownMigrationError extends Error {}

function getAppliedMigrationTimestamps(database: Database): number[] {
  const historyTables = database.all(
    sql`SELECT name FROM sqlite_master WHERE name = '__drizzle_migrations'`,
  );
  if (historyTables.length === 0) return [];
  return database.values<[number]>(sql`SELECT created_at FROM __drizzle_migrations`).flat();
}

function assertKnownMigrations(database: Database): void {
  const knownTimestamps = migrations.journal.entries.map((entry) => entry.when);
  for (const timestamp of getAppliedMigrationTimestamps(database)) {
    if (!knownTimestamps.includes(timestamp)) {
      throw new UnknownMigrationError(`migration with timestamp ${timestamp} is not in this build`);
    }
  }
}

function assertValidForeignKeys(database: Database): void {
  const violationCount = database.all(sql`PRAGMA foreign_key_check`).length;
  if (violationCount > 0) {
    throw new Error(`foreign_key_check reported ${violationCount} violations`);
  }
}

/** Migrates `database` and configures its connection. A failure never deletes or resets data. */
export async function prepareDatabase(database: Database): Promise<void> {
  database.all(sql`PRAGMA secure_delete = ON`);
  database.run(sql`PRAGMA temp_store = MEMORY`);
  assertKnownMigrations(database);

  // With foreign keys on, a migration that rebuilds a table deletes its cascading child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database as Parameters<typeof migrate>[0], migrations);
  assertValidForeignKeys(database);
  database.run(sql`PRAGMA foreign_keys = ON`);

  trackTableRevisions(database);
}
