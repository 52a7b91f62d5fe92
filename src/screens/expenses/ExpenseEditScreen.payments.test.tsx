import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { launchExpenses } from '@tests/support/expenseActions';
import { createExpense, createPayment, createPerson } from '@tests/support/factories';
import { fillField, pressControl, pressDialogButton } from '@tests/support/userActions';

/** Opens an expense of $300 toward which Maria paid `amountMinorUnits`. */
async function openExpense(amountMinorUnits) {
  const maria = createPerson();
  const expense = createExpense();
  const context = await launchExpenses({
    people: [maria],
    expenses: [expense],
    payments: [createPayment(expense, { id: 'payment-1', personId: maria.id, amountMinorUnits })],
  });
  await pressControl(/^Flowers, \$300\.00/);
  return context;
}

describe('an expense paid in full', () => {
  test('asks before its payment follows a new amount', async () => {
    const context = await openExpense(30_000);

    await fillField('Amount', '350');
    expect(screen.getByText(/^The payment changes from \$300 to \$350/)).toBeVisible();
    await pressControl('Save');
    expect(context.platform.dialogs.getOpenDialog().message).toMatch(
      /^The payment by Maria will change from \$300 to \$350/,
    );
    await pressDialogButton(context, 'Save');

    expect(readRows(context, 'payments')).toMatchObject([
      { id: 'payment-1', amountMinorUnits: 35_000 },
    ]);
  });

  test('keeps its payment as a deposit when the amount rises and it is split', async () => {
    const context = await openExpense(30_000);
    const savedPayments = readRows(context, 'payments');

    await fillField('Amount', '350');
    await pressControl('Deposit or split payment');
    await pressControl('Save');

    expect(readRows(context, 'payments')).toEqual(savedPayments);
    expect(screen.getByText('Today · $50 still owed')).toBeVisible();
  });

  test('names the payment that turning Paid off removes', async () => {
    const context = await openExpense(30_000);

    await pressControl('Paid', 'switch');
    await pressControl('Save');
    expect(context.platform.dialogs.getOpenDialog().message).toBe(
      'The payment of $300 by Maria will be removed.',
    );
    await pressDialogButton(context, 'Save');

    expect(screen.getByText('Today · Not paid yet')).toBeVisible();
  });
});

test('marking an unpaid expense as paid shows the payment date', async () => {
  await launchExpenses({ expenses: [createExpense({ date: '2026-10-01' })] });
  await pressControl(/^Flowers, \$300\.00/);

  await pressControl('Paid', 'switch');

  expect(screen.getByRole('button', { name: /^Paid on/ })).toBeVisible();
});

describe('an expense with a deposit', () => {
  test('keeps the deposit when the amount changes', async () => {
    await openExpense(10_000);

    await fillField('Amount', '500');
    await pressControl('Save');

    expect(screen.getByText('Today · $400 still owed')).toBeVisible();
  });

  test('refuses an amount below the deposit', async () => {
    const context = await openExpense(10_000);

    await fillField('Amount', '99.99');
    await pressControl('Save');

    expect(screen.getByText(/^The payments add up to \$100,/)).toBeVisible();
    expect(readRows(context, 'expenses')).toMatchObject([{ amountMinorUnits: 30_000 }]);
  });

  test('clears that error when the deposit is lowered', async () => {
    await openExpense(10_000);
    await fillField('Amount', '80');
    await pressControl('Save');

    await fillField('Payment 1', '80');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps a removed payment when the user does not confirm', async () => {
    const context = await openExpense(10_000);

    await pressControl('Remove payment 1');
    await pressControl('Save');
    await pressDialogButton(context, 'Keep editing');

    expect(readRows(context, 'payments')).toHaveLength(1);
  });

  test('closes without a question when nothing changed', async () => {
    await openExpense(10_000);

    await pressControl('Close');

    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});
