import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';

import { usePlatform } from '@/hooks/usePlatform';

type FileImageProps = Omit<ImageProps, 'source' | 'cachePolicy'> & {
  uri: string;
};

/** Shows the image file at `uri` without leaving a copy of it in a disk cache. */
export function FileImage({ uri, ...imageProps }: FileImageProps): ReactNode {
  const { files } = usePlatform();
  const source = useMemo(() => files.getImageSource(uri), [files, uri]);

  return <Image {...imageProps} source={source} cachePolicy="memory" />;
}
