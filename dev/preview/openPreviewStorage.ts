import {
  createInMemoryFileStore,
  type InMemoryFileStore,
} from '@dev/fakes/createInMemoryFileStore';
import { copyDatabaseFile, openSqlJs } from '@dev/fakes/openSqlJs';
import { drizzle } from 'drizzle-orm/sql-js';
import * as indexedDb from 'idb-keyval';

import type { Database, PlatformAdapters } from '@/platform/PlatformAdapters';

const DATABASE_KEY = 'database';
const SAVE_DELAY_MS = 50;

export type PreviewStorage = {
  database: Database;
  files: InMemoryFileStore;
  isNew: boolean;
  /** Replace the preview's adapters of the same name. */
  adapters?: Partial<PlatformAdapters>;
};

/** Opens the database and files of `profileName`, and saves each change to IndexedDB. */
export async function openPreviewStorage(profileName: string): Promise<PreviewStorage> {
  const databaseStore = indexedDb.createStore(`rosemary-${profileName}-database`, 'entries');
  const fileStore = indexedDb.createStore(`rosemary-${profileName}-files`, 'entries');

  const savedBytes = await indexedDb.get<Uint8Array>(DATABASE_KEY, databaseStore);
  const sqlite = await openSqlJs(savedBytes);
  const chunksByUri = new Map(await indexedDb.entries<string, Uint8Array[]>(fileStore));
  let saveTimeout: number | undefined;

  async function saveDatabase(): Promise<void> {
    await indexedDb.set(DATABASE_KEY, await copyDatabaseFile(sqlite), databaseStore);
  }

  function saveFile(uri: string): void {
    const chunks = chunksByUri.get(uri);
    void (chunks ? indexedDb.set(uri, chunks, fileStore) : indexedDb.del(uri, fileStore));
  }

  sqlite.updateHook((_operation, schemaName) => {
    if (schemaName !== 'main') return;
    window.clearTimeout(saveTimeout);
    saveTimeout = window.setTimeout(saveDatabase, SAVE_DELAY_MS);
  });

  return {
    database: drizzle(sqlite),
    files: createInMemoryFileStore({ chunksByUri, onChange: saveFile }),
    isNew: savedBytes === undefined,
  };
}
