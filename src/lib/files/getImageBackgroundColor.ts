import { PALETTES } from '@/lib/design/colors';

import { JPEG_TYPE } from './fileTypes';

/** Dark text in a transparent image needs a light background in dark mode too. JPEG is opaque. */
export function getImageBackgroundColor(mimeType: string): string | undefined {
  return mimeType === JPEG_TYPE.mimeType ? undefined : PALETTES.light.surface;
}
