import { eq, sql } from 'drizzle-orm';
import type { SQLiteInsertValue } from 'drizzle-orm/sqlite-core';

import { getRestoredPlanName } from '@/lib/backup/getRestoredPlanName';
import type { PlanRecords } from '@/lib/backup/planRecords';
import type { Instant } from '@/lib/types/common';
import type { Database } from '@/platform/PlatformAdapters';

import type { PlanTable } from '../countPlanRows';
import { activatePlan, getPlan, insertPlan, listPlans } from '../plans';
import * as schema from '../schema';
import type { WriteContext } from '../WriteContext';

/** Keeps one statement under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_ROW_COUNT = 500;

/** Rows are in insertion order, which breaks ties in the app's lists. */
export function readPlanRecords(database: Database, planId: string): PlanRecords {
  function readRows<Table extends PlanTable>(table: Table): Table['$inferSelect'][] {
    return database
      .select()
      .from(table as PlanTable)
      .where(eq(table.planId, planId))
      .orderBy(sql`rowid`)
      .all();
  }

  return {
    plan: getPlan(database, planId),
    people: readRows(schema.people),
    tasks: readRows(schema.tasks),
    vendors: readRows(schema.vendors),
    quotes: readRows(schema.quotes),
    quoteItems: readRows(schema.quoteItems),
    expenses: readRows(schema.expenses),
    payments: readRows(schema.payments),
    repayments: readRows(schema.repayments),
    documents: readRows(schema.documents),
    wishes: readRows(schema.wishes),
    tailoringAnswers: readRows(schema.tailoringAnswers),
    deletedTemplateTasks: readRows(schema.deletedTemplateTasks),
    dismissedPrompts: readRows(schema.dismissedPrompts),
  };
}

/** Creates the plan `context.planId` from `records` and makes it the active plan. */
export function insertRestoredPlan(
  { database, planId }: WriteContext,
  records: PlanRecords,
  lastBackupAt: Instant,
): void {
  function insertRows<Table extends PlanTable>(
    table: Table,
    rows: Omit<Table['$inferSelect'], 'planId'>[],
  ): void {
    for (let start = 0; start < rows.length; start += INSERT_BATCH_ROW_COUNT) {
      const batch = rows.slice(start, start + INSERT_BATCH_ROW_COUNT);
      database
        .insert(table)
        .values(batch.map((row) => ({ ...row, planId }) as SQLiteInsertValue<Table>))
        .run();
    }
  }

  const existingPlans = listPlans(database);
  const name = getRestoredPlanName(
    records.plan.name,
    new Set(existingPlans.map((plan) => plan.name)),
  );
  const plan = { ...records.plan, id: planId, name, lastBackupAt };

  insertPlan(database, plan);
  insertRows(schema.people, records.people);
  insertRows(schema.tasks, records.tasks);
  insertRows(schema.vendors, records.vendors);
  insertRows(schema.quotes, records.quotes);
  insertRows(schema.quoteItems, records.quoteItems);
  insertRows(schema.expenses, records.expenses);
  insertRows(schema.payments, records.payments);
  insertRows(schema.repayments, records.repayments);
  insertRows(schema.documents, records.documents);
  insertRows(schema.wishes, records.wishes);
  insertRows(schema.tailoringAnswers, records.tailoringAnswers);
  insertRows(schema.deletedTemplateTasks, records.deletedTemplateTasks);
  insertRows(schema.dismissedPrompts, records.dismissedPrompts);
  activatePlan(database, planId);
}
