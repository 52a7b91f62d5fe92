import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createPlan, PLAN_ID } from '@tests/support/factories';

import { writeToPlan } from '@/services/writeToPlan';

import { getWishValues, saveWishes } from './wishes';

function saveDetails(context, details, planId = PLAN_ID) {
  return writeToPlan(context, planId, (writeContext) =>
    saveWishes(writeContext, { values: {}, serviceDate: null, ...details }),
  );
}

test('replaces the value of a field', async () => {
  const context = await createTestContext();
  saveDetails(context, { values: { music: 'Moon' } });

  saveDetails(context, { values: { music: 'Moon River' } });

  expect(getWishValues(context.database, PLAN_ID)).toEqual({ music: 'Moon River' });
});

test('deletes a cleared field from its own plan only', async () => {
  const context = await createTestContext({
    plans: [createPlan(), createPlan({ id: 'other-plan' })],
  });
  saveDetails(context, { values: { music: 'Moon River' } });
  saveDetails(context, { values: { music: 'Danny Boy' } }, 'other-plan');

  saveDetails(context, { values: { music: null } });

  expect(readRows(context, 'wishes')).toMatchObject([{ planId: 'other-plan', value: 'Danny Boy' }]);
});

test('keeps the previous service date when the checklist cannot be updated', async () => {
  const context = await createTestContext();
  context.platform.sqlite.run(
    "CREATE TRIGGER refuse_tasks BEFORE INSERT ON tasks BEGIN SELECT RAISE(ABORT, 'refused'); END",
  );

  expect(() => saveDetails(context, { serviceDate: '2027-01-16' })).toThrow();

  expect(readRows(context, 'plans')).toMatchObject([{ serviceDate: null }]);
});
