import { useAtomValue } from 'jotai';

import { nowAtom, todayAtom } from '@/atoms/clock';
import { personNamesByIdAtom } from '@/atoms/people';
import { otherModeKeysAtom } from '@/atoms/tasks';
import { useDateFormat } from '@/hooks/useDateFormat';
import { getLocalDue, isOverdue } from '@/lib/checklist/due';
import type { ColorToken } from '@/lib/design/colors';
import type { IconName } from '@/lib/types/common';
import type { Task } from '@/lib/types/task';

export type TaskChip = { label: string; icon: IconName; color?: ColorToken };

/** Returns the due chip and the assignee chip of `task`, where it has them. */
export function useTaskChips(task: Task): TaskChip[] {
  const { formatDate, formatTime } = useDateFormat();
  const now = useAtomValue(nowAtom);
  const today = useAtomValue(todayAtom);
  const assigneeName = useAtomValue(personNamesByIdAtom).get(task.assigneeId);
  const isOtherModeTask = useAtomValue(otherModeKeysAtom).has(task.templateKey);

  const chips: TaskChip[] = [];
  const due = task.done ? null : getLocalDue(task);

  if (!isOtherModeTask && isOverdue(task, now, today)) {
    chips.push({ label: 'Overdue', icon: 'alert-circle-outline', color: 'danger' });
  } else if (due) {
    const timeSuffix = due.time === null ? '' : `, ${formatTime(due.time)}`;
    chips.push({ label: formatDate(due.date) + timeSuffix, icon: 'time-outline' });
  }
  if (assigneeName !== undefined) chips.push({ label: assigneeName, icon: 'person-outline' });
  return chips;
}
