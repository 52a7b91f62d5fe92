import type { PlanDetails } from '@/lib/plans/planForm';
import type { TailoringDetails } from '@/lib/tailoring/tailoringForm';
import type { ChecklistChanges } from '@/lib/types/tailoring';

import { clearPromptDismissal, dismissPrompt } from './dismissedPrompts';
import { getPlan, updatePlan } from './plans';
import { saveTailoringAnswers, syncTemplateTasks } from './tailoring';
import type { WriteContext } from './WriteContext';

export function editPlanDetails(context: WriteContext, details: PlanDetails): ChecklistChanges {
  const { database, planId } = context;
  const isSwitchToDeath = getPlan(database, planId).planningAhead && !details.planningAhead;
  if (isSwitchToDeath) {
    // A death has more questions. They are offered again, and the backup reminder would hide them.
    clearPromptDismissal(context, 'tailoring');
    dismissPrompt(context, 'backup');
  }
  updatePlan(database, planId, details);
  return syncTemplateTasks(context);
}

export function editTailoring(
  context: WriteContext,
  { answers, serviceDate }: TailoringDetails,
): ChecklistChanges {
  saveTailoringAnswers(context, answers);
  updatePlan(context.database, context.planId, { serviceDate });
  dismissPrompt(context, 'tailoring');
  return syncTemplateTasks(context);
}
