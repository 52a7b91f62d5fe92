import type { NewPlanValues } from '@/lib/plans/planForm';

import { activatePlan, insertPlan } from './plans';
import { syncTemplateTasks } from './tailoring';
import type { WriteContext } from './WriteContext';

/** Creates the plan `context.planId` with its template tasks and makes it the active plan. */
export function startPlan(context: WriteContext, values: NewPlanValues, currency: string): void {
  const { database, planId, now } = context;
  insertPlan(database, {
    ...values,
    id: planId,
    deceasedName: null,
    serviceDate: null,
    budgetMinorUnits: null,
    currency,
    lastBackupAt: null,
    createdAt: now,
  });
  syncTemplateTasks(context);
  activatePlan(database, planId);
}
