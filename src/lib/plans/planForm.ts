import * as v from 'valibot';

import { lineSchema, optionalLineSchema } from '@/lib/forms/fieldSchemas';
import type { CalendarDate } from '@/lib/types/common';
import type { Plan } from '@/lib/types/plan';

const DEFAULT_PLAN_NAME = 'My plan';

export type NewPlanValues = Pick<Plan, 'name' | 'planningAhead' | 'dateOfDeath'>;

export const EMPTY_NEW_PLAN: NewPlanValues = { name: '', planningAhead: false, dateOfDeath: null };

const planNameSchema = v.pipe(
  lineSchema,
  v.transform((name) => name || DEFAULT_PLAN_NAME),
);

function createDateOfDeathSchema(today: CalendarDate): v.GenericSchema<CalendarDate | null> {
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

export type PlanDetails = NewPlanValues & Pick<Plan, 'deceasedName' | 'serviceDate'>;
export type PlanFormValues = Omit<PlanDetails, 'deceasedName'> & { deceasedName: string };

export const EARLY_SERVICE_DATE_ERROR = 'The service cannot be before the date of death.';

export function isServiceDateValid({
  dateOfDeath,
  serviceDate,
}: Pick<Plan, 'dateOfDeath' | 'serviceDate'>): boolean {
  return dateOfDeath === null || serviceDate === null || serviceDate >= dateOfDeath;
}

export function createPlanDetailsSchema(
  today: CalendarDate,
): v.GenericSchema<PlanFormValues, PlanDetails> {
  return v.pipe(
    v.intersect([
      createNewPlanSchema(today),
      v.object({ deceasedName: optionalLineSchema, serviceDate: v.nullable(v.string()) }),
    ]),
    v.forward(
      v.check((details) => isServiceDateValid(details), EARLY_SERVICE_DATE_ERROR),
      ['serviceDate'],
    ),
  );
}

export function getPlanFormValues(plan: Plan): PlanFormValues {
  const { name, deceasedName, planningAhead, dateOfDeath, serviceDate } = plan;
  return { name, deceasedName: deceasedName ?? '', planningAhead, dateOfDeath, serviceDate };
}
