import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/clock';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFieldAnchor } from '@/hooks/useFieldAnchor';
import { usePlatform } from '@/hooks/usePlatform';
import { useSheet } from '@/hooks/useSheet';
import { toCalendarDate, toLocalDate, toTimeOfDay } from '@/lib/dates/calendarDates';
import type { CalendarDate } from '@/lib/types/common';

import { ButtonRow } from './ButtonRow';
import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';

const NOON = '12:00';

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string | null
> & {
  /** The value is a `CalendarDate` in `date` mode and a `TimeOfDay` in `time` mode. */
  mode?: 'date' | 'time';
  /** When true, a button sets the value to null. */
  isClearable?: boolean;
  maximumDate?: CalendarDate;
  spokenLabel?: string;
};

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  mode = 'date',
  isClearable = false,
  maximumDate,
  spokenLabel,
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, onChange } = field;
  const anchorRef = useFieldAnchor(fieldRef);
  const { DatePicker } = usePlatform();
  const { formatDate, formatTime } = useDateFormat();
  const { isOpen, openSheet, closeSheet } = useSheet();
  const today = useAtomValue(todayAtom);

  const value: string | null = field.value;
  const isDate = mode === 'date';
  const formatValue = isDate ? formatDate : formatTime;
  const canClear = isClearable && value !== null;

  function handleConfirm(pickedDate: Date): void {
    closeSheet();
    onChange(isDate ? toCalendarDate(pickedDate) : toTimeOfDay(pickedDate));
  }

  return (
    <>
      <View ref={anchorRef} className="flex-row items-center">
        <View className="flex-1">
          <ButtonRow
            icon={isDate ? 'calendar-outline' : 'time-outline'}
            label={label}
            spokenLabel={spokenLabel}
            value={value === null ? 'Optional' : formatValue(value)}
            hasChevron={!canClear}
            onPress={openSheet}
          />
        </View>
        {canClear && (
          <View className="-mr-3">
            <RoundButton
              variant="plain"
              icon="close-circle-outline"
              label={`Clear ${label.toLowerCase()}`}
              onPress={() => onChange(null)}
            />
          </View>
        )}
      </View>
      <FieldError message={fieldState.error?.message} />
      {isOpen && (
        <DatePicker
          mode={mode}
          label={label}
          initialValue={
            isDate ? toLocalDate(value ?? today, NOON) : toLocalDate(today, value ?? NOON)
          }
          maximumDate={maximumDate === undefined ? undefined : toLocalDate(maximumDate, '23:59')}
          onConfirm={handleConfirm}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
