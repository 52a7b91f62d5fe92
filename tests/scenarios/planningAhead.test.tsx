import { screen } from '@testing-library/react-native';
import { insertRows, readRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import {
  createDocument,
  createExpense,
  createPlan,
  createTask,
  createVendor,
} from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import {
  answerQuestion,
  completeFirstRun,
  getAnswerChip,
  openSetting,
  readTemplateTasks,
  saveAnswers,
} from '@tests/support/planActions';
import { fillField, pickDate, pressControl, pressDialogButton } from '@tests/support/userActions';

import { PHASES } from '@/lib/types/task';

async function recordDeath(context) {
  await openSetting('A death has occurred');
  await fillField('Person’s name', 'Ruth Adler');
  await pickDate('Date of death', TODAY);
  await pressControl('Continue');
  await pressDialogButton(context, 'OK');
}

test('a plan made ahead has at least 20 undated tasks across the four phases', async () => {
  const tasks = readRows(await completeFirstRun(null), 'tasks');

  expect(tasks.length).toBeGreaterThanOrEqual(20);
  expect(new Set(tasks.map((task) => task.phase))).toEqual(new Set(PHASES));
  expect(tasks.filter((task) => task.dueDate ?? task.dueAt)).toEqual([]);
});

test('the questions address the planner and do not ask about a death', async () => {
  await completeFirstRun(null);

  await pressControl('Answer questions');

  expect(screen.getByText('Would you like burial or cremation?')).toBeVisible();
  expect(screen.queryByText('Which best describes the death?')).toBeNull();
});

test('recording a death saves the name and the date', async () => {
  const context = await completeFirstRun(null);

  await recordDeath(context);

  expect(readRows(context, 'plans')).toMatchObject([
    { planningAhead: false, deceasedName: 'Ruth Adler', dateOfDeath: TODAY },
  ]);
});

test('after a death the Dashboard shows the first call as the next step', async () => {
  const context = await completeFirstRun(null);

  await recordDeath(context);

  expect(screen.getByLabelText(/^Next step, Call the hospice/)).toBeVisible();
});

test('after a death an overdue planning task is not the next step', async () => {
  const context = await launchApp({
    plans: [createPlan({ planningAhead: true })],
    tasks: [
      createTask({
        templateKey: 'ahead-record-donor-wishes',
        dueDate: '2026-12-01',
        isDueSetByUser: true,
      }),
    ],
  });

  await recordDeath(context);

  expect(screen.getByLabelText(/^Next step, Call the hospice/)).toBeVisible();
});

test('a wish for body donation reaches the checklist after a death', async () => {
  const context = await completeFirstRun(null);
  await pressControl('Wishes and key facts');
  await pressControl(/^Body donation/, 'radio');
  await pressControl('Back');

  await recordDeath(context);

  expect(readTemplateTasks(context)).toHaveProperty('call-donation-program');
});

test('recording a death keeps the notes on a planning task', async () => {
  const context = await completeFirstRun(null);
  await pressControl(/^Next step/);
  await fillField('Notes', 'Call Anna first');
  await pressControl('Save');

  await recordDeath(context);

  expect(readTemplateTasks(context)['ahead-list-first-calls'].notes).toBe('Call Anna first');
});

test('recording a death keeps vendors, expenses and documents', async () => {
  const context = await completeFirstRun(null);
  const [{ id: planId }] = readRows(context, 'plans');
  insertRows(context, {
    vendors: [createVendor({ planId })],
    expenses: [createExpense({ planId })],
    documents: [createDocument({ planId })],
  });

  await recordDeath(context);

  expect(screen.getByLabelText('Vendors, 1 contact')).toBeVisible();
  expect(screen.getByLabelText('Expenses, $300 spent')).toBeVisible();
  expect(screen.getByLabelText('Documents, 1 file')).toBeVisible();
});

describe('with cremation chosen ahead', () => {
  async function chooseCremationAndRecordDeath() {
    const context = await completeFirstRun(null);
    await pressControl('Answer questions');
    await answerQuestion(/burial or cremation/, 'Cremation');
    await saveAnswers(context);
    await recordDeath(context);
    return context;
  }

  test('the after-death tasks follow the answer', async () => {
    const context = await chooseCremationAndRecordDeath();

    expect(readTemplateTasks(context)).toHaveProperty('authorize-cremation');
  });

  test('the questions are offered again, with the answer selected', async () => {
    await chooseCremationAndRecordDeath();

    await pressControl('Answer questions');

    expect(getAnswerChip(/burial or a cremation/, 'Cremation')).toBeChecked();
  });
});
