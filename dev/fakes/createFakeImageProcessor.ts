import type { ImageProcessor, JpegOptions } from '@/platform/media';

import type { InMemoryFileStore } from './createInMemoryFileStore';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export type FakeImageProcessor = ImageProcessor & { requestedOptions: JpegOptions[] };

/** Copies a file that starts like a JPEG, and rejects any other as undecodable. */
export function createFakeImageProcessor(files: InMemoryFileStore): FakeImageProcessor {
  const requestedOptions: JpegOptions[] = [];

  return {
    requestedOptions,
    async encodeJpeg(sourceUri, options) {
      const bytes = files.readBytes(sourceUri);
      if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
        throw new Error(`sourceUri ${sourceUri} is not a decodable image`);
      }
      requestedOptions.push(options);
      const jpegUri = files.getCacheUri(`images/${requestedOptions.length}.jpg`);
      files.writeBytes(jpegUri, bytes);
      return jpegUri;
    },
  };
}
