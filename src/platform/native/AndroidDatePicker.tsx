import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../components';

/** Opens the system dialog once. The library's own component reopens it whenever a prop changes. */
export function AndroidDatePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const getDialogDates = useEffectEvent(() => ({ value: initialValue, maximumDate }));
  const reportResult = useEffectEvent((value: Date | null) =>
    value ? onConfirm(value) : onCancel(),
  );

  useEffect(() => {
    let isOpen = true;

    function handleClose(value: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(value);
    }

    DateTimePickerAndroid.open({
      mode,
      ...getDialogDates(),
      onValueChange: (_event, value) => handleClose(value),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (!isOpen) return;
      isOpen = false;
      // It rejects when the activity is already gone, and the dialog with it.
      DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
    };
  }, [mode]);

  return null;
}
