import type { InMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';

import { getImageScale } from '@/lib/files/getImageScale';
import type { ImageProcessor } from '@/platform/media';

export function createCanvasImageProcessor(files: InMemoryFileStore): ImageProcessor {
  return {
    async encodeJpeg(sourceUri, { quality, ...sizeLimits }) {
      const image = await createImageBitmap(new Blob([files.readBytes(sourceUri)]));
      const scale = getImageScale(image, sizeLimits);
      const width = Math.max(Math.round(image.width * scale), 1);
      const height = Math.max(Math.round(image.height * scale), 1);

      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });

      const jpegUri = files.getCacheUri(`images/${crypto.randomUUID()}.jpg`);
      files.writeBytes(jpegUri, new Uint8Array(await jpeg.arrayBuffer()));
      return jpegUri;
    },
  };
}
