import { atom } from 'jotai';

import { selectPrompt } from '@/lib/dashboard/selectPrompt';
import { shouldAskIfFuneralHeld } from '@/lib/tailoring/funeralHeld';

import { needsBackupReminderAtom } from './backup';
import { todayAtom } from './clock';
import { promptDismissalsAtom } from './dismissedPrompts';
import { planAtom } from './plan';
import { tailoringAnswersAtom } from './tailoring';
import { preFuneralTasksAtom } from './tasks';

export const dashboardPromptAtom = atom((get) => {
  const plan = get(planAtom);
  const today = get(todayAtom);
  return selectPrompt({
    plan,
    today,
    mayFuneralBeHeld:
      shouldAskIfFuneralHeld(plan, get(tailoringAnswersAtom), today) &&
      get(preFuneralTasksAtom).length > 0,
    needsBackupReminder: get(needsBackupReminderAtom),
    dismissals: get(promptDismissalsAtom),
  });
});
