import { createTestContext } from '@tests/support/createTestContext';
import {
  createDocument,
  createExpense,
  createPayment,
  createPerson,
  createPlan,
  createTask,
  createVendor,
  PLAN_ID,
} from '@tests/support/factories';
import { readPrintedTable } from '@tests/support/sharedExports';

import { createPlanHtml } from './createPlanHtml';

function createWish(fieldKey, value) {
  return { planId: PLAN_ID, fieldKey, value, updatedAt: '2027-01-05T12:00:00.000Z' };
}

/** Returns rows that hold `text` in every free-text column that is printed. */
function createRowsWithText(text) {
  const person = createPerson({ name: text });
  const expense = createExpense({ payee: text, note: text });
  return {
    plans: [createPlan({ name: text, deceasedName: text }), createPlan({ id: 'other-plan' })],
    wishes: [createWish('music', text)],
    people: [person],
    tasks: [createTask({ title: text, notes: text, assigneeId: person.id })],
    vendors: [
      createVendor({ name: text, contactPerson: text, address: text, website: text, notes: text }),
    ],
    expenses: [expense],
    payments: [createPayment(expense, { personId: person.id })],
    documents: [createDocument({ title: text, notes: text, tags: [text] })],
  };
}

async function renderRows(rows) {
  return createPlanHtml(await createTestContext(rows), PLAN_ID);
}

test('escapes the text of every record', async () => {
  const planHtml = await renderRows(createRowsWithText('<img src=x>'));

  expect(planHtml).toContain('&lt;img src=x&gt;');
  expect(planHtml).not.toContain('<img');
});

test('refers to no other resource', async () => {
  const planHtml = await renderRows(createRowsWithText('https://florist.example'));

  expect(planHtml).not.toMatch(/src=|href=|url\(|@import/);
});

test('holds no record of another plan', async () => {
  const context = await createTestContext(createRowsWithText('Private text'));

  expect(createPlanHtml(context, 'other-plan')).not.toContain('Private text');
});

test('prints only the wishes that are filled in, with the service date', async () => {
  const planHtml = await renderRows({
    plans: [createPlan({ serviceDate: '2027-01-16' })],
    wishes: [createWish('service_kind', 'memorial'), createWish('music', 'Moon River')],
  });

  expect(readPrintedTable(planHtml, 'The service')).toEqual([
    ['Kind of service', 'Memorial service'],
    ['Service date', 'January 16, 2027'],
    ['Music', 'Moon River'],
  ]);
});

test('prints the state and the absolute due date of each task', async () => {
  const planHtml = await renderRows({
    tasks: [
      createTask({ title: 'Call Ana', done: true }),
      createTask({ title: 'Order flowers', dueDate: '2027-01-07' }),
    ],
  });

  expect(readPrintedTable(planHtml, 'Immediate Actions · 1 of 2 done')).toEqual([
    ['✓', 'Call Ana'],
    ['&nbsp;', 'Order flowers Due Jan 7, 2027'],
  ]);
});

test.each([
  [410_000, ['Left in the budget', '$900.00']],
  [520_000, ['Over budget by', '$200.00']],
])('compares spending of %i minor units with the budget', async (amountMinorUnits, expectedRow) => {
  const planHtml = await renderRows({
    plans: [createPlan({ budgetMinorUnits: 500_000 })],
    expenses: [createExpense({ amountMinorUnits })],
  });

  expect(readPrintedTable(planHtml, 'Budget')).toContainEqual(expectedRow);
});

test('says that a section is empty', async () => {
  expect(await renderRows({})).toContain('No contacts have been added.');
});
