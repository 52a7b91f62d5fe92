import * as v from 'valibot';

import { optionalTextSchema } from '@/lib/forms/fieldSchemas';
import type { CalendarDate } from '@/lib/types/common';

import type { WishGroup, WishValues } from './wishTypes';

export type WishesFormValues = {
  serviceDate: CalendarDate | null;
  texts: Record<string, string>;
  choices: Record<string, string | null>;
};

export type WishesDetails = {
  serviceDate: CalendarDate | null;
  /** By field key. A blank field is null. */
  values: Record<string, string | null>;
};

export const wishesFormSchema: v.GenericSchema<WishesFormValues, WishesDetails> = v.pipe(
  v.object({
    serviceDate: v.nullable(v.string()),
    texts: v.record(v.string(), optionalTextSchema),
    choices: v.record(v.string(), v.nullable(v.string())),
  }),
  v.transform(({ serviceDate, texts, choices }) => ({
    serviceDate,
    values: { ...texts, ...choices },
  })),
);

export function getWishesFormValues(
  groups: WishGroup[],
  values: WishValues,
  serviceDate: CalendarDate | null,
): WishesFormValues {
  const formValues: WishesFormValues = { serviceDate, texts: {}, choices: {} };
  for (const { type, key } of groups.flatMap((group) => group.fields)) {
    if (type === 'text') formValues.texts[key] = values[key] ?? '';
    if (type === 'choice') formValues.choices[key] = values[key] ?? null;
  }
  return formValues;
}
