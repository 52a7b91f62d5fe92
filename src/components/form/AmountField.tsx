import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/text/AppText';
import { AppTextInput } from '@/components/text/AppTextInput';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useTextField } from '@/hooks/useTextField';
import { getCurrencySymbol } from '@/lib/money/formatAmount';
import type { IconName } from '@/lib/types/common';

import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import { HIDES_VISIBLE_LABEL, VALUE_ALIGNMENT_CLASS } from './inputPlatformRules';

type AmountFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> &
  TextInputProps & { icon?: IconName };

/** An amount in the plan's currency. The value is text, which the form's schema parses. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  ...textInputProps
}: AmountFieldProps<Values, Output>): ReactNode {
  const { inputProps, errorMessage } = useTextField(control, name);
  const { moneyOptions } = useMoneyFormat();
  const isCompact = useIsCompactLayout();

  return (
    <>
      <View className={isCompact ? 'gap-2 py-3' : 'flex-row items-center gap-3 py-1.5'}>
        <View
          aria-hidden={HIDES_VISIBLE_LABEL}
          className={`flex-row items-center gap-3 ${isCompact ? '' : 'flex-1'}`}
        >
          {icon && <AppIcon name={icon} />}
          <AppText className="shrink">{label}</AppText>
        </View>
        <View
          className={`flex-row items-center rounded-xl bg-background pl-3 ${isCompact ? '' : 'w-40'}`}
        >
          <AppText aria-hidden color="textSecondary">
            {getCurrencySymbol(moneyOptions)}
          </AppText>
          <AppTextInput
            label={label}
            keyboardType="decimal-pad"
            returnKeyType="done"
            {...textInputProps}
            {...inputProps}
            className={`flex-1 pl-1 pr-3 ${VALUE_ALIGNMENT_CLASS}`}
          />
        </View>
      </View>
      <FieldError message={errorMessage} />
    </>
  );
}
