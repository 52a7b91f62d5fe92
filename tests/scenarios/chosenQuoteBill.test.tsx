import { screen } from '@testing-library/react-native';
import { createExpense, createPayment, PLAN_ID } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { openComparison } from '@tests/support/quoteActions';
import { createQuoteSummary, getQuoteRows } from '@tests/support/quoteFactories';
import { fillField, openTab, pressControl, pressDialogButton } from '@tests/support/userActions';

import { readLedger } from '@/storage/readLedger';

const quote = createQuoteSummary('Oak Hill', { basic_services: 3000 });
const { vendorId } = quote;
const bill = createExpense({ amountMinorUnits: 300_000, vendorId, quoteId: quote.id });

function readDollars(context) {
  const { totalMinorUnits, paidMinorUnits } = readLedger(context.database, PLAN_ID);
  return { total: totalMinorUnits / 100, paid: paidMinorUnits / 100 };
}

async function launchChosenVendor(payments = []) {
  const context = await launchApp({ ...getQuoteRows([quote]), expenses: [bill], payments });
  await openTab('Vendors');
  await pressControl('Oak Hill, Funeral home');
  return context;
}

async function addVendorExpense(amountText) {
  await pressControl('Add expense');
  await fillField('Amount', amountText);
  await pressControl('Save');
}

test.each([
  ['The $500 is part of this bill', 3000],
  ['The $500 is a separate cost', 3500],
])('choosing a quote after a deposit waits for the answer "%s"', async (answer, total) => {
  const deposit = createExpense({ amountMinorUnits: 50_000, vendorId });
  const context = await launchApp({
    ...getQuoteRows([quote]),
    expenses: [deposit],
    payments: [createPayment(deposit)],
  });
  await openComparison();
  await pressControl('Choose this quote');
  expect(screen.getByRole('button', { name: 'Add to expenses' })).toBeDisabled();

  await pressControl(answer, 'radio');
  await pressControl('Add to expenses');

  expect(readDollars(context)).toEqual({ total, paid: 500 });
});

test.each([
  ['Part of that bill', { total: 3000, paid: 500 }],
  ['A separate cost', { total: 3500, paid: 500 }],
  ['Keep editing', { total: 3000, paid: 0 }],
])('a deposit added after the choice follows the answer "%s"', async (answer, expected) => {
  const context = await launchChosenVendor();
  await addVendorExpense('500');

  await pressDialogButton(context, answer);

  expect(readDollars(context)).toEqual(expected);
});

test('an expense above the unpaid balance cannot be part of the bill', async () => {
  const context = await launchChosenVendor();
  await addVendorExpense('3450');

  await pressDialogButton(context, 'Part of that bill');

  expect(context.platform.dialogs.getOpenDialog().message).toMatch('$3,000 still owed');
});

test.each([
  ['Delete and remove the $3,000', 0],
  ['Delete, but keep the $3,000', 3000],
])('deleting the chosen vendor follows the answer "%s"', async (answer, total) => {
  const context = await launchChosenVendor();
  await pressControl('Vendor options');
  await pressControl('Delete vendor');

  await pressDialogButton(context, answer);

  expect(screen.getByText('No vendors yet')).toBeVisible();
  expect(readDollars(context)).toEqual({ total, paid: 0 });
});

test('deleting the chosen quote and its unpaid balance keeps the deposit', async () => {
  const context = await launchChosenVendor([createPayment(bill, { amountMinorUnits: 50_000 })]);
  await pressControl(/^Cremation with service/);
  await pressControl('Delete quote');

  await pressDialogButton(context, 'Delete and remove the $2,500');

  expect(readDollars(context)).toEqual({ total: 500, paid: 500 });
});
