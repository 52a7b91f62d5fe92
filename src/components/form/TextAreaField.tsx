import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { AppTextInput } from '@/components/text/AppTextInput';
import { useTextField } from '@/hooks/useTextField';

import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import { HIDES_VISIBLE_LABEL } from './inputPlatformRules';

type TextAreaFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> &
  TextInputProps;

/** Text that wraps under its label. The field grows with its content. */
export function TextAreaField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...textInputProps
}: TextAreaFieldProps<Values, Output>): ReactNode {
  const { inputProps, errorMessage } = useTextField(control, name);
  return (
    <>
      <AppText aria-hidden={HIDES_VISIBLE_LABEL} variant="secondary" className="pt-3">
        {label}
      </AppText>
      <AppTextInput
        label={label}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        {...textInputProps}
        {...inputProps}
        className="px-0 pb-3 pt-1"
      />
      <FieldError message={errorMessage} />
    </>
  );
}
