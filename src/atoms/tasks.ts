import { atom } from 'jotai';

import { findNextStep } from '@/lib/checklist/findNextStep';
import { getProgress } from '@/lib/checklist/progress';
import { listTasks } from '@/storage/tasks';

import { nowAtom } from './clock';
import { peopleAtom } from './people';
import { createPlanQueryAtom } from './plan';

export const tasksAtom = createPlanQueryAtom(['tasks'], listTasks);

export const overallProgressAtom = atom((get) => getProgress(get(tasksAtom)));

export const nextStepAtom = atom((get) => findNextStep(get(tasksAtom), get(nowAtom)));

/** The people who have at least one task. */
export const assigneesAtom = atom((get) => {
  const assigneeIds = new Set(get(tasksAtom).map((task) => task.assigneeId));
  return get(peopleAtom).filter((person) => assigneeIds.has(person.id));
});
