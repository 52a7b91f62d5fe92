import { screen, within } from '@testing-library/react-native';
import {
  addExpense,
  fillNewExpense,
  launchExpenses,
  pickReceipt,
} from '@tests/support/expenseActions';
import { createPhotoFile, createPlan } from '@tests/support/factories';
import { fillField, pressControl, pressDialogButton } from '@tests/support/userActions';
import { Circle } from 'react-native-svg';

import { PALETTES } from '@/lib/design/colors';

function getBudgetBarFill() {
  return within(screen.getByRole('progressbar', { name: /^Budget/ })).getByTestId('progress-fill');
}

function getSlices() {
  return within(screen.getByLabelText('Pie chart of spending by category'))
    .UNSAFE_getAllByType(Circle)
    .map(({ props: { stroke, strokeDasharray, r } }) => ({
      color: stroke,
      fraction: strokeDasharray[0] / (2 * Math.PI * r),
    }));
}

test('check 4: 4,100 of a 5,000 budget turns the bar amber and shows the banner', async () => {
  await launchExpenses();
  await pressControl('Set budget');
  await fillField('Total budget', '5,000');
  await pressControl('Save');

  await addExpense('3,000', 'Cremation');
  await addExpense('1,100', 'Venue');

  expect(getBudgetBarFill()).toHaveStyle({ backgroundColor: PALETTES.light.warningFill });
  expect(screen.getByText('Approaching budget')).toBeVisible();
});

test('check 5: 5,200 of a 5,000 budget turns the bar red and names the excess', async () => {
  await launchExpenses({ plans: [createPlan({ budgetMinorUnits: 500_000 })] });

  await addExpense('4,000', 'Burial');
  await addExpense('1,200', 'Catering');

  expect(getBudgetBarFill()).toHaveStyle({ backgroundColor: PALETTES.light.danger });
  expect(screen.getByText('Over budget by $200')).toBeVisible();
});

test('check 6: 300 for flowers and 700 for venue give two slices in their colors', async () => {
  await launchExpenses();

  await addExpense('300', 'Flowers');
  await addExpense('700', 'Venue');

  expect(getSlices()).toEqual([
    { color: '#3392A5', fraction: expect.closeTo(0.7, 1.7) },
    { color: '#C66892', fraction: expect.closeTo(0.3, 1.7) },
  ]);
  expect(screen.getByLabelText('Venue, $700, 70%')).toBeVisible();
  expect(screen.getByLabelText('Flowers, $300, 30%')).toBeVisible();
});

test('check 12: deleting an expense deletes its receipt file', async () => {
  const context = await launchExpenses();
  const { files } = context.platform;
  await fillNewExpense('300', 'Flowers');
  await pickReceipt(context, 'Camera', [createPhotoFile()]);
  await pressControl('Save');
  expect(files.listPrivatePaths()).toEqual([expect.stringMatching(/^receipts\/.+\.jpg$/)]);

  await pressControl(/^Flowers, \$300\.00/);
  await pressControl('Delete expense');
  await pressDialogButton(context, 'Delete');

  expect(screen.getByText('No expenses yet')).toBeVisible();
  expect(files.listPrivatePaths()).toEqual([]);
  expect(files.listCachePaths()).toEqual([]);
});
