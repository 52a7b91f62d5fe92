import { type RefObject, useContext, useImperativeHandle, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { ScrollIntoViewContext } from '@/providers/ScrollIntoViewContext';

type TextFieldBinding = {
  /** Spread onto the text input. */
  inputProps: {
    ref: RefObject<TextInput | null>;
    value: string;
    onChangeText(text: string): void;
    onBlur(): void;
  };
  errorMessage: string | undefined;
};

export function useTextField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): TextFieldBinding {
  const { field, fieldState } = useController({ control, name });
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const inputRef = useRef<TextInput>(null);

  const { ref: fieldRef, value, onChange, onBlur } = field;

  // Gaining focus scrolls an input into view, but one that has it may have been scrolled away.
  useImperativeHandle(fieldRef, () => ({
    focus() {
      if (inputRef.current?.isFocused()) scrollIntoView(inputRef.current);
      else inputRef.current?.focus();
    },
  }));

  return {
    inputProps: { ref: inputRef, value, onChangeText: onChange, onBlur },
    errorMessage: fieldState.error?.message,
  };
}
