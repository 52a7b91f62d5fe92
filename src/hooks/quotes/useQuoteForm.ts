import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getCatalogItems } from '@/content/quoteItems';
import { useAction } from '@/hooks/useAction';
import { useDialogs } from '@/hooks/useDialogs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { usePlatform } from '@/hooks/usePlatform';
import { useWrite } from '@/hooks/useWrite';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import {
  createQuoteFormSchema,
  getQuoteDetails,
  getQuoteFormValues,
  isQuoteBlank,
  type QuoteFormValues,
} from '@/lib/quotes/quoteForm';
import type { ItemizedQuote } from '@/lib/quotes/summarizeQuote';
import type { QuoteKind } from '@/lib/types/quote';
import { deleteQuote, saveQuote } from '@/storage/quotes';

import { useDeleteWithQuotes } from './useDeleteWithQuotes';

const SAVE_ERROR_TITLE = 'This quote could not be saved';

const LEAVE_CONFIRMATION = {
  title: 'Not everything is saved',
  confirmLabel: 'Close anyway',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

type QuoteForm = {
  form: UseFormReturn<QuoteFormValues, unknown, unknown>;
  /** A new quote has no row under this id until something is entered. */
  quoteId: string;
  hasSaveFailed: boolean;
  /** Closes the form, unless a price is unparseable or saving fails. */
  handleSave(): Promise<void>;
  handleDelete(): Promise<void>;
};

/** Returns a form that saves every change at once. `initialQuote` is undefined for a new quote. */
export function useQuoteForm(
  vendorId: string,
  kind: QuoteKind,
  initialQuote: ItemizedQuote | undefined,
): QuoteForm {
  const navigation = useNavigation();
  const runWrite = useWrite();
  const deleteWithQuotes = useDeleteWithQuotes();
  const { generateId } = usePlatform();
  const { moneyOptions } = useMoneyFormat();
  const { askConfirmation, showError } = useDialogs();

  const defaultValues = getQuoteFormValues(initialQuote, getCatalogItems(kind), moneyOptions);
  const form = useForm({
    mode: 'onChange',
    resolver: createFormResolver(createQuoteFormSchema(moneyOptions)),
    defaultValues,
  });

  const [quoteId] = useState(() => initialQuote?.id ?? generateId());
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const savedDetailsRef = useRef(getQuoteDetails(defaultValues, moneyOptions));

  const hasInvalidPrice = Object.keys(form.formState.errors).length > 0;

  const { isLeaving, leaveScreen } = useLeaveGuard(hasInvalidPrice || hasSaveFailed, () => {
    const message = hasSaveFailed
      ? 'Your latest changes could not be saved.'
      : 'A price could not be read. If you close now, it counts as not asked.';
    return askConfirmation({ ...LEAVE_CONFIRMATION, message });
  });

  function saveChanges(): void {
    const details = getQuoteDetails(form.getValues(), moneyOptions);
    if (isLeaving() || isDeepEqual(details, savedDetailsRef.current)) return;
    runWrite((context) => {
      if (!initialQuote && isQuoteBlank(details)) deleteQuote(context, quoteId);
      else saveQuote(context, { id: quoteId, vendorId, kind }, details);
    });
    savedDetailsRef.current = details;
  }

  function closeForm(): void {
    if (!isLeaving()) leaveScreen(navigation.goBack);
  }

  const handleChange = useEffectEvent(() => {
    try {
      saveChanges();
      setHasSaveFailed(false);
    } catch (error) {
      // Every keystroke retries, so only the first failure opens a dialog.
      if (!hasSaveFailed) void showError(SAVE_ERROR_TITLE, error);
      setHasSaveFailed(true);
    }
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [form],
  );

  const handleSave = useAction(SAVE_ERROR_TITLE, () => {
    saveChanges();
    return form.handleSubmit(closeForm)();
  });

  const handleDelete = useAction('This quote could not be deleted', async () => {
    const isDeleted = await deleteWithQuotes({
      title: 'Delete this quote?',
      message: 'Its prices and notes will be deleted.',
      quoteIds: [quoteId],
      deleteRows: (context) => deleteQuote(context, quoteId),
    });
    if (isDeleted) closeForm();
  });

  return { form, quoteId, hasSaveFailed, handleSave, handleDelete };
}
