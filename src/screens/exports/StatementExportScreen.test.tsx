import { screen } from '@testing-library/react-native';
import { createExpense, createPayment } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { parseCsvRows, readPrintedTable, readSharedText } from '@tests/support/sharedExports';
import { openTab, pressControl } from '@tests/support/userActions';

const EXPENSE = createExpense({ amountMinorUnits: 123_456, receiptPath: 'receipts/invoice.pdf' });
const ROWS = {
  expenses: [EXPENSE],
  payments: [createPayment(EXPENSE, { amountMinorUnits: 100_000 })],
};

async function openStatement(rows) {
  const context = await launchApp(rows);
  await openTab('Expenses');
  await pressControl('Expense options');
  await pressControl('Export statement');
  return context;
}

test('exports a PDF with the totals that the screen shows', async () => {
  const context = await openStatement(ROWS);

  await pressControl('Export PDF');

  expect(screen.getByText('1 expense · $234.56 still owed')).toBeVisible();
  expect(readPrintedTable(readSharedText(context), 'Summary')).toEqual([
    ['Total expenses', '$1,234.56'],
    ['Paid so far', '$1,000.00'],
    ['Still owed to vendors', '$234.56'],
  ]);
});

test('includes receipts until they are turned off', async () => {
  const context = await openStatement(ROWS);

  await pressControl('Export PDF');
  expect(readSharedText(context)).toContain('Receipt 1');

  await pressControl('Include receipt photos', 'checkbox');
  await pressControl('Export PDF');
  expect(readSharedText(context)).not.toContain('Receipt 1');
});

test('exports a CSV', async () => {
  const context = await openStatement(ROWS);

  await pressControl('Spreadsheet (CSV)', 'radio');
  await pressControl('Export CSV');

  expect(parseCsvRows(readSharedText(context))).toMatchObject([
    { Type: 'Expense', Cost: '1234.56', 'Still owed': '234.56' },
    { Type: 'Payment', Paid: '1000.00' },
  ]);
});

test('has nothing to export without an expense', async () => {
  await openStatement({});

  expect(screen.getByText('Nothing to export yet')).toBeVisible();
});
