import { setImmediate as waitForBackgroundWork } from 'node:timers/promises';

import { copyDatabaseFile } from '@dev/fakes/openSqlJs';
import { writePrivateFiles } from '@tests/support/backups';
import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createTestPlatform } from '@tests/support/createTestPlatform';
import { createPhotoFile } from '@tests/support/factories';

import { recoverFilesAtLaunch } from '@/services/files/recoverFilesAtLaunch';
import { openServiceContext } from '@/services/ServiceContext';
import { processRevokeQueue } from '@/services/shareLinks/processRevokeQueue';
import { listUsedFilePaths } from '@/storage/filePaths';
import { TABLE_NAMES } from '@/storage/tables';

import { createInMemoryTransport } from './createInMemoryTransport';
import { INITIAL_ROWS } from './initialRows';
import { injectFault } from './injectFault';

/** Returns a function that opens a new copy of an install with `rows`, their files and links. */
async function createContextFactory(rows) {
  const template = await createTestContext(rows);
  const contentsByPath = Object.fromEntries(
    listUsedFilePaths(template.database).map((path) => [path, createPhotoFile().bytes]),
  );
  const databaseBytes = await copyDatabaseFile(template.platform.sqlite);

  return async () => {
    let idCount = 0;
    const platform = await createTestPlatform({
      databaseBytes,
      shareApiUrl: 'https://share.example',
      http: createInMemoryTransport(rows.shareLinks?.map((link) => link.remotePath)),
      generateId: () => `generated-${++idCount}`,
    });
    writePrivateFiles({ platform }, contentsByPath);
    return openServiceContext(platform, () => undefined);
  };
}

/** Runs the services that the app runs at launch. */
async function restartServices(platform) {
  // A crash discards an open transaction. The savepoint makes ROLLBACK legal when there is none.
  platform.sqlite.run('SAVEPOINT restart; ROLLBACK');
  const context = await openServiceContext(platform, () => undefined);
  await recoverFilesAtLaunch(context);
  await processRevokeQueue(context);
  await waitForBackgroundWork();
  return context;
}

/** Replaces a path with the file's content, and omits what may differ between complete runs. */
function normalizeValue(files, column, value) {
  // An import continues without a thumbnail that could not be encoded.
  if (value === null || column === 'thumbnail_path') return null;
  if (column.endsWith('_path')) return files.getImageSource(files.getPrivateUri(value)).uri;
  return String(value).replace(/^generated-\d+$/, 'generated');
}

/** Returns one line of text for each row. Links are checked against the server instead. */
function readRecords({ sqlite, files }) {
  return TABLE_NAMES.filter((tableName) => tableName !== 'share_links').flatMap((tableName) => {
    const [{ columns, values: rows } = { values: [] }] = sqlite.exec(`SELECT * FROM ${tableName}`);
    return rows.map((row) => {
      const values = row.map((value, index) => normalizeValue(files, columns[index], value));
      return `${tableName} ${JSON.stringify(values)}`;
    });
  });
}

function readState(context) {
  const { files, http } = context.platform;
  return {
    records: readRecords(context.platform),
    usedPaths: listUsedFilePaths(context.database),
    privatePaths: files.listPrivatePaths(),
    cachePaths: files.listCachePaths(),
    activeRemotePaths: readRows(context, 'shareLinks')
      .filter((link) => link.status === 'active')
      .map((link) => link.remotePath),
    serverRemotePaths: [...http.remotePaths],
  };
}

/** Calls `runOperation` on a new install, restarts, and returns the resulting state. */
async function runAndRestart({ createContext, input, runOperation }, shouldFail) {
  const context = await createContext();
  const { stepNames, removeFault } = injectFault(context.platform, shouldFail);
  let error = null;
  try {
    await runOperation(context, input);
  } catch (operationError) {
    error = operationError;
  }
  await waitForBackgroundWork();
  removeFault();

  const state = readState(await restartServices(context.platform));
  context.platform.sqlite.close();
  return { ...state, stepNames, error };
}

/**
 * Calls `runOperation` without a fault, then twice for each of its steps: once with only that step
 * failing, and once as a crash, in which every later step fails too.
 */
export async function runWithFaults({ rows = INITIAL_ROWS, createInput, runOperation }) {
  const operation = {
    createContext: await createContextFactory(rows),
    runOperation,
    input: await createInput?.(),
  };
  const initialState = await runAndRestart({ ...operation, runOperation() {} }, () => false);
  const completeRun = await runAndRestart(operation, () => false);
  if (completeRun.error) throw completeRun.error;

  const faultRuns = [];
  for (const [faultIndex, stepName] of completeRun.stepNames.entries()) {
    // drizzle's sql.js driver prepares each SELECT twice.
    if (stepName.startsWith('select') && stepName === completeRun.stepNames[faultIndex - 1])
      continue;

    for (const isCrash of [false, true]) {
      const run = await runAndRestart(operation, (stepIndex) =>
        isCrash ? stepIndex >= faultIndex : stepIndex === faultIndex,
      );
      const faultName = `${isCrash ? 'crash' : 'failure'} at step ${faultIndex} (${stepName.slice(0, 40)})`;
      faultRuns.push({ ...run, faultName, stepName, isCrash });
    }
  }
  return { initialState, completeRun, faultRuns };
}
