import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { todayAtom } from '@/atoms/clock';
import { DateTimeField } from '@/components/form/DateTimeField';
import { RowGroup } from '@/components/form/RowGroup';
import type { PlanDetails, PlanFormValues } from '@/lib/plans/planForm';

type PlanDateFieldsProps = {
  control: Control<PlanFormValues, unknown, PlanDetails>;
};

export function PlanDateFields({ control }: PlanDateFieldsProps): ReactNode {
  const today = useAtomValue(todayAtom);
  return (
    <RowGroup footer="Suggested due dates follow these dates. Any that you set yourself stay as they are.">
      <DateTimeField
        control={control}
        name="dateOfDeath"
        label="Date of death"
        maximumDate={today}
        isClearable
      />
      <DateTimeField control={control} name="serviceDate" label="Service date" isClearable />
    </RowGroup>
  );
}
