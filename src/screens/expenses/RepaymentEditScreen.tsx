import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { todayAtom } from '@/atoms/clock';
import { PillButton } from '@/components/buttons/PillButton';
import { LargeAmountField } from '@/components/expenses/LargeAmountField';
import { Notice } from '@/components/feedback/Notice';
import { ChipField } from '@/components/form/ChipField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useBalanceSnapshot } from '@/hooks/expenses/useBalanceSnapshot';
import { useRepaymentWrites } from '@/hooks/expenses/useRepaymentWrites';
import { useAction } from '@/hooks/useAction';
import { useFormModal } from '@/hooks/useFormModal';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { createRepaymentFormSchema } from '@/lib/expenses/repaymentForm';
import {
  REPAYMENT_SOURCE_EXPLANATIONS,
  REPAYMENT_SOURCE_LABELS,
} from '@/lib/expenses/repaymentSources';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import { formatAmountForInput } from '@/lib/money/formatAmount';
import { REPAYMENT_SOURCES } from '@/lib/types/expense';
import type { ScreenProps } from '@/lib/types/routes';

const SOURCE_OPTIONS = REPAYMENT_SOURCES.map((source) => ({
  value: source,
  label: REPAYMENT_SOURCE_LABELS[source],
}));

export function RepaymentEditScreen({ route }: ScreenProps<'RepaymentEdit'>): ReactNode {
  const balance = useBalanceSnapshot(route.params.personId);
  const { saveRepayment, deleteRepayment } = useRepaymentWrites(balance);
  const { moneyOptions, formatShortMoney } = useMoneyFormat();
  const today = useAtomValue(todayAtom);

  const repayment = balance.repayments.find(({ id }) => id === route.params.repaymentId);
  const owedMinorUnits = Math.max(balance.outstandingMinorUnits, 0);
  const initialMinorUnits = repayment?.amountMinorUnits ?? owedMinorUnits;

  const form = useForm({
    resolver: createFormResolver(createRepaymentFormSchema(moneyOptions)),
    defaultValues: {
      amountText:
        initialMinorUnits > 0 ? formatAmountForInput(initialMinorUnits, moneyOptions) : '',
      source: repayment?.source ?? 'estate',
      date: repayment?.date ?? today,
    },
  });
  const { control } = form;
  const { handleSave, closeForm } = useFormModal(form, (details) =>
    saveRepayment(details, repayment),
  );
  const source = useWatch({ control, name: 'source' });

  const handleDelete = useAction('This repayment could not be deleted', async () => {
    if (repayment && (await deleteRepayment(repayment))) closeForm();
  });

  return (
    <ScrollScreen variant="modal" title="Money repaid" onSave={handleSave}>
      <Notice
        tone="info"
        title={`To ${balance.person.name}`}
        detail={`${formatShortMoney(owedMinorUnits)} outstanding`}
      />
      <LargeAmountField
        control={control}
        name="amountText"
        label="Amount"
        autoFocus={initialMinorUnits === 0}
      />
      <RowGroup footer={REPAYMENT_SOURCE_EXPLANATIONS[source]}>
        <ChipField
          control={control}
          name="source"
          label="Where the money came from"
          options={SOURCE_OPTIONS}
        />
      </RowGroup>
      <RowGroup>
        <DateTimeField control={control} name="date" label="Date" />
      </RowGroup>
      {repayment && (
        <PillButton
          variant="danger"
          icon="trash-outline"
          label="Delete repayment"
          onPress={handleDelete}
        />
      )}
    </ScrollScreen>
  );
}
