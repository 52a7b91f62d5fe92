import { createTestContext, readRows } from '@tests/support/createTestContext';
import {
  createExpense,
  createPayment,
  createPerson,
  createPlan,
  createQuote,
  createQuoteItem,
  createRepayment,
  createVendor,
  PLAN_ID,
} from '@tests/support/factories';
import { failStatement } from '@tests/support/failStatement';

import { writeToPlan } from '@/services/writeToPlan';

import { saveBudget } from './budget';

const maria = createPerson();
const vendor = createVendor();
const quote = createQuote(vendor, {
  packagePriceMinorUnits: 100_050,
  chosenTotalMinorUnits: 120_100,
});
const expense = createExpense({
  amountMinorUnits: 120_100,
  vendorId: vendor.id,
  quoteId: quote.id,
});
const rows = {
  plans: [createPlan({ budgetMinorUnits: 500_000 })],
  people: [maria],
  vendors: [vendor],
  quotes: [quote],
  quoteItems: [
    createQuoteItem(quote, { amountMinorUnits: 20_050 }),
    createQuoteItem(quote, { status: 'not_asked', amountMinorUnits: null }),
  ],
  expenses: [expense],
  payments: [60_050, 60_050].map((amountMinorUnits) =>
    createPayment(expense, { personId: maria.id, amountMinorUnits }),
  ),
  repayments: [createRepayment(maria)],
};

function changeCurrency(context, currency) {
  writeToPlan(context, PLAN_ID, (writeContext) => saveBudget(writeContext, { currency }));
}

function readAmounts(context, tableKey, columnKey = 'amountMinorUnits') {
  return readRows(context, tableKey).map((row) => row[columnKey]);
}

test('a currency change rescales every kind of amount', async () => {
  const context = await createTestContext(rows);

  changeCurrency(context, 'KWD');

  expect(readAmounts(context, 'plans', 'budgetMinorUnits')).toEqual([5_000_000]);
  expect(readAmounts(context, 'expenses')).toEqual([1_201_000]);
  expect(readAmounts(context, 'payments')).toEqual([600_500, 600_500]);
  expect(readAmounts(context, 'repayments')).toEqual([100_000]);
  expect(readAmounts(context, 'quotes', 'packagePriceMinorUnits')).toEqual([1_000_500]);
  expect(readAmounts(context, 'quoteItems')).toEqual([200_500, null]);
});

test('rounded payments and quote prices still add up to their expense', async () => {
  const context = await createTestContext(rows);

  changeCurrency(context, 'JPY');

  expect(readAmounts(context, 'expenses')).toEqual([1201]);
  expect(readAmounts(context, 'payments')).toEqual([601, 600]);
  expect(readAmounts(context, 'quotes', 'packagePriceMinorUnits')).toEqual([1001]);
  expect(readAmounts(context, 'quoteItems')).toEqual([200, null]);
});

test('a person who was repaid in full still is after rounding', async () => {
  const expenses = [10_050, 10_050].map((amountMinorUnits) => createExpense({ amountMinorUnits }));
  const context = await createTestContext({
    people: [maria],
    expenses,
    payments: expenses.map((paidExpense) => createPayment(paidExpense, { personId: maria.id })),
    repayments: [createRepayment(maria, { amountMinorUnits: 20_100 })],
  });

  changeCurrency(context, 'JPY');

  expect(readAmounts(context, 'payments')).toEqual([101, 101]);
  expect(readAmounts(context, 'repayments')).toEqual([202]);
});

test('the amounts of another plan do not change', async () => {
  const context = await createTestContext({
    plans: [createPlan(), createPlan({ id: 'plan-2' })],
    expenses: [createExpense(), createExpense({ planId: 'plan-2' })],
  });

  changeCurrency(context, 'JPY');

  expect(readAmounts(context, 'expenses')).toEqual([300, 30_000]);
});

test.each(['plans', 'expenses', 'payments', 'repayments', 'quotes', 'quote_items'])(
  'nothing changes when the update of %s fails',
  async (tableName) => {
    const context = await createTestContext(rows);
    failStatement(context, `UPDATE ON ${tableName}`);

    expect(() => changeCurrency(context, 'JPY')).toThrow();

    expect(Object.keys(rows).map((tableKey) => readRows(context, tableKey))).toMatchObject(
      Object.values(rows),
    );
  },
);

test('a currency change rescales the total at which a quote was chosen', async () => {
  const context = await createTestContext(rows);

  changeCurrency(context, 'JPY');

  expect(readRows(context, 'quotes')).toMatchObject([{ chosenTotalMinorUnits: 1201 }]);
});
