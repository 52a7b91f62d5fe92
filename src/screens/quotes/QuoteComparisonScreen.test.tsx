import { screen, userEvent } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createExpense, createPayment, createPlan } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { openComparison, toggleItemStatus } from '@tests/support/quoteActions';
import { createQuoteSummary, getQuoteRows } from '@tests/support/quoteFactories';
import { fillField, pressControl } from '@tests/support/userActions';

const CHANGED_TITLE = 'This quote has changed since you chose it';

const oakHill = createQuoteSummary('Oak Hill', { basic_services: 2000 });
const riverside = createQuoteSummary('Riverside', { basic_services: 3000 });
const expense = createExpense({
  amountMinorUnits: 210_000,
  vendorId: oakHill.vendorId,
  quoteId: oakHill.id,
});

async function launchComparison(quotes, rows = {}) {
  const context = await launchApp({ ...getQuoteRows(quotes), ...rows });
  await openComparison();
  return context;
}

test('a single quote shows its effect on the budget', async () => {
  await launchComparison([oakHill], { plans: [createPlan({ budgetMinorUnits: 180_000 })] });

  await pressControl('Choose this quote');

  expect(screen.getByText('$200 over your $1,800 budget')).toBeVisible();
});

test('a chosen quote that changed says so and updates its expense', async () => {
  const context = await launchComparison([oakHill]);
  await pressControl('Choose this quote');
  await pressControl('Add to expenses');
  await pressControl(/^Oak Hill, Still to ask/);
  await fillField('Urn', '150');
  await pressControl('Save');
  expect(screen.getByText(CHANGED_TITLE)).toBeVisible();

  await pressControl('Update the expense');
  await pressControl('Update expenses');

  expect(readRows(context, 'expenses')).toMatchObject([{ amountMinorUnits: 215_000 }]);
  expect(screen.queryByText(CHANGED_TITLE)).toBeNull();
});

test('a quote edit that was undone is not reported, although the expense differs', async () => {
  await launchComparison([{ ...oakHill, chosenTotalMinorUnits: 200_000 }], { expenses: [expense] });
  await pressControl(/^Oak Hill, Still to ask/);
  await toggleItemStatus('Basic services fee', 'Included');
  await toggleItemStatus('Basic services fee', 'Included');
  await pressControl('Save');

  expect(screen.getByText('You chose Oak Hill')).toBeVisible();
  expect(screen.queryByText(CHANGED_TITLE)).toBeNull();
});

test('replacing a quote that has a deposit waits for a decision', async () => {
  const payments = [createPayment(expense, { amountMinorUnits: 50_000 })];
  const context = await launchComparison([oakHill, riverside], { expenses: [expense], payments });
  await pressControl('Choose a quote');
  await pressControl('Riverside · $3,000', 'radio');
  expect(screen.getByRole('button', { name: 'Update expenses' })).toBeDisabled();

  await pressControl(/^It was not refunded/, 'radio');
  expect(screen.getByText('Expenses would total $3,500')).toBeVisible();
  await pressControl('Update expenses');

  expect(readRows(context, 'expenses')).toMatchObject([
    { amountMinorUnits: 50_000 },
    { amountMinorUnits: 300_000 },
  ]);
});

test('picking a vendor and kind that have a quote opens that quote', async () => {
  await launchComparison([oakHill]);
  await fillField('Type the funeral home’s name', 'Oak');

  await userEvent.press(screen.getAllByRole('button', { name: 'Oak Hill' }).at(-1));
  await pressControl(/^Cremation with service/);

  expect(screen.getByLabelText('Basic services fee')).toHaveDisplayValue(/^2000/);
});

test('a first quote of another kind can be started', async () => {
  await launchComparison([oakHill]);

  await pressControl('Immediate burial', 'radio');
  await pressControl('Oak Hill');

  expect(screen.getByLabelText('Immediate burial')).toHaveDisplayValue('');
});

test('with six quotes the user picks which to compare', async () => {
  const quotes = [...'ABCDEF'].map((name, index) =>
    createQuoteSummary(name, { basic_services: 1000 + index }),
  );
  await launchComparison(quotes);

  await pressControl('Quotes to compare, 5 of 6');
  await pressControl(/^B ·/, 'checkbox');
  await pressControl(/^A ·/, 'checkbox');
  await pressControl('Close');

  expect(screen.getByText('A is $2 lower than the next')).toBeVisible();
});

test('a custom line of one quote can be added to another and is then compared', async () => {
  await launchComparison([
    createQuoteSummary('Maple', { basic_services: 1990, Mileage: 50 }),
    oakHill,
  ]);

  await pressControl(/^Oak Hill, Still to ask: .*mileage/);
  await pressControl('Add “Mileage”, In another quote');
  await fillField('Price of charge 1', '0');
  await pressControl('Save');

  expect(screen.getByText('Oak Hill is $40 lower')).toBeVisible();
});

test('the rights link opens the article on the Funeral Rule', async () => {
  await launchComparison([]);

  await pressControl('Your rights when you ask for prices');

  expect(screen.getAllByText(/Funeral Rule/)[0]).toBeVisible();
});
