import {
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

type TextFieldBinding = {
  /** Spread onto the text input. */
  inputProps: { ref: RefCallBack; value: string; onChangeText(text: string): void; onBlur(): void };
  errorMessage: string | undefined;
};

export function useTextField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): TextFieldBinding {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return {
    inputProps: { ref, value, onChangeText: onChange, onBlur },
    errorMessage: fieldState.error?.message,
  };
}
