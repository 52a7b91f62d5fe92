import { File, Paths } from 'expo-file-system';

import { httpTransport } from './httpTransport';

const SHARE_URL = 'https://share.example.org/share';
const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
const { FileSystemUploadTask } = jest.requireActual(
  require.resolve('expo-file-system/package.json').replace('package.json', 'mocks/FileSystem'),
);

const startUpload = jest.spyOn(FileSystemUploadTask.prototype, 'start');
const cancelUpload = jest.spyOn(FileSystemUploadTask.prototype, 'cancel');
const startRequest = jest.spyOn(NativeRequest.prototype, 'start');

const file = new File(Paths.document, 'will.pdf');
file.write('content');

function uploadFile(overrides) {
  return httpTransport.uploadFile({
    url: SHARE_URL,
    fileUri: file.uri,
    mimeType: 'application/pdf',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

function sendDelete(controller = new AbortController()) {
  return httpTransport.sendDelete(`${SHARE_URL}/secret`, controller.signal);
}

beforeEach(() => jest.clearAllMocks());

describe('uploadFile', () => {
  test('sends an uncached multipart POST in a foreground session', async () => {
    await uploadFile();

    expect(startUpload).toHaveBeenCalledWith(
      SHARE_URL,
      expect.objectContaining({ uri: file.uri }),
      {
        httpMethod: 'POST',
        uploadType: 1,
        fieldName: 'file',
        mimeType: 'application/pdf',
        parameters: { mimeType: 'application/pdf' },
        headers: { 'Cache-Control': 'no-store' },
        sessionType: 'foreground',
      },
    );
  });

  test('resolves for an error status', async () => {
    startUpload.mockResolvedValueOnce({ status: 413, body: 'too large', headers: {} });

    expect(await uploadFile()).toEqual({ status: 413, body: 'too large' });
  });

  test('reports bigint progress as numbers', async () => {
    const onProgress = jest.fn();
    const upload = uploadFile({ onProgress });

    startUpload.mock.contexts[0].emit('progress', { bytesSent: 3n, totalBytes: 7n });
    await upload;

    expect(onProgress).toHaveBeenCalledWith(3, 7);
  });

  test('cancels the native task on abort', () => {
    const controller = new AbortController();
    startUpload.mockReturnValueOnce(new Promise(() => {}));
    uploadFile({ signal: controller.signal });

    controller.abort();

    expect(cancelUpload).toHaveBeenCalled();
  });

  test('rejects on a network error', async () => {
    startUpload.mockRejectedValueOnce(new Error('connection lost'));

    await expect(uploadFile()).rejects.toThrow('connection lost');
  });

  test('sends nothing when the file is missing', async () => {
    await expect(uploadFile({ fileUri: `${file.uri}.missing` })).rejects.toThrow('no file exists');

    expect(startUpload).not.toHaveBeenCalled();
  });
});

describe('sendDelete', () => {
  beforeAll(() => {
    Object.assign(NativeResponse.prototype, { status: 404, text: async () => 'not found' });
  });

  test('sends an uncached DELETE without cookies', async () => {
    await sendDelete();

    const [url, options] = startRequest.mock.lastCall;
    expect({ url, ...options }).toMatchObject({
      url: `${SHARE_URL}/secret`,
      method: 'DELETE',
      credentials: 'omit',
      headers: [['Cache-Control', 'no-store']],
    });
  });

  test('resolves for an error status', async () => {
    expect(await sendDelete()).toEqual({ status: 404, body: 'not found' });
  });

  test('rejects on a network error', async () => {
    startRequest.mockRejectedValueOnce(new Error('connection lost'));

    await expect(sendDelete()).rejects.toThrow('connection lost');
  });

  test('rejects when aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(sendDelete(controller)).rejects.toThrow('aborted');
  });
});
