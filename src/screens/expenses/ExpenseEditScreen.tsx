import type { ReactNode } from 'react';

import { PillButton } from '@/components/buttons/PillButton';
import { AmountAndCategoryFields } from '@/components/expenses/AmountAndCategoryFields';
import { PayeeField } from '@/components/expenses/PayeeField';
import { PaymentFields } from '@/components/expenses/PaymentFields';
import { ReceiptField } from '@/components/expenses/ReceiptField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { RowGroup } from '@/components/form/RowGroup';
import { TextAreaField } from '@/components/form/TextAreaField';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useExpenseForm } from '@/hooks/expenses/useExpenseForm';
import { useExpenseWrites } from '@/hooks/expenses/useExpenseWrites';
import { useReceiptField } from '@/hooks/expenses/useReceiptField';
import { useAction } from '@/hooks/useAction';
import { useFormModal } from '@/hooks/useFormModal';
import { findFullPayment } from '@/lib/expenses/expenseFormValues';
import type { ScreenProps } from '@/lib/types/routes';

export function ExpenseEditScreen({ route }: ScreenProps<'ExpenseEdit'>): ReactNode {
  const { saveExpense, deleteExpense } = useExpenseWrites();
  const { form, savedEntry, recoveredPhoto } = useExpenseForm(route.params);
  const { receiptFieldProps, waitForReceipt } = useReceiptField(
    form,
    savedEntry?.id,
    recoveredPhoto,
  );
  const modal = useFormModal(form, (details) => saveExpense(details, savedEntry));

  const { control } = form;

  async function handleSave(): Promise<void> {
    if (await waitForReceipt()) await modal.handleSave();
  }

  const handleDelete = useAction('This expense could not be deleted', async () => {
    if (savedEntry && (await deleteExpense(savedEntry))) modal.closeForm();
  });

  return (
    <ScrollScreen
      variant="modal"
      title={savedEntry ? 'Expense' : 'New expense'}
      onSave={handleSave}
    >
      <AmountAndCategoryFields
        form={form}
        isBlankExpense={!savedEntry && !route.params.restoresDraft}
      />
      <RowGroup>
        <PayeeField control={control} />
        <DateTimeField control={control} name="date" label="Date" />
      </RowGroup>
      <PaymentFields form={form} fullPayment={findFullPayment(savedEntry)} />
      <ReceiptField {...receiptFieldProps} />
      <RowGroup>
        <TextAreaField
          control={control}
          name="note"
          label="Note"
          placeholder="What it was for, or an invoice number"
        />
      </RowGroup>
      {savedEntry && (
        <PillButton
          variant="danger"
          icon="trash-outline"
          label="Delete expense"
          onPress={handleDelete}
        />
      )}
    </ScrollScreen>
  );
}
