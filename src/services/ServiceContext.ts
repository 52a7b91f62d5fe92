import type { Database, PlatformAdapters } from '@/platform/PlatformAdapters';
import { prepareDatabase } from '@/storage/prepareDatabase';

/** The first parameter of every service. */
export type ServiceContext = {
  platform: PlatformAdapters;
  /** For reads. A write made here, outside `runTransaction`, does not refresh the screens. */
  database: Database;
  /**
   * The only way to write. Commits all of `write` or none of it, then refreshes the affected
   * queries. `write` must be synchronous: drizzle would commit at its first `await`.
   */
  runTransaction<Result>(write: (transaction: Database) => Result): Result;
};

/** Opens and migrates the database. `onCommit` runs after each committed transaction. */
export async function openServiceContext(
  platform: PlatformAdapters,
  onCommit: () => void,
): Promise<ServiceContext> {
  const database = await platform.connectDatabase();
  await prepareDatabase(database);

  function runTransaction<Result>(write: (transaction: Database) => Result): Result {
    const result = database.transaction(write);
    onCommit();
    return result;
  }

  return { platform, database, runTransaction };
}
