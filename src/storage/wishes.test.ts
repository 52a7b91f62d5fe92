import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createPlan, PLAN_ID } from '@tests/support/factories';

import { writeToPlan } from '@/services/writeToPlan';

import { editTailoring } from './planEdits';
import { getTailoringAnswers } from './tailoring';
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

describe('disposition', () => {
  function saveAnswer(context, disposition) {
    writeToPlan(context, PLAN_ID, (writeContext) =>
      editTailoring(writeContext, { answers: { disposition }, serviceDate: null }),
    );
  }

  test.each([
    [undefined, 'donation', 'donation'],
    ['burial', 'cremation', 'cremation'],
    ['burial', 'no_preference', undefined],
    ['burial', null, undefined],
    ['undecided', 'no_preference', 'undecided'],
  ])('after the answer %s, the wish %s makes the answer %s', async (answer, wish, expected) => {
    const context = await createTestContext();
    saveAnswer(context, answer);

    saveDetails(context, { values: { disposition: wish } });

    expect(getTailoringAnswers(context.database, PLAN_ID).disposition).toBe(expected);
  });

  test.each([
    [null, 'burial', 'burial'],
    ['cremation', 'burial', 'burial'],
    ['cremation', 'undecided', undefined],
    ['no_preference', 'undecided', 'no_preference'],
  ])('after the wish %s, the answer %s makes the wish %s', async (wish, answer, expected) => {
    const context = await createTestContext();
    saveDetails(context, { values: { disposition: wish } });

    saveAnswer(context, answer);

    expect(getWishValues(context.database, PLAN_ID).disposition).toBe(expected);
  });
});
