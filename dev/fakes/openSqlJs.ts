import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** Opens real SQLite, compiled to WebAssembly, on a copy of `fileBytes` or on an empty file. */
export async function openSqlJs(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes);
}
