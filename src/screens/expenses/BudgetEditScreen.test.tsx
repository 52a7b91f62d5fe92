import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { launchExpenses } from '@tests/support/expenseActions';
import { createExpense, createPlan } from '@tests/support/factories';
import { fillField, pressControl, pressDialogButton } from '@tests/support/userActions';

async function openBudget(rows = {}) {
  const context = await launchExpenses({
    plans: [createPlan({ budgetMinorUnits: 500_000 })],
    ...rows,
  });
  await pressControl(/^(Edit|Set) budget$/);
  return context;
}

async function saveCurrency(code) {
  await pressControl(/^Currency/);
  await fillField('Search currencies', code);
  await pressControl(new RegExp(code), 'radio');
  await pressControl('Save');
}

test('a budget of zero is refused', async () => {
  await openBudget();

  await fillField('Total budget', '0');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount greater than zero.');
});

test('a blank field clears the budget', async () => {
  await openBudget();

  await fillField('Total budget', ' ');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Set budget' })).toBeVisible();
});

describe('a currency change', () => {
  test('announces rounding first, then keeps the major-unit values', async () => {
    const context = await openBudget({ expenses: [createExpense({ amountMinorUnits: 30_050 })] });

    await saveCurrency('JPY');
    expect(context.platform.dialogs.getOpenDialog().message).toMatch('will be rounded');
    await pressDialogButton(context, 'Change currency');

    expect(screen.getByRole('progressbar', { name: 'Budget, ¥301 of ¥5,000, 6%' })).toBeVisible();
  });

  test('is not made when the user cancels', async () => {
    const context = await openBudget();

    await saveCurrency('EUR');
    await pressDialogButton(context, 'Cancel');

    expect(readRows(context, 'plans')).toMatchObject([{ currency: 'USD' }]);
  });

  test('is refused when an amount would become zero', async () => {
    const context = await openBudget({ expenses: [createExpense({ amountMinorUnits: 40 })] });

    await saveCurrency('JPY');

    expect(context.platform.dialogs.getOpenDialog().message).toMatch(
      '$0.40 in this plan would become zero',
    );
    expect(readRows(context, 'plans')).toMatchObject([{ currency: 'USD' }]);
  });

  test('needs no confirmation in a plan with no amounts', async () => {
    const context = await openBudget({ plans: [createPlan()] });

    await fillField('Total budget', '180,000');
    await saveCurrency('JPY');

    expect(readRows(context, 'plans')).toMatchObject([
      { currency: 'JPY', budgetMinorUnits: 180_000 },
    ]);
  });
});
