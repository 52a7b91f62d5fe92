import * as v from 'valibot';

import { parseAmount } from '@/lib/money/parseAmount';
import { normalizeLine } from '@/lib/text/normalizeLine';

type BudgetFormValues = { budgetText: string; currency: string };

export type BudgetDetails = {
  currency: string;
  /** In `currency`. Null clears the budget. Absent when the user left the field as it was. */
  budgetMinorUnits?: number | null;
};

export function createBudgetFormSchema(
  savedBudgetText: string,
  decimalSeparator: string,
): v.GenericSchema<BudgetFormValues, BudgetDetails> {
  return v.pipe(
    v.object({ budgetText: v.string(), currency: v.string() }),
    v.rawTransform(({ dataset, addIssue, NEVER }): BudgetDetails => {
      const { budgetText, currency } = dataset.value;
      // The saved text is not parsed again: "1.250" can mean 1250 in another currency.
      if (budgetText === savedBudgetText) return { currency };
      if (normalizeLine(budgetText) === '') return { currency, budgetMinorUnits: null };

      const budget = parseAmount(budgetText, { currency, decimalSeparator });
      if (budget.ok) return { currency, budgetMinorUnits: budget.value };

      addIssue({
        message: budget.error,
        path: [
          {
            type: 'object',
            origin: 'value',
            input: dataset.value,
            key: 'budgetText',
            value: budgetText,
          },
        ],
      });
      return NEVER;
    }),
  );
}
