import { atom } from 'jotai';

import { TASK_LIBRARY } from '@/content/tasks';
import { selectPrompt } from '@/lib/dashboard/selectPrompt';
import { shouldAskIfFuneralHeld } from '@/lib/tailoring/funeralHeld';

import { needsBackupReminderAtom } from './backup';
import { todayAtom } from './clock';
import { promptDismissalsAtom } from './dismissedPrompts';
import { planAtom } from './plan';
import { tasksAtom } from './tasks';

export const dashboardPromptAtom = atom((get) => {
  const plan = get(planAtom);
  return selectPrompt({
    mayFuneralBeHeld: shouldAskIfFuneralHeld(TASK_LIBRARY, plan, get(tasksAtom), get(todayAtom)),
    serviceDate: plan.serviceDate,
    needsBackupReminder: get(needsBackupReminderAtom),
    dismissals: get(promptDismissalsAtom),
  });
});
