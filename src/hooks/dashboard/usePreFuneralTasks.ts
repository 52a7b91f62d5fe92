import { useAtomValue } from 'jotai';

import { tasksAtom } from '@/atoms/tasks';
import { TASK_LIBRARY } from '@/content/tasks';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { selectPreFuneralTasks } from '@/lib/tailoring/funeralHeld';
import { formatCount } from '@/lib/text/formatCount';
import { setTasksDone } from '@/storage/bulkTaskCompletion';

type PreFuneralTasks = {
  taskCount: number;
  /** Marks them done and offers Undo in a toast. */
  completeTasks(): void;
};

/** The open template tasks that come before the funeral. */
export function usePreFuneralTasks(): PreFuneralTasks {
  const runWrite = useWrite();
  const showToast = useToast();
  const tasks = useAtomValue(tasksAtom);

  const taskIds = selectPreFuneralTasks(TASK_LIBRARY, tasks).map((task) => task.id);

  return {
    taskCount: taskIds.length,
    completeTasks() {
      runWrite((context) => setTasksDone(context, taskIds, true));
      showToast(`${formatCount(taskIds.length, 'step')} marked done`, () =>
        runWrite((context) => setTasksDone(context, taskIds, false)),
      );
    },
  };
}
