import type { PlanRecords } from './planRecords';

/** Returns `records` with a new id for each row, and each reference changed to match. */
export function assignNewIds(records: PlanRecords, generateId: () => string): PlanRecords {
  const newIdsByOldId = new Map<unknown, string>();

  function getNewId(oldId: unknown): string | null {
    if (oldId === null) return null;
    const newId = newIdsByOldId.get(oldId) ?? generateId();
    newIdsByOldId.set(oldId, newId);
    return newId;
  }

  function replaceIds<Row>(rows: Row[], idColumns: (keyof Row)[]): Row[] {
    return rows.map((row) => ({
      ...row,
      ...Object.fromEntries(idColumns.map((column) => [column, getNewId(row[column])])),
    }));
  }

  return {
    ...records,
    people: replaceIds(records.people, ['id']),
    tasks: replaceIds(records.tasks, ['id', 'assigneeId']),
    vendors: replaceIds(records.vendors, ['id']),
    quotes: replaceIds(records.quotes, ['id', 'vendorId']),
    quoteItems: replaceIds(records.quoteItems, ['id', 'quoteId']),
    expenses: replaceIds(records.expenses, ['id', 'vendorId', 'quoteId']),
    payments: replaceIds(records.payments, ['id', 'expenseId', 'personId']),
    repayments: replaceIds(records.repayments, ['id', 'personId']),
    documents: replaceIds(records.documents, ['id']),
  };
}
