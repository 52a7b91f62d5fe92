import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import type { PlanDetails, PlanFormValues } from '@/lib/plans/planForm';

type DeceasedNameFieldProps = {
  control: Control<PlanFormValues, unknown, PlanDetails>;
};

export function DeceasedNameField({ control }: DeceasedNameFieldProps): ReactNode {
  return (
    <TextField
      control={control}
      name="deceasedName"
      icon="person-outline"
      label="Person’s name"
      placeholder="Optional"
      autoCapitalize="words"
    />
  );
}
