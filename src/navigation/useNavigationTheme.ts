import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { usePalette } from '@/hooks/usePalette';
import { PALETTES } from '@/lib/design/colors';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === PALETTES.dark,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.separator,
        notification: palette.danger,
      },
    }),
    [palette],
  );
}
