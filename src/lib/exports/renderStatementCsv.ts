import { unparse } from 'papaparse';

import { CATEGORIES } from '@/lib/expenses/categories';
import type { Ledger, PersonBalance } from '@/lib/expenses/ledger';
import { REPAYMENT_SOURCE_LABELS } from '@/lib/expenses/repaymentSources';
import { formatDecimalAmount, type FormatMoney } from '@/lib/money/formatAmount';
import type { AmountInputOptions } from '@/lib/money/parseAmount';

import { getNumberedEntries, type NumberedEntry } from './getNumberedEntries';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS = [
  'Type',
  'Expense no.',
  'Date',
  'Paid to',
  'Category',
  'Person',
  'Currency',
  'Cost',
  'Still owed',
  'Paid',
  'Repaid',
  'Repaid from',
  'Note',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

function getEntryRows(entry: NumberedEntry, formatNumber: FormatMoney): CsvRow[] {
  const sharedCells: CsvRow = {
    'Expense no.': entry.entryNumber,
    'Paid to': entry.payeeName,
    Category: CATEGORIES[entry.category].label,
  };
  const expenseRow: CsvRow = {
    ...sharedCells,
    Type: 'Expense',
    Date: entry.date,
    Cost: formatNumber(entry.amountMinorUnits),
    'Still owed': formatNumber(entry.unpaidMinorUnits),
    Note: entry.note,
  };
  const paymentRows = entry.payments.map((payment): CsvRow => ({
    ...sharedCells,
    Type: 'Payment',
    Date: payment.date,
    Person: payment.personName,
    Paid: formatNumber(payment.amountMinorUnits),
  }));
  return [expenseRow, ...paymentRows];
}

function getRepaymentRows(balance: PersonBalance, formatNumber: FormatMoney): CsvRow[] {
  return balance.repayments.map((repayment) => ({
    Type: 'Repayment',
    Date: repayment.date,
    Person: balance.person.name,
    Repaid: formatNumber(repayment.amountMinorUnits),
    'Repaid from': REPAYMENT_SOURCE_LABELS[repayment.source],
  }));
}

/**
 * Returns one row for each expense, payment and repayment. There is no total row, so the sum of an
 * amount column is the ledger's total. A decimal comma comes with semicolons between cells, which
 * is what spreadsheets in those locales read.
 */
export function renderStatementCsv(
  ledger: Ledger,
  { currency, decimalSeparator }: AmountInputOptions,
): string {
  const hasDecimalComma = decimalSeparator === ',';

  function formatNumber(amountMinorUnits: number): string {
    const amountText = formatDecimalAmount(amountMinorUnits, currency);
    return hasDecimalComma ? amountText.replace('.', ',') : amountText;
  }

  const rows = [
    ...getNumberedEntries(ledger).flatMap((entry) => getEntryRows(entry, formatNumber)),
    ...ledger.balances.flatMap((balance) => getRepaymentRows(balance, formatNumber)),
  ];
  const csvText = unparse(
    { fields: [...COLUMNS], data: rows.map((row) => ({ ...row, Currency: currency })) },
    { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN },
  );
  return BYTE_ORDER_MARK + csvText;
}
