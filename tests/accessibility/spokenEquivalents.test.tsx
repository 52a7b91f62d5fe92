import { screen } from '@testing-library/react-native';
import { launchExpenses } from '@tests/support/expenseActions';
import { createExpense, createPlan, createTask } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { openTab } from '@tests/support/userActions';

const tasks = [createTask({ done: true }), createTask()];
const expenses = [
  createExpense({ category: 'flowers', amountMinorUnits: 30_000 }),
  createExpense({ category: 'venue', amountMinorUnits: 70_000 }),
];

test('the ring speaks the completion percentage', async () => {
  await launchApp({ tasks });

  expect(screen.getByRole('progressbar', { name: 'Checklist, 50% complete' })).toBeVisible();
});

test('a phase bar speaks its phase and count', async () => {
  await launchApp({ tasks });

  await openTab('Checklist');

  expect(screen.getByRole('progressbar', { name: 'Immediate Actions, 1 of 2' })).toBeVisible();
});

test('the budget bar speaks its amounts and percentage', async () => {
  await launchExpenses({ plans: [createPlan({ budgetMinorUnits: 500_000 })], expenses });

  expect(screen.getByRole('progressbar', { name: 'Budget, $1,000 of $5,000, 20%' })).toBeVisible();
});

test('the chart has a name, and its legend speaks each slice', async () => {
  await launchExpenses({ expenses });

  expect(screen.getByRole('img', { name: 'Pie chart of spending by category' })).toBeVisible();
  expect(screen.getByLabelText('Venue, $700, 70%')).toBeVisible();
  expect(screen.getByLabelText('Flowers, $300, 30%')).toBeVisible();
});
