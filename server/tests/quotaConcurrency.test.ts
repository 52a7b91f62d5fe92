import { Readable } from 'node:stream';

import { QuotaExceededError } from '../errors';
import { createQuota } from '../shares/createQuota';
import { createShareService } from '../shares/createShareService';
import { openDirectoryStore } from '../storage/openDirectoryStore';
import { MS_PER_DAY } from './support/startTestServer';
import { createTemporaryDirectory, runCleanups } from './support/testResources';

afterEach(runCleanups);

function createUpload(sizeBytes) {
  return { content: Readable.from([Buffer.alloc(sizeBytes)]), getMimeType: () => 'image/png' };
}

describe('after one of two uploads is refused', () => {
  let refusedReservation;
  let otherReservation;

  beforeEach(() => {
    const quota = createQuota(100);
    refusedReservation = quota.createReservation();
    otherReservation = quota.createReservation();
    refusedReservation.addBytes(50);
    otherReservation.addBytes(50);
    expect(() => refusedReservation.addBytes(1)).toThrow(QuotaExceededError);
  });

  test('gives its space to the other at once', () => {
    expect(() => otherReservation.addBytes(50)).not.toThrow();
  });

  test('does not free its space a second time', () => {
    refusedReservation.release();
    expect(() => otherReservation.addBytes(51)).toThrow(QuotaExceededError);
  });
});

test('counts an upload that finishes while a cleanup lists the store', async () => {
  const store = await openDirectoryStore(createTemporaryDirectory());
  const shares = createShareService({
    store,
    retentionMs: MS_PER_DAY,
    quotaBytes: 10_000,
    getNowMs: Date.now,
  });
  const { listObjects } = store;
  store.listObjects = async function* () {
    yield* listObjects();
    await shares.createShare(createUpload(6000));
  };

  await shares.cleanUpStore();

  await expect(shares.createShare(createUpload(6000))).rejects.toThrow(QuotaExceededError);
});
