import { groupBy } from '@/lib/groupBy';
import { sumAmounts } from '@/lib/money/sumAmounts';

import type { PlanRecords } from './planRecords';

/** Ignores nulls, as a unique index does. */
export function areUnique(keys: (string | null)[]): boolean {
  const presentKeys = keys.filter((key) => key !== null);
  return new Set(presentKeys).size === presentKeys.length;
}

function hasUniqueKeys(records: PlanRecords): boolean {
  const { people, tasks, vendors, quotes, quoteItems, expenses, payments, repayments, documents } =
    records;
  const idLists = [
    people,
    tasks,
    vendors,
    quotes,
    quoteItems,
    expenses,
    payments,
    repayments,
    documents,
  ].map((rows) => rows.map((row) => row.id));

  return [
    ...idLists,
    tasks.map((task) => task.templateKey),
    quoteItems.map(({ quoteId, itemKey }) => itemKey && `${quoteId}/${itemKey}`),
    records.wishes.map((wish) => wish.fieldKey),
    records.deletedTemplateTasks.map((task) => task.templateKey),
    records.dismissedPrompts.map((prompt) => prompt.promptKey),
  ].every(areUnique);
}

function isForeignKeyValid<Column extends string>(
  rows: Record<NoInfer<Column>, string | null>[],
  column: Column,
  parentRows: { id: string }[],
): boolean {
  const validIds = new Set([null, ...parentRows.map((row) => row.id)]);
  return rows.every((row) => validIds.has(row[column]));
}

function hasValidReferences(records: PlanRecords): boolean {
  const { people, vendors, quotes, expenses, payments } = records;
  return (
    isForeignKeyValid(records.tasks, 'assigneeId', people) &&
    isForeignKeyValid(quotes, 'vendorId', vendors) &&
    isForeignKeyValid(records.quoteItems, 'quoteId', quotes) &&
    isForeignKeyValid(expenses, 'vendorId', vendors) &&
    isForeignKeyValid(expenses, 'quoteId', quotes) &&
    isForeignKeyValid(payments, 'expenseId', expenses) &&
    isForeignKeyValid(payments, 'personId', people) &&
    isForeignKeyValid(records.repayments, 'personId', people)
  );
}

function hasCompatibleColumns({ tasks, expenses, quoteItems }: PlanRecords): boolean {
  return (
    tasks.every((task) => task.dueDate === null || task.dueAt === null) &&
    expenses.every((expense) => expense.payee === null || expense.vendorId === null) &&
    quoteItems.every((item) => (item.status === 'priced') === (item.amountMinorUnits !== null))
  );
}

function hasValidTotals({ expenses, payments, repayments }: PlanRecords): boolean {
  const paymentsByExpenseId = groupBy(payments, (payment) => payment.expenseId);
  return (
    Number.isSafeInteger(sumAmounts(expenses) + sumAmounts(repayments)) &&
    expenses.every(
      ({ id, amountMinorUnits }) =>
        sumAmounts(paymentsByExpenseId.get(id) ?? []) <= amountMinorUnits,
    )
  );
}

/** Checks the rules that span several columns or rows. */
export function areRecordsConsistent(records: PlanRecords): boolean {
  return (
    hasUniqueKeys(records) &&
    hasValidReferences(records) &&
    hasCompatibleColumns(records) &&
    hasValidTotals(records)
  );
}
