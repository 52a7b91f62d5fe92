import { randomUUID } from 'node:crypto';

import { createFakeDialogs } from '@dev/fakes/createFakeDialogs';
import { createFakeImageProcessor } from '@dev/fakes/createFakeImageProcessor';
import { createFakeLinking } from '@dev/fakes/createFakeLinking';
import { createFakeNetworkMonitor } from '@dev/fakes/createFakeNetworkMonitor';
import { createFakePickers } from '@dev/fakes/createFakePickers';
import { createFakePrinting } from '@dev/fakes/createFakePrinting';
import { createFakeSharing } from '@dev/fakes/createFakeSharing';
import { createInMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';
import { createNodeHttpTransport } from '@dev/fakes/createNodeHttpTransport';
import { openSqlJs } from '@dev/fakes/openSqlJs';
import { drizzle } from 'drizzle-orm/sql-js';

/** The date on the test clock, in every time zone. */
export const TODAY = '2027-01-07';

/**
 * Returns `PlatformAdapters` made of fakes and one real SQLite database, which `sqlite` exposes.
 * The platform outlives the app, so launching the app on it again is a restart.
 */
export async function createTestPlatform({ shareApiUrl = null, databaseBytes, ...overrides } = {}) {
  const sqlite = await openSqlJs(databaseBytes);
  const files = overrides.files ?? createInMemoryFileStore();
  const network = createFakeNetworkMonitor();
  const clock = { now: new Date(`${TODAY}T10:00`), getNow: () => clock.now };
  const clipboard = {
    text: null,
    async copyText(text) {
      clipboard.text = text;
    },
  };

  return {
    sqlite,
    connectDatabase: async () => drizzle(sqlite),
    generateId: () => randomUUID(),
    hideSplashScreen: () => undefined,
    config: { appVersion: '1.0.0', shareApiUrl },
    clock,
    locale: { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
    files,
    pickers: createFakePickers(files),
    images: createFakeImageProcessor(files),
    linking: createFakeLinking(),
    clipboard,
    sharing: createFakeSharing(files),
    printing: createFakePrinting(files),
    dialogs: createFakeDialogs(),
    network,
    http: createNodeHttpTransport(files, network),
    // Host components: a test finds them by type and fires their events.
    DatePicker: 'DatePicker',
    PdfViewer: 'PdfViewer',
    ...overrides,
  };
}
