/** The methods that count as a step, by the object that has them. */
const STEP_METHODS = {
  sqlite: { sync: ['prepare'] },
  files: {
    sync: [
      'getSizeBytes',
      'getFreeSpaceBytes',
      'listFileNames',
      'openForReading',
      'openForWriting',
    ],
    async: ['copyFile', 'deleteFile', 'readBase64', 'writeText', 'clearCache'],
  },
  images: { async: ['encodeJpeg'] },
  printing: { async: ['renderPdf'] },
  sharing: { async: ['shareFile'] },
  http: { async: ['uploadFile', 'sendDelete', 'receiveReply'] },
};

/** The same for file handles, by the method that returns the handle. */
const HANDLE_STEP_METHODS = {
  openForReading: { async: ['readBytes'], sync: ['close'] },
  openForWriting: { async: ['appendBytes'], sync: ['close'] },
};

/**
 * Fails each step on `platform` for which `shouldFail(stepIndex)` is true. `stepNames` grows as
 * steps are attempted.
 */
export function injectFault(platform, shouldFail) {
  const stepNames = [];
  let isActive = true;

  function wrapMethod(target, methodName, isAsync) {
    const method = target[methodName].bind(target);

    function runStep(...args) {
      if (!isActive) return method(...args);
      const stepIndex = stepNames.length;
      stepNames.push(methodName === 'prepare' ? args[0].trim() : methodName);
      if (shouldFail(stepIndex)) throw new Error(`injected fault at stepIndex ${stepIndex}`);

      const result = method(...args);
      if (methodName in HANDLE_STEP_METHODS) wrapMethods(result, HANDLE_STEP_METHODS[methodName]);
      return result;
    }

    target[methodName] = isAsync ? async (...args) => runStep(...args) : runStep;
  }

  function wrapMethods(target, methodNames) {
    for (const methodName of methodNames.sync ?? []) wrapMethod(target, methodName, false);
    for (const methodName of methodNames.async ?? []) wrapMethod(target, methodName, true);
  }

  for (const [adapterName, methodNames] of Object.entries(STEP_METHODS)) {
    wrapMethods(platform[adapterName], methodNames);
  }
  return { stepNames, removeFault: () => (isActive = false) };
}
