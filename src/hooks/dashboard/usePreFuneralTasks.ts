import { useAtomValue } from 'jotai';

import { preFuneralTasksAtom } from '@/atoms/tasks';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { formatCount } from '@/lib/text/formatCount';
import { setFuneralHeld } from '@/storage/funeralHeld';

type PreFuneralTasks = {
  taskCount: number;
  /** Marks them done and offers Undo in a toast. */
  completeTasks(): void;
};

/** The open template tasks that come before the funeral. */
export function usePreFuneralTasks(): PreFuneralTasks {
  const runWrite = useWrite();
  const showToast = useToast();
  const taskIds = useAtomValue(preFuneralTasksAtom).map((task) => task.id);

  return {
    taskCount: taskIds.length,
    completeTasks() {
      runWrite((context) => setFuneralHeld(context, taskIds, true));
      showToast(`${formatCount(taskIds.length, 'step')} marked done`, () =>
        runWrite((context) => setFuneralHeld(context, taskIds, false)),
      );
    },
  };
}
