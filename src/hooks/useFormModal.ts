import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAction } from './useAction';
import { useDialogs } from './useDialogs';
import { useLeaveGuard } from './useLeaveGuard';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

type FormModal = {
  /** Validates, saves once and closes. A validation error or a failed save keeps the form open. */
  handleSave(): Promise<void>;
  /** Like `handleSave`, but calls `navigate` instead of going back. */
  saveAndNavigate(navigate: () => void): Promise<void>;
  /** Closes without asking about unsaved edits, as after deleting the record. */
  closeForm(): void;
};

/** Connects `form` to its modal screen. `saveValues` may return false to keep the form open. */
export function useFormModal<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => unknown,
): FormModal {
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const { isLeaving, leaveScreen } = useLeaveGuard(form.formState.isDirty, () =>
    askConfirmation(DISCARD_CONFIRMATION),
  );

  const saveAndNavigate = useAction('This could not be saved', async (navigate: () => void) => {
    if (isLeaving()) return;
    await form.handleSubmit(async (values) => {
      if ((await saveValues(values)) !== false) leaveScreen(navigate);
    })();
  });

  return {
    handleSave: () => saveAndNavigate(navigation.goBack),
    saveAndNavigate,
    closeForm: () => leaveScreen(navigation.goBack),
  };
}
