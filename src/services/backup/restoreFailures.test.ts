import {
  backUpPlan,
  createFullPlanContext,
  readDeviceState,
  restoreBytes,
} from '@tests/support/backups';

let context;
let bytes;
let stateBefore;

beforeEach(async () => {
  context = await createFullPlanContext();
  ({ bytes } = await backUpPlan(context));
  stateBefore = readDeviceState(context);
});

/** Calls `onStep` before each file operation and each SQL statement that writes. */
function observeSteps({ platform: { files, sqlite } }, onStep) {
  function observeMethod(target, methodName) {
    const method = target[methodName];
    target[methodName] = (...args) => {
      onStep();
      const result = method(...args);
      if (methodName === 'openForReading') observeMethod(result, 'readBytes');
      if (methodName === 'openForWriting') {
        observeMethod(result, 'appendBytes');
        observeMethod(result, 'close');
      }
      return result;
    };
  }
  observeMethod(files, 'openForReading');
  observeMethod(files, 'openForWriting');

  const prepareStatement = sqlite.prepare.bind(sqlite);
  sqlite.prepare = (statement) => {
    if (/^(insert|delete|commit)/i.test(statement)) onStep();
    return prepareStatement(statement);
  };
}

/** Restores with `interrupt` at step 0, 1, 2… until one succeeds, checking each failed run. */
async function interruptEachStep(interrupt) {
  let controller;
  let remainingStepCount;
  observeSteps(context, () => {
    if (remainingStepCount-- === 0) interrupt(controller);
  });

  for (let stepIndex = 0; ; stepIndex += 1) {
    controller = new AbortController();
    remainingStepCount = stepIndex;
    const result = await restoreBytes(context, bytes, { signal: controller.signal }).catch(
      () => null,
    );
    if (result) return { failureCount: stepIndex, wasLastRunInterrupted: remainingStepCount < 0 };
    expect(readDeviceState(context)).toEqual(stateBefore);
  }
}

test('a failure at any step leaves the database and the files as they were', async () => {
  const { failureCount, wasLastRunInterrupted } = await interruptEachStep(() => {
    throw new Error('injected failure');
  });

  expect(failureCount).toBeGreaterThan(30);
  expect(wasLastRunInterrupted).toBe(false);
});

test('a cancellation at any step before the transaction changes nothing', async () => {
  const { failureCount } = await interruptEachStep((controller) => controller.abort());

  expect(failureCount).toBeGreaterThan(15);
});

test('a full disk is not reported as a damaged backup', async () => {
  const diskError = new Error('disk full');
  context.platform.files.openForWriting = () => ({
    appendBytes: () => Promise.reject(diskError),
    close() {},
  });

  await expect(restoreBytes(context, bytes)).rejects.toBe(diskError);
});

test('a failure to close the archive does not fail a committed restore', async () => {
  const { files } = context.platform;
  const { openForReading } = files;
  files.openForReading = (uri) => ({
    ...openForReading(uri),
    close() {
      throw new Error('injected failure');
    },
  });

  await expect(restoreBytes(context, bytes)).resolves.toEqual({ missingFileTitles: [] });
});
