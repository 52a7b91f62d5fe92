import { createTestContext, insertRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import { createRepayment, PLAN_ID } from '@tests/support/factories';
import fc from 'fast-check';
import * as v from 'valibot';

import { createExpenseFormSchema } from '@/lib/expenses/expenseForm';
import { getEmptyExpenseFormValues, getExpenseFormValues } from '@/lib/expenses/expenseFormValues';
import { formatAmountForInput } from '@/lib/money/formatAmount';
import { sumAmounts } from '@/lib/money/sumAmounts';
import { EXPENSE_CATEGORIES } from '@/lib/types/expense';
import { deleteExpense, saveExpense } from '@/services/expenses/expenseWrites';
import { writeToPlan } from '@/services/writeToPlan';

import { previewCurrencyChange, saveBudget } from './budget';
import { getPlan } from './plans';
import { readLedger } from './readLedger';

const nameArbitrary = fc.constantFrom('', 'Maria', 'maria', 'Daniel');

const editArbitrary = fc.record({
  type: fc.constantFrom('add', 'add', 'edit', 'edit', 'delete', 'repay', 'changeCurrency'),
  index: fc.nat(20),
  amountMinorUnits: fc.integer({ min: 1, max: 900_000 }),
  category: fc.constantFrom(...EXPENSE_CATEGORIES),
  isPaid: fc.boolean(),
  payerName: nameArbitrary,
  keptPaymentCount: fc.nat(4),
  addedPayments: fc.array(
    fc.record({
      personName: nameArbitrary,
      amountMinorUnits: fc.integer({ min: 1, max: 300_000 }),
    }),
    { maxLength: 3 },
  ),
  /** Makes the added payments equal the amount, where rounding has no balance to absorb it. */
  isExactSplit: fc.boolean(),
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
});

function getItemAt(items, index) {
  return items[index % items.length];
}

/** Fills in the form and saves it, unless its schema refuses the values. */
async function submitForm(context, edit, savedEntry) {
  const { currency } = getPlan(context.database, PLAN_ID);
  const moneyOptions = { currency, languageTag: 'en-US', decimalSeparator: '.' };
  const values = savedEntry
    ? getExpenseFormValues(savedEntry, moneyOptions)
    : getEmptyExpenseFormValues(TODAY);
  const addedPayments = edit.addedPayments.map(({ personName, amountMinorUnits }) => ({
    paymentId: null,
    personName,
    amountText: formatAmountForInput(amountMinorUnits, moneyOptions),
    date: TODAY,
  }));
  const amountMinorUnits = edit.isExactSplit
    ? sumAmounts(edit.addedPayments)
    : edit.amountMinorUnits;

  const result = v.safeParse(createExpenseFormSchema({ moneyOptions, today: TODAY, savedEntry }), {
    ...values,
    amountText: formatAmountForInput(amountMinorUnits, moneyOptions),
    category: edit.category,
    isPaid: edit.isPaid,
    payerName: edit.payerName,
    splitPayments: [...values.splitPayments.slice(0, edit.keptPaymentCount), ...addedPayments],
  });
  if (result.success) await saveExpense(context, PLAN_ID, result.output, savedEntry);
}

function changeCurrency(context, currency) {
  const { zeroedMinorUnits } = previewCurrencyChange(context.database, PLAN_ID, { currency });
  if (zeroedMinorUnits !== null) return;
  writeToPlan(context, PLAN_ID, (writeContext) => saveBudget(writeContext, { currency }));
}

async function applyEdit(context, edit) {
  const { entries, balances } = readLedger(context.database, PLAN_ID);
  const { type, index, amountMinorUnits } = edit;
  const entry = getItemAt(entries, index);
  const person = getItemAt(balances, index)?.person;

  if (type === 'add') await submitForm(context, edit, undefined);
  if (type === 'edit') await submitForm(context, edit, entry);
  if (type === 'delete' && entry) await deleteExpense(context, entry);
  if (type === 'changeCurrency') changeCurrency(context, edit.currency);
  if (type === 'repay' && person) {
    insertRows(context, { repayments: [createRepayment(person, { amountMinorUnits })] });
  }
}

function expectBalancedLedger(ledger) {
  for (const entry of ledger.entries) {
    expect(entry.unpaidMinorUnits).toBeGreaterThanOrEqual(0);
    expect(sumAmounts(entry.payments) + entry.unpaidMinorUnits).toBe(entry.amountMinorUnits);
  }
  const namedMinorUnits = ledger.balances.reduce(
    (sum, balance) => sum + balance.repaidMinorUnits + balance.outstandingMinorUnits,
    0,
  );
  expect(namedMinorUnits + ledger.unattributedMinorUnits + ledger.unpaidMinorUnits).toBe(
    sumAmounts(ledger.categoryTotals),
  );
}

test('after any sequence of edits, payments plus the unpaid balance equal the total', async () => {
  const property = fc.asyncProperty(
    fc.array(editArbitrary, { minLength: 10, maxLength: 25 }),
    async (edits) => {
      const context = await createTestContext();
      for (const edit of edits) {
        await applyEdit(context, edit);
        expectBalancedLedger(readLedger(context.database, PLAN_ID));
      }
      context.platform.sqlite.close();
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
