import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getImageBackgroundColor } from '@/lib/files/getImageBackgroundColor';

import { FileImage } from './FileImage';

/**
 * An image is decoded at the size of its view, so a double-size view keeps small print sharp when
 * zoomed. Turning downscaling off instead would crash Android on a bitmap over 100 MB.
 */
const DOUBLE_RESOLUTION_STYLE = {
  position: 'absolute',
  left: '-50%',
  top: '-50%',
  width: '200%',
  height: '200%',
  transform: [{ scale: 0.5 }],
} as const;

type ZoomableImageProps = {
  title: string;
  uri: string;
  mimeType: string;
  onError(): void;
};

/** Fills its parent. Pinching or double-tapping zooms. */
export function ZoomableImage({ title, uri, mimeType, onError }: ZoomableImageProps): ReactNode {
  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: getImageBackgroundColor(mimeType) }}
    >
      <Zoomable isDoubleTapEnabled>
        <FileImage
          accessible
          accessibilityLabel={title}
          uri={uri}
          contentFit="contain"
          style={DOUBLE_RESOLUTION_STYLE}
          onError={onError}
        />
      </Zoomable>
    </View>
  );
}
