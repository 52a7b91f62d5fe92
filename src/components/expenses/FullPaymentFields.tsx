import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ButtonRow } from '@/components/form/ButtonRow';
import { DateTimeField } from '@/components/form/DateTimeField';
import { PersonField } from '@/components/form/PersonField';
import { RowGroup } from '@/components/form/RowGroup';
import { SwitchField } from '@/components/form/SwitchField';
import type { ExpenseForm } from '@/hooks/expenses/useExpenseForm';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { parseAmount } from '@/lib/money/parseAmount';
import type { Payment } from '@/lib/types/expense';

type FullPaymentFieldsProps = {
  control: ExpenseForm['control'];
  savedPayment: Payment | undefined;
  onSplit(): void;
};

export function FullPaymentFields({
  control,
  savedPayment,
  onSplit,
}: FullPaymentFieldsProps): ReactNode {
  const [isPaid, amountText, paymentDate] = useWatch({
    control,
    name: ['isPaid', 'amountText', 'paymentDate'],
  });
  const { moneyOptions, formatShortMoney } = useMoneyFormat();

  const amount = parseAmount(amountText, moneyOptions);
  const footer =
    isPaid && savedPayment && amount.ok && amount.value !== savedPayment.amountMinorUnits
      ? `The payment changes from ${formatShortMoney(savedPayment.amountMinorUnits)} to ${formatShortMoney(amount.value)} too. If only part is paid, choose “Deposit or split payment”.`
      : undefined;

  return (
    <RowGroup footer={footer}>
      <SwitchField control={control} name="isPaid" icon="card-outline" label="Paid" />
      {isPaid && <PersonField control={control} name="payerName" label="Paid by" />}
      {isPaid && paymentDate !== null && (
        <DateTimeField control={control} name="paymentDate" label="Paid on" />
      )}
      <ButtonRow icon="people-outline" label="Deposit or split payment" onPress={onSplit} />
    </RowGroup>
  );
}
