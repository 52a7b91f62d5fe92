import { createExpense } from '@tests/support/factories';
import { parseCsvRows } from '@tests/support/sharedExports';

import { getLedger } from '@/lib/expenses/ledger';

import { renderStatementCsv } from './renderStatementCsv';

function renderCsv(expenseOverrides, options = {}) {
  const expenses = [createExpense(expenseOverrides)];
  const ledger = getLedger({ expenses, payments: [], repayments: [], people: [], vendors: [] });
  return renderStatementCsv(ledger, { currency: 'USD', decimalSeparator: '.', ...options });
}

test('starts with a byte order mark', () => {
  expect(renderCsv({})).toMatch(/^\uFEFFType,/);
});

test.each(['Café Muñoz', 'Smith, Jones & "Sons"', 'First line\nSecond line', '<b>'])(
  'keeps the text %j in one cell',
  (note) => {
    expect(parseCsvRows(renderCsv({ note }))).toMatchObject([{ Note: note }]);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n+1'])('marks %j as text', (payee) => {
  expect(parseCsvRows(renderCsv({ payee }))).toMatchObject([{ 'Paid to': `'${payee}` }]);
});

test.each([
  ['USD', '1234.50'],
  ['JPY', '123450'],
  ['KWD', '123.450'],
])('writes a %s amount as the plain number %s', (currency, expectedText) => {
  const csvText = renderCsv({ amountMinorUnits: 123_450 }, { currency });

  expect(parseCsvRows(csvText)).toMatchObject([{ Currency: currency, Cost: expectedText }]);
});

test('separates cells with semicolons where the decimal separator is a comma', () => {
  const csvText = renderCsv({ amountMinorUnits: 123_450 }, { decimalSeparator: ',' });

  expect(parseCsvRows(csvText, ';')).toMatchObject([{ Cost: '1234,50' }]);
});
