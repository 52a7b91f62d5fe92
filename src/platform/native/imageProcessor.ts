import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '../media';

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxLongEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      // Only a rendered image has its upright dimensions.
      image = await context.renderAsync();
      const { width, height } = image;
      if (Math.max(width, height) > maxLongEdge) {
        context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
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
