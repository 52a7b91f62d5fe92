import { useWindowDimensions } from 'react-native';

/** The largest of the system's standard text sizes is under this. Its accessibility sizes are over. */
const MAX_STANDARD_FONT_SCALE = 1.4;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_STANDARD_FONT_SCALE;
}
