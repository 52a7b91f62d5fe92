import { useStore } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { planAtom } from '@/atoms/plan';
import { wishValuesAtom } from '@/atoms/wishes';
import { WISH_GROUPS } from '@/content/wishFields';
import { useDialogs } from '@/hooks/useDialogs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { describeChecklistChanges } from '@/lib/tailoring/checklistChanges';
import {
  getWishesFormValues,
  wishesFormSchema,
  type WishesFormValues,
} from '@/lib/wishes/wishesForm';
import { saveWishes } from '@/storage/wishes';

const FAILURE_MESSAGE =
  'What you entered is still here. Check that your phone has free storage space, then tap the check mark at the top.';

const LEAVE_CONFIRMATION = {
  title: 'Leave without saving?',
  message: 'Your latest changes could not be saved. Free some storage space, then try again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  isDestructive: true,
};

type WishesForm = {
  control: Control<WishesFormValues>;
  /** True from a failed write until the next successful one. The form keeps what was entered. */
  hasUnsavedChanges: boolean;
  /** Writes every unsaved change. Returns false if the write failed. */
  saveChanges(): boolean;
};

/** Returns the wishes form of the active plan, which saves at every change. */
export function useWishesForm(): WishesForm {
  const store = useStore();
  const runWrite = useWrite();
  const showToast = useToast();
  const { askConfirmation, showMessage } = useDialogs();

  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  // Read once: a subscription would render every field again at each keystroke.
  const [defaultValues] = useState(() =>
    getWishesFormValues(WISH_GROUPS, store.get(wishValuesAtom), store.get(planAtom).serviceDate),
  );
  const { control, getValues, subscribe } = useForm({ defaultValues });

  const saveChanges = useCallback(() => {
    const details = v.parse(wishesFormSchema, getValues());
    try {
      const changes = runWrite((context) => saveWishes(context, details));
      if (changes) showToast(`Saved. ${describeChecklistChanges(changes)}`);
      setHasUnsavedChanges(false);
      return true;
    } catch {
      setHasUnsavedChanges(true);
      return false;
    }
  }, [getValues, runWrite, showToast]);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: saveChanges }),
    [subscribe, saveChanges],
  );

  useEffect(() => {
    if (hasUnsavedChanges) void showMessage('This could not be saved', FAILURE_MESSAGE);
  }, [hasUnsavedChanges, showMessage]);

  useLeaveGuard(
    hasUnsavedChanges,
    async () => saveChanges() || askConfirmation(LEAVE_CONFIRMATION),
  );

  return { control, hasUnsavedChanges, saveChanges };
}
