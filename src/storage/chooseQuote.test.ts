import { createTestContext, insertRows, readRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import { createExpense, createPayment, PLAN_ID } from '@tests/support/factories';
import { createQuoteSummary, getQuoteRows } from '@tests/support/quoteFactories';
import fc from 'fast-check';

import { findPossibleDuplicates } from '@/lib/quotes/possibleDuplicates';
import {
  findChosenExpense,
  getChoiceError,
  getPaymentDecisions,
  getSpendingChange,
} from '@/lib/quotes/quoteChoice';
import { preserveReceipts } from '@/services/expenses/preserveReceipts';
import { writeToPlan } from '@/services/writeToPlan';

import { chooseQuote } from './chooseQuote';
import { readLedger } from './readLedger';

const oakHill = createQuoteSummary('Oak Hill', { basic_services: 2000 });
const oakHillBurial = createQuoteSummary(
  'Oak Hill',
  { basic_services: 4000 },
  { vendor: oakHill.vendor, kind: 'burial_with_service' },
);
const riverside = createQuoteSummary(
  'Riverside',
  { urn: 100 },
  { packagePriceMinorUnits: 290_000 },
);
const QUOTES = [oakHill, oakHillBurial, riverside];

const expense = createExpense({
  amountMinorUnits: 250_000,
  vendorId: oakHill.vendorId,
  quoteId: oakHill.id,
  date: '2026-10-01',
  receiptPath: 'receipts/deposit.jpg',
});
const deposit = createPayment(expense, { amountMinorUnits: 50_000 });

function createChosenContext(payments = [deposit]) {
  return createTestContext({ ...getQuoteRows(QUOTES), expenses: [expense], payments });
}

function runChoice(context, quote, decision = null, isPartOfBillById = {}) {
  writeToPlan(context, PLAN_ID, (writeContext) =>
    preserveReceipts(writeContext, context.platform.files, () =>
      chooseQuote(writeContext, quote.id, { decision, isPartOfBillById }),
    ),
  );
}

test('choosing again updates the expense and keeps its payments', async () => {
  const context = await createChosenContext();

  runChoice(context, oakHill);

  expect(readRows(context, 'expenses')).toMatchObject([
    { id: expense.id, amountMinorUnits: 200_000 },
  ]);
  expect(readRows(context, 'payments')).toEqual([deposit]);
});

test('choosing again is refused when the payments exceed the new total', async () => {
  const context = await createChosenContext([createPayment(expense)]);

  expect(() => runChoice(context, oakHill)).toThrow('More has been paid');
});

test.each([
  [{ urn: 0 }, 'no prices yet'],
  [{ basic_services: 10_000_000, urn: 1 }, 'too large'],
])('a quote with %j is refused', async (answers, expectedMessage) => {
  const quote = createQuoteSummary('Maple', answers);
  const context = await createTestContext(getQuoteRows([quote]));

  expect(() => runChoice(context, quote)).toThrow(expectedMessage);
});

test('the bill of another vendor is dated today', async () => {
  const context = await createChosenContext([]);

  runChoice(context, riverside);

  expect(readRows(context, 'expenses')).toMatchObject([{ quoteId: riverside.id, date: TODAY }]);
});

test('choosing another vendor moves the receipt to the documents', async () => {
  const context = await createChosenContext([]);

  runChoice(context, riverside);

  expect(readRows(context, 'expenses')).toMatchObject([{ receiptPath: null }]);
  expect(readRows(context, 'documents')).toMatchObject([
    { title: 'Receipt, Oak Hill', localPath: expense.receiptPath },
  ]);
});

describe('with a deposit that was entered as its own expense', () => {
  const depositExpense = createExpense({
    amountMinorUnits: 50_000,
    category: 'cremation',
    note: 'Check 104',
    receiptPath: 'receipts/check.pdf',
  });
  const MERGE_ANSWER = { [depositExpense.id]: true };

  function createDepositContext({ expenses = [], payments = [] } = {}) {
    return createTestContext({
      ...getQuoteRows(QUOTES),
      expenses: [depositExpense, ...expenses],
      payments: [createPayment(depositExpense), ...payments],
    });
  }

  test('a choice needs an answer about it', async () => {
    const context = await createDepositContext();

    expect(() => runChoice(context, oakHill)).toThrow('no answer');
  });

  test('merging moves its payment, note and receipt to the bill', async () => {
    const context = await createDepositContext();

    runChoice(context, oakHill, null, MERGE_ANSWER);

    expect(readLedger(context.database, PLAN_ID).entries).toMatchObject([
      {
        paidMinorUnits: 50_000,
        unpaidMinorUnits: 150_000,
        note: 'Check 104',
        receiptPath: 'receipts/check.pdf',
      },
    ]);
  });

  test('merging moves a second receipt to the documents', async () => {
    const context = await createDepositContext({ expenses: [expense] });

    runChoice(context, oakHill, null, MERGE_ANSWER);

    expect(readRows(context, 'documents')).toMatchObject([
      { localPath: 'receipts/check.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test('merging is refused when the payments would exceed the total', async () => {
    const payments = [createPayment(expense, { amountMinorUnits: 150_001 })];
    const context = await createDepositContext({ expenses: [expense], payments });

    expect(() => runChoice(context, oakHill, null, MERGE_ANSWER)).toThrow('More has been paid');
  });
});

test.each([null, 'transferred'])(
  'a deposit cannot reach another vendor with decision %s',
  async (decision) => {
    const context = await createChosenContext();

    expect(() => runChoice(context, riverside, decision)).toThrow(RangeError);
  },
);

test('a kept deposit becomes a paid expense of the first vendor', async () => {
  const context = await createChosenContext();

  runChoice(context, riverside, 'kept');

  expect(readRows(context, 'expenses')).toMatchObject([
    { id: deposit.expenseId, amountMinorUnits: 50_000, vendorId: oakHill.vendorId, quoteId: null },
    { amountMinorUnits: 300_000, vendorId: riverside.vendorId, quoteId: riverside.id },
  ]);
});

test('a deposit can count toward another quote of the same vendor', async () => {
  const context = await createChosenContext();

  runChoice(context, oakHillBurial, 'transferred');

  expect(readLedger(context.database, PLAN_ID).entries).toMatchObject([
    { paidMinorUnits: 50_000, unpaidMinorUnits: 350_000 },
  ]);
});

test.each([
  ['refunded', 'DELETE ON payments'],
  ['refunded', 'UPDATE ON expenses'],
  ['kept', 'INSERT ON expenses'],
  ['kept', 'UPDATE ON quotes'],
])('with decision %s, a failed %s changes nothing', async (decision, event) => {
  const context = await createChosenContext();
  context.platform.sqlite.run(
    `CREATE TRIGGER fail BEFORE ${event} BEGIN SELECT RAISE(ABORT, 'injected'); END`,
  );

  expect(() => runChoice(context, riverside, decision)).toThrow('injected');
  expect(readRows(context, 'expenses')).toEqual([expense]);
  expect(readRows(context, 'payments')).toEqual([deposit]);
});

test('any sequence of choices and payments matches its preview and loses only refunds', async () => {
  const stepArbitrary = fc.record({
    quote: fc.constantFrom(...QUOTES),
    decisionIndex: fc.nat(5),
    isPartOfBill: fc.boolean(),
    paymentMinorUnits: fc.nat(400_000),
  });

  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1 }), async (steps) => {
    const context = await createTestContext(getQuoteRows(QUOTES));

    for (const { quote, decisionIndex, isPartOfBill, paymentMinorUnits } of steps) {
      const previousLedger = readLedger(context.database, PLAN_ID);
      const previousExpense = findChosenExpense(previousLedger.entries);
      const decisions = getPaymentDecisions(quote, previousExpense);
      const decision = decisions[decisionIndex % decisions.length] ?? null;
      const refundMinorUnits = decision === 'refunded' ? previousExpense.paidMinorUnits : 0;
      const duplicates = findPossibleDuplicates(previousLedger.entries, quote);
      const mergedEntries = isPartOfBill ? duplicates : [];
      const choice = { quote, chosenExpense: previousExpense, decision, mergedEntries };
      if (getChoiceError(choice, 'USD') !== null) continue;

      runChoice(
        context,
        quote,
        decision,
        Object.fromEntries(duplicates.map(({ id }) => [id, isPartOfBill])),
      );

      const { entries, totalMinorUnits, paidMinorUnits } = readLedger(context.database, PLAN_ID);
      const linkedEntries = entries.filter(({ quoteId }) => quoteId !== null);
      expect(linkedEntries).toMatchObject([
        { quoteId: quote.id, amountMinorUnits: quote.totalMinorUnits },
      ]);
      expect(totalMinorUnits - previousLedger.totalMinorUnits).toBe(getSpendingChange(choice));
      expect(paidMinorUnits).toBe(previousLedger.paidMinorUnits - refundMinorUnits);
      expect(entries.filter(({ unpaidMinorUnits }) => unpaidMinorUnits < 0)).toEqual([]);

      const amountMinorUnits = Math.min(paymentMinorUnits, linkedEntries[0].unpaidMinorUnits);
      if (amountMinorUnits > 0) {
        insertRows(context, { payments: [createPayment(linkedEntries[0], { amountMinorUnits })] });
      }
    }
  });

  await fc.assert(property, { seed: 453, numRuns: 40 });
});
