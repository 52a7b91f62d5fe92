import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/form/RowGroup';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { DeceasedNameField } from '@/components/plans/DeceasedNameField';
import { PlanDateFields } from '@/components/plans/PlanDateFields';
import { usePlanDetailsForm } from '@/hooks/plans/usePlanDetailsForm';

export function PlanEditScreen(): ReactNode {
  const { control, handleSave } = usePlanDetailsForm();
  const isPlanningAhead = useWatch({ control, name: 'planningAhead' });

  return (
    <ScrollScreen variant="modal" title="Plan details" onSave={handleSave}>
      <RowGroup>
        <TextField
          control={control}
          name="name"
          icon="bookmark-outline"
          label="Plan name"
          placeholder="My plan"
        />
        <DeceasedNameField control={control} />
      </RowGroup>
      <RowGroup footer="Planning ahead has its own steps, with no due dates. If you switch, the tasks you finished, edited or added stay.">
        <SwitchField
          control={control}
          name="planningAhead"
          icon="leaf-outline"
          label="Planning ahead"
        />
      </RowGroup>
      {!isPlanningAhead && <PlanDateFields control={control} />}
    </ScrollScreen>
  );
}
