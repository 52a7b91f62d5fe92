import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { PHASE_TEXT } from '@/lib/checklist/phases';
import type { TaskDetails } from '@/lib/checklist/taskForm';
import type { Task } from '@/lib/types/task';
import * as taskEdits from '@/storage/taskEdits';

type TaskWrites = {
  addTask(details: TaskDetails): void;
  editTask(task: Task, details: TaskDetails): void;
  setTaskDone(taskId: string, done: boolean): void;
  moveTask(taskId: string, offset: -1 | 1): void;
  /** Deletes `task` and offers Undo in a toast. */
  deleteTask(task: Task): void;
};

export function useTaskWrites(): TaskWrites {
  const runWrite = useWrite();
  const showToast = useToast();

  return {
    addTask(details) {
      runWrite((context) => taskEdits.addTask(context, details));
      showToast(`Added to ${PHASE_TEXT[details.phase].title}`);
    },
    editTask(task, details) {
      runWrite((context) => {
        // Wishes opens above the task's form, and a choice there can remove the task.
        taskEdits.restoreRemovedTask(context, task);
        taskEdits.editTask(context, task.id, details);
      });
    },
    setTaskDone(taskId, done) {
      runWrite((context) => taskEdits.setTasksDone(context, [taskId], done));
    },
    moveTask(taskId, offset) {
      runWrite((context) => taskEdits.moveTask(context, taskId, offset));
    },
    deleteTask(task) {
      runWrite((context) => {
        // A second choice in Wishes can add a removed task again, under a new id.
        taskEdits.restoreRemovedTask(context, task);
        taskEdits.deleteTask(context, task);
      });
      showToast(`Deleted “${task.title}”`, () =>
        runWrite((context) => taskEdits.restoreTask(context, task)),
      );
    },
  };
}
