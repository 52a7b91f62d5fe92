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
 * The server chooses `remotePath`, so the app cannot revoke an upload after a lost reply, or after
 * a crash before the commit. No one has that upload's URL, and the server deletes it at expiry.
 */
function listForgottenRemotePaths({
  serverRemotePaths,
  activeRemotePaths,
  error,
  isCrash,
  stepName,
}) {
  const isReplyUnhandled = error !== null && (isCrash || stepName === 'receiveReply');
  const exemptPaths = isReplyUnhandled ? [UPLOAD_REMOTE_PATH] : [];
  return subtractPaths(serverRemotePaths, [...activeRemotePaths, ...exemptPaths]);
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

    test('forgets no live link, except an upload whose reply it never handled', () => {
      expect(listViolations(listForgottenRemotePaths)).toEqual([]);
    });
  },
);
