import type { PlanDetails } from '@/lib/plans/planForm';
import type { TailoringDetails } from '@/lib/tailoring/tailoringForm';
import type { ChecklistChanges } from '@/lib/types/tailoring';

import { clearPromptDismissal, dismissPrompt } from './dismissedPrompts';
import { getPlan, updatePlan } from './plans';
import { saveTailoringAnswers, syncTemplateTasks, updateTailoringAnswers } from './tailoring';
import { copyDispositionToWish } from './wishes';
import type { WriteContext } from './WriteContext';

export function editPlanDetails(context: WriteContext, details: PlanDetails): ChecklistChanges {
  const { database, planId } = context;
  const wasPlanningAhead = getPlan(database, planId).planningAhead;
  if (wasPlanningAhead && !details.planningAhead) {
    // A death has more questions, so they are offered again.
    clearPromptDismissal(context, 'tailoring');
  }
  if (!wasPlanningAhead && details.planningAhead) {
    updateTailoringAnswers(context, { funeralHeld: undefined });
  }
  updatePlan(database, planId, details);
  return syncTemplateTasks(context);
}

export function editTailoring(
  context: WriteContext,
  { answers, serviceDate }: TailoringDetails,
): ChecklistChanges {
  saveTailoringAnswers(context, answers);
  copyDispositionToWish(context);
  updatePlan(context.database, context.planId, { serviceDate });
  dismissPrompt(context, 'tailoring');
  return syncTemplateTasks(context);
}
