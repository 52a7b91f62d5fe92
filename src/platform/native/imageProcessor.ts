import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { getImageScale } from '@/lib/files/getImageScale';

import type { ImageProcessor } from '../media';

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { quality, ...sizeLimits }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      // Only a rendered image has its upright dimensions.
      image = await context.renderAsync();
      const { width, height } = image;
      const scale = getImageScale(image, sizeLimits);
      if (scale < 1) {
        const longEdge = Math.round(Math.max(width, height) * scale);
        context.resize(width >= height ? { width: longEdge } : { height: longEdge });
        const resizedImage = await context.renderAsync();
        image.release();
        image = resizedImage;
      }
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return uri;
    } finally {
      image?.release();
      context.release();
    }
  },
};
