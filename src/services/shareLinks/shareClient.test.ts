import { createFakeNetworkMonitor } from '@dev/fakes/createFakeNetworkMonitor';

import { createShareClient } from './shareClient';

const BASE_URL = 'https://share.example';
const FILE = { fileUri: 'file:///documents/a.pdf', mimeType: 'application/pdf' };
const SHARE = {
  remotePath: 'secret',
  url: `${BASE_URL}/s/token`,
  expiresAt: '2027-02-06T18:00:00.000Z',
};
const CREATED_RESPONSE = { status: 201, body: JSON.stringify(SHARE) };

let client;
let network;
/** The transport's requests. Each ignores its abort signal and waits for the test to settle it. */
let requests;

function recordRequest(request) {
  return new Promise((resolve, reject) => requests.push({ ...request, resolve, reject }));
}

/** Returns the transport's request, and `getResult`, which is undefined while `promise` is pending. */
async function observeCall(promise) {
  let result;
  promise.then((value) => (result = value));
  await jest.advanceTimersByTimeAsync(0);

  async function getResult({ afterMs = 0 } = {}) {
    await jest.advanceTimersByTimeAsync(afterMs);
    return result;
  }
  return { request: requests[0], getResult };
}

function startUpload(options) {
  return observeCall(client.uploadFile({ ...FILE, ...options }));
}

function startDeletion(remotePath = 'secret') {
  return observeCall(client.deleteShare(remotePath));
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  network = createFakeNetworkMonitor();
  const http = {
    uploadFile: recordRequest,
    sendDelete: (url, signal) => recordRequest({ url, signal }),
  };
  client = createShareClient({ baseUrl: BASE_URL, http, network });
});
afterEach(() => jest.useRealTimers());

describe.each([
  ['uploadFile', startUpload],
  ['deleteShare', startDeletion],
])('%s', (_method, startCall) => {
  test('sends nothing while offline', async () => {
    network.setOffline(true);
    const { getResult } = await startCall();
    expect(await getResult()).toEqual({ ok: false, reason: 'offline' });
    expect(requests).toEqual([]);
  });

  test.each([
    ['unreachable', false],
    ['offline', true],
  ])('reports a network error as %s when isOffline has become %s', async (reason, isOffline) => {
    const { request, getResult } = await startCall();
    network.setOffline(isOffline);
    request.reject(new Error('connection lost'));
    expect(await getResult()).toEqual({ ok: false, reason });
  });

  test('times out and aborts the request after 15 seconds', async () => {
    const { request, getResult } = await startCall();
    expect(await getResult({ afterMs: 14_999 })).toBeUndefined();
    expect(await getResult({ afterMs: 1 })).toEqual({ ok: false, reason: 'timeout' });
    expect(request.signal.aborted).toBe(true);
  });

  test('leaves no timer after a reply', async () => {
    const { request, getResult } = await startCall();
    request.resolve(CREATED_RESPONSE);
    await getResult();
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('posts the file and returns its share', async () => {
  const { request, getResult } = await startUpload();
  request.resolve(CREATED_RESPONSE);
  expect(request).toMatchObject({ ...FILE, url: `${BASE_URL}/shares` });
  expect(await getResult()).toEqual({ ok: true, share: SHARE });
});

test('escapes remotePath in the deletion URL', async () => {
  const { request } = await startDeletion('../a?b#c');
  expect(request.url).toBe(`${BASE_URL}/shares/..%2Fa%3Fb%23c`);
});

describe('progress', () => {
  test('is reported as a fraction', async () => {
    const onProgress = jest.fn();
    const { request } = await startUpload({ onProgress });
    request.onProgress(250, 1000);
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('is not reported after a timeout', async () => {
    const onProgress = jest.fn();
    const { request, getResult } = await startUpload({ onProgress });
    await getResult({ afterMs: 15_000 });
    request.onProgress(250, 1000);
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('does not restart the timeout when no more bytes were sent', async () => {
    const { request, getResult } = await startUpload();
    request.onProgress(250, 1000);
    await getResult({ afterMs: 10_000 });
    request.onProgress(250, 1000);
    expect(await getResult({ afterMs: 5_000 })).toEqual({ ok: false, reason: 'timeout' });
  });

  test.each([
    [640_000, 25_000_000, 15_000],
    [1_000, 1_000, 15_000],
    [640_000, 640_000, 35_000],
    [25_000_000, 25_000_000, 60_000],
  ])(
    'of %i in %i bytes restarts the timeout at %i ms',
    async (sentBytes, totalBytes, timeoutMs) => {
      const { request, getResult } = await startUpload();
      await getResult({ afterMs: 10_000 });
      request.onProgress(sentBytes, totalBytes);
      expect(await getResult({ afterMs: timeoutMs - 1 })).toBeUndefined();
      expect(await getResult({ afterMs: 1 })).toEqual({ ok: false, reason: 'timeout' });
    },
  );
});

describe('cancellation', () => {
  test('ends the upload without waiting for the transport', async () => {
    const controller = new AbortController();
    const { request, getResult } = await startUpload({ signal: controller.signal });
    controller.abort();
    expect(await getResult()).toEqual({ ok: false, reason: 'cancelled' });
    expect(request.signal.aborted).toBe(true);
  });

  test('before the call sends nothing', async () => {
    const { getResult } = await startUpload({ signal: AbortSignal.abort() });
    expect(await getResult()).toEqual({ ok: false, reason: 'cancelled' });
    expect(requests).toEqual([]);
  });

  test('during the network check sends nothing', async () => {
    const controller = new AbortController();
    const call = startUpload({ signal: controller.signal });
    controller.abort();
    await call;
    expect(requests).toEqual([]);
  });

  test('deletes a share that the transport uploaded anyway', async () => {
    const controller = new AbortController();
    const { request, getResult } = await startUpload({ signal: controller.signal });
    controller.abort();
    request.resolve(CREATED_RESPONSE);
    await getResult();
    expect(requests[1].url).toBe(`${BASE_URL}/shares/secret`);
  });
});
