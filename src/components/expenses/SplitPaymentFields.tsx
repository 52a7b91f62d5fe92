import type { ReactNode } from 'react';

import { AmountField } from '@/components/form/AmountField';
import { ButtonRow } from '@/components/form/ButtonRow';
import { DateTimeField } from '@/components/form/DateTimeField';
import { PersonField } from '@/components/form/PersonField';
import { RowGroup } from '@/components/form/RowGroup';
import type { ExpenseForm } from '@/hooks/expenses/useExpenseForm';

type SplitPaymentFieldsProps = {
  control: ExpenseForm['control'];
  index: number;
  onRemove(): void;
};

export function SplitPaymentFields({
  control,
  index,
  onRemove,
}: SplitPaymentFieldsProps): ReactNode {
  const paymentNumber = index + 1;
  return (
    <RowGroup>
      <AmountField
        control={control}
        name={`splitPayments.${index}.amountText`}
        icon="card-outline"
        label={`Payment ${paymentNumber}`}
        selectTextOnFocus
      />
      <PersonField
        control={control}
        name={`splitPayments.${index}.personName`}
        label="Paid by"
        spokenLabel={`Payment ${paymentNumber} paid by`}
      />
      <DateTimeField
        control={control}
        name={`splitPayments.${index}.date`}
        label="Paid on"
        spokenLabel={`Payment ${paymentNumber} paid on`}
      />
      <ButtonRow
        icon="remove-circle-outline"
        label={`Remove payment ${paymentNumber}`}
        isDestructive
        hasChevron={false}
        onPress={onRemove}
      />
    </RowGroup>
  );
}
