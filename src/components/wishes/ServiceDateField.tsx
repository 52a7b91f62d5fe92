import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { planAtom } from '@/atoms/plan';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FieldError } from '@/components/form/FieldError';
import { EARLY_SERVICE_DATE_ERROR, isServiceDateValid } from '@/lib/plans/planForm';
import type { WishesFormValues } from '@/lib/wishes/wishesForm';

type ServiceDateFieldProps = {
  control: Control<WishesFormValues>;
  label: string;
};

export function ServiceDateField({ control, label }: ServiceDateFieldProps): ReactNode {
  const { dateOfDeath } = useAtomValue(planAtom);
  const serviceDate = useWatch({ control, name: 'serviceDate' });

  const isValid = isServiceDateValid({ dateOfDeath, serviceDate });

  return (
    <>
      <DateTimeField control={control} name="serviceDate" label={label} isClearable />
      <FieldError message={isValid ? undefined : EARLY_SERVICE_DATE_ERROR} />
    </>
  );
}
