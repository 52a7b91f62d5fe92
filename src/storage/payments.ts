import { asc, eq, sql } from 'drizzle-orm';

import type { Payment } from '@/lib/types/expense';
import type { Database } from '@/platform/PlatformAdapters';

import { payments } from './schema';
import { selectRows } from './selectRows';

/** Returns the payments of `planId` by date, then in the order in which they were entered. */
export function listPayments(database: Database, planId: string): Payment[] {
  return selectRows(database, payments, eq(payments.planId, planId), [
    asc(payments.date),
    asc(payments.createdAt),
    sql`rowid`,
  ]);
}

export function insertPayment(database: Database, payment: Payment): void {
  database.insert(payments).values(payment).run();
}

export function updatePayment(
  database: Database,
  paymentId: string,
  changes: Partial<Payment>,
): void {
  database.update(payments).set(changes).where(eq(payments.id, paymentId)).run();
}

export function deletePayment(database: Database, paymentId: string): void {
  database.delete(payments).where(eq(payments.id, paymentId)).run();
}
