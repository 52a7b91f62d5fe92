import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { todayAtom } from '@/atoms/clock';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { DateTimeField } from '@/components/form/DateTimeField';
import { RowGroup } from '@/components/form/RowGroup';
import { TextField } from '@/components/form/TextField';
import type { NewPlanValues } from '@/lib/plans/planForm';

type NewPlanFieldsProps = {
  control: Control<NewPlanValues>;
};

export function NewPlanFields({ control }: NewPlanFieldsProps): ReactNode {
  const { field } = useController({ control, name: 'planningAhead' });
  const today = useAtomValue(todayAtom);

  const { value: isPlanningAhead, onChange: setIsPlanningAhead } = field;

  return (
    <>
      <RowGroup>
        <ChoiceRow
          label="Someone has died"
          isSelected={!isPlanningAhead}
          onPress={() => setIsPlanningAhead(false)}
        />
        <ChoiceRow
          label="I’m planning ahead"
          isSelected={isPlanningAhead}
          onPress={() => setIsPlanningAhead(true)}
        />
      </RowGroup>
      <RowGroup footer="Everything here is optional. You can change it later.">
        <TextField
          control={control}
          name="name"
          icon="bookmark-outline"
          label="Plan name"
          placeholder={isPlanningAhead ? 'My plan' : 'Plan for Dad'}
        />
        {!isPlanningAhead && (
          <DateTimeField
            control={control}
            name="dateOfDeath"
            label="Date of death"
            maximumDate={today}
            isClearable
          />
        )}
      </RowGroup>
    </>
  );
}
