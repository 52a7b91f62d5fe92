import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { todayAtom } from '@/atoms/clock';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import type { ExpenseForm } from '@/hooks/expenses/useExpenseForm';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { getUnpaidMinorUnits } from '@/lib/expenses/expenseForm';
import { getPaymentFormValues } from '@/lib/expenses/expenseFormValues';
import type { LedgerPayment } from '@/lib/expenses/ledger';
import { formatAmountForInput } from '@/lib/money/formatAmount';

import { FullPaymentFields } from './FullPaymentFields';
import { SplitPaymentFields } from './SplitPaymentFields';
import { UnpaidBalanceNotice } from './UnpaidBalanceNotice';

type PaymentFieldsProps = {
  form: ExpenseForm;
  /** The saved payment of an expense that was paid in full, at once. */
  fullPayment: LedgerPayment | undefined;
};

/** Shows the Paid switch or, once the payment is split, one group of fields for each payment. */
export function PaymentFields({ form, fullPayment }: PaymentFieldsProps): ReactNode {
  const { control, getValues, getFieldState, trigger } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'splitPayments' });
  const [amountText, splitPayments] = useWatch({ control, name: ['amountText', 'splitPayments'] });
  const { moneyOptions } = useMoneyFormat();
  const today = useAtomValue(todayAtom);

  const unpaidMinorUnits = getUnpaidMinorUnits({ amountText, splitPayments }, moneyOptions);

  // Editing a payment can resolve the error that the amount field shows.
  useEffect(() => {
    if (getFieldState('amountText').invalid) void trigger('amountText');
  }, [unpaidMinorUnits, getFieldState, trigger]);

  function handleSplit(): void {
    const firstPayment = fullPayment
      ? getPaymentFormValues(fullPayment, moneyOptions)
      : { paymentId: null, amountText: '' };
    const { payerName, paymentDate, date } = getValues();
    append({ ...firstPayment, personName: payerName, date: paymentDate ?? date });
  }

  function handleAddPayment(): void {
    const hasBalance = unpaidMinorUnits !== null && unpaidMinorUnits > 0;
    const balanceText = hasBalance ? formatAmountForInput(unpaidMinorUnits, moneyOptions) : '';
    append({ paymentId: null, personName: '', amountText: balanceText, date: today });
  }

  if (fields.length === 0) {
    return <FullPaymentFields control={control} savedPayment={fullPayment} onSplit={handleSplit} />;
  }

  return (
    <>
      {fields.map((field, index) => (
        <SplitPaymentFields
          key={field.id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {unpaidMinorUnits !== null && <UnpaidBalanceNotice unpaidMinorUnits={unpaidMinorUnits} />}
      <RowGroup>
        <ButtonRow
          icon="add-circle-outline"
          label="Add a payment"
          hasChevron={false}
          onPress={handleAddPayment}
        />
      </RowGroup>
    </>
  );
}
