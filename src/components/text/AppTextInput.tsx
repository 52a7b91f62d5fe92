import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { INPUT_TEXT_STYLE } from '@/lib/design/typography';

type AppTextInputProps = TextInputProps & {
  label: string;
  ref?: Ref<TextInput>;
};

export function AppTextInput({
  label,
  className = '',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.primary}
      {...inputProps}
      className={`min-h-12 min-w-12 ${className}`}
      style={[INPUT_TEXT_STYLE, { color: palette.text }, style]}
    />
  );
}
