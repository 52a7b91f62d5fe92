import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { personNamesByIdAtom } from '@/atoms/people';
import { nextStepAtom, tasksAtom } from '@/atoms/tasks';
import { PillButton } from '@/components/buttons/PillButton';
import { TaskFields } from '@/components/checklist/TaskFields';
import { TaskGuidance } from '@/components/checklist/TaskGuidance';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import { findTaskTemplate } from '@/content/tasks';
import { useTaskAction } from '@/hooks/checklist/useTaskAction';
import { useTaskWrites } from '@/hooks/checklist/useTaskWrites';
import { useAction } from '@/hooks/useAction';
import { useDialogs } from '@/hooks/useDialogs';
import { useFormModal } from '@/hooks/useFormModal';
import { useLiveRecord } from '@/hooks/useLiveRecord';
import {
  getEmptyTaskFormValues,
  getTaskFormValues,
  taskFormSchema,
} from '@/lib/checklist/taskForm';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import type { ScreenProps } from '@/lib/types/routes';

export function TaskEditScreen({ route }: ScreenProps<'TaskEdit'>): ReactNode {
  const { addTask, editTask, deleteTask } = useTaskWrites();
  const { askConfirmation } = useDialogs();
  const task = useLiveRecord(tasksAtom, route.params.taskId);
  const personNamesById = useAtomValue(personNamesByIdAtom);
  const currentPhase = useAtomValue(nextStepAtom)?.phase ?? 'immediate';

  const form = useForm({
    resolver: createFormResolver(taskFormSchema),
    // Wishes opens above this form and can move the due date, so unedited fields follow the row.
    values: task
      ? getTaskFormValues(task, personNamesById.get(task.assigneeId))
      : getEmptyTaskFormValues(currentPhase),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { handleSave, saveAndNavigate, closeForm } = useFormModal(form, (details) =>
    task ? editTask(task, details) : addTask(details),
  );

  const template = findTaskTemplate(task?.templateKey ?? null);

  const handleTaskAction = useTaskAction(saveAndNavigate);

  const handleDelete = useAction('This task could not be deleted', async () => {
    if (!task) return;
    const isConfirmed = await askConfirmation({
      title: 'Delete this task?',
      message: task.notes === null ? undefined : 'Your notes on it will be deleted too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteTask(task);
    closeForm();
  });

  function handleMarkDone(): Promise<void> {
    form.setValue('done', true, { shouldDirty: true });
    return handleSave();
  }

  const markDoneButton = task && !task.done && (
    <PillButton icon="checkmark" label="Mark done" onPress={handleMarkDone} />
  );

  return (
    <ScrollScreen variant="modal" title={task ? 'Task' : 'New task'} onSave={handleSave}>
      {task && template && (
        <>
          <AppText role="heading" variant="title">
            {task.title}
          </AppText>
          <TaskGuidance template={template} onAction={handleTaskAction} />
          {markDoneButton}
        </>
      )}
      <TaskFields control={form.control} isNewTask={!task} />
      {!template && markDoneButton}
      {task && (
        <PillButton
          variant="danger"
          icon="trash-outline"
          label="Delete task"
          onPress={handleDelete}
        />
      )}
    </ScrollScreen>
  );
}
