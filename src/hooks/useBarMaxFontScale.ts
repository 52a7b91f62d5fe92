import { useWindowDimensions } from 'react-native';

import { BAR_MAX_FONT_SCALE } from '@/lib/design/typography';

const MIN_WIDTH_FOR_SCALING = 360;

/** Limits header titles and tab labels. On the narrowest phones, any scaling splits their words. */
export function useBarMaxFontScale(): number {
  return useWindowDimensions().width < MIN_WIDTH_FOR_SCALING ? 1 : BAR_MAX_FONT_SCALE;
}
