import { isDeepStrictEqual } from 'node:util';

import { UPLOAD_REMOTE_PATH } from './createInMemoryTransport';
import { runWithFaults } from './runWithFaults';
import { SERVICE_OPERATIONS } from './serviceOperations';
import { STORAGE_OPERATIONS } from './storageOperations';

const OPERATIONS = { ...STORAGE_OPERATIONS, ...SERVICE_OPERATIONS };

function subtractPaths(paths, excludedPaths) {
  return paths.filter((path) => !excludedPaths.includes(path));
}

/**
 * Exempts an upload whose reply was lost, or not committed before a crash. That reply held the only
 * copy of the URL, from which the file's encryption key is derived, so nobody can read the file. It
 * also held `remotePath`, so the app cannot revoke the file; the server deletes it at expiry.
 */
function listForgottenRemotePaths({
  serverRemotePaths,
  activeRemotePaths,
  error,
  isCrash,
  stepName,
}) {
  const isUrlLost = error !== null && (isCrash || stepName === 'receiveReply');
  const unreadablePaths = isUrlLost ? [UPLOAD_REMOTE_PATH] : [];
  return subtractPaths(serverRemotePaths, [...activeRemotePaths, ...unreadablePaths]);
}

describe.each(Object.keys(OPERATIONS))(
  'a fault at any step of %s, then a restart',
  (operationName) => {
    let initialState;
    let completeRun;
    let faultRuns;

    beforeAll(async () => {
      ({ initialState, completeRun, faultRuns } = await runWithFaults(OPERATIONS[operationName]));
      expect(faultRuns).not.toHaveLength(0);
    });

    /** Names the fault beside each path that `listPaths` returns for its run. */
    function listViolations(listPaths) {
      return faultRuns.flatMap((run) => listPaths(run).map((path) => `${run.faultName}: ${path}`));
    }

    test('leaves the records complete, or unchanged with an error', () => {
      for (const { faultName, records, error } of faultRuns) {
        const isRolledBack = error !== null && isDeepStrictEqual(records, initialState.records);
        const expectedRecords = isRolledBack ? initialState.records : completeRun.records;
        expect({ [faultName]: records }).toEqual({ [faultName]: expectedRecords });
      }
    });

    test('leaves no row without its file', () => {
      expect(listViolations((run) => subtractPaths(run.usedPaths, run.privatePaths))).toEqual([]);
    });

    test('leaves no orphan file', () => {
      expect(
        listViolations((run) => [
          ...subtractPaths(run.privatePaths, run.usedPaths),
          ...run.cachePaths,
        ]),
      ).toEqual([]);
    });

    test('forgets no upload, except one that is unreadable because its URL was lost', () => {
      expect(listViolations(listForgottenRemotePaths)).toEqual([]);
    });
  },
);
