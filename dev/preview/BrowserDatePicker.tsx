import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { toCalendarDate, toLocalDate, toTimeOfDay } from '@/lib/dates/calendarDates';
import type { DatePickerProps } from '@/platform/components';

import { showBrowserDialog } from './showBrowserDialog';

export function BrowserDatePicker({
  mode,
  label,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(async () => {
    const values = { date: toCalendarDate(initialValue), time: toTimeOfDay(initialValue) };
    const input = Object.assign(document.createElement('input'), {
      type: mode,
      ariaLabel: label,
      value: values[mode],
      max: maximumDate ? toCalendarDate(maximumDate) : '',
      className: 'min-h-12 w-full bg-surface',
    });

    const choice = await showBrowserDialog(
      {
        title: label,
        buttons: [
          { value: 'done', label: 'Done' },
          { value: 'cancel', label: 'Cancel' },
        ],
      },
      input,
    );

    if (choice !== 'done' || input.value === '') return onCancel();
    values[mode] = input.value;
    onConfirm(toLocalDate(values.date, values.time));
  });

  useEffect(() => {
    void openDialog();
  }, []);

  return null;
}
