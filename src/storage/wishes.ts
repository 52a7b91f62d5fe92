import { and, eq } from 'drizzle-orm';

import type { CalendarDate } from '@/lib/types/common';
import type { ChecklistChanges } from '@/lib/types/tailoring';
import type { WishValues } from '@/lib/wishes/wishTypes';
import type { Database } from '@/platform/PlatformAdapters';

import { updatePlan } from './plans';
import { wishes } from './schema';
import { syncTemplateTasks } from './tailoring';
import type { WriteContext } from './WriteContext';

export function getWishValues(database: Database, planId: string): WishValues {
  const rows = database.select().from(wishes).where(eq(wishes.planId, planId)).all();
  return Object.fromEntries(rows.map(({ fieldKey, value }) => [fieldKey, value]));
}

/** A null `value` deletes the field's row. */
export function saveWish(context: WriteContext, fieldKey: string, value: string | null): void {
  const { database, planId, now: updatedAt } = context;
  database
    .delete(wishes)
    .where(and(eq(wishes.planId, planId), eq(wishes.fieldKey, fieldKey)))
    .run();
  if (value !== null) database.insert(wishes).values({ planId, fieldKey, value, updatedAt }).run();
}

/** Sets `Plan.serviceDate` and moves the due dates that count from it. */
export function saveServiceDate(
  context: WriteContext,
  serviceDate: CalendarDate | null,
): ChecklistChanges {
  updatePlan(context.database, context.planId, { serviceDate });
  return syncTemplateTasks(context);
}
