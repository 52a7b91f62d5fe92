import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from 'expo-sqlite';

type BufferedResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/**
 * Returns the part of `connection` that drizzle's Expo driver calls, with every execution read to
 * its last row and finalized. The driver never finalizes a statement, so each query would leak
 * native memory, and `run` and `get` stop at the first row, which blocks a later COMMIT or VACUUM.
 */
export function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  function runStatement(
    source: string,
    executeStatement: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
  ): BufferedResult {
    const statement = connection.prepareSync(source);
    try {
      const result = executeStatement(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0],
      };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: (source: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        runStatement(source, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        runStatement(source, (statement) => statement.executeForRawResultSync(params)),
    }),
  } as SQLiteDatabase;
}
