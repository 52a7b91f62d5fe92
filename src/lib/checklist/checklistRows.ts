import { type Phase, PHASES, type Task } from '@/lib/types/task';

import { getProgress, type Progress } from './progress';

export type ChecklistRow =
  | { type: 'phase'; id: Phase; progress: Progress; isCollapsed: boolean }
  | { type: 'task'; id: string; task: Task };

/** Returns each phase's heading followed by its tasks, as one flat list. */
export function getChecklistRows(tasks: Task[], collapsedPhases: Phase[]): ChecklistRow[] {
  return PHASES.flatMap((phase): ChecklistRow[] => {
    const phaseTasks = tasks.filter((task) => task.phase === phase);
    const isCollapsed = collapsedPhases.includes(phase);
    const visibleTasks = isCollapsed ? [] : phaseTasks;
    return [
      { type: 'phase', id: phase, progress: getProgress(phaseTasks), isCollapsed },
      ...visibleTasks.map((task): ChecklistRow => ({ type: 'task', id: task.id, task })),
    ];
  });
}
