import { nativeImageManipulator } from '@tests/support/nativeModules/expoModules';

import { imageProcessor } from './imageProcessor';

const JPEG_URI = 'file:///mock/cache/ImageManipulator/1.jpg';

function mockSourceImage(width, height) {
  const images = [];
  const saveAsync = jest.fn().mockResolvedValue({ uri: JPEG_URI });
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => {
      images.push({ width, height, saveAsync, release: jest.fn() });
      return images.at(-1);
    }),
  };
  nativeImageManipulator.manipulate.mockReturnValue(context);
  return { context, images, saveAsync };
}

function encodeJpeg() {
  return imageProcessor.encodeJpeg('file:///photo.heic', { maxLongEdge: 2000, quality: 0.8 });
}

test.each([
  [4000, 3000, [[{ width: 2000 }]]],
  [3000, 4000, [[{ height: 2000 }]]],
  [2000, 1000, []],
  [300, 200, []],
])('resizes a %i by %i image with %j', async (width, height, expectedCalls) => {
  const { context } = mockSourceImage(width, height);

  await encodeJpeg();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('returns a JPEG saved at the requested quality', async () => {
  const { saveAsync } = mockSourceImage(300, 200);

  expect(await encodeJpeg()).toBe(JPEG_URI);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('saves the resized image', async () => {
  const { images, saveAsync } = mockSourceImage(4000, 3000);

  await encodeJpeg();

  expect(saveAsync.mock.contexts[0]).toBe(images[1]);
});

test('releases every bitmap when saving fails', async () => {
  const { context, images, saveAsync } = mockSourceImage(4000, 3000);
  saveAsync.mockRejectedValue(new Error('save failed'));

  await expect(encodeJpeg()).rejects.toThrow('save failed');

  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test('rejects when the source cannot be decoded', async () => {
  mockSourceImage(0, 0).context.renderAsync.mockRejectedValue(new Error('decode failed'));

  await expect(encodeJpeg()).rejects.toThrow('decode failed');
});
