import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createExpense, createVendor } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import { launchApp, restartApp } from '@tests/support/launchApp';
import { toggleItemStatus } from '@tests/support/quoteActions';
import { createQuoteSummary, getQuoteRows } from '@tests/support/quoteFactories';
import { fillField, openTab, pressControl, pressDialogButton } from '@tests/support/userActions';

async function openVendor() {
  await openTab('Vendors');
  await pressControl(/^Oak Hill/);
}

async function launchNewQuote() {
  const context = await launchApp({ vendors: [createVendor()] });
  await openVendor();
  await pressControl('Record a quote');
  await pressControl(/^Direct cremation/);
  return context;
}

test('an untouched new quote leaves no row', async () => {
  const context = await launchNewQuote();

  await pressControl('Save');

  expect(readRows(context, 'quotes')).toEqual([]);
});

test('a new quote that was cleared again leaves no row', async () => {
  const context = await launchNewQuote();

  await fillField('Urn', '100');
  await fillField('Urn', '');

  expect(readRows(context, 'quotes')).toEqual([]);
});

test('a typed price survives the app being killed', async () => {
  const context = await launchNewQuote();
  await fillField('Direct cremation', '1,395');

  await restartApp(context);
  await openVendor();
  await pressControl('Direct cremation, $1,395');

  expect(screen.getByLabelText('Direct cremation')).toHaveDisplayValue('1395');
});

test('an unparseable price is flagged, and its valid prefix is not kept', async () => {
  const context = await launchNewQuote();

  await fillField('Urn', '100');
  await fillField('Urn', '100 or 200');

  expect(screen.getByText(/does not look like an amount/)).toBeVisible();
  expect(readRows(context, 'quoteItems')).toEqual([]);
});

test('closing with an unparseable price asks first', async () => {
  const context = await launchNewQuote();
  await fillField('Urn', '100 or 200');

  await pressControl('Close');
  await pressDialogButton(context, 'Keep editing');

  expect(screen.getByLabelText('Urn')).toHaveDisplayValue('100 or 200');
});

test('switching a chip off restores the price', async () => {
  const context = await launchNewQuote();
  await fillField('Urn', '100');

  await toggleItemStatus('Urn', 'Declined');
  expect(readRows(context, 'quoteItems')).toMatchObject([{ status: 'declined' }]);

  await toggleItemStatus('Urn', 'Declined');
  expect(readRows(context, 'quoteItems')).toMatchObject([{ amountMinorUnits: 10_000 }]);
});

test('an item can be included in the price of another item', async () => {
  const context = await launchNewQuote();
  await fillField('Crematory fee', '400');
  await toggleItemStatus('Container', 'Included');

  await pressControl('Container is included in, Direct cremation');
  await pressControl('Crematory fee', 'radio');

  expect(readRows(context, 'quoteItems')[1].includedInKey).toBe('crematory_fee');
});

test('removing a custom line keeps the next one', async () => {
  const context = await launchNewQuote();
  await pressControl('Add another charge');
  await fillField('Price of charge 1', '10');
  await pressControl('Add another charge');
  await fillField('Name of charge 2', 'Mileage');
  await fillField('Price of charge 2', '45');

  await pressControl('Remove charge 1');
  await pressDialogButton(context, 'Remove');

  expect(readRows(context, 'quoteItems')).toMatchObject([
    { customLabel: 'Mileage', amountMinorUnits: 4500 },
  ]);
});

test('a failed save is shown, and Save tries again', async () => {
  const context = await launchNewQuote();
  const restoreWrites = failWrites(context);
  await fillField('Urn', '100');
  await pressDialogButton(context, 'OK');
  expect(screen.getByText('Your latest changes are not saved')).toBeVisible();

  restoreWrites();
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Direct cremation, $100' })).toBeVisible();
});

test('deleting a chosen quote can keep its unpaid expense', async () => {
  const quote = createQuoteSummary('Oak Hill', { basic_services: 300 });
  const expense = createExpense({ vendorId: quote.vendorId, quoteId: quote.id });
  const context = await launchApp({ ...getQuoteRows([quote]), expenses: [expense] });
  await openVendor();
  await pressControl('Cremation with service, $300 · Chosen');

  await pressControl('Delete quote');
  await pressDialogButton(context, 'Delete, but keep the $300');

  expect(readRows(context, 'expenses')).toEqual([{ ...expense, quoteId: null }]);
});
