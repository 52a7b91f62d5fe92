import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { ChipField } from '@/components/form/ChipField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { PersonField } from '@/components/form/PersonField';
import { RowGroup } from '@/components/form/RowGroup';
import { SwitchField } from '@/components/form/SwitchField';
import { TextAreaField } from '@/components/form/TextAreaField';
import { PHASE_TEXT } from '@/lib/checklist/phases';
import type { TaskDetails, TaskFormValues } from '@/lib/checklist/taskForm';
import { PHASES } from '@/lib/types/task';

const PHASE_OPTIONS = PHASES.map((phase) => ({ value: phase, label: PHASE_TEXT[phase].title }));

type TaskFieldsProps = {
  control: Control<TaskFormValues, unknown, TaskDetails>;
  isNewTask: boolean;
};

export function TaskFields({ control, isNewTask }: TaskFieldsProps): ReactNode {
  const dueDate = useWatch({ control, name: 'dueDate' });

  return (
    <>
      <RowGroup>
        <TextAreaField
          control={control}
          name="title"
          label="Title"
          placeholder="What needs to be done"
          autoFocus={isNewTask}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <TextAreaField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Names, numbers, anything to remember"
        />
      </RowGroup>
      <RowGroup>
        <DateTimeField control={control} name="dueDate" label="Due date" isClearable />
        {dueDate !== null && (
          <DateTimeField control={control} name="dueTime" label="Time" mode="time" isClearable />
        )}
        <PersonField control={control} name="assigneeName" label="Assigned to" />
        <SwitchField control={control} name="done" icon="checkmark-circle-outline" label="Done" />
      </RowGroup>
      <RowGroup>
        <ChipField control={control} name="phase" label="Phase" options={PHASE_OPTIONS} />
      </RowGroup>
    </>
  );
}
