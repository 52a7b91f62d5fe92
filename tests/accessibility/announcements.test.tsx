import { addExpense, launchExpenses } from '@tests/support/expenseActions';
import { createPlan, createTask } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { fillField, openTab, pressControl, swipeTask } from '@tests/support/userActions';
import { AccessibilityInfo } from 'react-native';

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );
}

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

test.each([
  ['4,100', 'Approaching budget'],
  ['5,200', 'Over budget by $200'],
])('spending %s of 5,000 announces "%s"', async (amountText, expectedMessage) => {
  await launchExpenses({ plans: [createPlan({ budgetMinorUnits: 500_000 })] });

  await addExpense(amountText, 'Venue');

  expect(getAnnouncements()).toContain(expectedMessage);
});

test('a toast is announced', async () => {
  const task = createTask({ title: 'Call the florist' });
  await launchApp({ tasks: [task] });
  await openTab('Checklist');

  await swipeTask(task);

  expect(getAnnouncements()).toEqual(['Deleted “Call the florist”']);
});

test('a field error is announced', async () => {
  await launchExpenses();
  await pressControl('Add expense');
  await fillField('Amount', '300');

  await pressControl('Save');

  expect(getAnnouncements()).toEqual(['Choose a category.']);
});
