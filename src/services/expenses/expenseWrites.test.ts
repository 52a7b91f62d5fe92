import { createTestContext, readRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import { createExpense, createPayment, PLAN_ID } from '@tests/support/factories';
import { failStatement } from '@tests/support/failStatement';

import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import { deleteExpense, saveExpense } from './expenseWrites';

const expense = createExpense({ receiptPath: 'receipts/old.jpg' });

/** Returns a context that holds `expense`, and details that replace its receipt and payment. */
async function createFixture() {
  const context = await createTestContext({
    expenses: [expense],
    payments: [createPayment(expense)],
  });
  const { files } = context.platform;
  const uri = files.getCacheUri('new.jpg');
  files.writeBytes(files.getPrivateUri(expense.receiptPath), Uint8Array.of(1));
  files.writeBytes(uri, Uint8Array.of(2));
  const details = {
    columns: {
      amountMinorUnits: 500,
      category: 'venue',
      payee: null,
      vendorId: null,
      date: TODAY,
      note: null,
    },
    payments: [{ paymentId: null, personName: 'Maria', amountMinorUnits: 500, date: TODAY }],
    receipt: { status: 'picked', uri, extension: 'jpg' },
  };
  return { context, files, details };
}

function readState(context) {
  return {
    rows: ['expenses', 'payments', 'people'].map((tableKey) => readRows(context, tableKey)),
    paths: context.platform.files.listPrivatePaths(),
  };
}

function failFileMethod({ platform }, methodName) {
  jest.spyOn(platform.files, methodName).mockRejectedValueOnce(new Error('disk full'));
}

describe('saveExpense', () => {
  test('deletes a replaced receipt', async () => {
    const { context, files, details } = await createFixture();

    await saveExpense(context, PLAN_ID, details, expense);

    const [{ receiptPath }] = readRows(context, 'expenses');
    expect(files.listPrivatePaths()).toEqual([receiptPath]);
    expect(files.readBytes(files.getPrivateUri(receiptPath))).toEqual(Uint8Array.of(2));
  });

  test.each([
    ['deletes a removed receipt', null, []],
    [
      'keeps an unchanged receipt',
      { status: 'stored', path: expense.receiptPath },
      [expense.receiptPath],
    ],
  ])('%s', async (_title, receipt, expectedPaths) => {
    const { context, files, details } = await createFixture();

    await saveExpense(context, PLAN_ID, { ...details, receipt }, expense);

    expect(files.listPrivatePaths()).toEqual(expectedPaths);
  });

  test.each([
    ['copyFile', failFileMethod],
    ['UPDATE ON expenses', failStatement],
    ['DELETE ON payments', failStatement],
    ['INSERT ON people', failStatement],
    ['INSERT ON payments', failStatement],
  ])('changes nothing when %s fails', async (step, injectFailure) => {
    const { context, details } = await createFixture();
    const initialState = readState(context);
    injectFailure(context, step);

    await expect(saveExpense(context, PLAN_ID, details, expense)).rejects.toThrow();

    expect(readState(context)).toEqual(initialState);
  });

  test('explains a picked receipt that the system purged', async () => {
    const { context, files, details } = await createFixture();
    await files.clearCache();

    await expect(saveExpense(context, PLAN_ID, details)).rejects.toThrow(
      'The receipt could not be found',
    );
  });
});

describe('deleteExpense', () => {
  test('keeps the receipt when the transaction fails', async () => {
    const { context } = await createFixture();
    const initialState = readState(context);
    failStatement(context, 'DELETE ON expenses');

    await expect(deleteExpense(context, expense)).rejects.toThrow();

    expect(readState(context)).toEqual(initialState);
  });

  test('leaves a receipt that it cannot delete to the launch clean-up', async () => {
    const { context, files } = await createFixture();
    failFileMethod(context, 'deleteFile');

    await deleteExpense(context, expense);
    await deleteUnusedFiles(context);

    expect(files.listPrivatePaths()).toEqual([]);
  });
});
