import { createTestContext } from '@tests/support/createTestContext';
import {
  createDocument,
  createExpense,
  createPlan,
  createTask,
  createVendor,
  PLAN_ID,
} from '@tests/support/factories';

import { writeToPlan } from '@/services/writeToPlan';

import { editPlanDetails } from '../planEdits';
import { saveTailoringAnswers, syncTemplateTasks } from '../tailoring';
import { needsBackupReminder } from './needsBackupReminder';

const BEFORE_WORK = '2027-01-01T00:00:00.000Z';
const AFTER_WORK = '2027-01-06T00:00:00.000Z';

const documents = [createDocument()];
const fourRecords = {
  tasks: [createTask({ done: true }), createTask({ done: true })],
  expenses: [createExpense(), createExpense()],
};

function createDismissal(dismissedAt, promptKey = 'backup') {
  return { planId: PLAN_ID, promptKey, dismissedAt };
}

function createWish(value) {
  return { planId: PLAN_ID, fieldKey: 'music', value, updatedAt: AFTER_WORK };
}

test.each([
  ['an empty plan', false, {}],
  ['one document', true, { documents }],
  ['one short wish', false, { wishes: [createWish('Moon River')] }],
  ['one long wish', true, { wishes: [createWish('Moon River\n'.repeat(20))] }],
  ['four other records', false, fourRecords],
  ['five other records', true, { ...fourRecords, vendors: [createVendor()] }],
  [
    'work before the backup',
    false,
    { plans: [createPlan({ lastBackupAt: AFTER_WORK })], documents },
  ],
  [
    'work after the backup',
    true,
    { plans: [createPlan({ lastBackupAt: BEFORE_WORK })], documents },
  ],
  [
    'work before the dismissal',
    false,
    { documents, dismissedPrompts: [createDismissal(AFTER_WORK)] },
  ],
  [
    'work after the dismissal',
    true,
    { documents, dismissedPrompts: [createDismissal(BEFORE_WORK)] },
  ],
  [
    'a dismissal of another prompt',
    true,
    { documents, dismissedPrompts: [createDismissal(AFTER_WORK, 'tailoring')] },
  ],
  [
    'work in another plan',
    false,
    {
      plans: [createPlan(), createPlan({ id: 'plan-2' })],
      documents: [createDocument({ planId: 'plan-2' })],
    },
  ],
])('%s gives %s', async (_name, expected, rows) => {
  const { database } = await createTestContext(rows);
  expect(needsBackupReminder(database, PLAN_ID)).toBe(expected);
});

test('a seeded and tailored checklist is not work', async () => {
  const context = await createTestContext();
  writeToPlan(context, PLAN_ID, (writeContext) => {
    saveTailoringAnswers(writeContext, { veteran: 'yes' });
    syncTemplateTasks(writeContext);
  });
  expect(needsBackupReminder(context.database, PLAN_ID)).toBe(false);
});

test('notes added to tasks that were done before the backup are work', async () => {
  const { database } = await createTestContext({
    plans: [createPlan({ lastBackupAt: AFTER_WORK })],
    tasks: [1, 2, 3, 4, 5].map((hour) =>
      createTask({
        done: true,
        doneAt: BEFORE_WORK,
        notes: 'Claim 48213',
        updatedAt: `2027-01-07T0${hour}:00:00.000Z`,
      }),
    ),
  });
  expect(needsBackupReminder(database, PLAN_ID)).toBe(true);
});

test('recording a death does not dismiss the reminder', async () => {
  const plan = createPlan({ planningAhead: true });
  const context = await createTestContext({ plans: [plan], documents });
  writeToPlan(context, PLAN_ID, (writeContext) =>
    editPlanDetails(writeContext, { ...plan, planningAhead: false }),
  );
  expect(needsBackupReminder(context.database, PLAN_ID)).toBe(true);
});
