import { getTableName, sql } from 'drizzle-orm';

import { createBackup } from '@/services/backup/createBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { findActivePlan } from '@/storage/plans';
import { TABLES } from '@/storage/tables';

import { createFullPlanRows } from './createFullPlanRows';
import { createTestContext } from './createTestContext';
import { PLAN_ID } from './factories';
import { unzipEntries, zipEntries } from './zipArchives';

/** The tables that describe one phone and not the plan. */
export const DEVICE_TABLE_NAMES = ['active_plan', 'picker_drafts', 'share_links', 'revoke_queue'];

export const DOCUMENT_PATH = `documents/${PLAN_ID}.pdf`;

export function writePrivateFiles({ platform: { files } }, contentsByPath) {
  for (const [path, content] of Object.entries(contentsByPath)) {
    files.writeBytes(files.getPrivateUri(path), new Uint8Array(Buffer.from(content)));
  }
}

/** Returns a context whose plan has one record of each kind, a document, a thumbnail and a receipt. */
export async function createFullPlanContext({
  text = 'Sample',
  documentContent = 'document bytes',
} = {}) {
  const context = await createTestContext({
    ...createFullPlanRows(PLAN_ID, text),
    pickerDrafts: [],
  });
  writePrivateFiles(context, {
    [DOCUMENT_PATH]: documentContent,
    [`thumbnails/${PLAN_ID}.jpg`]: 'thumbnail bytes',
    [`receipts/${PLAN_ID}.jpg`]: 'receipt bytes',
  });
  return context;
}

function createOptions(overrides) {
  return { signal: new AbortController().signal, onProgress: () => undefined, ...overrides };
}

/** Returns the result of `createBackup`, with the file's `bytes`. */
export async function backUpPlan(context, options = {}) {
  const backup = await createBackup(context, PLAN_ID, createOptions(options));
  return { ...backup, bytes: context.platform.files.readBytes(backup.uri) };
}

export function restoreBytes(context, bytes, options = {}) {
  const uri = context.platform.files.getCacheUri('picker/backup');
  context.platform.files.writeBytes(uri, bytes);
  return restoreBackup(context, { uri, name: 'plan.bin', mimeType: null }, createOptions(options));
}

export async function readPlanJson(archiveBytes) {
  const [planJson] = await unzipEntries(archiveBytes);
  return JSON.parse(Buffer.from(planJson.bytes).toString());
}

/** Returns a copy of the archive in which `editJson` has changed the parsed `plan.json`. */
export async function editPlanJson(archiveBytes, editJson) {
  const [planJson, ...otherEntries] = await unzipEntries(archiveBytes);
  const json = await readPlanJson(archiveBytes);
  editJson(json);
  return zipEntries([{ ...planJson, bytes: Buffer.from(JSON.stringify(json)) }, ...otherEntries]);
}

/** Returns every row, by table name. */
export function readTables({ database }) {
  return Object.fromEntries(
    TABLES.map((table) => [
      getTableName(table),
      database
        .select()
        .from(table)
        .orderBy(sql`rowid`)
        .all(),
    ]),
  );
}

/** Returns every row and the path of every file. */
export function readDeviceState(context) {
  const { files } = context.platform;
  return { tables: readTables(context), paths: [files.listPrivatePaths(), files.listCachePaths()] };
}

/** Returns the active plan's rows, with each id replaced by a number and each path by its content. */
export function readComparablePlan(context) {
  const { files } = context.platform;
  const planId = findActivePlan(context.database).id;
  const numbersById = new Map();

  function normalizeValue(column, value) {
    if (value === null || column === 'lastBackupAt') return null;
    if (column.endsWith('Path')) {
      const bytes = files.readBytes(files.getPrivateUri(value));
      return [value.replace(/\/.*\./, '/*.'), Buffer.from(bytes).toString('base64')];
    }
    if (column !== 'id' && !column.endsWith('Id')) return value;
    if (!numbersById.has(value)) numbersById.set(value, numbersById.size);
    return numbersById.get(value);
  }

  function normalizeRow(row) {
    return Object.fromEntries(
      Object.entries(row).map(([column, value]) => [column, normalizeValue(column, value)]),
    );
  }

  return Object.fromEntries(
    Object.entries(readTables(context))
      .filter(([tableName]) => !DEVICE_TABLE_NAMES.includes(tableName))
      .map(([tableName, rows]) => [
        tableName,
        rows.filter((row) => (row.planId ?? row.id) === planId).map(normalizeRow),
      ]),
  );
}
