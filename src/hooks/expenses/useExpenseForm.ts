import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { todayAtom } from '@/atoms/clock';
import { ledgerEntriesAtom } from '@/atoms/expenses';
import { vendorsAtom } from '@/atoms/vendors';
import { useRecoveredDraft } from '@/hooks/files/useRecoveredDraft';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';
import { createExpenseFormSchema, type ExpenseDetails } from '@/lib/expenses/expenseForm';
import {
  type ExpenseFormValues,
  getEmptyExpenseFormValues,
  getExpenseFormValues,
} from '@/lib/expenses/expenseFormValues';
import type { LedgerEntry } from '@/lib/expenses/ledger';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import type { StackParamList } from '@/lib/types/routes';
import type { PickedFile } from '@/platform/media';

export type ExpenseForm = UseFormReturn<ExpenseFormValues, unknown, ExpenseDetails>;

/** What is stored while a picker is open. `expenseId` is absent for a new expense. */
export type ExpenseDraft = { expenseId?: string; values: ExpenseFormValues };

type ExpenseFormState = {
  form: ExpenseForm;
  /** Undefined for a new expense. */
  savedEntry: LedgerEntry | undefined;
  /** The photo that was picked while Android had destroyed the activity. */
  recoveredPhoto: PickedFile | undefined;
};

/** Creates the form of a new expense, a saved one or a recovered draft of either. */
export function useExpenseForm(params: StackParamList['ExpenseEdit']): ExpenseFormState {
  const draft = useRecoveredDraft<ExpenseDraft>(params.restoresDraft);
  const savedEntry = useRecordSnapshot(
    ledgerEntriesAtom,
    params.expenseId ?? draft?.formState.expenseId,
  );
  const vendor = useRecordSnapshot(vendorsAtom, params.vendorId);
  const { moneyOptions } = useMoneyFormat();
  const today = useAtomValue(todayAtom);

  const form: ExpenseForm = useForm({
    resolver: createFormResolver(createExpenseFormSchema({ moneyOptions, savedEntry })),
    defaultValues: savedEntry
      ? getExpenseFormValues(savedEntry, today, moneyOptions)
      : getEmptyExpenseFormValues(today, vendor),
  });
  const { reset } = form;

  // The default values stay the saved ones, so the draft still counts as unsaved.
  useEffect(() => {
    if (draft) reset(draft.formState.values, { keepDefaultValues: true });
  }, [draft, reset]);

  return { form, savedEntry, recoveredPhoto: draft?.photos[0] };
}
