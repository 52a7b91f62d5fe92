import { screen } from '@testing-library/react-native';
import { addExpense, launchExpenses } from '@tests/support/expenseActions';
import { createExpense } from '@tests/support/factories';
import { getLabels, pressControl, pressDialogButton } from '@tests/support/userActions';

const expenses = [
  createExpense({ payee: 'Hall', category: 'venue', date: '2027-01-02' }),
  createExpense({ payee: 'Florist', category: 'flowers', date: '2027-01-04' }),
];

function getListedPayees() {
  return getLabels('button')
    .filter((label) => label.includes('$300.00'))
    .map((label) => label.split(',')[0]);
}

test('lists the newest expense first', async () => {
  await launchExpenses({ expenses });

  expect(getListedPayees()).toEqual(['Florist', 'Hall']);
});

describe('the category filter', () => {
  test('narrows the list and not the legend', async () => {
    await launchExpenses({ expenses });

    await pressControl('Venue', 'radio');

    expect(getListedPayees()).toEqual(['Hall']);
    expect(screen.getByLabelText('Flowers, $300, 50%')).toBeVisible();
  });

  test('does not hide a new expense', async () => {
    await launchExpenses({ expenses });
    await pressControl('Venue', 'radio');

    await addExpense('300', 'Legal');

    expect(getListedPayees()).toEqual(['Legal', 'Florist', 'Hall']);
  });

  test('ends when its last expense is deleted', async () => {
    const context = await launchExpenses({ expenses });
    await pressControl('Venue', 'radio');

    await pressControl(/^Hall/);
    await pressControl('Delete expense');
    await pressDialogButton(context, 'Delete');

    expect(getListedPayees()).toEqual(['Florist']);
  });
});
