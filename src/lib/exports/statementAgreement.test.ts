import { TODAY } from '@tests/support/createTestPlatform';
import {
  createExpense,
  createPayment,
  createPerson,
  createPlan,
  createRepayment,
} from '@tests/support/factories';
import { getLedgerFigures, readCsvFigures, readHtmlFigures } from '@tests/support/statementFigures';
import fc from 'fast-check';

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
