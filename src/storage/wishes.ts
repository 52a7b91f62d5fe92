import { and, eq } from 'drizzle-orm';

import { isServiceDateValid } from '@/lib/plans/planForm';
import type { ChecklistChanges } from '@/lib/types/tailoring';
import type { WishesDetails } from '@/lib/wishes/wishesForm';
import type { WishValues } from '@/lib/wishes/wishTypes';
import type { Database } from '@/platform/PlatformAdapters';

import { getPlan, updatePlan } from './plans';
import { wishes } from './schema';
import { syncTemplateTasks } from './tailoring';
import type { WriteContext } from './WriteContext';

export function getWishValues(database: Database, planId: string): WishValues {
  const rows = database.select().from(wishes).where(eq(wishes.planId, planId)).all();
  return Object.fromEntries(rows.map(({ fieldKey, value }) => [fieldKey, value]));
}

/** A null `value` deletes the field's row. */
function saveWish(context: WriteContext, fieldKey: string, value: string | null): void {
  const { database, planId, now: updatedAt } = context;
  database
    .delete(wishes)
    .where(and(eq(wishes.planId, planId), eq(wishes.fieldKey, fieldKey)))
    .run();
  if (value !== null) database.insert(wishes).values({ planId, fieldKey, value, updatedAt }).run();
}

/**
 * Writes the fields that differ, except a `serviceDate` before the date of death. Returns the
 * checklist's changes if the service date was written.
 */
export function saveWishes(
  context: WriteContext,
  { values, serviceDate }: WishesDetails,
): ChecklistChanges | null {
  const { database, planId } = context;
  const storedValues = getWishValues(database, planId);
  for (const [fieldKey, value] of Object.entries(values)) {
    if (value !== (storedValues[fieldKey] ?? null)) saveWish(context, fieldKey, value);
  }

  const plan = getPlan(database, planId);
  if (serviceDate === plan.serviceDate) return null;
  if (!isServiceDateValid({ dateOfDeath: plan.dateOfDeath, serviceDate })) return null;
  updatePlan(database, planId, { serviceDate });
  return syncTemplateTasks(context);
}
