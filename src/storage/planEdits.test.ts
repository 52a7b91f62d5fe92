import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createPlan, PLAN_ID } from '@tests/support/factories';
import { failTableWrites } from '@tests/support/failTableWrites';

import { writeToPlan } from '@/services/writeToPlan';

import { editPlanDetails, editTailoring } from './planEdits';

const plan = createPlan({ planningAhead: true });

test.each(['dismissed_prompts', 'plans', 'tasks'])(
  'a failure in %s rolls back the switch to a death',
  async (tableName) => {
    const context = await createTestContext({ plans: [plan] });
    const details = { ...plan, planningAhead: false };
    failTableWrites(context, tableName);

    expect(() =>
      writeToPlan(context, PLAN_ID, (writeContext) => editPlanDetails(writeContext, details)),
    ).toThrow();

    expect(readRows(context, 'plans')).toEqual([plan]);
    expect(readRows(context, 'dismissedPrompts')).toEqual([]);
  },
);

test.each(['tailoring_answers', 'plans', 'dismissed_prompts', 'tasks'])(
  'a failure in %s rolls back the answers',
  async (tableName) => {
    const context = await createTestContext({ plans: [plan] });
    const details = { answers: { veteran: 'yes' }, serviceDate: '2027-01-16' };
    failTableWrites(context, tableName);

    expect(() =>
      writeToPlan(context, PLAN_ID, (writeContext) => editTailoring(writeContext, details)),
    ).toThrow();

    expect(readRows(context, 'plans')).toEqual([plan]);
    expect(readRows(context, 'tailoringAnswers')).toEqual([]);
  },
);
