import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/chips/ChoiceChip';
import { AppText } from '@/components/text/AppText';
import { useFieldAnchor } from '@/hooks/useFieldAnchor';
import type { Option } from '@/lib/types/common';

import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';

type ChipValue = string | boolean | null;

type ChipFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, ChipValue> & {
  options: readonly Option<ChipValue>[];
  /** When true, pressing the selected chip sets the value to null. */
  isClearable?: boolean;
  /** When true, `label` is larger and is spoken after each option, as a bare "Yes" needs. */
  isQuestion?: boolean;
  onSelect?(): void;
};

/** One choice among a few, all in view. */
export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  isClearable,
  isQuestion,
  onSelect,
}: ChipFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, value: selectedValue, onChange } = field;
  const anchorRef = useFieldAnchor(fieldRef);

  function handlePress(value: ChipValue): void {
    onChange(isClearable && value === selectedValue ? null : value);
    onSelect?.();
  }

  return (
    <>
      <AppText variant={isQuestion ? 'body' : 'secondary'} className="pb-1 pt-3">
        {label}
      </AppText>
      <View
        ref={anchorRef}
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-x-2 pb-3"
      >
        {options.map((option) => (
          <ChoiceChip
            key={option.label}
            label={option.label}
            spokenLabel={isQuestion ? `${option.label}, ${label}` : undefined}
            icon={option.icon}
            isSelected={option.value === selectedValue}
            onPress={() => handlePress(option.value)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
