import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/chips/ChoiceChip';
import { AppText } from '@/components/text/AppText';
import type { Option } from '@/lib/types/common';

import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';

type ChipValue = string | boolean | null;

type ChipFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, ChipValue> & {
  options: readonly Option<ChipValue>[];
  /** When true, pressing the selected chip sets the value to null. */
  isClearable?: boolean;
};

/** One choice among a few, all in view. */
export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  isClearable,
}: ChipFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { value: selectedValue, onChange } = field;

  return (
    <>
      <AppText variant="secondary" className="pb-1 pt-3">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2 pb-3">
        {options.map((option) => (
          <ChoiceChip
            key={option.label}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === selectedValue}
            onPress={() =>
              onChange(isClearable && option.value === selectedValue ? null : option.value)
            }
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
