import { atom } from 'jotai';

import { TASK_LIBRARY } from '@/content/tasks';
import { findNextStep } from '@/lib/checklist/findNextStep';
import { getProgress } from '@/lib/checklist/progress';
import { selectPreFuneralTasks } from '@/lib/tailoring/funeralHeld';
import { getOtherModeKeys } from '@/lib/tailoring/templateRules';
import { listTasks } from '@/storage/tasks';

import { nowAtom } from './clock';
import { peopleAtom } from './people';
import { createPlanQueryAtom, planAtom } from './plan';

export const tasksAtom = createPlanQueryAtom(['tasks'], listTasks);

export const overallProgressAtom = atom((get) => getProgress(get(tasksAtom)));

const planningAheadAtom = atom((get) => get(planAtom).planningAhead);

/** A task with one of these keys is left from the plan's other mode, and is never urgent. */
export const otherModeKeysAtom = atom((get) =>
  getOtherModeKeys(TASK_LIBRARY, get(planningAheadAtom)),
);

export const nextStepAtom = atom((get) => {
  const otherModeKeys = get(otherModeKeysAtom);
  const currentTasks = get(tasksAtom).filter((task) => !otherModeKeys.has(task.templateKey));
  return findNextStep(currentTasks, get(nowAtom));
});

export const preFuneralTasksAtom = atom((get) =>
  selectPreFuneralTasks(TASK_LIBRARY, get(tasksAtom)),
);

/** The people who have at least one task. */
export const assigneesAtom = atom((get) => {
  const assigneeIds = new Set(get(tasksAtom).map((task) => task.assigneeId));
  return get(peopleAtom).filter((person) => assigneeIds.has(person.id));
});
