import { TODAY } from '@tests/support/createTestPlatform';
import {
  createExpense,
  createPayment,
  createPerson,
  createPlan,
  createRepayment,
} from '@tests/support/factories';
import { parseCsvRows, readPrintedTable } from '@tests/support/sharedExports';
import fc from 'fast-check';

import { CATEGORIES } from '@/lib/expenses/categories';
import { getLedger } from '@/lib/expenses/ledger';
import { EXPENSE_CATEGORIES } from '@/lib/types/expense';

import { renderStatementCsv } from './renderStatementCsv';
import { renderStatementHtml } from './renderStatementHtml';

const RUN_OPTIONS = { seed: 20270107, numRuns: 150 };
const PEOPLE = ['Ana', 'José', 'Maria'].map((name) => createPerson({ name }));

const amountArbitrary = fc.integer({ min: 1, max: 200_000_000 });

const expenseArbitrary = fc
  .record({
    category: fc.constantFrom(...EXPENSE_CATEGORIES),
    payee: fc.option(fc.string()),
    parts: fc.array(
      fc.record({
        amountMinorUnits: amountArbitrary,
        personId: fc.constantFrom(null, ...PEOPLE.map(({ id }) => id)),
        isPaid: fc.boolean(),
      }),
      { minLength: 1, maxLength: 4 },
    ),
  })
  .map(({ parts, ...columns }) => {
    const amountMinorUnits = parts.reduce((sum, part) => sum + part.amountMinorUnits, 0);
    const expense = createExpense({ ...columns, amountMinorUnits });
    const paidParts = parts.filter((part) => part.isPaid);
    return { expense, payments: paidParts.map((part) => createPayment(expense, part)) };
  });

const repaymentArbitrary = fc
  .tuple(fc.constantFrom(...PEOPLE), amountArbitrary)
  .map(([person, amountMinorUnits]) => createRepayment(person, { amountMinorUnits }));

const ledgerArbitrary = fc
  .tuple(fc.array(expenseArbitrary, { minLength: 1 }), fc.array(repaymentArbitrary))
  .map(([records, repayments]) =>
    getLedger({
      expenses: records.map((record) => record.expense),
      payments: records.flatMap((record) => record.payments),
      repayments,
      people: PEOPLE,
      vendors: [],
    }),
  );

const currencyArbitrary = fc.constantFrom('USD', 'JPY', 'KWD');

/** Both formats write every decimal place, so the digits alone are the minor units. */
function parseMinorUnits(amountText) {
  return Number(amountText.replace(/[^\d-]/g, ''));
}

function getLedgerFigures(ledger) {
  return {
    totals: [ledger.totalMinorUnits, ledger.paidMinorUnits, ledger.unpaidMinorUnits],
    expenses: ledger.entries.map((entry) => entry.amountMinorUnits).reverse(),
    categories: new Map(
      ledger.categoryTotals.map((total) => [
        CATEGORIES[total.category].label,
        total.amountMinorUnits,
      ]),
    ),
    balances: new Map(
      ledger.balances.map((balance) => [
        balance.person.name,
        [balance.paidMinorUnits, balance.repaidMinorUnits, balance.outstandingMinorUnits],
      ]),
    ),
  };
}

function readHtmlFigures(statementHtml) {
  const readTable = (heading) => readPrintedTable(statementHtml, heading);
  const expenseRows = readTable('Expenses').slice(0, -1);
  const categoryRows = readTable('Totals by category').slice(0, -1);
  return {
    totals: readTable('Summary').map(([, amount]) => parseMinorUnits(amount)),
    expenses: expenseRows.map((cells) => parseMinorUnits(cells.at(-1))),
    categories: new Map(categoryRows.map(([label, amount]) => [label, parseMinorUnits(amount)])),
    balances: new Map(
      readTable('Who paid').map(([name, ...amounts]) => [name, amounts.map(parseMinorUnits)]),
    ),
  };
}

function sumColumn(rows, column) {
  return rows.reduce((sum, row) => sum + parseMinorUnits(row[column]), 0);
}

/** Does what a spreadsheet's pivot table does: summarizes the rows of each value in `column`. */
function pivotRows(rows, column, summarizeRows) {
  const values = rows.map((row) => row[column]).filter((value) => value !== '');
  return new Map(
    values.map((value) => [value, summarizeRows(rows.filter((row) => row[column] === value))]),
  );
}

function readCsvFigures(csvText) {
  const rows = parseCsvRows(csvText);
  return {
    totals: ['Cost', 'Paid', 'Still owed'].map((column) => sumColumn(rows, column)),
    expenses: rows.filter((row) => row.Type === 'Expense').map((row) => parseMinorUnits(row.Cost)),
    categories: pivotRows(rows, 'Category', (categoryRows) => sumColumn(categoryRows, 'Cost')),
    balances: pivotRows(rows, 'Person', (personRows) => {
      const paid = sumColumn(personRows, 'Paid');
      const repaid = sumColumn(personRows, 'Repaid');
      return [paid, repaid, paid - repaid];
    }),
  };
}

test('the printed statement agrees with the ledger to the minor unit', () => {
  fc.assert(
    fc.property(ledgerArbitrary, currencyArbitrary, (ledger, currency) => {
      const context = { plan: createPlan({ currency }), today: TODAY, languageTag: 'en-US' };

      const statementHtml = renderStatementHtml(context, ledger, []);

      expect(readHtmlFigures(statementHtml)).toEqual(getLedgerFigures(ledger));
    }),
    RUN_OPTIONS,
  );
});

test('the sums of the CSV agree with the ledger to the minor unit', () => {
  fc.assert(
    fc.property(ledgerArbitrary, currencyArbitrary, (ledger, currency) => {
      const csvText = renderStatementCsv(ledger, { currency, decimalSeparator: '.' });

      expect(readCsvFigures(csvText)).toEqual(getLedgerFigures(ledger));
    }),
    RUN_OPTIONS,
  );
});
