import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { planAtom } from '@/atoms/plan';
import { LargeAmountField } from '@/components/expenses/LargeAmountField';
import { RowGroup } from '@/components/form/RowGroup';
import { SelectField } from '@/components/form/SelectField';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import { useSaveBudget } from '@/hooks/expenses/useSaveBudget';
import { useFormModal } from '@/hooks/useFormModal';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { createBudgetFormSchema } from '@/lib/expenses/budgetForm';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import { CURRENCIES } from '@/lib/money/currencies';
import { formatAmountForInput } from '@/lib/money/formatAmount';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${name} (${code})`,
}));

export function BudgetEditScreen(): ReactNode {
  const { budgetMinorUnits, currency } = useAtomValue(planAtom);
  const { moneyOptions } = useMoneyFormat();

  const budgetText =
    budgetMinorUnits === null ? '' : formatAmountForInput(budgetMinorUnits, moneyOptions);

  const form = useForm({
    resolver: createFormResolver(createBudgetFormSchema(budgetText, moneyOptions.decimalSeparator)),
    defaultValues: { budgetText, currency },
  });
  const { handleSave } = useFormModal(form, useSaveBudget());
  const selectedCurrency = useWatch({ control: form.control, name: 'currency' });

  return (
    <ScrollScreen variant="modal" title="Budget" onSave={handleSave}>
      <LargeAmountField
        control={form.control}
        name="budgetText"
        label="Total budget"
        currency={selectedCurrency}
        autoFocus={budgetMinorUnits === null}
      />
      <AppText variant="secondary">
        You will see a notice when expenses reach 80% of this. Leave it blank for no budget.
      </AppText>
      <RowGroup footer="Every amount in this plan uses this currency. Changing it does not convert them.">
        <SelectField
          control={form.control}
          name="currency"
          icon="cash-outline"
          label="Currency"
          searchLabel="Search currencies"
          options={CURRENCY_OPTIONS}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
