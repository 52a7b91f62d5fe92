import * as v from 'valibot';

import { createParsedSchema } from '@/lib/forms/fieldSchemas';
import { type AmountInputOptions, parseAmount } from '@/lib/money/parseAmount';
import { type Repayment, REPAYMENT_SOURCES } from '@/lib/types/expense';

type RepaymentFormValues = Pick<Repayment, 'source' | 'date'> & { amountText: string };

export type RepaymentDetails = Pick<Repayment, 'amountMinorUnits' | 'source' | 'date'>;

export function createRepaymentFormSchema(
  options: AmountInputOptions,
): v.GenericSchema<RepaymentFormValues, RepaymentDetails> {
  return v.pipe(
    v.object({
      amountText: createParsedSchema((text) => parseAmount(text, options)),
      source: v.picklist(REPAYMENT_SOURCES),
      date: v.string(),
    }),
    v.transform(({ amountText: amountMinorUnits, source, date }) => ({
      amountMinorUnits,
      source,
      date,
    })),
  );
}
