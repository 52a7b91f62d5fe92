import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import type { FieldProps } from '@/components/form/FieldProps';
import { HIDES_VISIBLE_LABEL } from '@/components/form/inputPlatformRules';
import { AppText } from '@/components/text/AppText';
import { AppTextInput } from '@/components/text/AppTextInput';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useTextField } from '@/hooks/useTextField';
import { TEXT_VARIANTS } from '@/lib/design/typography';
import { getCurrencySymbol } from '@/lib/money/formatAmount';

const { fontFamily, fontSize: BASE_FONT_SIZE } = TEXT_VARIANTS.display;
/** The width of a digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.6;
/** The insets of the screen and the card, and the gaps around the currency symbol. */
const HORIZONTAL_PADDING = 84;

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
  const { inputProps, errorMessage } = useTextField(control, name);
  const { moneyOptions } = useMoneyFormat();
  const { width: windowWidth, fontScale } = useWindowDimensions();

  const symbol = getCurrencySymbol({
    ...moneyOptions,
    currency: currency ?? moneyOptions.currency,
  });
  // One spare digit keeps the text from scrolling before the next render widens the input.
  const digitCount = Math.max(inputProps.value.length, 1) + 1;
  // A hidden digit would read as a different amount, so a long amount shrinks to fit.
  const maxDigitWidth = (windowWidth - HORIZONTAL_PADDING) / (symbol.length + digitCount);
  const fontSize = Math.min(BASE_FONT_SIZE * fontScale, maxDigitWidth / DIGIT_WIDTH_RATIO);
  const width = digitCount * DIGIT_WIDTH_RATIO * fontSize;

  return (
    <Pressable
      accessible={false}
      onPress={() => inputProps.ref.current?.focus()}
      className="items-center rounded-2xl bg-surface px-4 pt-3"
    >
      <AppText aria-hidden={HIDES_VISIBLE_LABEL} variant="secondary">
        {label}
      </AppText>
      <View className="max-w-full flex-row items-center gap-1 pb-3 pl-4">
        <AppText
          aria-hidden
          allowFontScaling={false}
          style={{ fontFamily, fontSize, lineHeight: undefined }}
        >
          {symbol}
        </AppText>
        <AppTextInput
          {...inputProps}
          label={label}
          placeholder="0"
          keyboardType="decimal-pad"
          returnKeyType="done"
          autoFocus={autoFocus}
          // Android selects the text again when the input resizes, so a digit would replace it.
          selectTextOnFocus={Platform.OS !== 'android'}
          allowFontScaling={false}
          className="shrink p-0"
          style={{ fontFamily, fontSize, width }}
        />
      </View>
      <FieldError message={errorMessage} />
    </Pressable>
  );
}
