import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createExpense, createPayment, createPlan, PLAN_ID } from '@tests/support/factories';
import { createQuoteSummary, getQuoteRows } from '@tests/support/quoteFactories';

import { writeToPlan } from '@/services/writeToPlan';

import { copyVendors, deleteVendor } from './vendors';

const quote = createQuoteSummary('Oak Hill', { basic_services: 1200 });
const expense = createExpense({ vendorId: quote.vendorId, quoteId: quote.id });
const rows = { ...getQuoteRows([quote]), expenses: [expense], payments: [createPayment(expense)] };

function deleteOakHill(context) {
  writeToPlan(context, PLAN_ID, (writeContext) => deleteVendor(writeContext, quote.vendorId));
}

test('deleting a vendor keeps its expense and payments under its name', async () => {
  const context = await createTestContext(rows);

  deleteOakHill(context);

  expect(readRows(context, 'expenses')).toMatchObject([
    { payee: 'Oak Hill', vendorId: null, quoteId: null },
  ]);
  expect(readRows(context, 'payments')).toEqual(rows.payments);
});

test('deleting a vendor deletes its quotes', async () => {
  const context = await createTestContext(rows);

  deleteOakHill(context);

  expect([...readRows(context, 'quotes'), ...readRows(context, 'quoteItems')]).toEqual([]);
});

test('a failed delete leaves the expense linked', async () => {
  const context = await createTestContext(rows);
  context.platform.sqlite.run(
    `CREATE TRIGGER fail BEFORE DELETE ON vendors BEGIN SELECT RAISE(ABORT, 'injected'); END`,
  );

  expect(() => deleteOakHill(context)).toThrow('injected');
  expect(readRows(context, 'expenses')).toEqual([expense]);
});

test('copyVendors copies vendors without their quotes', async () => {
  const context = await createTestContext({
    plans: [createPlan(), createPlan({ id: 'plan-2' })],
    ...rows,
  });

  writeToPlan(context, 'plan-2', (writeContext) => copyVendors(writeContext, PLAN_ID));

  expect(readRows(context, 'vendors')).toMatchObject([
    quote.vendor,
    { name: 'Oak Hill', planId: 'plan-2' },
  ]);
  expect(readRows(context, 'quotes')).toHaveLength(1);
});
