// Writes the database and the backup that later releases must open to tests/fixtures/<version>/.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createInMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';
import { openSqlJs } from '@dev/fakes/openSqlJs';
import { getTableName } from 'drizzle-orm';

import { createBackup } from '@/services/backup/createBackup';
import { writeToPlan } from '@/services/writeToPlan';
import { insertRestoredPlan } from '@/storage/backup/planRows';
import { revokeQueue, shareLinks } from '@/storage/schema';
import { TABLES } from '@/storage/tables';
import type { WriteContext } from '@/storage/WriteContext';

import { version } from '../../package.json';
import { FIXTURE_FILES, FIXTURE_RECORDS } from './fixturePlan';
import { openScriptContext } from './openScriptContext';

const PLAN_ID = 'plan-1';

function insertFixtureRows(context: WriteContext): void {
  const { database, now } = context;
  insertRestoredPlan(context, FIXTURE_RECORDS, now);
  database
    .insert(shareLinks)
    .values({
      id: 'link',
      documentId: 'certificate',
      remotePath: 'active-link',
      url: 'https://share.example/s/certificate',
      status: 'active',
      expiresAt: '2027-02-06T18:00:00.000Z',
      createdAt: now,
    })
    .run();
  database.insert(revokeQueue).values({ remotePath: 'queued-link', queuedAt: now }).run();
}

async function writeFixtures(): Promise<void> {
  const sqlite = await openSqlJs();
  const files = createInMemoryFileStore();
  const context = await openScriptContext(sqlite, files);

  writeToPlan(context, PLAN_ID, insertFixtureRows);
  for (const [path, text] of Object.entries(FIXTURE_FILES)) {
    await files.writeText(files.getPrivateUri(path), text);
  }
  const backup = await createBackup(context, PLAN_ID, {
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  const tables = Object.fromEntries(
    TABLES.map((table) => [getTableName(table), context.database.select().from(table).all()]),
  );

  const outputDirectory = join('tests/fixtures', version);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, 'backup.zip'), files.readBytes(backup.uri));
  writeFileSync(join(outputDirectory, 'database.sqlite'), sqlite.export());
  writeFileSync(
    join(outputDirectory, 'expected.json'),
    JSON.stringify({ tables, files: FIXTURE_FILES }),
  );
}

void writeFixtures();
