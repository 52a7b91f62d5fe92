import { createTestContext, insertRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import { createRepayment, createVendor, PLAN_ID } from '@tests/support/factories';
import { getLedgerFigures, readCsvFigures, readHtmlFigures } from '@tests/support/statementFigures';
import fc from 'fast-check';
import * as v from 'valibot';

import { createExpenseFormSchema } from '@/lib/expenses/expenseForm';
import { getEmptyExpenseFormValues, getExpenseFormValues } from '@/lib/expenses/expenseFormValues';
import { getWhoPaidRows } from '@/lib/expenses/whoPaidRows';
import { renderStatementCsv } from '@/lib/exports/renderStatementCsv';
import { renderStatementHtml } from '@/lib/exports/renderStatementHtml';
import { formatAmountForInput } from '@/lib/money/formatAmount';
import { sumAmounts } from '@/lib/money/sumAmounts';
import { EXPENSE_CATEGORIES } from '@/lib/types/expense';
import { deleteExpense, saveExpense } from '@/services/expenses/expenseWrites';
import { writeToPlan } from '@/services/writeToPlan';

import { previewCurrencyChange, saveBudget } from './budget';
import { sumExpenses } from './expenses';
import { mergePeople } from './people';
import { getPlan } from './plans';
import { readLedger } from './readLedger';
import { deleteVendor, listVendors } from './vendors';

const nameArbitrary = fc.constantFrom('', 'Maria', 'maria', 'Daniel');

const editArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'add',
    'edit',
    'edit',
    'delete',
    'repay',
    'changeCurrency',
    'mergePeople',
    'deleteVendor',
  ),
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

function readEntries(context) {
  return readLedger(context.database, PLAN_ID).entries;
}

function serializePayments(payments) {
  return payments
    .map(({ personName, amountMinorUnits, date }) =>
      `${personName} ${amountMinorUnits} ${date}`.toLowerCase(),
    )
    .sort();
}

/** Fills in the form and, unless its schema refuses the values, saves it and checks the rows. */
async function submitForm(context, edit, vendor, savedEntry) {
  const { currency } = getPlan(context.database, PLAN_ID);
  const moneyOptions = { currency, languageTag: 'en-US', decimalSeparator: '.' };
  const values = savedEntry
    ? getExpenseFormValues(savedEntry, TODAY, moneyOptions)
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

  const result = v.safeParse(createExpenseFormSchema({ moneyOptions, savedEntry }), {
    ...values,
    amountText: formatAmountForInput(amountMinorUnits, moneyOptions),
    category: edit.category,
    payee: { vendorId: vendor?.id ?? null, text: '' },
    isPaid: edit.isPaid,
    payerName: edit.payerName,
    splitPayments: [...values.splitPayments.slice(0, edit.keptPaymentCount), ...addedPayments],
  });
  if (!result.success) return;

  const previousIds = readEntries(context).map(({ id }) => id);
  await saveExpense(context, PLAN_ID, result.output, savedEntry);
  const entry = readEntries(context).find(
    ({ id }) => id === savedEntry?.id || !previousIds.includes(id),
  );
  expect(serializePayments(entry.payments)).toEqual(serializePayments(result.output.payments));
  expect(sumAmounts(result.output.payments) + entry.unpaidMinorUnits).toBe(amountMinorUnits);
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
  const otherPerson = getItemAt(balances, index + 1)?.person;
  const vendor = getItemAt(listVendors(context.database, PLAN_ID), index);

  if (type === 'add') await submitForm(context, edit, vendor, undefined);
  if (type === 'edit') await submitForm(context, edit, vendor, entry);
  if (type === 'delete' && entry) await deleteExpense(context, entry);
  if (type === 'changeCurrency') changeCurrency(context, edit.currency);
  if (type === 'mergePeople' && person !== otherPerson) {
    writeToPlan(context, PLAN_ID, (writeContext) =>
      mergePeople(writeContext, person.id, otherPerson.id),
    );
  }
  if (type === 'deleteVendor' && vendor) {
    writeToPlan(context, PLAN_ID, (writeContext) => deleteVendor(writeContext, vendor.id));
  }
  if (type === 'repay' && person) {
    insertRows(context, { repayments: [createRepayment(person, { amountMinorUnits })] });
  }
}

function expectBalancedLedger(ledger) {
  for (const entry of ledger.entries) {
    expect(entry.unpaidMinorUnits).toBeGreaterThanOrEqual(0);
  }
  const namedMinorUnits = ledger.balances.reduce(
    (sum, balance) => sum + balance.repaidMinorUnits + balance.outstandingMinorUnits,
    0,
  );
  expect(namedMinorUnits + ledger.unattributedMinorUnits + ledger.unpaidMinorUnits).toBe(
    sumAmounts(ledger.categoryTotals),
  );
}

function expectMatchingFigures({ database }, { languageTag, decimalSeparator, delimiter }) {
  const ledger = readLedger(database, PLAN_ID);
  const plan = getPlan(database, PLAN_ID);
  const statementHtml = renderStatementHtml({ plan, today: TODAY, languageTag }, ledger, []);
  const csvText = renderStatementCsv(ledger, { currency: plan.currency, decimalSeparator });
  const whoPaidRows = getWhoPaidRows(ledger);
  const screenFigures = getLedgerFigures({
    ...ledger,
    totalMinorUnits: sumExpenses(database, PLAN_ID),
    unpaidMinorUnits: whoPaidRows.find(({ id }) => id === 'unpaid').amountMinorUnits,
    balances: whoPaidRows.flatMap((row) => row.balance ?? []),
  });

  expect(readHtmlFigures(statementHtml)).toEqual(screenFigures);
  expect(readCsvFigures(csvText, delimiter)).toEqual(screenFigures);
}

test('after any sequence of edits, the ledger balances and the screens, PDF and CSV agree', async () => {
  const property = fc.asyncProperty(
    fc.array(editArbitrary, { minLength: 10, maxLength: 25 }),
    fc.constantFrom(
      { languageTag: 'en-US', decimalSeparator: '.', delimiter: ',' },
      { languageTag: 'de-DE', decimalSeparator: ',', delimiter: ';' },
    ),
    async (edits, locale) => {
      const context = await createTestContext({
        vendors: [createVendor(), createVendor({ name: 'Lee; Sons, Ltd' })],
      });
      for (const edit of edits) {
        await applyEdit(context, edit);
        expectBalancedLedger(readLedger(context.database, PLAN_ID));
      }
      fc.pre(readEntries(context).length > 0);
      expectMatchingFigures(context, locale);
      context.platform.sqlite.close();
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
