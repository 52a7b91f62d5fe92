import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/text/AppText';
import { AppTextInput } from '@/components/text/AppTextInput';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTextField } from '@/hooks/useTextField';
import type { IconName } from '@/lib/types/common';

import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import { HIDES_VISIBLE_LABEL, VALUE_ALIGNMENT_CLASS } from './inputPlatformRules';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> &
  TextInputProps & { icon: IconName };

/** One short line of text, beside its label or, in a compact layout, under it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  ...textInputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { inputProps, errorMessage } = useTextField(control, name);
  const isCompact = useIsCompactLayout();

  return (
    <>
      <View className={isCompact ? 'pt-3' : 'flex-row items-center gap-3 py-0.5'}>
        <View aria-hidden={HIDES_VISIBLE_LABEL} className="shrink flex-row items-center gap-3">
          <AppIcon name={icon} />
          <AppText className="shrink">{label}</AppText>
        </View>
        <AppTextInput
          label={label}
          returnKeyType="done"
          {...textInputProps}
          {...inputProps}
          className={isCompact ? 'px-0 py-2' : `min-w-28 flex-1 ${VALUE_ALIGNMENT_CLASS}`}
        />
      </View>
      <FieldError message={errorMessage} />
    </>
  );
}
