import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from '@/lib/design/colors';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
