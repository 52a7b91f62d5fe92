import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ChipField } from '@/components/form/ChipField';
import { RowGroup } from '@/components/form/RowGroup';
import type { ExpenseForm } from '@/hooks/expenses/useExpenseForm';
import { CATEGORIES } from '@/lib/expenses/categories';
import { EXPENSE_CATEGORIES } from '@/lib/types/expense';

import { LargeAmountField } from './LargeAmountField';

/** The window height, at the default text size, that holds both fields above the keypad. */
const MIN_HEIGHT_WITH_KEYPAD = 780;

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORIES[category].label,
}));

type AmountAndCategoryFieldsProps = {
  form: ExpenseForm;
  isBlankExpense: boolean;
};

/** Where the keypad would cover the categories, they come first and choosing one opens it. */
export function AmountAndCategoryFields({
  form,
  isBlankExpense,
}: AmountAndCategoryFieldsProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();

  const isCategoryFirst = isBlankExpense && height / fontScale < MIN_HEIGHT_WITH_KEYPAD;
  const categoryField = (
    <RowGroup>
      <ChipField
        control={form.control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        onSelect={handleSelectCategory}
      />
    </RowGroup>
  );

  function handleSelectCategory(): void {
    if (form.getValues('amountText') === '') form.setFocus('amountText');
  }

  return (
    <>
      {isCategoryFirst && categoryField}
      <LargeAmountField
        control={form.control}
        name="amountText"
        label="Amount"
        autoFocus={isBlankExpense && !isCategoryFirst}
      />
      {!isCategoryFirst && categoryField}
    </>
  );
}
