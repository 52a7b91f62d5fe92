import { type ReactNode, useImperativeHandle, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable, type TextInput, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import type { FieldProps } from '@/components/form/FieldProps';
import { AppText } from '@/components/text/AppText';
import { AppTextInput } from '@/components/text/AppTextInput';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useTextField } from '@/hooks/useTextField';
import { TEXT_VARIANTS } from '@/lib/design/typography';
import { getCurrencySymbol } from '@/lib/money/formatAmount';

const { fontFamily, fontSize } = TEXT_VARIANTS.display;
const DIGIT_WIDTH = fontSize * 0.6;

type LargeAmountFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string
> & {
  /** Defaults to the plan's currency. */
  currency?: string;
  autoFocus: boolean;
};

/** The main amount of a form, centered in its own card. Pressing the card focuses it. */
export function LargeAmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  currency,
  autoFocus,
}: LargeAmountFieldProps<Values, Output>): ReactNode {
  const {
    inputProps: { ref: fieldRef, ...inputProps },
    errorMessage,
  } = useTextField(control, name);
  const { moneyOptions } = useMoneyFormat();
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);

  const symbol = getCurrencySymbol({
    ...moneyOptions,
    currency: currency ?? moneyOptions.currency,
  });
  // One spare digit keeps the text from scrolling before the next render widens the input.
  const width = (Math.max(inputProps.value.length, 1) + 1) * DIGIT_WIDTH * fontScale;

  useImperativeHandle(fieldRef, () => ({ focus: () => inputRef.current?.focus() }), []);

  return (
    <Pressable
      accessible={false}
      onPress={() => inputRef.current?.focus()}
      className="items-center rounded-2xl bg-surface px-4 pt-3"
    >
      <AppText aria-hidden variant="secondary">
        {label}
      </AppText>
      <View className="max-w-full flex-row items-center gap-1 pb-3 pl-4">
        <AppText aria-hidden variant="display">
          {symbol}
        </AppText>
        <AppTextInput
          {...inputProps}
          ref={inputRef}
          label={label}
          placeholder="0"
          keyboardType="decimal-pad"
          returnKeyType="done"
          autoFocus={autoFocus}
          selectTextOnFocus
          className="min-w-12 shrink p-0"
          style={{ fontFamily, fontSize, width }}
        />
      </View>
      <FieldError message={errorMessage} />
    </Pressable>
  );
}
