import {
  backUpPlan,
  readComparablePlan,
  restoreBytes,
  writePrivateFiles,
} from '@tests/support/backups';
import { createTestContext } from '@tests/support/createTestContext';
import { PLAN_ID } from '@tests/support/factories';
import { getTableColumns, getTableName } from 'drizzle-orm';
import fc from 'fast-check';

import { CURRENCIES } from '@/lib/money/currencies';
import { listUsedFilePaths } from '@/storage/filePaths';
import * as schema from '@/storage/schema';

const PARENT_ROW_COUNT = 3;

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('../plan.json', 'CON', '<b>"a"</b>\\\n', 'é'.repeat(300)),
);
const instant = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const amount = fc.integer({ min: 1000, max: 10_000_000 });

function generateReference(tableName) {
  return fc.nat(PARENT_ROW_COUNT - 1).map((index) => `${tableName}-${index}`);
}

function generatePath(directory, ...extensions) {
  return fc
    .tuple(fc.noBias(fc.uuid()), fc.constantFrom(...extensions))
    .map(([name, extension]) => `${directory}/${name}.${extension}`);
}

const VALUES_BY_COLUMN = {
  planId: fc.constant(PLAN_ID),
  assigneeId: generateReference('people'),
  personId: generateReference('people'),
  vendorId: generateReference('vendors'),
  quoteId: generateReference('quotes'),
  expenseId: generateReference('expenses'),
  localPath: generatePath('documents', 'pdf', 'jpg', 'docx', 'bin'),
  thumbnailPath: generatePath('thumbnails', 'jpg'),
  receiptPath: generatePath('receipts', 'pdf', 'jpg'),
  currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
  website: fc.webUrl(),
  mimeType: fc.constantFrom('application/pdf', 'image/jpeg'),
  tags: fc.array(text),
  answers: fc.constantFrom({}, { veteran: 'yes', home: 'rented' }),
};

function generateValue(name, column) {
  if (name in VALUES_BY_COLUMN) return VALUES_BY_COLUMN[name];
  if (column.enumValues) return fc.constantFrom(...column.enumValues);
  if (column.dataType === 'boolean') return fc.boolean();
  if (column.dataType === 'number') return amount;
  if (name.endsWith('At')) return instant;
  if (name.endsWith('Key')) return fc.noBias(fc.uuid());
  if (/^date|Date$/.test(name)) return instant.map((value) => value.slice(0, 10));
  return text;
}

/** Reads the columns from the schema, so a new column is generated without a change here. */
function generateRows(table, { minLength = 0, maxLength = 6, getOverrides = () => ({}) } = {}) {
  const columns = Object.entries(getTableColumns(table)).map(([name, column]) => {
    const value = generateValue(name, column);
    return [name, column.notNull ? value : fc.option(value, { freq: 3 })];
  });
  return fc.array(fc.record(Object.fromEntries(columns)), { minLength, maxLength }).map((rows) =>
    rows.map((row, index) => ({
      ...row,
      id: `${getTableName(table)}-${index}`,
      ...getOverrides(row),
    })),
  );
}

const planRows = fc.record({
  plans: generateRows(schema.plans, {
    minLength: 1,
    maxLength: 1,
    getOverrides: () => ({ id: PLAN_ID }),
  }),
  people: generateRows(schema.people, { minLength: PARENT_ROW_COUNT }),
  tasks: generateRows(schema.tasks, { getOverrides: ({ dueAt }) => dueAt && { dueDate: null } }),
  vendors: generateRows(schema.vendors, { minLength: PARENT_ROW_COUNT }),
  quotes: generateRows(schema.quotes, { minLength: PARENT_ROW_COUNT }),
  quoteItems: generateRows(schema.quoteItems, {
    getOverrides: ({ status, amountMinorUnits }) => ({
      amountMinorUnits: status === 'priced' ? (amountMinorUnits ?? 0) : null,
    }),
  }),
  expenses: generateRows(schema.expenses, {
    minLength: PARENT_ROW_COUNT,
    getOverrides: ({ vendorId }) => vendorId && { payee: null },
  }),
  // Six payments of at most 100 stay within the smallest expense.
  payments: generateRows(schema.payments, {
    getOverrides: ({ amountMinorUnits }) => ({ amountMinorUnits: (amountMinorUnits % 100) + 1 }),
  }),
  repayments: generateRows(schema.repayments),
  documents: generateRows(schema.documents),
  wishes: generateRows(schema.wishes),
  tailoringAnswers: generateRows(schema.tailoringAnswers, { maxLength: 1 }),
  deletedTemplateTasks: generateRows(schema.deletedTemplateTasks),
  dismissedPrompts: generateRows(schema.dismissedPrompts),
});

test('a generated plan survives a backup and a restore', async () => {
  await fc.assert(
    fc.asyncProperty(planRows, fc.infiniteStream(fc.uint8Array()), async (rows, fileContents) => {
      const source = await createTestContext(rows);
      for (const path of listUsedFilePaths(source.database)) {
        writePrivateFiles(source, { [path]: fileContents.next().value });
      }
      const target = await createTestContext({ plans: [] });

      await restoreBytes(target, (await backUpPlan(source)).bytes);

      expect(readComparablePlan(target)).toEqual(readComparablePlan(source));
    }),
    { seed: 20270107, numRuns: 40, endOnFailure: true },
  );
});
