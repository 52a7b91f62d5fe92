import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useFilePicker } from '@/hooks/files/useFilePicker';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { Receipt } from '@/lib/expenses/receipts';
import type { FileSource } from '@/lib/files/fileSources';
import type { PickedFile } from '@/platform/media';
import { prepareReceipt } from '@/services/expenses/prepareReceipt';
import { deleteTemporaryFile } from '@/services/files/deleteFiles';

import type { ExpenseDraft, ExpenseForm } from './useExpenseForm';

const ERROR_TITLE = 'This receipt could not be added';

type ReceiptFieldState = {
  receiptFieldProps: {
    receipt: Receipt | null;
    isPreparing: boolean;
    onPick(source: FileSource): void;
    onRemove(): void;
  };
  /** Resolves once no receipt is being prepared, to false if preparing one failed meanwhile. */
  waitForReceipt(): Promise<boolean>;
};

export function useReceiptField(
  form: ExpenseForm,
  expenseId: string | undefined,
  recoveredPhoto: PickedFile | undefined,
): ReceiptFieldState {
  const context = useServiceContext();
  const pickFiles = useFilePicker('receipt');
  const receipt = useWatch({ control: form.control, name: 'receipt' });
  const preparationRef = useRef<Promise<unknown> | null>(null);

  const [isPreparing, setIsPreparing] = useState(false);

  const pickedUri = receipt?.status === 'picked' ? receipt.uri : null;

  // The cached file is unused once it is replaced or removed, or the form closes, saved or not.
  useEffect(() => {
    if (pickedUri === null) return undefined;
    return () => void deleteTemporaryFile(context, pickedUri);
  }, [context, pickedUri]);

  function setReceipt(newReceipt: Receipt | null): void {
    form.setValue('receipt', newReceipt, { shouldDirty: true });
  }

  const attachFile = useAction(ERROR_TITLE, async (file: PickedFile, source: FileSource) => {
    setIsPreparing(true);
    preparationRef.current = prepareReceipt(context, file, source).then(setReceipt);
    try {
      await preparationRef.current;
    } finally {
      preparationRef.current = null;
      setIsPreparing(false);
    }
  });

  const attachRecoveredPhoto = useEffectEvent((photo: PickedFile) => attachFile(photo, 'camera'));

  useEffect(() => {
    if (recoveredPhoto) void attachRecoveredPhoto(recoveredPhoto);
  }, [recoveredPhoto]);

  const handlePick = useAction(ERROR_TITLE, async (source: FileSource) => {
    const formState: ExpenseDraft = { expenseId, values: form.getValues() };
    const [file] = await pickFiles(source, { formState });
    if (file) await attachFile(file, source);
  });

  async function waitForReceipt(): Promise<boolean> {
    const [preparation] = await Promise.allSettled([preparationRef.current]);
    return preparation.status === 'fulfilled';
  }

  return {
    receiptFieldProps: {
      receipt,
      isPreparing,
      onPick: handlePick,
      onRemove: () => setReceipt(null),
    },
    waitForReceipt,
  };
}
