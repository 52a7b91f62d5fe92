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

test.each([
  ['an empty plan', false, {}],
  ['one document', true, { documents }],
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
