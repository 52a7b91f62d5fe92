// The native half of expo-sqlite on real SQLite. Like the Swift and Kotlin modules, it steps a
// statement once in `runSync` and frees it only in `finalizeSync`.
import { openSqlJs } from '@dev/fakes/openSqlJs';

export const unfinalizedStatements = new Set();
export const openNativeDatabase = jest.fn();

class NativeDatabase {
  constructor(databasePath, options) {
    openNativeDatabase(databasePath, options);
  }

  async initAsync() {
    this.connection = await openSqlJs();
  }

  prepareSync(nativeStatement, source) {
    nativeStatement.statement = this.connection.prepare(source);
    unfinalizedStatements.add(nativeStatement);
  }
}

class NativeStatement {
  runSync(database, params) {
    this.statement.bind(Object.values(params));
    const firstRowValues = this.statement.step() ? this.statement.get() : [];
    return { changes: database.connection.getRowsModified(), firstRowValues };
  }

  getAllSync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  getColumnNamesSync() {
    return this.statement.getColumnNames();
  }

  finalizeSync() {
    this.statement.free();
    unfinalizedStatements.delete(this);
  }
}

globalThis.expo.modules.ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: jest.fn(),
};
