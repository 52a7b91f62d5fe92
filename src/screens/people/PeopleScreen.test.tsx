import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import {
  createExpense,
  createPayment,
  createPerson,
  createRepayment,
  createTask,
} from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { openSetting, pressRowAction } from '@tests/support/planActions';
import { fillField, pressControl, pressDialogButton } from '@tests/support/userActions';

const maria = createPerson({ name: 'Maria' });
const mary = createPerson({ name: 'mary' });
const expense = createExpense();
const payment = createPayment(expense, { personId: mary.id });
const repayment = createRepayment(mary);

async function openPeople(repayments = []) {
  const context = await launchApp({
    people: [maria, mary],
    tasks: [createTask({ assigneeId: mary.id })],
    expenses: [expense],
    payments: [payment],
    repayments,
  });
  await openSetting('People');
  return context;
}

async function renameMary(name) {
  await pressRowAction('mary', 'Rename');
  await fillField('Name', name);
  await pressControl('Save');
}

test('with no people it says how to add one', async () => {
  await launchApp();

  await openSetting('People');

  expect(screen.getByText(/when you assign a task/)).toBeVisible();
});

test('changing only the case of a name renames without a merge', async () => {
  await openPeople();

  await renameMary(' Mary ');

  expect(screen.getByLabelText('Options for Mary')).toBeVisible();
});

test('rejects a blank name', async () => {
  await openPeople();

  await renameMary('  ');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('going back with an unsaved name asks first', async () => {
  const { platform } = await openPeople();
  await pressRowAction('mary', 'Rename');
  await fillField('Name', 'Mary Ann');

  await pressControl('Back');

  expect(platform.dialogs.getOpenDialog().title).toBe('Discard your changes?');
});

test('a confirmed merge moves tasks, payments and repayments to the existing name', async () => {
  const context = await openPeople([repayment]);

  await renameMary('MARIA');
  await pressDialogButton(context, 'Merge');

  expect(readRows(context, 'people')).toEqual([maria]);
  expect(readRows(context, 'tasks')).toMatchObject([{ assigneeId: maria.id }]);
  expect(readRows(context, 'payments')).toEqual([{ ...payment, personId: maria.id }]);
  expect(readRows(context, 'repayments')).toEqual([{ ...repayment, personId: maria.id }]);
});

test('a declined merge keeps both people and the typed name', async () => {
  const context = await openPeople();

  await renameMary('Maria');
  await pressDialogButton(context, 'Cancel');

  expect(readRows(context, 'people')).toEqual([maria, mary]);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maria');
});

test('removing a person keeps their payments and tasks', async () => {
  const context = await openPeople();

  await pressRowAction('mary', 'Remove');
  await pressDialogButton(context, 'Remove');

  expect(readRows(context, 'people')).toEqual([maria]);
  expect(readRows(context, 'payments')).toEqual([{ ...payment, personId: null }]);
  expect(readRows(context, 'tasks')).toMatchObject([{ assigneeId: null }]);
});

test('refuses to remove a person who was repaid', async () => {
  const context = await openPeople([repayment]);

  await pressRowAction('mary', 'Remove');

  expect(context.platform.dialogs.getOpenDialog().message).toMatch(/^Money was repaid to mary/);
  expect(readRows(context, 'people')).toEqual([maria, mary]);
});
