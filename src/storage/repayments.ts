import { asc, eq, sql } from 'drizzle-orm';

import type { Repayment } from '@/lib/types/expense';
import type { Database } from '@/platform/PlatformAdapters';

import { repayments } from './schema';

/** Returns the repayments of `planId` by date, then in the order in which they were entered. */
export function listRepayments(database: Database, planId: string): Repayment[] {
  return database
    .select()
    .from(repayments)
    .where(eq(repayments.planId, planId))
    .orderBy(asc(repayments.date), asc(repayments.createdAt), sql`rowid`)
    .all();
}

export function insertRepayment(database: Database, repayment: Repayment): void {
  database.insert(repayments).values(repayment).run();
}

export function updateRepayment(
  database: Database,
  repaymentId: string,
  changes: Partial<Repayment>,
): void {
  database.update(repayments).set(changes).where(eq(repayments.id, repaymentId)).run();
}

export function deleteRepayment(database: Database, repaymentId: string): void {
  database.delete(repayments).where(eq(repayments.id, repaymentId)).run();
}
