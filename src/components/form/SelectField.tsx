import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { OptionPicker } from '@/components/sheets/OptionPicker';
import { useSheet } from '@/hooks/useSheet';
import type { IconName, Option } from '@/lib/types/common';

import { ButtonRow } from './ButtonRow';
import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';

type SelectFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> & {
  icon: IconName;
  options: Option<string>[];
  searchLabel: string;
  spokenLabel?: string;
  /** When true, text that matches no option can be the value. */
  acceptsText?: boolean;
};

/** One choice from a searchable list. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  options,
  searchLabel,
  spokenLabel,
  acceptsText,
}: SelectFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { isOpen, openSheet, closeSheet } = useSheet();

  const { value, onChange } = field;
  const selectedLabel: string = options.find((option) => option.value === value)?.label ?? value;

  return (
    <>
      <ButtonRow
        icon={icon}
        label={label}
        spokenLabel={spokenLabel}
        value={selectedLabel}
        onPress={openSheet}
      />
      <FieldError message={fieldState.error?.message} />
      <OptionPicker<string>
        title={label}
        isOpen={isOpen}
        options={options}
        selectedValue={value}
        searchLabel={searchLabel}
        onSelect={onChange}
        onEnterText={acceptsText ? onChange : undefined}
        onClose={closeSheet}
      />
    </>
  );
}
