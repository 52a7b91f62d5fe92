import { screen } from '@testing-library/react-native';
import { launchExpenses, openWhoPaid } from '@tests/support/expenseActions';
import {
  createExpense,
  createPayment,
  createPerson,
  createRepayment,
} from '@tests/support/factories';
import { fillField, pressControl, pressDialogButton } from '@tests/support/userActions';

const maria = createPerson();
const expense = createExpense();

/** Maria paid $300 and was repaid $100. */
const rows = {
  people: [maria],
  expenses: [expense],
  payments: [createPayment(expense, { personId: maria.id })],
  repayments: [createRepayment(maria)],
};

test('totals the payments that name no one', async () => {
  await launchExpenses({
    expenses: [expense],
    payments: [createPayment(expense, { amountMinorUnits: 12_000 })],
  });

  await openWhoPaid();

  expect(screen.getByLabelText('Paid, no one named, $120.00')).toBeVisible();
  expect(screen.getByLabelText('Still owed to vendors, $180.00')).toBeVisible();
});

test('a new repayment defaults to the outstanding amount', async () => {
  await launchExpenses(rows);
  await openWhoPaid();

  await pressControl('Record a repayment to Maria');
  await pressControl('Save');

  expect(screen.getByLabelText(/Repaid \$300\.00, Outstanding \$0\.00$/)).toBeVisible();
});

test('a repayment above the outstanding amount is confirmed, then shown as an excess', async () => {
  const context = await launchExpenses(rows);
  await openWhoPaid();

  await pressControl('Record a repayment to Maria');
  await fillField('Amount', '250');
  await pressControl('Save');
  expect(context.platform.dialogs.getOpenDialog().message).toBe(
    'Maria will have received $50 more than they paid.',
  );
  await pressDialogButton(context, 'Save anyway');

  expect(screen.getByLabelText(/Repaid more than paid \$50\.00$/)).toBeVisible();
  expect(screen.getByLabelText('Still to repay, $0.00')).toBeVisible();
});

test('an edited repayment does not count against itself', async () => {
  await launchExpenses(rows);
  await openWhoPaid();

  await pressControl('Repaid to Maria, Estate, Today, $100.00');
  await fillField('Amount', '300');
  await pressControl('Save');

  expect(screen.getByLabelText(/Outstanding \$0\.00$/)).toBeVisible();
});

test('a deleted repayment is outstanding again', async () => {
  const context = await launchExpenses(rows);
  await openWhoPaid();

  await pressControl('Repaid to Maria, Estate, Today, $100.00');
  await pressControl('Delete repayment');
  await pressDialogButton(context, 'Delete');

  expect(screen.getByLabelText(/Outstanding \$300\.00$/)).toBeVisible();
});

test('deleting an expense whose payer was repaid warns, and keeps the repayment', async () => {
  const context = await launchExpenses(rows);

  await pressControl(/^Flowers, \$300\.00/);
  await pressControl('Delete expense');
  expect(context.platform.dialogs.getOpenDialog().message).toMatch(
    'The payment of $300 by Maria will be removed. Maria was already repaid $100.',
  );
  await pressDialogButton(context, 'Delete');
  await openWhoPaid();

  expect(
    screen.getByLabelText('Maria, Paid $0.00, Repaid $100.00, Repaid more than paid $100.00'),
  ).toBeVisible();
});
