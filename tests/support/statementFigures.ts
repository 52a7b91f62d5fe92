import { CATEGORIES } from '@/lib/expenses/categories';

import { parseCsvRows, readPrintedTable } from './sharedExports';

/** Both formats write every decimal place, so the digits alone are the minor units. */
function parseMinorUnits(amountText) {
  return Number(amountText.replace(/[^\d-]/g, ''));
}

export function getLedgerFigures(ledger) {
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

export function readHtmlFigures(statementHtml) {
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

export function readCsvFigures(csvText, delimiter) {
  const rows = parseCsvRows(csvText, delimiter);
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
