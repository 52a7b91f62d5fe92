import { randomUUID } from 'node:crypto';

import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsDatabase } from 'sql.js';

import type { FileStore } from '@/platform/files';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { openServiceContext, type ServiceContext } from '@/services/ServiceContext';

/** Returns a context with only the adapters that backup and restore use. */
export function openScriptContext(
  sqlite: SqlJsDatabase,
  files: FileStore,
  now = new Date('2027-01-07T18:00:00.000Z'),
): Promise<ServiceContext> {
  const platform: Partial<PlatformAdapters> = {
    connectDatabase: async () => drizzle(sqlite),
    generateId: () => randomUUID(),
    clock: { getNow: () => now },
    locale: { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
    files,
  };
  return openServiceContext(platform as PlatformAdapters, () => undefined);
}
