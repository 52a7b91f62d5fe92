import * as v from 'valibot';

import { lineSchema } from '@/lib/forms/fieldSchemas';
import type { CalendarDate } from '@/lib/types/common';
import type { Plan } from '@/lib/types/plan';

const DEFAULT_PLAN_NAME = 'My plan';

export type NewPlanValues = Pick<Plan, 'name' | 'planningAhead' | 'dateOfDeath'>;

export const EMPTY_NEW_PLAN: NewPlanValues = { name: '', planningAhead: false, dateOfDeath: null };

export const planNameSchema = v.pipe(
  lineSchema,
  v.transform((name) => name || DEFAULT_PLAN_NAME),
);

export function createDateOfDeathSchema(today: CalendarDate): v.GenericSchema<CalendarDate | null> {
  return v.nullable(
    v.pipe(v.string(), v.maxValue(today, 'The date of death cannot be in the future.')),
  );
}

export function createNewPlanSchema(today: CalendarDate): v.GenericSchema<NewPlanValues> {
  return v.pipe(
    v.object({
      name: planNameSchema,
      planningAhead: v.boolean(),
      dateOfDeath: createDateOfDeathSchema(today),
    }),
    v.transform((values) => (values.planningAhead ? { ...values, dateOfDeath: null } : values)),
  );
}
