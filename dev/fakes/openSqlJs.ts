import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** Opens real SQLite, compiled to WebAssembly, on a copy of `fileBytes` or on an empty file. */
export async function openSqlJs(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes);
}

/**
 * Returns a copy of the database file. `sqlite.export()` would reopen the connection, which drops
 * its pragmas and temporary triggers.
 */
export async function copyDatabaseFile(sqlite: SqlJsDatabase): Promise<Uint8Array> {
  const copy = await openSqlJs();
  const [result] = copy.exec("SELECT file FROM pragma_database_list WHERE name = 'main'");
  sqlite.run('VACUUM INTO ?', result?.values[0]);
  const fileBytes = copy.export();
  copy.close();
  return fileBytes;
}
