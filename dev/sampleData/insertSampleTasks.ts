import { getDoneColumns } from '@/lib/checklist/taskForm';
import { addDays, toLocalDate } from '@/lib/dates/calendarDates';
import type { Task } from '@/lib/types/task';
import { resolvePersonId } from '@/storage/people';
import { listTasks, updateTask } from '@/storage/tasks';

import { getSampleName, type SampleContext } from './SampleContext';

export function insertSampleTasks(context: SampleContext): void {
  const { database, planId, now, today } = context;
  const done = getDoneColumns(true, now);
  const assigneeId = resolvePersonId(context, getSampleName(context, 'Maria'));

  const changesByIndex: Partial<Task>[] = [
    done,
    done,
    { dueDate: addDays(today, -1), isDueSetByUser: true, assigneeId },
    {
      dueDate: null,
      dueAt: toLocalDate(addDays(today, 1), '18:00').toISOString(),
      isDueSetByUser: true,
    },
    done,
    { assigneeId },
  ];
  const immediateTasks = listTasks(database, planId).filter(({ phase }) => phase === 'immediate');
  immediateTasks.forEach((task, index) => {
    const changes = changesByIndex[index];
    if (changes) updateTask(context, task.id, changes);
  });
}
