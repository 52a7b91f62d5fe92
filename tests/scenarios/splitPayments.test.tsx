import { screen } from '@testing-library/react-native';
import {
  enterPayer,
  fillNewExpense,
  launchExpenses,
  openWhoPaid,
} from '@tests/support/expenseActions';
import { restartApp } from '@tests/support/launchApp';
import { fillField, openTab, pressControl } from '@tests/support/userActions';

test('one relative pays a deposit, two split the balance, and insurance repays part', async () => {
  const context = await launchExpenses();

  await fillNewExpense('6,000', 'Funeral home');
  await pressControl('Deposit or split payment');
  await fillField('Payment 1', '1,500');
  await enterPayer('Maria');
  await pressControl('Save');
  await openWhoPaid();
  expect(screen.getByLabelText('Still owed to vendors, $4,500.00')).toBeVisible();

  await pressControl('Funeral home, $4,500.00, Today, Part of $6,000');
  await pressControl('Add a payment');
  await fillField('Payment 2', '2,999.99');
  await enterPayer('Daniel');
  await pressControl('Add a payment');
  expect(screen.getByLabelText('Payment 3')).toHaveDisplayValue('1500.01');
  await enterPayer('maria');
  await pressControl('Save');

  await pressControl('Record a repayment to Maria');
  await fillField('Amount', '1,000');
  await pressControl('Insurance', 'radio');
  await pressControl('Save');

  await restartApp(context);
  await openTab('Expenses');
  expect(screen.getByText('Today · Paid by Maria and Daniel')).toBeVisible();
  await openWhoPaid();
  expect(screen.getByLabelText('Still owed to vendors, $0.00')).toBeVisible();
  expect(screen.getByLabelText('Still to repay, $5,000.00')).toBeVisible();
  expect(
    screen.getByLabelText('Maria, Paid $3,000.01, Repaid $1,000.00, Outstanding $2,000.01'),
  ).toBeVisible();
  expect(
    screen.getByLabelText('Daniel, Paid $2,999.99, Repaid $0.00, Outstanding $2,999.99'),
  ).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Repaid to Maria, Insurance, Today, $1,000.00' }),
  ).toBeVisible();
});
