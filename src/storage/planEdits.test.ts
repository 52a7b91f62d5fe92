import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createPlan, PLAN_ID } from '@tests/support/factories';
import { failStatement } from '@tests/support/failStatement';

import { writeToPlan } from '@/services/writeToPlan';

import { editPlanDetails, editTailoring } from './planEdits';

const STATEMENTS = ['UPDATE ON plans', 'INSERT ON tasks'];

const plan = createPlan({ planningAhead: true });

test.each(STATEMENTS)('a failure in %s rolls back the switch to a death', async (statement) => {
  const context = await createTestContext({ plans: [plan] });
  const details = { ...plan, planningAhead: false };
  failStatement(context, statement);

  expect(() =>
    writeToPlan(context, PLAN_ID, (writeContext) => editPlanDetails(writeContext, details)),
  ).toThrow();

  expect(readRows(context, 'plans')).toEqual([plan]);
});

test.each(['INSERT ON tailoring_answers', 'INSERT ON dismissed_prompts', ...STATEMENTS])(
  'a failure in %s rolls back the answers',
  async (statement) => {
    const context = await createTestContext({ plans: [plan] });
    const details = { answers: { veteran: 'yes' }, serviceDate: '2027-01-16' };
    failStatement(context, statement);

    expect(() =>
      writeToPlan(context, PLAN_ID, (writeContext) => editTailoring(writeContext, details)),
    ).toThrow();

    expect(readRows(context, 'plans')).toEqual([plan]);
    expect(readRows(context, 'tailoringAnswers')).toEqual([]);
  },
);
