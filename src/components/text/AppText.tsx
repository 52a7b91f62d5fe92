import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { ColorToken } from '@/lib/design/colors';
import { MAX_FONT_SCALES, TEXT_VARIANTS, type TextVariant } from '@/lib/design/typography';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
};

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]}
    />
  );
}
